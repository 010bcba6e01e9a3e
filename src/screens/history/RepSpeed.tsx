import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Column } from '@/components/Flex';
import { ValueText } from '@/components/ValueText';
import { SPACING } from '@/constants/layout';
import type { RepResult } from '@/domain/sessionResults';
import { useUnits } from '@/hooks/useUnits';
import { RepBadge } from './RepBadge';

interface RepSpeedProps extends RepResult {
  /** Puts the badge before the speed instead of below it. */
  isInline?: boolean;
}

/** The end of a list row: a rep's peak speed and its badge. */
export function RepSpeed({ rep, bestKind, isInline = false }: RepSpeedProps): ReactNode {
  const { speed } = useUnits();
  return (
    <Column align="flex-end" style={isInline && styles.inline}>
      <ValueText
        value={speed.formatNumber(rep.peakSpeedMs)}
        unit={speed.symbol}
        variant="label"
        unitVariant="caption"
        color={rep.status === 'valid' ? 'text' : 'secondaryText'}
      />
      <RepBadge rep={rep} bestKind={bestKind} />
    </Column>
  );
}

const styles = StyleSheet.create({
  inline: { flexDirection: 'row-reverse', alignItems: 'center', gap: SPACING.md },
});
