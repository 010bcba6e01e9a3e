import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { type Tone, TONES } from '@/constants/colors';
import { RADIUS, SPACING } from '@/constants/layout';
import { AppText } from './AppText';
import { Row } from './Flex';
import { Icon, type IconName } from './Icon';
import { useColors } from './theme';

export interface BadgeContent {
  label: string;
  tone: Tone;
  icon?: IconName;
}

interface BadgeProps extends Omit<BadgeContent, 'tone'> {
  tone?: Tone;
  isLarge?: boolean;
}

/** A status label that cannot be pressed. */
export function Badge({ label, tone = 'neutral', icon, isLarge = false }: BadgeProps): ReactNode {
  const colors = useColors();
  const { foreground, background } = TONES[tone];
  return (
    <Row style={[styles.badge, isLarge && styles.large, { backgroundColor: colors[background] }]}>
      {icon && <Icon name={icon} size={isLarge ? 16 : 12} color={foreground} />}
      <AppText
        variant={isLarge ? 'detail' : 'caption'}
        weight="semibold"
        color={foreground}
        numberOfLines={1}
      >
        {label}
      </AppText>
    </Row>
  );
}

const styles = StyleSheet.create({
  badge: {
    flexShrink: 1,
    maxWidth: '100%',
    gap: SPACING.xs,
    paddingHorizontal: SPACING.sm,
    paddingVertical: 3,
    borderRadius: RADIUS.chip,
  },
  large: { gap: 6, paddingHorizontal: SPACING.md, paddingVertical: 6 },
});
