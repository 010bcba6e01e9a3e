import { memo, type ReactNode } from 'react';
import { Column, Row } from '@/components/Flex';
import { useSizeClass } from '@/components/theme';
import type { Athlete, Sample } from '@/domain/entities';
import { AsymmetryCard } from './AsymmetryCard';
import { ForceVelocityCard } from './ForceVelocityCard';
import { ProfileComparisonCard } from './ProfileComparisonCard';
import { RepetitionsCard } from './RepetitionsCard';
import { SplitsCard } from './SplitsCard';
import { TurnPhasesCard } from './TurnPhasesCard';
import type { RepReport } from './useRepReport';

interface RepAnalysisProps {
  report: RepReport;
  samples: Sample[];
  onEditAthlete: (athlete: Athlete) => void;
}

/** Two columns on an upright tablet; one on a phone and in the side pane of a wide window. */
function AnalysisColumns({ first, second }: { first: ReactNode; second: ReactNode }): ReactNode {
  if (useSizeClass() !== 'medium') {
    return (
      <>
        {first}
        {second}
      </>
    );
  }
  return (
    <Row gap="md" align="flex-start">
      <Column flex={1}>{first}</Column>
      <Column flex={1} gap="md">
        {second}
      </Column>
    </Row>
  );
}

/** Memoised, because the cards analyse the samples as they render. */
export const RepAnalysis = memo(function RepAnalysis({
  report,
  samples,
  onEditAthlete,
}: RepAnalysisProps): ReactNode {
  const { rep, athlete, oppositeSideRep } = report;
  switch (rep.category) {
    case 'sprint':
      return (
        <AnalysisColumns
          first={<SplitsCard samples={samples} rep={rep} />}
          second={
            <>
              <ProfileComparisonCard report={report} />
              <ForceVelocityCard
                samples={samples}
                rep={rep}
                heightCm={athlete.heightCm}
                onAddHeight={() => onEditAthlete(athlete)}
              />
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
});
