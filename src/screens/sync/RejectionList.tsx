import type { ReactNode } from 'react';
import { Button } from '@/components/Button';
import { DividedList } from '@/components/DividedList';
import { Column } from '@/components/Flex';
import { ListRow } from '@/components/ListRow';
import { showErrorToast } from '@/components/overlays/toast';
import { QueryView } from '@/components/QueryView';
import { useAction } from '@/components/useAction';
import { useCoachServices } from '@/contexts/CoachServicesContext';
import { useRejections } from '@/hooks/syncQueries';
import { describeRejectedRecord, describeRejectionReason } from './rejectionText';

export function RejectionList(): ReactNode {
  const { sync } = useCoachServices();
  const query = useRejections();
  const retryRecords = useAction('Couldn’t retry the backup', async () => {
    await sync.retryRejectedRecords();
    if ((await sync.listRejections()).length > 0) {
      showErrorToast('Still not accepted', 'Correct the value, and it backs up by itself.');
    }
  });
  return (
    <Column gap="sm">
      <QueryView query={query} isInline>
        {(rejections) => (
          <DividedList>
            {rejections.map((rejection) => (
              <ListRow
                key={rejection.entityId}
                title={describeRejectedRecord(rejection)}
                subtitle={describeRejectionReason(rejection.reason)}
              />
            ))}
          </DividedList>
        )}
      </QueryView>
      <Button
        label="Retry"
        icon="refresh"
        isBusy={retryRecords.isRunning}
        onPress={retryRecords.run}
      />
    </Column>
  );
}
