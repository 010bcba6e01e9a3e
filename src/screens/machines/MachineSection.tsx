import { chunk } from 'es-toolkit';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { AppText } from '@/components/AppText';
import { Column, Row } from '@/components/Flex';
import { useSizeClass } from '@/components/theme';
import { SPACING } from '@/constants/layout';
import type { MachineSummary } from '@/domain/machines/machine';

interface MachineSectionProps {
  title: string;
  accessory?: ReactNode;
  /** Shown below the machines. */
  note?: string;
  machines: MachineSummary[];
  renderMachine: (machine: MachineSummary) => ReactNode;
}

/** A titled grid of machines: one column on a phone and two on a tablet. */
export function MachineSection({
  title,
  accessory,
  note,
  machines,
  renderMachine,
}: MachineSectionProps): ReactNode {
  const columnCount = useSizeClass() === 'compact' ? 1 : 2;
  return (
    <Column gap="md" style={styles.section}>
      <Row gap="md" justify="space-between">
        <AppText role="heading" variant="cardTitle">
          {title}
        </AppText>
        {accessory}
      </Row>
      {chunk(machines, columnCount).map((rowMachines, rowIndex) => (
        <Row key={rowIndex} gap="md" align="stretch">
          {rowMachines.map((machine) => (
            <Column key={machine.id} flex={1}>
              {renderMachine(machine)}
            </Column>
          ))}
          {rowMachines.length < columnCount && <Column flex={1} />}
        </Row>
      ))}
      {note !== undefined && (
        <AppText variant="detail" color="secondaryText">
          {note}
        </AppText>
      )}
    </Column>
  );
}

const styles = StyleSheet.create({
  section: { paddingVertical: SPACING.xs },
});
