import { type ReactNode, useCallback, useState } from 'react';
import { Button, type ButtonProps } from '@/components/Button';
import { EmptyState } from '@/components/EmptyState';
import { QueryView } from '@/components/QueryView';
import { useSizeClass } from '@/components/theme';
import type { Athlete } from '@/domain/entities';
import { type AthleteDirectory, useAthleteDirectory } from '@/hooks/athleteQueries';
import { TabScreen } from '@/screens/home/TabScreen';
import { useStackNavigation } from '@/screens/routes';
import { useRequireSubscription } from '@/screens/subscription/useRequireSubscription';
import { FirstDownloadGate } from '@/screens/sync/FirstDownloadGate';
import { AthleteFormSheet } from './AthleteFormSheet';
import { AthleteList } from './list/AthleteList';
import { AthletePanes } from './list/AthletePanes';
import { useAthleteFilter } from './list/useAthleteFilter';

export function AthletesScreen(): ReactNode {
  const navigation = useStackNavigation();
  const requireSubscription = useRequireSubscription();
  const isExpanded = useSizeClass() === 'expanded';
  const directoryQuery = useAthleteDirectory();
  const filter = useAthleteFilter(directoryQuery.data);
  const [selectedId, setSelectedId] = useState<string>();
  const [isFormOpen, setIsFormOpen] = useState(false);
  const athleteCount = directoryQuery.data?.athletes.length ?? 0;

  const openDetail = useCallback(
    (athleteId: string) => navigation.navigate('AthleteDetail', { athleteId }),
    [navigation],
  );

  function openSessionSetup(): void {
    if (!requireSubscription()) return;
    const isFiltered = filter.matches.length < athleteCount;
    navigation.navigate(
      'SessionSetup',
      isFiltered ? { athleteIds: filter.matches.map(({ id }) => id) } : undefined,
    );
  }

  function showCreatedAthlete({ id }: Athlete): void {
    filter.clearFilter();
    setSelectedId(id);
  }

  const addAction: ButtonProps = {
    label: 'Add athlete',
    icon: 'add',
    onPress: () => setIsFormOpen(true),
  };
  const actions: ButtonProps[] = [
    { ...addAction, variant: 'secondary' },
    { label: 'Start session', icon: 'play', onPress: openSessionSetup },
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
    if (!isExpanded)
      return <AthleteList directory={directory} filter={filter} onSelect={openDetail} />;
    return (
      <AthletePanes
        directory={directory}
        filter={filter}
        selectedId={selectedId}
        onSelect={setSelectedId}
      />
    );
  }

  return (
    <TabScreen title="Athletes" count={athleteCount} actions={athleteCount > 0 ? actions : []}>
      <QueryView query={directoryQuery}>{renderDirectory}</QueryView>
      {isFormOpen && (
        <AthleteFormSheet onCreated={showCreatedAthlete} onClose={() => setIsFormOpen(false)} />
      )}
    </TabScreen>
  );
}
