import { useIsFocused } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { Banner } from '@/components/Banner';
import { Button } from '@/components/Button';
import { EmptyState } from '@/components/EmptyState';
import { Column } from '@/components/Flex';
import { Sheet } from '@/components/overlays/Sheet';
import { formatProblem } from '@/domain/training/armProblem';
import type { SetupProblem } from '@/domain/training/setupProblems';
import { useUnits } from '@/hooks/useUnits';
import { useProblemFixes } from '@/screens/control/useProblemFixes';
import { useOpenTraining } from '@/screens/history/useOpenTraining';

interface SetupProblemsSheetProps {
  problems: SetupProblem[];
  onStart: () => void;
  onClose: () => void;
}

/** Lists each problem with its fix. It gives way to a fix's own sheet or screen, then returns. */
export function SetupProblemsSheet({
  problems,
  onStart,
  onClose,
}: SetupProblemsSheetProps): ReactNode {
  const units = useUnits();
  const isFocused = useIsFocused();
  const { openProfileBuilder } = useOpenTraining();
  const { listFixes, fixSheet } = useProblemFixes();
  if (fixSheet !== null || !isFocused) return fixSheet;

  const canStart = problems.every((problem) => 'athlete' in problem);
  const hasProblems = problems.length > 0;
  const unprofiledIds = problems.flatMap((problem) =>
    problem.type === 'missingProfile' ? problem.athlete.id : [],
  );
  return (
    <Sheet
      title="Before you start"
      subtitle={
        canStart && hasProblems
          ? 'You can also fix this during the session. It holds up nobody else.'
          : undefined
      }
      footer={
        canStart && (
          <Button
            label={hasProblems ? 'Start anyway' : 'Start now'}
            icon="play"
            onPress={onStart}
          />
        )
      }
      onClose={onClose}
    >
      <Column gap="sm">
        {!hasProblems && (
          <EmptyState
            isInline
            icon="checkmark"
            tone="success"
            title="All set"
            message="Nothing is left to fix."
          />
        )}
        {problems.map((problem, index) => {
          const athlete = 'athlete' in problem ? problem.athlete : undefined;
          const exercise = 'exercise' in problem ? problem.exercise : undefined;
          return (
            <Banner
              key={`${problem.type}:${athlete?.id ?? index}`}
              tone={athlete ? 'warning' : 'danger'}
              title={formatProblem(problem, units, athlete?.name)}
              message={exercise?.name}
              actions={exercise ? listFixes(problem) : [{ label: 'Choose', onPress: onClose }]}
            />
          );
        })}
        {unprofiledIds.length > 1 && (
          <Button
            label={`Profile these ${unprofiledIds.length} athletes`}
            variant="secondary"
            onPress={() => openProfileBuilder(unprofiledIds)}
          />
        )}
      </Column>
    </Sheet>
  );
}
