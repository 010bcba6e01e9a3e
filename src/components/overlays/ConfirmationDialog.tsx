import { type ReactNode, useEffect } from 'react';
import { AccessibilityInfo, BackHandler, Keyboard, Platform, StyleSheet } from 'react-native';
import { AppText } from '@/components/AppText';
import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { Column } from '@/components/Flex';
import { useColors } from '@/components/theme';
import { RADIUS, SIZES, SPACING } from '@/constants/layout';
import { Backdrop } from './Backdrop';
import type { PendingConfirmation } from './OverlayContext';

export function ConfirmationDialog({
  title,
  message,
  confirmLabel,
  cancelLabel = 'Cancel',
  isDestructive = false,
  resolve,
}: PendingConfirmation): ReactNode {
  const borderColor = useColors().border;

  useEffect(() => {
    Keyboard.dismiss();
    AccessibilityInfo.announceForAccessibility(title);
  }, [title]);

  useEffect(() => {
    if (Platform.OS !== 'android') return undefined;
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
      resolve(false);
      return true;
    });
    return () => subscription.remove();
  }, [resolve]);

  return (
    <Backdrop onPress={() => resolve(false)} contentStyle={styles.backdrop}>
      <Card role="alertdialog" aria-label={title} style={[styles.dialog, { borderColor }]}>
        <AppText role="heading" variant="subheading">
          {title}
        </AppText>
        <AppText color="secondaryText">{message}</AppText>
        <Column gap="sm" style={styles.buttons}>
          <Button
            label={confirmLabel}
            variant={isDestructive ? 'danger' : 'primary'}
            onPress={() => resolve(true)}
          />
          <Button label={cancelLabel} variant="neutral" onPress={() => resolve(false)} />
        </Column>
      </Card>
    </Backdrop>
  );
}

const styles = StyleSheet.create({
  backdrop: { justifyContent: 'center', padding: SPACING.xxl },
  dialog: {
    width: '100%',
    maxWidth: SIZES.maxDialogWidth,
    padding: SPACING.xxl,
    borderRadius: RADIUS.sheet,
    borderWidth: 1,
  },
  buttons: { marginTop: SPACING.sm },
});
