import { zodResolver } from '@hookform/resolvers/zod';
import { getYear } from 'date-fns';
import { pick, union } from 'es-toolkit';
import type { ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { FormSheet } from '@/components/overlays/FormSheet';
import { useConfirmation } from '@/components/overlays/OverlayContext';
import { showToast } from '@/components/overlays/toast';
import { QueryView } from '@/components/QueryView';
import { useAppServices } from '@/contexts/AppServicesContext';
import { useCoachServices } from '@/contexts/CoachServicesContext';
import { COLLECTION_KINDS, type CollectionKind } from '@/domain/athletes/athleteCollections';
import {
  addDraftName,
  ATHLETE_TEXT_FIELDS,
  type AthleteFormOutput,
  type CollectionSelection,
  createAthleteFormSchema,
  createAthleteFormValues,
} from '@/domain/athletes/athleteForm';
import type { Athlete } from '@/domain/entities';
import { formatCount } from '@/domain/text';
import { useCollections } from '@/hooks/collectionQueries';
import { useUnits } from '@/hooks/useUnits';
import { useCollectionWriters } from './collections/useCollectionWriters';
import { AthleteTextFields } from './form/AthleteTextFields';
import { CollectionField } from './form/CollectionField';

interface AthleteFormSheetProps {
  /** The athlete to edit. Without it the form creates one. */
  athlete?: Athlete;
  /** Focuses the body mass and hides Delete, for a session that is waiting for that value. */
  isBodyMassRequest?: boolean;
  onCreated?: (athlete: Athlete) => void;
  onDeleted?: () => void;
  onClose: () => void;
}

export function AthleteFormSheet({
  athlete,
  isBodyMassRequest = false,
  onCreated,
  onDeleted,
  onClose,
}: AthleteFormSheetProps): ReactNode {
  const { clock, files } = useAppServices();
  const { athletes, reps } = useCoachServices().repositories;
  const units = useUnits();
  const collectionsQuery = useCollections();
  const collectionWriters = useCollectionWriters();
  const requestConfirmation = useConfirmation();
  const form = useForm({
    resolver: zodResolver(createAthleteFormSchema(units, getYear(clock.now()))),
    defaultValues: createAthleteFormValues(athlete, units),
  });
  const { isDirty, dirtyFields } = form.formState;

  async function resolveIds(
    kind: CollectionKind,
    selection: CollectionSelection,
  ): Promise<string[]> {
    const { ids, newNames } = addDraftName(selection, collectionsQuery.data?.[kind] ?? []);
    if (newNames.length === 0) return ids;
    return union(ids, await collectionWriters[kind].ensureCollections(newNames));
  }

  async function saveAthlete({ groups, tags, ...fields }: AthleteFormOutput): Promise<void> {
    const groupIds = await resolveIds('group', groups);
    const tagIds = await resolveIds('tag', tags);
    if (athlete) {
      // Writing only edited fields keeps pulled changes, and avoids rounding through display units.
      const editedNames = ATHLETE_TEXT_FIELDS.filter((name) => dirtyFields[name]);
      await athletes.updateAthlete(athlete.id, {
        ...pick(fields, editedNames),
        groupIds: dirtyFields.groups && groupIds,
        tagIds: dirtyFields.tags && tagIds,
      });
    } else {
      const createdAthlete = await athletes.createAthlete({ ...fields, groupIds, tagIds });
      onCreated?.(createdAthlete);
    }
    onClose();
  }

  async function deleteAthlete({ id, name }: Athlete): Promise<void> {
    const repCount = await reps.countReps({ athleteId: id });
    const resultsText = repCount > 0 ? ` and their ${formatCount(repCount, 'result')}` : '';
    const isConfirmed = await requestConfirmation({
      title: `Delete ${name}${resultsText}?`,
      message:
        'Their profiles and targets go too, on all your devices and in the cloud backup. This can’t be undone.',
      confirmLabel: 'Delete athlete',
      isDestructive: true,
    });
    if (!isConfirmed) return;
    await athletes.deleteAthlete(id);
    // The last export or imported roster can hold this athlete's data.
    files.deleteCachedFiles();
    onClose();
    onDeleted?.();
    showToast('Athlete deleted');
  }

  const defaultFocusedField = athlete ? undefined : 'name';
  return (
    <FormSheet
      title={athlete ? 'Edit athlete' : 'New athlete'}
      isDirty={isDirty}
      onSave={form.handleSubmit(saveAthlete)}
      onDelete={athlete && !isBodyMassRequest ? () => deleteAthlete(athlete) : undefined}
      onClose={onClose}
    >
      <AthleteTextFields
        form={form}
        focusedField={isBodyMassRequest ? 'bodyMassKg' : defaultFocusedField}
      />
      <QueryView isInline query={collectionsQuery}>
        {(collections) =>
          COLLECTION_KINDS.map((kind) => (
            <CollectionField
              key={kind}
              control={form.control}
              kind={kind}
              collections={collections[kind]}
            />
          ))
        }
      </QueryView>
    </FormSheet>
  );
}
