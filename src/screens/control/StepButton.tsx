import { noop } from 'es-toolkit';
import { type ReactNode, useEffect, useRef } from 'react';
import { StyleSheet } from 'react-native';
import type { IconName } from '@/components/Icon';
import { IconButton } from '@/components/IconButton';
import { useAppServices } from '@/contexts/AppServicesContext';

const HOLD_DELAY_MILLIS = 350;
const REPEAT_INTERVAL_MILLIS = 100;

interface StepButtonProps {
  icon: IconName;
  label: string;
  disabled: boolean;
  onStep: () => void;
}

/** Calls `onStep` once for a tap, and repeatedly while it is held. */
export function StepButton({ onStep, ...buttonProps }: StepButtonProps): ReactNode {
  const { clock, device } = useAppServices();
  const cancelRepeatRef = useRef(noop);

  // A button that is disabled or unmounted while held may never report the release.
  useEffect(() => () => cancelRepeatRef.current(), [buttonProps.disabled]);

  function applyStep(): void {
    onStep();
    device.playHaptic('selection');
  }

  function repeatStep(): void {
    cancelRepeatRef.current = clock.setTimeout(repeatStep, REPEAT_INTERVAL_MILLIS);
    applyStep();
  }

  return (
    <IconButton
      backgroundColor="inset"
      delayLongPress={HOLD_DELAY_MILLIS}
      onPress={applyStep}
      onLongPress={repeatStep}
      onPressOut={() => cancelRepeatRef.current()}
      style={styles.button}
      {...buttonProps}
    />
  );
}

const styles = StyleSheet.create({
  button: { width: 56, height: 56 },
});
