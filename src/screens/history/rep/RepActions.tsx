import type { ReactNode } from 'react';
import { Button } from '@/components/Button';
import { Row } from '@/components/Flex';
import type { IconName } from '@/components/Icon';
import { IconButton } from '@/components/IconButton';
import { useSizeClass } from '@/components/theme';
import type { Rep } from '@/domain/entities';
import { useExport } from '@/screens/export/useExport';
import { useStackNavigation } from '@/screens/routes';

interface RepAction {
  label: string;
  icon: IconName;
  onPress: () => void;
  disabled?: boolean;
}

export function RepActions({ rep, onCorrect }: { rep: Rep; onCorrect: () => void }): ReactNode {
  const navigation = useStackNavigation();
  const isCompact = useSizeClass() === 'compact';
  const exportFile = useExport();
  const { id: repId, athleteId, exerciseId } = rep;
  const actions: RepAction[] = [
    {
      label: 'Trend',
      icon: 'trending-up',
      onPress: () => navigation.navigate('AthleteTrend', { athleteId, exerciseId }),
    },
    {
      label: 'Export samples',
      icon: 'share-outline',
      disabled: exportFile.isRunning,
      onPress: () => exportFile.run({ type: 'samples', repId }),
    },
    { label: 'Correct rep', icon: 'create-outline', onPress: onCorrect },
  ];
  if (isCompact)
    return (
      <Row>
        {actions.map((action) => (
          <IconButton key={action.label} {...action} />
        ))}
      </Row>
    );
  return actions.map((action) => <Button key={action.label} variant="secondary" {...action} />);
}
