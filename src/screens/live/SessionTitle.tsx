import { millisecondsInSecond } from 'date-fns/constants';
import type { ReactNode } from 'react';
import { AppText } from '@/components/AppText';
import { Column } from '@/components/Flex';
import { formatElapsedTime } from '@/domain/dates';
import { getSessionTitle } from '@/domain/results/historyText';
import { formatCount, joinDetails } from '@/domain/text';
import { useCurrentTime } from '@/hooks/useCurrentTime';
import { useSessionState } from '@/screens/control/SessionContext';
import { countValidReps } from './selectors';

export function SessionTitle(): ReactNode {
  const title = useSessionState((state) => getSessionTitle(state.session));
  const startedAt = useSessionState((state) => state.session.startedAt);
  const repCount = useSessionState(countValidReps);
  const elapsedMillis = useCurrentTime(millisecondsInSecond) - Date.parse(startedAt);
  return (
    <Column flex={1}>
      <AppText role="heading" variant="cardTitle" numberOfLines={1}>
        {title}
      </AppText>
      <AppText isNumeric variant="caption" color="secondaryText" numberOfLines={1}>
        {joinDetails([formatElapsedTime(elapsedMillis), formatCount(repCount, 'rep')])}
      </AppText>
    </Column>
  );
}
