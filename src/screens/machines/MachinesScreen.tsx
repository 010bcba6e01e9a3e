import { partition } from 'es-toolkit';
import type { ReactNode } from 'react';
import { RefreshControl, StyleSheet } from 'react-native';
import { Badge } from '@/components/Badge';
import { Banner } from '@/components/Banner';
import type { ButtonProps } from '@/components/Button';
import { Card } from '@/components/Card';
import { EmptyState } from '@/components/EmptyState';
import { ScrollContent } from '@/components/ScrollContent';
import { Skeleton } from '@/components/Skeleton';
import { useSizeClass } from '@/components/theme';
import { SPACING } from '@/constants/layout';
import { useCoachServices } from '@/contexts/CoachServicesContext';
import { useObservable } from '@/hooks/useObservable';
import { TabScreen } from '@/screens/home/TabScreen';
import { LowBatteryBanner } from './LowBatteryBanner';
import { MachineCard } from './MachineCard';
import { MachineRow } from './MachineRow';
import { MachineSection } from './MachineSection';
import { NoMachinesState } from './NoMachinesState';
import { ScanProgress } from './ScanProgress';
import { useScanProblem } from './useScanProblem';

export function MachinesScreen(): ReactNode {
  const registry = useCoachServices().machines;
  const { machines, isScanning, hasScanned, radioState } = useObservable(registry.state);
  const problem = useScanProblem();
  const isCompact = useSizeClass() === 'compact';
  const [rememberedMachines, newMachines] = partition(
    machines,
    ({ lastSeen }) => lastSeen !== null,
  );
  const startScan = (): void => void registry.startScan();

  if (problem && radioState === 'radioUnsupported') {
    return (
      <TabScreen title="Machines">
        <EmptyState tone="neutral" {...problem} />
      </TabScreen>
    );
  }
  if (machines.length === 0 && !isScanning) {
    return (
      <TabScreen title="Machines">
        {problem && <Banner {...problem} />}
        <NoMachinesState />
      </TabScreen>
    );
  }

  const scanAction: ButtonProps = isScanning
    ? { label: 'Cancel scan', variant: 'secondary', onPress: () => registry.stopScan() }
    : { label: 'Scan for machines', icon: 'search', onPress: startScan };
  const isScanEmpty = hasScanned && !isScanning && !problem && newMachines.length === 0;
  // On a phone the remembered machines push the results of a scan off the screen.
  const nearbyBadge = isCompact && newMachines.length > 0 && (
    <Badge tone="primary" icon="arrow-down" label={`${newMachines.length} more nearby`} />
  );

  return (
    <TabScreen title="Machines" count={rememberedMachines.length} actions={[scanAction]}>
      {problem && <Banner {...problem} />}
      <ScrollContent refreshControl={<RefreshControl refreshing={false} onRefresh={startScan} />}>
        {machines.map((machine) => (
          <LowBatteryBanner key={machine.id} machine={machine} />
        ))}
        {rememberedMachines.length > 0 && (
          <MachineSection
            title="Your machines"
            accessory={nearbyBadge}
            note="A synchro exercise runs on machines A and B of one type, with the same load on each."
            machines={rememberedMachines}
            renderMachine={(machine) => <MachineCard machine={machine} />}
          />
        )}
        {(isScanning || isScanEmpty || newMachines.length > 0) && (
          <MachineSection
            title="Nearby"
            accessory={isScanning && <ScanProgress />}
            note={isScanEmpty ? 'No other machines found.' : undefined}
            machines={newMachines}
            renderMachine={(machine) => (
              <Card style={styles.rowCard}>
                <MachineRow machine={machine} />
              </Card>
            )}
          />
        )}
        {machines.length === 0 && <Skeleton rowCount={3} />}
      </ScrollContent>
    </TabScreen>
  );
}

const styles = StyleSheet.create({
  rowCard: { flexGrow: 1, justifyContent: 'center', paddingVertical: SPACING.sm },
});
