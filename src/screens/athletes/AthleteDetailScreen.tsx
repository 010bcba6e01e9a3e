import { type ReactNode, useState } from 'react';
import { Screen } from '@/components/Screen';
import { ScreenHeader } from '@/components/ScreenHeader';
import type { Athlete } from '@/domain/entities';
import { useAthlete } from '@/hooks/athleteQueries';
import type { ScreenProps } from '@/screens/routes';
import { AthleteFormSheet } from './AthleteFormSheet';
import { DeletedAthleteState } from './DeletedAthleteState';
import { AthleteDetail } from './detail/AthleteDetail';
import { EditAthleteButton } from './detail/EditAthleteButton';

export function AthleteDetailScreen({
  navigation,
  route,
}: ScreenProps<'AthleteDetail'>): ReactNode {
  const { athleteId } = route.params;
  const athlete = useAthlete(athleteId).data;
  const [editedAthlete, setEditedAthlete] = useState<Athlete | null>(null);
  return (
    <Screen>
      <ScreenHeader title={athlete?.name ?? 'Athlete'}>
        {athlete && <EditAthleteButton onPress={() => setEditedAthlete(athlete)} />}
      </ScreenHeader>
      <AthleteDetail athleteId={athleteId} fallback={<DeletedAthleteState />} />
      {editedAthlete && (
        <AthleteFormSheet
          athlete={editedAthlete}
          onDeleted={() => navigation.goBack()}
          onClose={() => setEditedAthlete(null)}
        />
      )}
    </Screen>
  );
}
