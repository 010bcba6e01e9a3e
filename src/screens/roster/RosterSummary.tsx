import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { AppText } from '@/components/AppText';
import { Column } from '@/components/Flex';
import { Field } from '@/components/forms/Field';
import { SegmentedControl } from '@/components/forms/SegmentedControl';
import { MetricGrid } from '@/components/MetricGrid';
import { SPACING } from '@/constants/layout';
import type { Roster } from '@/domain/roster';
import type { UnitPreferences } from '@/domain/units';

const MASS_UNIT_OPTIONS = [
  { value: 'kg', label: 'Kilograms' },
  { value: 'lb', label: 'Pounds' },
] as const;

export interface RosterSummaryProps {
  roster: Roster;
  duplicateCount: number;
  /** The unit of the weights that the roster gives without one. */
  massUnit: UnitPreferences['massUnit'];
  onMassUnitChange: (massUnit: UnitPreferences['massUnit']) => void;
}

export function RosterSummary({
  roster,
  duplicateCount,
  massUnit,
  onMassUnitChange,
}: RosterSummaryProps): ReactNode {
  const { athletes, errors, ignoredHeadings, isMassUnitAssumed } = roster;
  return (
    <Column gap="md" style={styles.summary}>
      <MetricGrid
        metrics={[
          { label: 'New', value: String(athletes.length - duplicateCount) },
          { label: 'Duplicates', value: String(duplicateCount) },
          { label: 'With errors', value: String(errors.length) },
        ]}
      />
      {isMassUnitAssumed && (
        <Field label="The weights have no unit. Which is it?">
          <SegmentedControl
            label="Unit of the weights"
            options={MASS_UNIT_OPTIONS}
            value={massUnit}
            onChange={onMassUnitChange}
          />
        </Field>
      )}
      {ignoredHeadings.length > 0 && (
        <AppText variant="detail" color="secondaryText" numberOfLines={3}>
          Columns left out: {ignoredHeadings.join(', ')}
        </AppText>
      )}
    </Column>
  );
}

const styles = StyleSheet.create({
  summary: { paddingTop: SPACING.lg, paddingBottom: SPACING.sm },
});
