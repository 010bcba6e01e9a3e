import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { useId, useMemo, useState } from 'react';
import { useConfirmation } from '@/components/overlays/OverlayContext';
import { showErrorToast, showToast } from '@/components/overlays/toast';
import { useAction } from '@/components/useAction';
import { useCoachServices } from '@/contexts/CoachServicesContext';
import { isRepInProgress } from '@/domain/machines/controlStatus';
import {
  createProfileDraft,
  type ProfileDraft,
  type RunChoices,
} from '@/domain/profiles/profileDraft';
import { formatCount } from '@/domain/text';
import { useSessionState, useTrainingSession } from '@/screens/control/SessionContext';
import { useStackNavigation } from '@/screens/routes';
import { completeProfileSession, createRunChoicesKey } from '@/services/training/profileSessions';
import type { TrainingSession } from '@/services/training/TrainingSession';

export interface ProfileDrafts {
  drafts: ProfileDraft[];
  /** The number of drafts without a save problem. */
  readyCount: number;
  canSave: boolean;
  isSaving: boolean;
  setRunIncluded: (repId: string, isIncluded: boolean) => void;
  saveProfiles: () => void;
  discardProfiles: () => void;
}

/** Opens the athletes' unfinished profile session with its run choices, or a new one. */
export function useProfileSession(
  athleteIds: string[],
): UseQueryResult<{ session: TrainingSession; choices: RunChoices }> {
  const { training, repositories } = useCoachServices();
  return useQuery({
    // The id keeps a reopened screen from receiving a session that has ended.
    queryKey: ['profileSession', useId(), athleteIds],
    structuralSharing: false,
    async queryFn() {
      const session = await training.openProfileSession(athleteIds);
      const choices = await repositories.localState.getValue(createRunChoicesKey(session));
      return { session, choices: choices ?? {} };
    },
  });
}

/** Returns one draft per athlete of the surrounding session, and the actions that end it. */
export function useProfileDrafts(initialChoices: RunChoices): ProfileDrafts {
  const services = useCoachServices();
  const session = useTrainingSession();
  const navigation = useStackNavigation();
  const requestConfirmation = useConfirmation();
  const athletes = useSessionState((state) => state.athletes);
  const reps = useSessionState((state) => state.reps);
  const isAnyLaneBusy = useSessionState(({ lanes }) =>
    lanes.some(({ status }) => isRepInProgress(status)),
  );
  const [choices, setChoices] = useState(initialChoices);
  const drafts = useMemo(
    () => athletes.map((athlete) => createProfileDraft(athlete, reps, choices)),
    [athletes, reps, choices],
  );
  const readyDrafts = drafts.filter(({ saveProblem }) => saveProblem === null);

  function setRunIncluded(repId: string, isIncluded: boolean): void {
    const nextChoices = { ...choices, [repId]: isIncluded };
    setChoices(nextChoices);
    services.repositories.localState
      .setValue(createRunChoicesKey(session), nextChoices)
      .catch(() => showErrorToast('Couldn’t store this choice', 'It applies until you leave.'));
  }

  async function endSession(savedDrafts: ProfileDraft[]): Promise<void> {
    await completeProfileSession(services, session, savedDrafts);
    if (navigation.isFocused()) navigation.goBack();
  }

  const saveProfiles = useAction('Couldn’t save. No run was lost.', async () => {
    const unfinishedCount = drafts.length - readyDrafts.length;
    const countText = formatCount(readyDrafts.length, 'profile');
    const isConfirmed =
      unfinishedCount === 0 ||
      (await requestConfirmation({
        title: `Save ${countText} and finish?`,
        message: `${formatCount(unfinishedCount, 'athlete')} with unfinished runs will get no profile.`,
        confirmLabel: 'Save and finish',
      }));
    if (!isConfirmed) return;
    await endSession(readyDrafts);
    showToast(drafts.length === 1 ? 'Profile saved' : `${countText} saved`);
  });

  const discardProfiles = useAction('Couldn’t end the test', async () => {
    const isConfirmed = await requestConfirmation({
      title: 'End without saving?',
      message: 'The runs stay in the session history, but can no longer become a profile.',
      confirmLabel: 'End test',
      isDestructive: true,
    });
    if (isConfirmed) await endSession([]);
  });

  return {
    drafts,
    readyCount: readyDrafts.length,
    canSave: readyDrafts.length > 0 && !isAnyLaneBusy,
    isSaving: saveProfiles.isRunning,
    setRunIncluded,
    saveProfiles: saveProfiles.run,
    discardProfiles: discardProfiles.run,
  };
}
