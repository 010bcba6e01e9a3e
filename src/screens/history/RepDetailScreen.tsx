import { type ReactNode, useState } from 'react';
import { EmptyState } from '@/components/EmptyState';
import { QueryView } from '@/components/QueryView';
import { Screen } from '@/components/Screen';
import { ScreenHeader } from '@/components/ScreenHeader';
import { useAppServices } from '@/contexts/AppServicesContext';
import { formatDayAndTime } from '@/domain/results/historyText';
import type { ScreenProps } from '@/screens/routes';
import { RepActions } from './rep/RepActions';
import { RepDetail } from './rep/RepDetail';
import { useRepReport } from './rep/useRepReport';
import { RepCorrectionSheet } from './RepCorrectionSheet';

export function RepDetailScreen({ route }: ScreenProps<'RepDetail'>): ReactNode {
  const { repId } = route.params;
  const { clock } = useAppServices();
  const query = useRepReport(repId);
  const [isCorrecting, setIsCorrecting] = useState(false);
  const rep = query.data?.rep;
  return (
    <Screen>
      <ScreenHeader
        title={rep?.exerciseName ?? 'Rep'}
        subtitle={rep && formatDayAndTime(rep.recordedAt, clock.now())}
      >
        {query.data && <RepActions report={query.data} onCorrect={() => setIsCorrecting(true)} />}
      </ScreenHeader>
      <QueryView query={query}>
        {(report) =>
          report ? (
            <RepDetail key={repId} report={report} />
          ) : (
            <EmptyState
              icon="pulse"
              tone="neutral"
              title="This rep was deleted"
              message="It was deleted together with its athlete."
            />
          )
        }
      </QueryView>
      {rep && isCorrecting && (
        <RepCorrectionSheet rep={rep} onClose={() => setIsCorrecting(false)} />
      )}
    </Screen>
  );
}
