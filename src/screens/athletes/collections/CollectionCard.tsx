import type { ReactNode } from 'react';
import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { DividedList } from '@/components/DividedList';
import { EmptyState } from '@/components/EmptyState';
import { ListRow } from '@/components/ListRow';
import { RoundIcon } from '@/components/RoundIcon';
import {
  type Collection,
  COLLECTION_LABELS,
  type CollectionKind,
  listMembers,
} from '@/domain/athletes/athleteCollections';
import { formatCount } from '@/domain/text';
import type { AthleteDirectory } from '@/hooks/athleteQueries';

const ICONS = { group: 'people', tag: 'pricetag' } as const;
const EMPTY_MESSAGES = {
  group: 'Group the athletes who train together, and add them all to a session with one tap.',
  tag: 'Tag athletes by age, event or position to find them across groups.',
};

interface CollectionCardProps {
  kind: CollectionKind;
  directory: AthleteDirectory;
  onCreate: () => void;
  onEdit: (collection: Collection) => void;
}

export function CollectionCard({
  kind,
  directory,
  onCreate,
  onEdit,
}: CollectionCardProps): ReactNode {
  const collections = directory.collections[kind];
  return (
    <Card
      title={COLLECTION_LABELS[kind].plural}
      accessory={<Button variant="link" icon="add" label={`New ${kind}`} onPress={onCreate} />}
    >
      {collections.length === 0 ? (
        <EmptyState
          isInline
          icon={ICONS[kind]}
          title={`No ${kind}s yet`}
          message={EMPTY_MESSAGES[kind]}
        />
      ) : (
        <DividedList>
          {collections.map((collection) => (
            <ListRow
              key={collection.id}
              hasChevron
              title={collection.name}
              subtitle={formatCount(listMembers(directory.athletes, collection).length, 'athlete')}
              leading={<RoundIcon name={ICONS[kind]} />}
              onPress={() => onEdit(collection)}
            />
          ))}
        </DividedList>
      )}
    </Card>
  );
}
