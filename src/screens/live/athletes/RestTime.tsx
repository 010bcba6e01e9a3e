import { millisecondsInSecond } from 'date-fns/constants';
import { createContext, type PropsWithChildren, type ReactNode, useContext } from 'react';
import { AppText } from '@/components/AppText';
import { Row } from '@/components/Flex';
import { Icon } from '@/components/Icon';
import type { ColorName } from '@/constants/colors';
import { formatElapsedTime } from '@/domain/dates';
import type { Timestamp } from '@/domain/entities';
import { useCurrentTime } from '@/hooks/useCurrentTime';
import { useSessionState } from '@/screens/control/SessionContext';
import { isFocusedLaneRecording } from '../selectors';

const CurrentTimeContext = createContext(0);

/** Drives every `RestTime` from one timer, which pauses while the live trace is drawn. */
export function RestTimeProvider({ children }: PropsWithChildren): ReactNode {
  const isRecording = useSessionState(isFocusedLaneRecording);
  const currentTime = useCurrentTime(isRecording ? null : millisecondsInSecond);
  return <CurrentTimeContext value={currentTime}>{children}</CurrentTimeContext>;
}

export function RestTime({
  startedAt,
  color,
}: {
  startedAt: Timestamp;
  color: ColorName;
}): ReactNode {
  const restMillis = useContext(CurrentTimeContext) - Date.parse(startedAt);
  return (
    <Row gap="xs">
      <Icon name="timer-outline" size={14} color={color} />
      <AppText isNumeric variant="caption" color={color}>
        {formatElapsedTime(restMillis)}
      </AppText>
    </Row>
  );
}
