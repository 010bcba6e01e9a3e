import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { AppText } from '@/components/AppText';
import { Badge } from '@/components/Badge';
import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { Column, Row } from '@/components/Flex';
import { createMetric, type Metric, MetricGrid } from '@/components/MetricGrid';
import { useConfirmation } from '@/components/overlays/OverlayContext';
import { RoundIcon } from '@/components/RoundIcon';
import { useAction } from '@/components/useAction';
import { useCoachServices } from '@/contexts/CoachServicesContext';
import { formatDay } from '@/domain/dates';
import { MACHINE_TYPE_LABELS } from '@/domain/labels';
import type { MachineSummary } from '@/domain/machines/machine';
import type { Units } from '@/domain/units';
import { useCurrentTime } from '@/hooks/useCurrentTime';
import { useUnits } from '@/hooks/useUnits';
import { ConnectionButton } from './ConnectionButton';
import { LabelControl } from './LabelControl';
import { MACHINE_ICONS, CONNECTION_STATUS_BADGES } from './machineAppearance';

function listMetrics(
  { firmware, batteryPct, limits, lastSeen }: MachineSummary,
  units: Units,
  now: number,
): Metric[] {
  const firmwareMetric = { label: 'Firmware', value: firmware };
  if (batteryPct === null || limits === null) {
    return [
      { label: 'Last connected', value: lastSeen && formatDay(lastSeen, now) },
      firmwareMetric,
    ];
  }
  return [
    { label: 'Battery', value: `${batteryPct}%` },
    createMetric('Max load', limits.maxLoadKg, units.load),
    firmwareMetric,
  ];
}

/** A machine that this tablet has connected to. */
export function MachineCard({ machine }: { machine: MachineSummary }): ReactNode {
  const { machines } = useCoachServices();
  const requestConfirmation = useConfirmation();
  const metrics = listMetrics(machine, useUnits(), useCurrentTime());
  const { id, name, type, status } = machine;

  const forgetMachine = useAction(`Couldn’t forget ${name}`, async () => {
    const isConfirmed = await requestConfirmation({
      title: `Forget ${name}?`,
      message: 'It leaves this list and loses its label. Results recorded on it are kept.',
      confirmLabel: 'Forget',
      isDestructive: true,
    });
    if (isConfirmed) await machines.forgetMachine(id);
  });

  return (
    <Card style={styles.fill}>
      <Row gap="md" style={styles.fill}>
        <RoundIcon name={MACHINE_ICONS[type]} />
        <Column flex={1}>
          <Row gap="sm" justify="space-between">
            <AppText role="heading" variant="cardTitle" numberOfLines={2}>
              {name}
            </AppText>
            <Row>
              <Badge {...CONNECTION_STATUS_BADGES[status]} />
            </Row>
          </Row>
          <AppText variant="detail" color="secondaryText">
            {MACHINE_TYPE_LABELS[type]}
          </AppText>
        </Column>
      </Row>
      <MetricGrid metrics={metrics} valueVariant="cardTitle" />
      <LabelControl machine={machine} />
      <Row gap="sm">
        {status === 'disconnected' && (
          <Button
            label="Forget"
            aria-label={`Forget ${name}`}
            variant="neutral"
            style={styles.button}
            onPress={forgetMachine.run}
          />
        )}
        <ConnectionButton machine={machine} style={styles.button} />
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({
  fill: { flexGrow: 1 },
  button: { flex: 1 },
});
