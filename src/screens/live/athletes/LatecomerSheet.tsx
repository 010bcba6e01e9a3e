import { type ReactNode, useState } from 'react';
import { Button } from '@/components/Button';
import { EmptyState } from '@/components/EmptyState';
import { Sheet } from '@/components/overlays/Sheet';
import { QueryView } from '@/components/QueryView';
import { useAction } from '@/components/useAction';
import { formatCount } from '@/domain/text';
import { useAthletes } from '@/hooks/athleteQueries';
import { AthleteFormSheet } from '@/screens/athletes/AthleteFormSheet';
import { MemberList } from '@/screens/athletes/collections/MemberList';
import { useSessionState, useTrainingSession } from '@/screens/control/SessionContext';

/** Adds existing or new athletes to the running session. */
export function LatecomerSheet({ onClose }: { onClose: () => void }): ReactNode {
  const session = useTrainingSession();
  const presentIds = useSessionState((state) => state.session.athleteIds);
  const athletesQuery = useAthletes();
  const [selectedIds, setSelectedIds] = useState<string[]>([]);
  const [isCreating, setIsCreating] = useState(false);
  const addAthletes = useAction('Couldn’t add to the session', async (athleteIds: string[]) => {
    await session.addAthletes(athleteIds);
    onClose();
  });

  if (isCreating) {
    return (
      <AthleteFormSheet
        onCreated={({ id }) => addAthletes.run([...selectedIds, id])}
        onClose={() => setIsCreating(false)}
      />
    );
  }
  const createButton = (
    <Button
      label="New athlete"
      icon="add"
      variant="secondary"
      onPress={() => setIsCreating(true)}
    />
  );
  const footer = selectedIds.length > 0 && (
    <Button
      label={`Add ${formatCount(selectedIds.length, 'athlete')}`}
      isBusy={addAthletes.isRunning}
      onPress={() => addAthletes.run(selectedIds)}
    />
  );
  return (
    <Sheet hasList title="Add a latecomer" onClose={onClose} footer={footer}>
      <QueryView isInline query={athletesQuery}>
        {(athletes) => {
          const absentAthletes = athletes.filter(({ id }) => !presentIds.includes(id));
          return absentAthletes.length > 0 ? (
            <MemberList athletes={absentAthletes} memberIds={selectedIds} onChange={setSelectedIds}>
              {createButton}
            </MemberList>
          ) : (
            <EmptyState
              isInline
              icon="people"
              title="Everyone is here"
              message="All your athletes are in this session. You can add a new one."
            >
              {createButton}
            </EmptyState>
          );
        }}
      </QueryView>
    </Sheet>
  );
}
