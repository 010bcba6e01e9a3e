import { millisecondsInHour, millisecondsInSecond } from 'date-fns/constants';
import type { ReactNode } from 'react';
import { AppText } from '@/components/AppText';
import { Row } from '@/components/Flex';
import { Icon } from '@/components/Icon';
import { useSizeClass } from '@/components/theme';
import { formatElapsedTime } from '@/domain/dates';
import type { Timestamp } from '@/domain/entities';
import { formatDayAndTime } from '@/domain/results/historyText';
import { useCurrentTime } from '@/hooks/useCurrentTime';
import { useSessionState } from '@/screens/control/SessionContext';
import { isFocusedLaneRecording } from '@/screens/live/selectors';

function describeRest(lastRunAt: Timestamp | undefined, now: number): string {
  if (lastRunAt === undefined) return 'No runs yet';
  const restMillis = now - Date.parse(lastRunAt);
  return restMillis < millisecondsInHour
    ? `Rested ${formatElapsedTime(restMillis)}`
    : `Last run: ${formatDayAndTime(lastRunAt, now)}`;
}

/** The time since the session's last run. */
export function RestStatus(): ReactNode {
  const isCompact = useSizeClass() === 'compact';
  const lastRunAt = useSessionState(({ reps }) => reps.at(-1)?.recordedAt);
  const isRecording = useSessionState(isFocusedLaneRecording);
  const now = useCurrentTime(isRecording ? null : millisecondsInSecond);
  return (
    <Row gap="sm" justify={isCompact ? 'center' : undefined}>
      <Icon name="timer-outline" size={isCompact ? 16 : 22} color="secondaryText" />
      <AppText isNumeric variant={isCompact ? 'detail' : 'body'} color="secondaryText">
        {isRecording ? 'Running' : describeRest(lastRunAt, now)}
      </AppText>
    </Row>
  );
}
