import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { AppText } from '@/components/AppText';
import { Column } from '@/components/Flex';
import { ValueText } from '@/components/ValueText';
import { SPACING } from '@/constants/layout';
import { formatRepConditions } from '@/domain/results/historyText';
import type { RepResult } from '@/domain/results/sessionResults';
import { useUnits } from '@/hooks/useUnits';
import { RepBadge } from './RepBadge';

interface RepSpeedProps extends RepResult {
  /** Puts the badge before the speed instead of below it. */
  isInline?: boolean;
  /** Adds the mode and load, for a row whose own text does not state them. */
  showsConditions?: boolean;
}

/** The end of a list row: a rep's peak speed and its badge. */
export function RepSpeed({
  rep,
  bestKind,
  isInline = false,
  showsConditions = false,
}: RepSpeedProps): ReactNode {
  const units = useUnits();
  return (
    <Column align="flex-end" style={isInline && styles.inline}>
      <Column align="flex-end">
        <ValueText
          value={units.speed.formatNumber(rep.peakSpeedMs)}
          unit={units.speed.symbol}
          variant="label"
          unitVariant="caption"
          color={rep.status === 'valid' ? 'text' : 'secondaryText'}
        />
        {showsConditions && (
          <AppText variant="caption" color="secondaryText">
            {formatRepConditions(rep, units)}
          </AppText>
        )}
      </Column>
      <RepBadge rep={rep} bestKind={bestKind} />
    </Column>
  );
}

const styles = StyleSheet.create({
  inline: { flexDirection: 'row-reverse', alignItems: 'center', gap: SPACING.md },
});
