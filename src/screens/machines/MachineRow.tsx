import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { AppText } from '@/components/AppText';
import { Column, Row } from '@/components/Flex';
import { ListRow } from '@/components/ListRow';
import { RoundIcon } from '@/components/RoundIcon';
import { SPACING } from '@/constants/layout';
import { MACHINE_TYPE_LABELS } from '@/domain/labels';
import type { MachineSummary } from '@/domain/machines/machine';
import { joinDetails } from '@/domain/text';
import { ConnectionButton } from './ConnectionButton';
import { MACHINE_ICONS, CONNECTION_STATUS_BADGES } from './machineAppearance';

/** Greyed out by colour, not opacity, so that its explanation keeps its contrast. */
function UnsupportedMachineRow({ name }: { name: string }): ReactNode {
  return (
    <Row accessible gap="md" style={styles.unsupportedRow}>
      <RoundIcon name="ban" tone="neutral" />
      <Column flex={1}>
        <AppText variant="label" color="secondaryText" numberOfLines={2}>
          {name}
        </AppText>
        <AppText variant="detail" color="secondaryText">
          Not supported by this app
        </AppText>
        <AppText variant="caption" color="secondaryText">
          Newer machines use the maker’s separate app.
        </AppText>
      </Column>
    </Row>
  );
}

export function MachineRow({ machine }: { machine: MachineSummary }): ReactNode {
  const { name, type, status, batteryPct } = machine;
  if (!machine.isSupported) return <UnsupportedMachineRow name={name} />;
  const subtitle =
    status === 'disconnected'
      ? MACHINE_TYPE_LABELS[type]
      : joinDetails([
          CONNECTION_STATUS_BADGES[status].label,
          batteryPct !== null && `${batteryPct}%`,
        ]);
  return (
    <ListRow
      title={name}
      subtitle={subtitle}
      leading={
        <RoundIcon
          name={MACHINE_ICONS[type]}
          tone={status === 'connected' ? 'success' : 'primary'}
        />
      }
      trailing={<ConnectionButton machine={machine} />}
    />
  );
}

const styles = StyleSheet.create({
  unsupportedRow: { paddingVertical: SPACING.sm },
});
