import type { ReactNode } from 'react';
import { Card } from '@/components/Card';
import { Column, Row } from '@/components/Flex';
import { Screen } from '@/components/Screen';
import { ScreenHeader } from '@/components/ScreenHeader';
import { ScrollContent } from '@/components/ScrollContent';
import { useSizeClass } from '@/components/theme';
import { SyncDetails } from '@/screens/sync/SyncDetails';
import { AccountCard } from './AccountCard';
import { DataCard } from './DataCard';
import { DisplayCard } from './DisplayCard';
import { UnitsCard } from './UnitsCard';

export function SettingsScreen(): ReactNode {
  const isSingleColumn = useSizeClass() !== 'expanded';
  const Columns = isSingleColumn ? Column : Row;
  const columnFlex = isSingleColumn ? undefined : 1;
  return (
    <Screen>
      <ScreenHeader title="Settings" />
      <ScrollContent isNarrow={isSingleColumn}>
        <Columns gap="md" align="stretch">
          <Column flex={columnFlex} gap="md">
            <AccountCard />
            <Card title="Backup">
              <SyncDetails />
            </Card>
          </Column>
          <Column flex={columnFlex} gap="md">
            <UnitsCard />
            <DisplayCard />
            <DataCard />
          </Column>
        </Columns>
      </ScrollContent>
    </Screen>
  );
}
