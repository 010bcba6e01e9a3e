import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { AppText } from '@/components/AppText';
import { Avatar } from '@/components/Avatar';
import { Column, Row } from '@/components/Flex';
import { CheckboxRow } from '@/components/forms/CheckboxRow';
import { RoundIcon } from '@/components/RoundIcon';
import { SPACING } from '@/constants/layout';
import { formatBodyMass } from '@/domain/athletes/athleteText';
import type { DuplicateSource, RosterError } from '@/domain/roster';
import type { RosterAthlete } from '@/domain/rosters/rosterRows';
import { joinDetails } from '@/domain/text';
import { useUnits } from '@/hooks/useUnits';

interface RosterAthleteRowProps {
  athlete: RosterAthlete;
  duplicateSource: DuplicateSource | undefined;
  isSelected: boolean;
  onChange: (isSelected: boolean) => void;
}

function describeDuplicate(source: DuplicateSource): string {
  return source.type === 'stored' ? 'Already in Towline' : `Same name as row ${source.rowNumber}`;
}

export function RosterAthleteRow({
  athlete,
  duplicateSource,
  isSelected,
  onChange,
}: RosterAthleteRowProps): ReactNode {
  const units = useUnits();
  const { name, heightCm, birthYear } = athlete;
  return (
    <CheckboxRow
      leading={duplicateSource ? <RoundIcon name="copy" tone="warning" /> : <Avatar name={name} />}
      title={name}
      subtitle={joinDetails([
        duplicateSource && describeDuplicate(duplicateSource),
        formatBodyMass(athlete, units),
        heightCm !== null && units.height.formatValue(heightCm),
        birthYear !== null && `Born ${birthYear}`,
        ...athlete.groupNames,
        ...athlete.tagLabels,
      ])}
      value={isSelected}
      onChange={onChange}
    />
  );
}

/** Not a `ListRow`, whose subtitle would cut a long message short. */
export function RosterErrorRow({ error }: { error: RosterError }): ReactNode {
  return (
    <Row accessible gap="md" style={styles.errorRow}>
      <RoundIcon name="alert" tone="danger" />
      <Column flex={1}>
        <AppText variant="label">Row {error.rowNumber} will be skipped</AppText>
        <AppText variant="detail" color="dangerText">
          {error.message}
        </AppText>
      </Column>
    </Row>
  );
}

const styles = StyleSheet.create({
  errorRow: { paddingVertical: SPACING.md },
});
