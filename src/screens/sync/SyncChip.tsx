import { type ReactNode, useState } from 'react';
import { Badge } from '@/components/Badge';
import { Row } from '@/components/Flex';
import { useSizeClass } from '@/components/theme';
import { Touchable } from '@/components/Touchable';
import { useCoachServices } from '@/contexts/CoachServicesContext';
import { useObservable } from '@/hooks/useObservable';
import { SyncSheet } from './SyncSheet';
import { describeSyncStatus } from './syncStatus';

export function SyncChip(): ReactNode {
  const { icon, tone, labels } = describeSyncStatus(useObservable(useCoachServices().sync.state));
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  // On a phone, two full-size badges would cut off the tab's title.
  const isLarge = useSizeClass() !== 'compact' || labels.length === 1;
  return (
    <>
      <Touchable aria-label={`Backup: ${labels.join(', ')}`} onPress={() => setIsSheetOpen(true)}>
        <Row gap="xs">
          {labels.map((label, index) => (
            <Badge
              key={label}
              label={label}
              tone={tone}
              icon={isLarge && index === 0 ? icon : undefined}
              isLarge={isLarge}
            />
          ))}
        </Row>
      </Touchable>
      {isSheetOpen && <SyncSheet onClose={() => setIsSheetOpen(false)} />}
    </>
  );
}
