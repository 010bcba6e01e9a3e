import { FlashList } from '@shopify/flash-list';
import { type ReactNode, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Card } from '@/components/Card';
import { Chip } from '@/components/Chip';
import { ChipScroller } from '@/components/ChipScroller';
import { EmptyState } from '@/components/EmptyState';
import { Column } from '@/components/Flex';
import { QueryView } from '@/components/QueryView';
import { useSizeClass } from '@/components/theme';
import { SPACING } from '@/constants/layout';
import { AthleteResultsCard } from './AthleteResultsCard';
import { SessionSummaryCard } from './SessionSummaryCard';
import { type SessionReport, useSessionReport } from './useSessionReport';

interface SessionDetailProps {
  sessionId: string;
  /** Shows only this athlete's reps, until the coach asks for everyone's. */
  athleteId?: string;
}

function SessionResults({
  report,
  athleteId,
}: {
  report: SessionReport;
  athleteId?: string;
}): ReactNode {
  const isCompact = useSizeClass() === 'compact';
  const [showsEveryone, setShowsEveryone] = useState(false);
  const allResults = report.athleteResults.filter(({ exercises }) => exercises.length > 0);
  const ownResults = allResults.find(({ athlete }) => athlete.id === athleteId);
  const shownResults = ownResults && !showsEveryone ? [ownResults] : allResults;

  const header = (
    <Column gap="sm" style={styles.cell}>
      <SessionSummaryCard report={report} />
      {ownResults && allResults.length > 1 && (
        <ChipScroller>
          <Chip
            label={ownResults.athlete.name}
            isSelected={!showsEveryone}
            onPress={() => setShowsEveryone(false)}
          />
          <Chip
            label="Everyone"
            isSelected={showsEveryone}
            onPress={() => setShowsEveryone(true)}
          />
        </ChipScroller>
      )}
    </Column>
  );
  const emptyState = (
    <View style={styles.cell}>
      <Card>
        <EmptyState
          isInline
          icon="stopwatch"
          title="No reps recorded"
          message="Each athlete’s reps and bests appear here."
        />
      </Card>
    </View>
  );

  return (
    <View style={styles.grid}>
      <FlashList
        masonry
        numColumns={isCompact || shownResults.length < 2 ? 1 : 2}
        data={shownResults}
        keyExtractor={({ athlete }) => athlete.id}
        showsVerticalScrollIndicator={false}
        maintainVisibleContentPosition={{ disabled: true }}
        ListHeaderComponent={header}
        ListEmptyComponent={emptyState}
        renderItem={({ item }) => (
          <View style={styles.cell}>
            <AthleteResultsCard {...item} />
          </View>
        )}
      />
    </View>
  );
}

export function SessionDetail({ sessionId, athleteId }: SessionDetailProps): ReactNode {
  return (
    <QueryView query={useSessionReport(sessionId)}>
      {(report) =>
        report ? (
          <SessionResults report={report} athleteId={athleteId} />
        ) : (
          <EmptyState
            icon="stopwatch"
            tone="neutral"
            title="This session was removed"
            message="Go back to choose another session."
          />
        )
      }
    </QueryView>
  );
}

const styles = StyleSheet.create({
  // FlashList has no column gap: each cell has half of it, and the grid cancels the outer halves.
  grid: { flex: 1, marginHorizontal: -SPACING.md / 2 },
  cell: { paddingHorizontal: SPACING.md / 2, paddingBottom: SPACING.md },
});
