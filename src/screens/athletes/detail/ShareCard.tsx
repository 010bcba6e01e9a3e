import type { ReactNode } from 'react';
import { Card } from '@/components/Card';
import { DividedList } from '@/components/DividedList';
import { ListRow } from '@/components/ListRow';
import { RoundIcon } from '@/components/RoundIcon';
import { useExport } from '@/screens/export/useExport';

export function ShareCard({ athleteId }: { athleteId: string }): ReactNode {
  const exportFile = useExport();
  return (
    <Card title="Share">
      <DividedList>
        <ListRow
          hasChevron
          title="PDF report"
          subtitle="Profile, progression and bests"
          leading={<RoundIcon name="document-text" />}
          disabled={exportFile.isRunning}
          onPress={() => exportFile.run({ type: 'report', athleteId })}
        />
        <ListRow
          hasChevron
          title="Results as CSV"
          subtitle="Every rep, for a spreadsheet"
          leading={<RoundIcon name="grid" />}
          disabled={exportFile.isRunning}
          onPress={() => exportFile.run({ type: 'athlete', athleteId })}
        />
      </DividedList>
    </Card>
  );
}
