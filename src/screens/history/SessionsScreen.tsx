import type { ReactNode } from 'react';
import type { ButtonProps } from '@/components/Button';
import { useSessionHistory } from '@/hooks/sessionQueries';
import { TabScreen } from '@/screens/home/TabScreen';
import { SessionBrowser } from './session/SessionBrowser';
import { useOpenTraining } from './useOpenTraining';

export function SessionsScreen(): ReactNode {
  const { openSessionSetup } = useOpenTraining();
  const hasSessions = !!useSessionHistory().data?.length;
  const startAction: ButtonProps = {
    label: 'Start session',
    icon: 'play',
    onPress: openSessionSetup,
  };
  return (
    <TabScreen title="Sessions" actions={hasSessions ? [startAction] : []}>
      <SessionBrowser />
    </TabScreen>
  );
}
