import { type ReactNode, useState } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { AppText } from '@/components/AppText';
import { Divider } from '@/components/Divider';
import { Row } from '@/components/Flex';
import { IconButton } from '@/components/IconButton';
import { ColorsContext } from '@/components/theme';
import { Touchable } from '@/components/Touchable';
import { DARK_COLORS } from '@/constants/colors';
import { RADIUS, SPACING } from '@/constants/layout';
import { ChoiceGroup } from './ChipGroup';
import { EnvironmentControls, type StandIns } from './EnvironmentControls';
import { MachineControls } from './MachineControls';
import { RunControls } from './RunControls';

/** Narrower than the screen's gutter, where there is no control to cover. */
const TAB_WIDTH = 10;
const STATUS_BAR_CLEARANCE = 60;
/** More than Stop's height, its bar's padding and the home indicator together. */
const STOP_CLEARANCE = 140;

/** Controls the stand-ins. It is always dark, so that nobody takes it for a part of the app. */
export function DeveloperPanel({ simulator, subscriptionService }: StandIns): ReactNode {
  const [isOpen, setIsOpen] = useState(false);
  const [machine, setMachine] = useState(() => simulator.getMachine('lane-1'));

  if (!isOpen) {
    return (
      <Touchable
        aria-label="Open developer panel"
        style={styles.tab}
        onPress={() => setIsOpen(true)}
      >
        <View style={styles.handle} />
      </Touchable>
    );
  }
  return (
    <ColorsContext value={DARK_COLORS}>
      <View style={styles.panel}>
        <Row justify="space-between" style={styles.header}>
          <AppText role="heading" variant="label">
            Developer panel
          </AppText>
          <IconButton icon="close" label="Close developer panel" onPress={() => setIsOpen(false)} />
        </Row>
        <ScrollView contentContainerStyle={styles.content}>
          <ChoiceGroup
            title="Machine"
            choices={simulator.machines.map(
              (choice) => [choice.specification.name, choice] as const,
            )}
            value={machine}
            onChange={setMachine}
          />
          <MachineControls machine={machine} />
          <RunControls machine={machine} />
          <Divider />
          <EnvironmentControls simulator={simulator} subscriptionService={subscriptionService} />
        </ScrollView>
      </View>
    </ColorsContext>
  );
}

const styles = StyleSheet.create({
  tab: { position: 'absolute', top: '45%', left: 0, minWidth: TAB_WIDTH },
  handle: {
    width: TAB_WIDTH / 2,
    height: 48,
    borderTopRightRadius: RADIUS.control,
    borderBottomRightRadius: RADIUS.control,
    backgroundColor: DARK_COLORS.controlBorder,
  },
  panel: {
    position: 'absolute',
    top: STATUS_BAR_CLEARANCE,
    bottom: STOP_CLEARANCE,
    left: SPACING.sm,
    width: 420,
    maxWidth: '95%',
    borderRadius: RADIUS.card,
    borderWidth: 1,
    borderColor: DARK_COLORS.controlBorder,
    backgroundColor: DARK_COLORS.background,
  },
  header: { paddingLeft: SPACING.md },
  content: { gap: SPACING.sm, padding: SPACING.md, paddingTop: 0 },
});
