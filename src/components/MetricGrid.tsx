import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { RADIUS, SPACING } from '@/constants/layout';
import type { TextVariant } from '@/constants/typography';
import type { Unit } from '@/domain/units';
import { AppText } from './AppText';
import { useColors } from './theme';
import { ValueText } from './ValueText';

export interface Metric {
  label: string;
  /** The formatted number; null shows a dash. */
  value: string | null;
  unit?: string;
}

export function createMetric(label: string, siValue: number | null, unit: Unit): Metric {
  return { label, value: siValue === null ? null : unit.formatNumber(siValue), unit: unit.symbol };
}

interface MetricGridProps {
  metrics: Metric[];
  /** Defaults to one row. */
  columnCount?: number;
  valueVariant?: TextVariant;
  hasBackground?: boolean;
}

export function MetricGrid({
  metrics,
  columnCount = metrics.length,
  valueVariant,
  hasBackground = true,
}: MetricGridProps): ReactNode {
  const colors = useColors();
  return (
    <View
      style={[styles.grid, hasBackground && [styles.inset, { backgroundColor: colors.background }]]}
    >
      {metrics.map(({ label, value, unit }) => (
        <View key={label} accessible style={[styles.cell, { width: `${100 / columnCount}%` }]}>
          <AppText variant="caption" color="secondaryText" numberOfLines={2}>
            {label}
          </AppText>
          <ValueText value={value} unit={unit} variant={valueVariant} />
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', rowGap: SPACING.md },
  inset: {
    paddingLeft: SPACING.lg,
    paddingRight: SPACING.xs,
    paddingVertical: SPACING.md,
    borderRadius: RADIUS.control,
  },
  // The negative margin absorbs rounding, which would otherwise wrap the last third or sixth.
  cell: { justifyContent: 'flex-end', paddingRight: SPACING.xs, marginRight: -0.5 },
});
