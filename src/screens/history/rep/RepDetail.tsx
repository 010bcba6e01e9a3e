import { type ReactNode, useMemo } from 'react';
import { StyleSheet } from 'react-native';
import { Card } from '@/components/Card';
import { Column, Row } from '@/components/Flex';
import { ScrollContent } from '@/components/ScrollContent';
import { useSizeClass } from '@/components/theme';
import type { Sample } from '@/domain/entities';
import { decodeSamples } from '@/domain/samples';
import { AsymmetryCard } from './AsymmetryCard';
import { ForceVelocityCard } from './ForceVelocityCard';
import { ProfileComparisonCard } from './ProfileComparisonCard';
import { RepetitionsCard } from './RepetitionsCard';
import { RepSummary } from './RepSummary';
import { RepTrace } from './RepTrace';
import { SplitsCard } from './SplitsCard';
import { TurnPhasesCard } from './TurnPhasesCard';
import type { RepReport } from './useRepReport';

/** Two columns on an upright tablet; one on a phone and in the side pane of a wide window. */
function AnalysisColumns({ first, second }: { first: ReactNode; second: ReactNode }): ReactNode {
  if (useSizeClass() !== 'medium')
    return (
      <>
        {first}
        {second}
      </>
    );
  return (
    <Row gap="md" align="flex-start">
      <Column flex={1} gap="md">
        {first}
      </Column>
      <Column flex={1} gap="md">
        {second}
      </Column>
    </Row>
  );
}

function renderAnalysis(report: RepReport, samples: Sample[]): ReactNode {
  const { rep, athlete, oppositeSideRep } = report;
  switch (rep.category) {
    case 'sprint':
      return (
        <AnalysisColumns
          first={<SplitsCard samples={samples} direction={rep.direction} />}
          second={
            <>
              <ProfileComparisonCard report={report} />
              <ForceVelocityCard samples={samples} rep={rep} athlete={athlete} />
            </>
          }
        />
      );
    case 'changeOfDirection':
      return (
        <AnalysisColumns
          first={<TurnPhasesCard samples={samples} rep={rep} />}
          second={<AsymmetryCard rep={rep} oppositeSideRep={oppositeSideRep} />}
        />
      );
    case 'strength':
      return <RepetitionsCard samples={samples} direction={rep.direction} />;
  }
}

export function RepDetail({ report }: { report: RepReport }): ReactNode {
  const isExpanded = useSizeClass() === 'expanded';
  const samples = useMemo(() => decodeSamples(report.rep.samples), [report.rep.samples]);
  // The cards analyse the samples as they render, which opening a sheet must not repeat.
  const analysis = useMemo(() => renderAnalysis(report, samples), [report, samples]);
  const resultCard = (
    <Card style={styles.resultCard}>
      <RepSummary report={report} />
      <RepTrace samples={samples} report={report} />
    </Card>
  );

  if (!isExpanded)
    return (
      <ScrollContent>
        {resultCard}
        {analysis}
      </ScrollContent>
    );
  return (
    <Row flex={1} gap="lg" align="stretch">
      <Column flex={1}>
        <ScrollContent>{resultCard}</ScrollContent>
      </Column>
      <Column style={styles.sidePane}>
        <ScrollContent>{analysis}</ScrollContent>
      </Column>
    </Row>
  );
}

const styles = StyleSheet.create({
  resultCard: { flexGrow: 1 },
  sidePane: { width: 420 },
});
