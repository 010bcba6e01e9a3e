import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { type Tone, TONES } from '@/constants/colors';
import { RADIUS, SIZES, SPACING } from '@/constants/layout';
import { AppText } from './AppText';
import { Column, Row } from './Flex';
import { Icon, type IconName } from './Icon';
import { useColors } from './theme';
import { Touchable } from './Touchable';
import { useIosAnnouncement } from './useIosAnnouncement';

export interface BannerProps {
  title: string;
  message?: string;
  tone?: Tone;
  icon?: IconName;
  actions?: { label: string; onPress: () => void }[];
}

export function Banner({
  title,
  message,
  tone = 'warning',
  icon = 'alert-circle',
  actions = [],
}: BannerProps): ReactNode {
  const colors = useColors();
  const { foreground, background } = TONES[tone];
  useIosAnnouncement(tone === 'danger' ? title : undefined);
  return (
    <Row wrap justify="flex-end" style={[styles.banner, { backgroundColor: colors[background] }]}>
      <Row accessible role="alert" aria-live="polite" gap="md" style={styles.content}>
        <Icon name={icon} size={22} color={foreground} />
        <Column flex={1}>
          <AppText variant="detail" weight="semibold" color={foreground}>
            {title}
          </AppText>
          {message !== undefined && (
            <AppText variant="detail" color={foreground}>
              {message}
            </AppText>
          )}
        </Column>
      </Row>
      {actions.length > 0 && (
        <Row gap="sm">
          {actions.map(({ label, onPress }) => (
            <Touchable key={label} onPress={() => onPress()}>
              <Row style={[styles.action, { borderColor: colors[foreground] }]}>
                <AppText variant="detail" weight="semibold" color={foreground}>
                  {label}
                </AppText>
              </Row>
            </Touchable>
          ))}
        </Row>
      )}
    </Row>
  );
}

const styles = StyleSheet.create({
  banner: {
    columnGap: SPACING.md,
    paddingHorizontal: SPACING.md,
    paddingVertical: SPACING.xs,
    borderRadius: RADIUS.control,
  },
  // No `flexShrink`: with it, Yoga ignores the basis of a row's only flexible child and never wraps.
  content: {
    flexGrow: 1,
    flexBasis: 200,
    minHeight: SIZES.touchTarget - SPACING.sm,
    paddingVertical: SPACING.sm,
  },
  action: {
    minHeight: 36,
    paddingHorizontal: SPACING.md,
    borderRadius: RADIUS.chip,
    borderWidth: 1,
  },
});
