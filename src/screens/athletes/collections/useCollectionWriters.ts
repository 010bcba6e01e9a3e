import { useCoachServices } from '@/contexts/CoachServicesContext';
import type { CollectionKind } from '@/domain/athletes/athleteCollections';
import type { SyncedRecord } from '@/domain/entities';

interface CollectionWriter {
  createCollection: (id: string, name: string) => Promise<SyncedRecord>;
  ensureCollections: (names: string[]) => Promise<string[]>;
  renameCollection: (id: string, name: string) => Promise<SyncedRecord>;
  deleteCollection: (id: string) => Promise<void>;
}

/** Gives the group and tag repositories one interface. */
export function useCollectionWriters(): Record<CollectionKind, CollectionWriter> {
  const { groups, tags } = useCoachServices().repositories;
  return {
    group: {
      createCollection: (id, name) => groups.createGroup({ id, name }),
      ensureCollections: (names) => groups.ensureGroups(names),
      renameCollection: (id, name) => groups.renameGroup(id, name),
      deleteCollection: (id) => groups.deleteGroup(id),
    },
    tag: {
      createCollection: (id, label) => tags.createTag({ id, label }),
      ensureCollections: (labels) => tags.ensureTags(labels),
      renameCollection: (id, label) => tags.renameTag(id, label),
      deleteCollection: (id) => tags.deleteTag(id),
    },
  };
}
