import { type ReactNode, useEffect } from 'react';
import { Modal, ScrollView, StyleSheet, View } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { AppText } from '@/components/AppText';
import { Column, Row } from '@/components/Flex';
import { IconButton } from '@/components/IconButton';
import { useColors, useSizeClass } from '@/components/theme';
import { RADIUS, SIZES, SPACING } from '@/constants/layout';
import { Backdrop } from './Backdrop';
import { DialogLayer } from './DialogLayer';
import { useOverlayState } from './OverlayContext';
import { ToastOutlet } from './toast';

const SLIDE_DISTANCE = 48;
const SLIDE_MILLIS = 160;

export interface SheetProps {
  title: string;
  subtitle?: string;
  onClose: () => void;
  /** Buttons that stay below the scrolling content. */
  footer?: ReactNode;
  /** Gives the sheet its full height and no scroll view, for content that is a FlashList. */
  hasList?: boolean;
  children: ReactNode;
}

/** A bottom sheet on a phone and a centred panel on a tablet. It is open while it is mounted. */
export function Sheet({
  title,
  subtitle,
  onClose,
  footer,
  hasList = false,
  children,
}: SheetProps): ReactNode {
  const colors = useColors();
  const insets = useSafeAreaInsets();
  const isCompact = useSizeClass() === 'compact';
  const { confirmation, Footer } = useOverlayState();
  const offset = useSharedValue(SLIDE_DISTANCE);
  const slideStyle = useAnimatedStyle(() => ({ transform: [{ translateY: offset.get() }] }));

  useEffect(() => offset.set(withTiming(0, { duration: SLIDE_MILLIS })), [offset]);

  const paddingTop = insets.top + SPACING.xxl;
  const bottomInset = Footer ? 0 : insets.bottom;
  const backdropStyle = isCompact
    ? [styles.compactBackdrop, { paddingTop }]
    : [styles.wideBackdrop, { paddingTop, paddingBottom: bottomInset + SPACING.xxl }];

  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={title}
      supportedOrientations={['portrait', 'portrait-upside-down', 'landscape']}
      onRequestClose={() => (confirmation ? confirmation.resolve(false) : onClose())}
    >
      <GestureHandlerRootView>
        <DialogLayer>
          <Backdrop onPress={onClose} contentStyle={backdropStyle}>
            <Animated.View
              style={[
                styles.panel,
                isCompact
                  ? [styles.compactPanel, { paddingBottom: bottomInset }]
                  : styles.widePanel,
                hasList && styles.fill,
                { backgroundColor: colors.surface },
                slideStyle,
              ]}
            >
              <Row gap="sm" style={styles.header}>
                <Column flex={1}>
                  <AppText role="heading" variant="subheading" numberOfLines={2}>
                    {title}
                  </AppText>
                  {!!subtitle && (
                    <AppText variant="detail" color="secondaryText" numberOfLines={3}>
                      {subtitle}
                    </AppText>
                  )}
                </Column>
                <IconButton
                  icon="close"
                  label="Close"
                  color="secondaryText"
                  onPress={() => onClose()}
                />
              </Row>
              {hasList ? (
                <View style={[styles.body, styles.fill]}>{children}</View>
              ) : (
                <ScrollView
                  keyboardShouldPersistTaps="handled"
                  contentContainerStyle={[styles.body, styles.scrollBody]}
                >
                  {children}
                </ScrollView>
              )}
              {!!footer && (
                <View style={[styles.footer, { borderColor: colors.border }]}>{footer}</View>
              )}
            </Animated.View>
          </Backdrop>
        </DialogLayer>
        <ToastOutlet />
      </GestureHandlerRootView>
    </Modal>
  );
}

const styles = StyleSheet.create({
  compactBackdrop: { justifyContent: 'flex-end' },
  wideBackdrop: { justifyContent: 'center' },
  panel: { flexShrink: 1, width: '100%', borderRadius: RADIUS.sheet, overflow: 'hidden' },
  compactPanel: { borderBottomLeftRadius: 0, borderBottomRightRadius: 0 },
  widePanel: { maxWidth: SIZES.maxFormWidth, maxHeight: 880 },
  fill: { flex: 1 },
  header: {
    paddingLeft: SPACING.xl,
    paddingRight: SPACING.sm,
    paddingTop: SPACING.md,
    paddingBottom: SPACING.md,
  },
  body: { gap: SPACING.md, paddingHorizontal: SPACING.xl },
  scrollBody: { gap: SPACING.lg, paddingBottom: SPACING.xl },
  footer: {
    gap: SPACING.sm,
    paddingHorizontal: SPACING.xl,
    paddingVertical: SPACING.lg,
    borderTopWidth: 1,
  },
});
