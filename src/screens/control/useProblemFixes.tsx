import { type ReactNode, useState } from 'react';
import type { BannerProps } from '@/components/Banner';
import { useCoachServices } from '@/contexts/CoachServicesContext';
import type { Athlete, Exercise } from '@/domain/entities';
import type { ArmProblem } from '@/domain/training/armProblem';
import { AthleteFormSheet } from '@/screens/athletes/AthleteFormSheet';
import { ExerciseFormSheet } from '@/screens/exercises/ExerciseFormSheet';
import { useOpenTraining } from '@/screens/history/useOpenTraining';
import { MachineSheet } from '@/screens/machines/MachineSheet';
import { useStackNavigation } from '@/screens/routes';

export type Fixes = NonNullable<BannerProps['actions']>;

interface ProblemSubject {
  type: ArmProblem['type'];
  athlete?: Athlete | null;
  exercise?: Exercise | null;
}

interface ProblemFixes {
  listFixes: (subject: ProblemSubject) => Fixes;
  /** The sheet that a fix has opened, or null. The caller renders it. */
  fixSheet: ReactNode;
}

/** Offers the fixes that edit a record or connect a machine, before or during a session. */
export function useProblemFixes(): ProblemFixes {
  const { machines } = useCoachServices();
  const navigation = useStackNavigation();
  const { openProfileBuilder } = useOpenTraining();
  const [fixSheet, setFixSheet] = useState<ReactNode>(null);
  const onClose = (): void => setFixSheet(null);
  const createSheetFixes = (label: string, sheet: ReactNode): Fixes => [
    { label, onPress: () => setFixSheet(sheet) },
  ];

  function createScreenFixes(label: string, openScreen: () => void): Fixes {
    function onPress(): void {
      // Another lane may be armed, and the next screen covers Stop.
      machines.stopAllMachines();
      openScreen();
    }
    return [{ label, onPress }];
  }

  function listAthleteFixes(type: ArmProblem['type'], athlete: Athlete): Fixes {
    const athleteId = athlete.id;
    switch (type) {
      case 'missingBodyMass':
        return createSheetFixes(
          'Add body mass',
          <AthleteFormSheet isBodyMassRequest athlete={athlete} onClose={onClose} />,
        );
      case 'missingProfile':
      case 'unusableProfile':
        return createScreenFixes('Build profile', () => openProfileBuilder([athleteId]));
      case 'targetSpeedTooHigh':
        return createScreenFixes('Edit target', () =>
          navigation.navigate('Targets', { athleteId }),
        );
      default:
        return [];
    }
  }

  function listFixes({ type, athlete, exercise }: ProblemSubject): Fixes {
    switch (type) {
      case 'missingMachine':
      case 'wrongMachineType':
      case 'missingSynchroMachine':
        return createSheetFixes('Find machines', <MachineSheet onClose={onClose} />);
      case 'missingDistance':
      case 'invalidExercise':
        if (!exercise) return [];
        return createSheetFixes(
          'Edit exercise',
          <ExerciseFormSheet exercise={exercise} onClose={onClose} />,
        );
      default:
        return athlete ? listAthleteFixes(type, athlete) : [];
    }
  }

  return { listFixes, fixSheet };
}
