import type { ReactNode } from 'react';
import { QueryView } from '@/components/QueryView';
import { Screen } from '@/components/Screen';
import { ScreenHeader } from '@/components/ScreenHeader';
import type { RunChoices } from '@/domain/profiles/profileDraft';
import { SessionContext, useTrainingSession } from '@/screens/control/SessionContext';
import { useControlScreen } from '@/screens/control/useControlScreen';
import type { ScreenProps } from '@/screens/routes';
import { AthleteProfileBuilder } from './AthleteProfileBuilder';
import { SquadProfileBuilder } from './SquadProfileBuilder';
import { useProfileDrafts, useProfileSession } from './useProfileDrafts';

function ProfileBuilder({ initialChoices }: { initialChoices: RunChoices }): ReactNode {
  useControlScreen(useTrainingSession());
  const builder = useProfileDrafts(initialChoices);
  const [draft, ...otherDrafts] = builder.drafts;
  return draft && otherDrafts.length === 0 ? (
    <AthleteProfileBuilder builder={builder} draft={draft} />
  ) : (
    <SquadProfileBuilder builder={builder} />
  );
}

export function ProfileBuilderScreen({ route }: ScreenProps<'ProfileBuilder'>): ReactNode {
  const query = useProfileSession(route.params.athleteIds);
  if (!query.data) {
    return (
      <Screen>
        <ScreenHeader title="Load–velocity profile" />
        <QueryView query={query}>{() => null}</QueryView>
      </Screen>
    );
  }
  return (
    <SessionContext value={query.data.session}>
      <ProfileBuilder initialChoices={query.data.choices} />
    </SessionContext>
  );
}
