import { compact } from 'es-toolkit';
import type { ReactNode } from 'react';
import { AppText } from '@/components/AppText';
import { Badge } from '@/components/Badge';
import { Column } from '@/components/Flex';
import { useSizeClass } from '@/components/theme';
import { joinDetails } from '@/domain/text';
import { findTarget } from '@/domain/training/findTarget';
import { isLoadReversed } from '@/domain/training/load';
import { useUnits } from '@/hooks/useUnits';
import { useSessionState } from '@/screens/control/SessionContext';
import { formatImprovement, listResultNotes, type NoteSubject } from './resultNotes';

const MAX_COMPACT_NOTE_COUNT = 2;

interface ResultComparisonProps extends Pick<NoteSubject, 'rep' | 'assessment'> {
  athleteId: string | undefined;
}

/** The speed against the athlete's best, target and profile. */
export function ResultComparison({ athleteId, rep, assessment }: ResultComparisonProps): ReactNode {
  const units = useUnits();
  const isCompact = useSizeClass() === 'compact';
  const profile = useSessionState(({ profiles, session }) =>
    session.kind === 'training' ? profiles.find((item) => item.athleteId === athleteId) : undefined,
  );
  const targetSpeedMs = useSessionState(({ targets, focusedLane: { exercise, mode } }) => {
    // A target for a resisted run says nothing about an assisted one.
    if (!exercise || isLoadReversed(rep?.mode ?? mode, exercise.mode)) return null;
    const target = athleteId ? findTarget(targets, athleteId, exercise) : null;
    return target?.targetSpeedMs ?? null;
  });
  const subject = { rep, assessment, targetSpeedMs, profile };
  const improvement = formatImprovement(subject, units);
  const notes = listResultNotes(subject, units);

  if (isCompact) {
    const compactNotes = compact([improvement && `+${improvement}`, ...notes]);
    return (
      compactNotes.length > 0 && (
        <AppText variant="caption" weight="medium" color="secondaryText">
          {joinDetails(compactNotes.slice(0, MAX_COMPACT_NOTE_COUNT))}
        </AppText>
      )
    );
  }
  return (
    <Column flex={1} gap="xs" align="flex-end">
      {improvement !== null && <Badge isLarge tone="success" icon="arrow-up" label={improvement} />}
      {notes.map((note) => (
        <AppText key={note} variant="detail" color="secondaryText" align="right">
          {note}
        </AppText>
      ))}
    </Column>
  );
}
