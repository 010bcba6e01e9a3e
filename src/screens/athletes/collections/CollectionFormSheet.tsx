import { zodResolver } from '@hookform/resolvers/zod';
import { difference, partition } from 'es-toolkit';
import { type ReactNode, useState } from 'react';
import { useController, useForm } from 'react-hook-form';
import { FormTextField } from '@/components/forms/FormTextField';
import { FormSheet } from '@/components/overlays/FormSheet';
import { useConfirmation } from '@/components/overlays/OverlayContext';
import { useAppServices } from '@/contexts/AppServicesContext';
import { useCoachServices } from '@/contexts/CoachServicesContext';
import {
  type Collection,
  COLLECTION_LABELS,
  type CollectionFormValues,
  type CollectionKind,
  createCollectionFormSchema,
  listMembers,
  MEMBERSHIP_FIELDS,
} from '@/domain/athletes/athleteCollections';
import { formatCount } from '@/domain/text';
import type { AthleteDirectory } from '@/hooks/athleteQueries';
import { MemberList } from './MemberList';
import { useCollectionWriters } from './useCollectionWriters';

interface CollectionFormSheetProps {
  kind: CollectionKind;
  /** The group or tag to edit. Without it the form creates one. */
  collection?: Collection;
  directory: AthleteDirectory;
  onClose: () => void;
}

export function CollectionFormSheet({
  kind,
  collection,
  directory,
  onClose,
}: CollectionFormSheetProps): ReactNode {
  const { createId } = useAppServices();
  const { athletes } = useCoachServices().repositories;
  const writer = useCollectionWriters()[kind];
  const requestConfirmation = useConfirmation();
  // The id is fixed, so that saving again after a failure cannot create a second collection.
  const [id] = useState(() => collection?.id ?? createId());
  const [defaultValues] = useState<CollectionFormValues>(() => ({
    name: collection?.name ?? '',
    memberIds: collection
      ? listMembers(directory.athletes, collection).map((member) => member.id)
      : [],
  }));
  const otherCollections = directory.collections[kind].filter((other) => other.id !== id);
  const form = useForm({
    resolver: zodResolver(createCollectionFormSchema(otherCollections, defaultValues.name)),
    defaultValues,
  });
  const members = useController({ control: form.control, name: 'memberIds' }).field;
  const athletesMembersFirst = partition(directory.athletes, (athlete) =>
    defaultValues.memberIds.includes(athlete.id),
  ).flat();

  async function saveCollection({ name, memberIds }: CollectionFormValues): Promise<void> {
    if (!collection) await writer.createCollection(id, name);
    else if (name !== defaultValues.name) await writer.renameCollection(id, name);
    await athletes.updateMembership({
      field: MEMBERSHIP_FIELDS[kind],
      id,
      addedAthleteIds: difference(memberIds, defaultValues.memberIds),
      removedAthleteIds: difference(defaultValues.memberIds, memberIds),
    });
    onClose();
  }

  async function deleteCollection(): Promise<void> {
    const memberCount = defaultValues.memberIds.length;
    const isConfirmed = await requestConfirmation({
      title: `Delete “${defaultValues.name}”?`,
      message:
        memberCount === 0
          ? `This ${kind} has no athletes.`
          : `${formatCount(memberCount, 'athlete')} will lose this ${kind}. They keep all their results.`,
      confirmLabel: `Delete ${kind}`,
      isDestructive: true,
    });
    if (!isConfirmed) return;
    await writer.deleteCollection(id);
    onClose();
  }

  return (
    <FormSheet
      hasList
      title={`${collection ? 'Edit' : 'New'} ${kind}`}
      isDirty={form.formState.isDirty}
      onSave={form.handleSubmit(saveCollection)}
      onDelete={collection && deleteCollection}
      onClose={onClose}
    >
      <MemberList
        athletes={athletesMembersFirst}
        memberIds={members.value}
        onChange={members.onChange}
      >
        <FormTextField
          control={form.control}
          name="name"
          label="Name"
          placeholder={`For example, ${COLLECTION_LABELS[kind].example}`}
          autoFocus={!collection}
          enterKeyHint="done"
        />
      </MemberList>
    </FormSheet>
  );
}
