import type { ReactNode } from 'react';
import { Button } from '@/components/Button';
import { Row } from '@/components/Flex';
import type { IconName } from '@/components/Icon';
import { IconButton } from '@/components/IconButton';
import { useSizeClass } from '@/components/theme';
import { useExport } from '@/screens/export/useExport';
import { useStackNavigation } from '@/screens/routes';
import type { RepReport } from './useRepReport';

interface RepActionsProps {
  report: RepReport;
  onCorrect: () => void;
}

interface RepAction {
  label: string;
  icon: IconName;
  onPress: () => void;
  disabled?: boolean;
}

export function RepActions({ report, onCorrect }: RepActionsProps): ReactNode {
  const navigation = useStackNavigation();
  const isCompact = useSizeClass() === 'compact';
  const exportFile = useExport();
  const { id: repId, athleteId, exerciseId } = report.rep;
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
  ];
  if (!report.isReadOnly) {
    actions.push({ label: 'Correct rep', icon: 'create-outline', onPress: onCorrect });
  }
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
