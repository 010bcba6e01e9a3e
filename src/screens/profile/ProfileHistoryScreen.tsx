import { type ReactNode, useState } from 'react';
import { Button } from '@/components/Button';
import { EmptyState } from '@/components/EmptyState';
import { Column, Row } from '@/components/Flex';
import { QueryView } from '@/components/QueryView';
import { Screen } from '@/components/Screen';
import { ScreenHeader } from '@/components/ScreenHeader';
import { useSizeClass } from '@/components/theme';
import type { ProfileListItem } from '@/database/repositories/ProfileRepository';
import { useAthlete } from '@/hooks/athleteQueries';
import { useProfiles } from '@/hooks/profileQueries';
import { DeletedAthleteState } from '@/screens/athletes/DeletedAthleteState';
import { useOpenTraining } from '@/screens/history/useOpenTraining';
import type { ScreenProps } from '@/screens/routes';
import { ProfileChips, ProfileList } from './ProfileSelectors';
import { SavedProfile } from './SavedProfile';

export function ProfileHistoryScreen({ route }: ScreenProps<'ProfileHistory'>): ReactNode {
  const { athleteId } = route.params;
  const athlete = useAthlete(athleteId).data;
  const profilesQuery = useProfiles(athleteId);
  const { openProfileBuilder } = useOpenTraining();
  const isExpanded = useSizeClass() === 'expanded';
  const [selectedId, setSelectedId] = useState<string | null>(null);

  function renderProfiles(profiles: ProfileListItem[]): ReactNode {
    const [latestProfile] = profiles;
    if (athlete === null) return <DeletedAthleteState />;
    if (!latestProfile) {
      return (
        <EmptyState
          icon="analytics"
          title="No profiles yet"
          message="Three sprints at different loads give a profile that prescribes training loads."
        >
          <Button label="New profile" onPress={() => openProfileBuilder([athleteId])} />
        </EmptyState>
      );
    }
    const profile = profiles.find(({ id }) => id === selectedId) ?? latestProfile;
    const selectorProps = { profiles, selectedId: profile.id, onSelect: setSelectedId };
    const detail = <SavedProfile profile={profile} latestProfile={latestProfile} />;
    return isExpanded ? (
      <Row flex={1} gap="lg" align="stretch">
        <Column flex={1}>
          <ProfileList {...selectorProps} />
        </Column>
        <Column flex={2}>{detail}</Column>
      </Row>
    ) : (
      <>
        <ProfileChips {...selectorProps} />
        {detail}
      </>
    );
  }

  return (
    <Screen>
      <ScreenHeader title="Profiles" subtitle={athlete?.name} />
      <QueryView query={profilesQuery}>{renderProfiles}</QueryView>
    </Screen>
  );
}
