import { type ReactNode, useState } from 'react';
import { StyleSheet } from 'react-native';
import { AppText } from '@/components/AppText';
import { Button } from '@/components/Button';
import { Column, Row } from '@/components/Flex';
import { useConfirmation } from '@/components/overlays/OverlayContext';
import { useAction } from '@/components/useAction';
import { useCoachServices } from '@/contexts/CoachServicesContext';
import { formatCount, joinDetails } from '@/domain/text';
import { findSetupProblems, type SessionSetup } from '@/domain/training/setupProblems';
import { useDatabaseQuery } from '@/hooks/useDatabaseQuery';
import { useStackNavigation } from '@/screens/routes';
import { useRequireSubscription } from '@/screens/subscription/useRequireSubscription';
import { SetupProblemsSheet } from './SetupProblemsSheet';

interface StartBarProps {
  selection: Pick<SessionSetup, 'athletes' | 'exercises' | 'machines'>;
  getName: () => string | null;
}

/** Start is always enabled: a press either starts the session or lists what is in the way. */
export function StartBar({ selection, getName }: StartBarProps): ReactNode {
  const { athletes, exercises, machines } = selection;
  const { training } = useCoachServices();
  const navigation = useStackNavigation();
  const requireSubscription = useRequireSubscription();
  const requestConfirmation = useConfirmation();
  const [areProblemsOpen, setAreProblemsOpen] = useState(false);
  const athleteIds = athletes.map(({ id }) => id);
  const loadInputsQuery = useDatabaseQuery({
    queryKey: ['loadInputs', athleteIds],
    tables: ['targets', 'profiles'],
    read: async ({ targets, profiles }) => ({
      targets: await targets.listTargets(athleteIds),
      profiles: await profiles.listLatestProfiles(athleteIds),
    }),
  });

  const startSession = useAction('Couldn’t start the session', async () => {
    setAreProblemsOpen(false);
    const { currentSession, resumableSession } = training.state.getValue();
    const isConfirmed =
      !(currentSession ?? resumableSession) ||
      (await requestConfirmation({
        title: 'End your other session?',
        message:
          'This device runs one session at a time. The other one’s results stay in your history.',
        confirmLabel: 'End it and start',
      }));
    if (!isConfirmed) return;
    await training.startSession({
      name: getName(),
      athleteIds,
      exerciseIds: exercises.map(({ id }) => id),
      machineIds: machines.map(({ id }) => id),
    });
    navigation.replace('LiveSession');
  });

  const checkSetup = useAction('Couldn’t start the session', async () => {
    if (!requireSubscription()) return;
    // The selection may have changed too recently for its query to have finished.
    const { data } = await loadInputsQuery.refetch({ throwOnError: true });
    if (data && findSetupProblems({ ...selection, ...data }).length === 0) startSession.run();
    else setAreProblemsOpen(true);
  });

  return (
    <Row gap="md">
      <Column flex={1}>
        <AppText variant="label">{formatCount(athletes.length, 'athlete')}</AppText>
        <AppText variant="detail" color="secondaryText">
          {joinDetails([
            formatCount(exercises.length, 'exercise'),
            formatCount(machines.length, 'machine'),
          ])}
        </AppText>
      </Column>
      <Button
        label="Start"
        icon="play"
        isBusy={startSession.isRunning}
        onPress={checkSetup.run}
        style={styles.start}
      />
      {areProblemsOpen && loadInputsQuery.data && (
        <SetupProblemsSheet
          problems={findSetupProblems({ ...selection, ...loadInputsQuery.data })}
          onStart={startSession.run}
          onClose={() => setAreProblemsOpen(false)}
        />
      )}
    </Row>
  );
}

const styles = StyleSheet.create({
  start: { width: '42%', maxWidth: 320, minHeight: 56 },
});
