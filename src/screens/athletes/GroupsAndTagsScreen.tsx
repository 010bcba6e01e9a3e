import { type ReactNode, useState } from 'react';
import { QueryView } from '@/components/QueryView';
import { Screen } from '@/components/Screen';
import { ScreenHeader } from '@/components/ScreenHeader';
import { ScrollContent } from '@/components/ScrollContent';
import {
  type Collection,
  COLLECTION_KINDS,
  type CollectionKind,
} from '@/domain/athletes/athleteCollections';
import { useAthleteDirectory } from '@/hooks/athleteQueries';
import { CollectionCard } from './collections/CollectionCard';
import { CollectionFormSheet } from './collections/CollectionFormSheet';
import { ResponsiveColumns } from './ResponsiveColumns';

export function GroupsAndTagsScreen(): ReactNode {
  const directoryQuery = useAthleteDirectory();
  const [openForm, setOpenForm] = useState<{ kind: CollectionKind; collection?: Collection }>();
  return (
    <Screen>
      <ScreenHeader title="Groups and tags" />
      <QueryView query={directoryQuery}>
        {(directory) => (
          <>
            <ScrollContent>
              <ResponsiveColumns>
                {COLLECTION_KINDS.map((kind) => (
                  <CollectionCard
                    key={kind}
                    kind={kind}
                    directory={directory}
                    onCreate={() => setOpenForm({ kind })}
                    onEdit={(collection) => setOpenForm({ kind, collection })}
                  />
                ))}
              </ResponsiveColumns>
            </ScrollContent>
            {openForm && (
              <CollectionFormSheet
                {...openForm}
                directory={directory}
                onClose={() => setOpenForm(undefined)}
              />
            )}
          </>
        )}
      </QueryView>
    </Screen>
  );
}
