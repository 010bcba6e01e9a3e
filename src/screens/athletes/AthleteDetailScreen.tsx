import { type ReactNode, useState } from 'react';
import { Screen } from '@/components/Screen';
import { ScreenHeader } from '@/components/ScreenHeader';
import type { Athlete } from '@/domain/entities';
import type { ScreenProps } from '@/screens/routes';
import { AthleteFormSheet } from './AthleteFormSheet';
import { DeletedAthleteState } from './DeletedAthleteState';
import { AthleteDetail } from './detail/AthleteDetail';

export function AthleteDetailScreen({
  navigation,
  route,
}: ScreenProps<'AthleteDetail'>): ReactNode {
  const [editedAthlete, setEditedAthlete] = useState<Athlete | null>(null);
  return (
    <Screen>
      <ScreenHeader title="Athlete" />
      <AthleteDetail
        athleteId={route.params.athleteId}
        fallback={<DeletedAthleteState />}
        onEdit={setEditedAthlete}
      />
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
