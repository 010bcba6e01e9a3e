import type { ReactNode } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import { Button } from '@/components/Button';
import { useAppServices } from '@/contexts/AppServicesContext';
import { useCoachServices } from '@/contexts/CoachServicesContext';

/**
 * Stops every machine, and is never disabled. It acts on touch as well as on press, because a
 * finger that slides off never completes a press, and a screen reader sends only the press.
 */
export function StopButton({ style }: Pick<ViewProps, 'style'>): ReactNode {
  const { device } = useAppServices();
  const { machines } = useCoachServices();

  function stopMachines(): void {
    machines.stopAllMachines();
    device.playHaptic('warning');
  }

  // A Pressable receives no touch while another finger is on the screen; a gesture handler does.
  const touch = Gesture.LongPress().withTestId('stop-touch').runOnJS(true).onBegin(stopMachines);
  return (
    <GestureDetector gesture={touch}>
      <View collapsable={false} style={[styles.target, style]}>
        <Button
          isLarge
          label="Stop"
          icon="stop"
          variant="danger"
          onPressIn={() => machines.stopAllMachines()}
          onPress={stopMachines}
        />
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  target: { minWidth: 116 },
});
