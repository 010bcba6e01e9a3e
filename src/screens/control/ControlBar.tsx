import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Column, Row } from '@/components/Flex';
import { useSizeClass } from '@/components/theme';
import { SPACING } from '@/constants/layout';
import { ArmButton } from './ArmButton';
import { LoadStepper } from './LoadStepper';
import { useSessionState } from './SessionContext';
import { StopButton } from './StopButton';

interface ControlBarProps {
  /** The content before the stepper, such as the mode switch. */
  leading: ReactNode;
  /** Replaces the load's source under the stepper's value. */
  loadCaption?: string;
}

/** The focused lane's load, Arm and Stop, for a `Screen`'s footer. */
export function ControlBar({ leading, loadCaption }: ControlBarProps): ReactNode {
  const sizeClass = useSizeClass();
  const lane = useSessionState((state) => state.focusedLane);
  const isCompact = sizeClass === 'compact';
  const isExpanded = sizeClass === 'expanded';
  return (
    <Column gap="sm" style={isExpanded && styles.row}>
      <Column gap="xs" style={[!isCompact && styles.row, isExpanded && styles.settings]}>
        <View style={!isCompact && styles.fill}>{leading}</View>
        <View style={!isCompact && styles.fill}>
          <LoadStepper caption={loadCaption} />
        </View>
      </Column>
      <Row gap={isCompact ? 'md' : 'xl'} style={isExpanded && styles.fill}>
        <ArmButton isLarge lane={lane} style={styles.arm} />
        <StopButton style={styles.fill} />
      </Row>
    </Column>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.xl },
  fill: { flex: 1 },
  settings: { flex: 1.2 },
  arm: { flex: 2 },
});
