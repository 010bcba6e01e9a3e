import type { ReactNode } from 'react';
import { Card } from '@/components/Card';
import { DividedList } from '@/components/DividedList';
import { ListRow } from '@/components/ListRow';
import { RoundIcon } from '@/components/RoundIcon';
import { useExport } from '@/screens/export/useExport';
import { useDataDeletion } from './useDataDeletion';

export function DataCard(): ReactNode {
  const exportFile = useExport();
  const deleteData = useDataDeletion();
  return (
    <Card title="Your data">
      <DividedList>
        <ListRow
          leading={<RoundIcon name="share" />}
          title="Export all results"
          subtitle="One CSV file for a spreadsheet"
          hasChevron
          disabled={exportFile.isRunning}
          onPress={() => exportFile.run({ type: 'all' })}
        />
        <ListRow
          leading={<RoundIcon name="trash" tone="danger" />}
          title="Request data deletion"
          subtitle="From the cloud and this device"
          hasChevron
          disabled={deleteData.isRunning}
          onPress={() => deleteData.run()}
        />
      </DividedList>
    </Card>
  );
}
