import type { PropsWithChildren, ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Chip } from '@/components/Chip';
import { Column, Row } from '@/components/Flex';
import { IconButton } from '@/components/IconButton';
import { useSizeClass } from '@/components/theme';
import { SPACING } from '@/constants/layout';
import { MachineChip } from '@/screens/control/MachineChip';
import { useStackNavigation } from '@/screens/routes';
import { SyncChip } from '@/screens/sync/SyncChip';
import { ExerciseSwitch } from './ExerciseSwitch';
import { SessionOptionsButton } from './SessionOptionsButton';
import { SessionTitle } from './SessionTitle';
import { useEndSession } from './useEndSession';

/** `children` are further buttons before the options button. */
export function SessionHeader({ children }: PropsWithChildren): ReactNode {
  const navigation = useStackNavigation();
  const sizeClass = useSizeClass();
  const endSession = useEndSession();
  const isCompact = sizeClass === 'compact';
  return (
    <Column>
      <Row gap={isCompact ? undefined : 'sm'} style={styles.row}>
        <Row style={sizeClass === 'expanded' ? styles.titleAboveGrid : styles.title}>
          <IconButton
            icon="chevron-down"
            label="Minimise session"
            onPress={() => navigation.goBack()}
            style={styles.minimize}
          />
          {isCompact ? <ExerciseSwitch /> : <SessionTitle />}
        </Row>
        {sizeClass === 'expanded' && <ExerciseSwitch />}
        {!isCompact && (
          <>
            <MachineChip />
            <SyncChip />
            <Chip label="End session" onPress={endSession} />
          </>
        )}
        {children}
        <SessionOptionsButton onEndSession={endSession} />
      </Row>
      {sizeClass === 'medium' && (
        <Row>
          <ExerciseSwitch />
        </Row>
      )}
    </Column>
  );
}

const styles = StyleSheet.create({
  row: { marginRight: -SPACING.md },
  title: { flex: 1 },
  titleAboveGrid: { width: '27%' },
  minimize: { marginLeft: -SPACING.md, marginRight: -SPACING.xs },
});
