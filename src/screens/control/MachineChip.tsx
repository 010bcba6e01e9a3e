import { type ReactNode, useState } from 'react';
import { StyleSheet } from 'react-native';
import { Chip } from '@/components/Chip';
import { isBatteryLow } from '@/domain/machines/battery';
import { MachineSheet } from '@/screens/machines/MachineSheet';
import { formatLaneName } from './laneText';
import { useSessionState } from './SessionContext';

/** The focused lane's machine and battery level. It opens the list of machines. */
export function MachineChip(): ReactNode {
  const machines = useSessionState((state) => state.focusedLane.machines);
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const isConnected = machines.length > 0 && machines.every(({ status }) => status === 'connected');
  const batteryPct = Math.min(...machines.map((machine) => machine.batteryPct ?? 0));
  const hasLowBattery = isConnected && isBatteryLow(batteryPct);
  const hasWarning = !isConnected || hasLowBattery;
  const connectedIcon = hasLowBattery ? 'battery-dead' : 'bluetooth';
  return (
    <>
      <Chip
        label={formatLaneName({ machines })}
        detail={isConnected ? `${batteryPct}%` : undefined}
        icon={isConnected ? connectedIcon : 'alert-circle'}
        iconColor={hasWarning ? undefined : 'successText'}
        tone={hasWarning ? 'warning' : undefined}
        onPress={() => setIsSheetOpen(true)}
        style={styles.chip}
      />
      {isSheetOpen && <MachineSheet onClose={() => setIsSheetOpen(false)} />}
    </>
  );
}

const styles = StyleSheet.create({
  chip: { flexShrink: 1 },
});
