import { useFocusEffect, useIsFocused } from '@react-navigation/native';
import { useCallback, useEffect } from 'react';
import { useOverlayFooter } from '@/components/overlays/OverlayContext';
import { useCoachServices } from '@/contexts/CoachServicesContext';
import { useObservable } from '@/hooks/useObservable';
import { useStackNavigation } from '@/screens/routes';
import type { TrainingSession } from '@/services/training/TrainingSession';
import { OverlayStop } from './OverlayStop';
import { useResultAnnouncements } from './useResultAnnouncements';

/**
 * Makes the calling screen the one that controls `session`. While it has focus, Arm is allowed,
 * the display stays on and no overlay covers Stop. Leaving it stops every machine.
 */
export function useControlScreen(session: TrainingSession): void {
  const { machines, training } = useCoachServices();
  const navigation = useStackNavigation();
  const isFocused = useIsFocused();
  const isAnyMachineLoaded = useObservable(machines.isAnyMachineLoaded);

  useFocusEffect(useCallback(() => training.openControlScreen(session), [session, training]));
  // Focus is lost only after a render; this listener runs within the back action's own handler.
  useEffect(
    () => navigation.addListener('beforeRemove', () => machines.stopAllMachines()),
    [machines, navigation],
  );
  useOverlayFooter(isFocused && isAnyMachineLoaded ? OverlayStop : null);
  useResultAnnouncements(session);
}
