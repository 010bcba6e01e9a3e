import { usePreventRemove } from '@react-navigation/native';
import { FlashList } from '@shopify/flash-list';
import { partition } from 'es-toolkit';
import { type ReactNode, useEffect, useMemo, useState } from 'react';
import { StyleSheet } from 'react-native';
import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { Divider } from '@/components/Divider';
import { Row } from '@/components/Flex';
import { QueryView } from '@/components/QueryView';
import { Screen } from '@/components/Screen';
import { ScreenHeader } from '@/components/ScreenHeader';
import { SIZES, SPACING } from '@/constants/layout';
import { findDuplicates, type RosterError } from '@/domain/roster';
import type { RosterAthlete } from '@/domain/rosters/rosterRows';
import { useAthletes } from '@/hooks/athleteQueries';
import { useStackNavigation } from '@/screens/routes';
import { RosterImportButton } from './RosterImportButton';
import { RosterAthleteRow, RosterErrorRow } from './RosterRows';
import { RosterSummary, type RosterSummaryProps } from './RosterSummary';

interface RosterPreviewProps extends Omit<RosterSummaryProps, 'duplicateCount'> {
  sourceName: string;
  onCancel: () => void;
}

export function RosterPreview({
  sourceName,
  roster,
  onCancel,
  ...summaryProps
}: RosterPreviewProps): ReactNode {
  const { athletes, errors } = roster;
  const athletesQuery = useAthletes();
  const storedAthletes = athletesQuery.data;
  const duplicates = useMemo(
    () => findDuplicates(athletes, storedAthletes ?? []),
    [athletes, storedAthletes],
  );
  const [choicesByRow, setChoicesByRow] = useState<Record<number, boolean>>({});
  const isSelected = ({ rowNumber }: RosterAthlete): boolean =>
    choicesByRow[rowNumber] ?? !duplicates.has(rowNumber);
  // Rows that need the coach's attention come first.
  const rows = [
    ...errors,
    ...partition(athletes, ({ rowNumber }) => duplicates.has(rowNumber)).flat(),
  ];

  const navigation = useStackNavigation();
  const [isImported, setIsImported] = useState(false);
  // Back returns to the source step, which still holds the pasted cells.
  usePreventRemove(!isImported, onCancel);
  useEffect(() => {
    if (isImported) navigation.goBack();
  }, [isImported, navigation]);

  function renderRow(row: RosterAthlete | RosterError): ReactNode {
    if ('message' in row) return <RosterErrorRow error={row} />;
    return (
      <RosterAthleteRow
        athlete={row}
        duplicateSource={duplicates.get(row.rowNumber)}
        isSelected={isSelected(row)}
        onChange={(value) => setChoicesByRow({ ...choicesByRow, [row.rowNumber]: value })}
      />
    );
  }

  const footer = (
    <Row gap="md" style={styles.column}>
      <Button label="Cancel" variant="neutral" onPress={onCancel} />
      <RosterImportButton
        athletes={storedAthletes ? athletes.filter(isSelected) : []}
        onImported={() => setIsImported(true)}
      />
    </Row>
  );

  return (
    <Screen footer={footer}>
      <ScreenHeader title="Check the roster" subtitle={`From ${sourceName}`} />
      <QueryView query={athletesQuery}>
        {() => (
          <Card style={[styles.column, styles.card]}>
            <FlashList
              data={rows}
              keyExtractor={({ rowNumber }) => String(rowNumber)}
              getItemType={(row) => ('message' in row ? 'error' : 'athlete')}
              renderItem={({ item }) => <>{renderRow(item)}</>}
              maintainVisibleContentPosition={{ disabled: true }}
              ItemSeparatorComponent={Divider}
              ListHeaderComponent={
                <RosterSummary {...summaryProps} roster={roster} duplicateCount={duplicates.size} />
              }
            />
          </Card>
        )}
      </QueryView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  column: { width: '100%', maxWidth: SIZES.maxColumnWidth, alignSelf: 'center' },
  card: { flex: 1, marginBottom: SPACING.md, paddingVertical: 0 },
});
