import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { AppText } from '@/components/AppText';
import { Row } from '@/components/Flex';
import { type Option, SegmentedControl } from '@/components/forms/SegmentedControl';
import { useAction } from '@/components/useAction';
import { useCoachServices } from '@/contexts/CoachServicesContext';
import { MACHINE_LABELS, type MachineLabel, type MachineSummary } from '@/domain/machines/machine';

type LabelChoice = MachineLabel | 'none';

const OPTIONS: Option<LabelChoice>[] = [
  ...MACHINE_LABELS.map((label) => ({ value: label, label })),
  { value: 'none', label: 'None' },
];

export function LabelControl({ machine }: { machine: MachineSummary }): ReactNode {
  const { machines } = useCoachServices();
  const saveLabel = useAction('Couldn’t save the label', (choice: LabelChoice) =>
    machines.setLabel(machine.id, choice === 'none' ? null : choice),
  );
  return (
    <Row gap="md" justify="space-between">
      <AppText variant="detail" color="secondaryText">
        Synchro label
      </AppText>
      <SegmentedControl
        label={`Synchro label of ${machine.name}`}
        options={OPTIONS}
        value={machine.label ?? 'none'}
        onChange={saveLabel.run}
        style={styles.control}
      />
    </Row>
  );
}

const styles = StyleSheet.create({
  // Yoga would give a row of growing segments all the available width.
  control: { width: 180 },
});
