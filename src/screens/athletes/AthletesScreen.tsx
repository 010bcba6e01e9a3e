import { type ReactNode, useState } from 'react';
import { Button, type ButtonProps } from '@/components/Button';
import { EmptyState } from '@/components/EmptyState';
import { QueryView } from '@/components/QueryView';
import type { Athlete } from '@/domain/entities';
import { type AthleteDirectory, useAthleteDirectory } from '@/hooks/athleteQueries';
import { useOpenTraining } from '@/screens/history/useOpenTraining';
import { TabScreen } from '@/screens/home/TabScreen';
import { useStackNavigation } from '@/screens/routes';
import { FirstDownloadGate } from '@/screens/sync/FirstDownloadGate';
import { AthleteFormSheet } from './AthleteFormSheet';
import { AthletePanes } from './list/AthletePanes';
import { useAthleteFilter } from './list/useAthleteFilter';

export function AthletesScreen(): ReactNode {
  const navigation = useStackNavigation();
  const { openSessionSetup } = useOpenTraining();
  const directoryQuery = useAthleteDirectory();
  const filter = useAthleteFilter(directoryQuery.data);
  const [selectedId, setSelectedId] = useState<string>();
  const [openForm, setOpenForm] = useState<{ athlete?: Athlete }>();
  const athleteCount = directoryQuery.data?.athletes.length ?? 0;

  function startSession(): void {
    const isFiltered = filter.matches.length < athleteCount;
    openSessionSetup(isFiltered ? { athleteIds: filter.matches.map(({ id }) => id) } : undefined);
  }

  function showCreatedAthlete({ id }: Athlete): void {
    filter.clearFilter();
    setSelectedId(id);
  }

  function editAthlete(athlete: Athlete): void {
    // Without a selection the detail shows the first match, which a rename can change.
    setSelectedId(athlete.id);
    setOpenForm({ athlete });
  }

  const addAction: ButtonProps = {
    label: 'Add athlete',
    icon: 'add',
    onPress: () => setOpenForm({}),
  };
  const actions: ButtonProps[] = [
    { ...addAction, variant: 'secondary' },
    { label: 'Start session', icon: 'play', onPress: startSession },
  ];

  function renderDirectory(directory: AthleteDirectory): ReactNode {
    if (directory.athletes.length === 0) {
      return (
        <FirstDownloadGate>
          <EmptyState
            icon="people"
            title="Add your first athlete"
            message="With a name and a body mass, Towline works out each athlete’s load for you."
          >
            <Button {...addAction} />
            <Button
              label="Import a roster"
              variant="secondary"
              onPress={() => navigation.navigate('RosterImport')}
            />
          </EmptyState>
        </FirstDownloadGate>
      );
    }
    return (
      <AthletePanes
        directory={directory}
        filter={filter}
        selectedId={selectedId}
        onSelect={setSelectedId}
        onEdit={editAthlete}
      />
    );
  }

  return (
    <TabScreen title="Athletes" count={athleteCount} actions={athleteCount > 0 ? actions : []}>
      <QueryView query={directoryQuery}>{renderDirectory}</QueryView>
      {openForm && (
        <AthleteFormSheet
          athlete={openForm.athlete}
          onCreated={showCreatedAthlete}
          onClose={() => setOpenForm(undefined)}
        />
      )}
    </TabScreen>
  );
}
