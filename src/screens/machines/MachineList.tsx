import { type ReactNode, useEffect } from 'react';
import { StyleSheet } from 'react-native';
import { Banner } from '@/components/Banner';
import { Button } from '@/components/Button';
import { DividedList } from '@/components/DividedList';
import { Column, Row } from '@/components/Flex';
import { SIZES, SPACING } from '@/constants/layout';
import { useCoachServices } from '@/contexts/CoachServicesContext';
import { useObservable } from '@/hooks/useObservable';
import { LabelControl } from './LabelControl';
import { LowBatteryBanner } from './LowBatteryBanner';
import { MachineRow } from './MachineRow';
import { NoMachinesState } from './NoMachinesState';
import { ScanProgress } from './ScanProgress';
import { useScanProblem } from './useScanProblem';

/** Scans when it mounts, and lets the coach connect and label machines. */
export function MachineList(): ReactNode {
  const registry = useCoachServices().machines;
  const { machines, isScanning } = useObservable(registry.state);
  const problem = useScanProblem();

  useEffect(() => {
    void registry.startScan();
    // Scanning shares the radio with the samples of the session that follows.
    return () => registry.stopScan();
  }, [registry]);

  if (machines.length === 0 && !isScanning && !problem) return <NoMachinesState isInline />;
  return (
    <Column gap="sm">
      {problem && <Banner {...problem} />}
      <DividedList>
        {machines.map((machine) => (
          <Column key={machine.id}>
            <MachineRow machine={machine} />
            {machine.lastSeen !== null && (
              <Column gap="sm" style={styles.details}>
                <LabelControl machine={machine} />
                <LowBatteryBanner machine={machine} />
              </Column>
            )}
          </Column>
        ))}
      </DividedList>
      {!problem && (
        <Row justify="center" style={styles.scanRow}>
          {isScanning ? (
            <ScanProgress />
          ) : (
            <Button
              label="Scan again"
              icon="search"
              variant="link"
              onPress={() => void registry.startScan()}
            />
          )}
        </Row>
      )}
    </Column>
  );
}

const styles = StyleSheet.create({
  details: { paddingBottom: SPACING.md },
  scanRow: { minHeight: SIZES.touchTarget },
});
