import { compact } from 'es-toolkit';
import { type ReactNode, useState } from 'react';
import { StyleSheet } from 'react-native';
import { Column, Row } from '@/components/Flex';
import { Screen } from '@/components/Screen';
import { ScreenHeader } from '@/components/ScreenHeader';
import { ScrollContent } from '@/components/ScrollContent';
import { useSizeClass } from '@/components/theme';
import { SPACING } from '@/constants/layout';
import { useCoachServices } from '@/contexts/CoachServicesContext';
import {
  findSquadName,
  listDefaultSquadIds,
  type SquadSelection,
} from '@/domain/training/squadSelection';
import { useObservable } from '@/hooks/useObservable';
import { AthleteFormSheet } from '@/screens/athletes/AthleteFormSheet';
import { MachineSheet } from '@/screens/machines/MachineSheet';
import type { StackParamList } from '@/screens/routes';
import { ExercisesCard } from './ExercisesCard';
import { MachinesCard } from './MachinesCard';
import { SquadCard } from './SquadCard';
import { StartBar } from './StartBar';
import type { SetupOptions } from './useSetupOptions';

interface SessionSetupFormProps {
  options: SetupOptions;
  preselection: StackParamList['SessionSetup'];
}

export function SessionSetupForm({ options, preselection }: SessionSetupFormProps): ReactNode {
  const { athletes, exercises, collections } = options;
  const sizeClass = useSizeClass();
  const isCompact = sizeClass === 'compact';
  const machines = useObservable(useCoachServices().machines.state, (state) => state.machines);
  const [squad, setSquad] = useState<SquadSelection>({
    athleteIds: preselection?.athleteIds ?? listDefaultSquadIds(athletes),
    collections: [],
  });
  const [exerciseIds, setExerciseIds] = useState(
    preselection?.exerciseIds ?? (exercises.length === 1 ? exercises.map(({ id }) => id) : []),
  );
  // Stored as exclusions, so that a machine is selected as soon as it connects.
  const [excludedMachineIds, setExcludedMachineIds] = useState<string[]>([]);
  // The sheets are here, not in the cards that open them, because a rotation remounts those cards.
  const [openSheet, setOpenSheet] = useState<'athlete' | 'machines' | null>(null);
  const closeSheet = (): void => setOpenSheet(null);

  const connectedMachines = machines.filter(({ status }) => status === 'connected');
  const squadIds = new Set(squad.athleteIds);
  const selection = {
    athletes: athletes.filter(({ id }) => squadIds.has(id)),
    // In the order of selection: the session opens on the first.
    exercises: compact(exerciseIds.map((id) => exercises.find((exercise) => exercise.id === id))),
    machines: connectedMachines.filter(({ id }) => !excludedMachineIds.includes(id)),
  };
  // A preselected athlete may have been deleted since.
  const athleteIds = selection.athletes.map(({ id }) => id);
  const getName = (): string | null =>
    findSquadName(athleteIds, athletes, [...squad.collections, ...collections]);
  const squadCard = (
    <SquadCard
      options={options}
      squad={{ ...squad, athleteIds }}
      onChange={setSquad}
      onCreateAthlete={() => setOpenSheet('athlete')}
    />
  );
  const machinesCard = (
    <MachinesCard
      machines={connectedMachines}
      excludedIds={excludedMachineIds}
      onChange={setExcludedMachineIds}
      onConnect={() => setOpenSheet('machines')}
    />
  );

  return (
    <Screen footer={<StartBar selection={selection} getName={getName} />}>
      <ScreenHeader title="New session" />
      <Row flex={1} gap="lg" align="stretch">
        {!isCompact && (
          <Column flex={1} style={styles.squadPane}>
            {squadCard}
          </Column>
        )}
        <Column flex={1}>
          <ScrollContent>
            {isCompact && squadCard}
            {sizeClass !== 'expanded' && machinesCard}
            <ExercisesCard
              exercises={exercises}
              selectedIds={exerciseIds}
              onChange={setExerciseIds}
            />
          </ScrollContent>
        </Column>
        {sizeClass === 'expanded' && (
          <Column flex={1}>
            <ScrollContent>{machinesCard}</ScrollContent>
          </Column>
        )}
      </Row>
      {openSheet === 'machines' && <MachineSheet onClose={closeSheet} />}
      {openSheet === 'athlete' && (
        <AthleteFormSheet
          onCreated={({ id }) => setSquad({ ...squad, athleteIds: [...athleteIds, id] })}
          onClose={closeSheet}
        />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  squadPane: { paddingBottom: SPACING.lg },
});
