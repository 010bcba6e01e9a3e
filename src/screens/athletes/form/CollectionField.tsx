import { without, xor } from 'es-toolkit';
import { type ReactNode, useState } from 'react';
import { type Control, useController } from 'react-hook-form';
import { StyleSheet } from 'react-native';
import { Chip } from '@/components/Chip';
import { Row } from '@/components/Flex';
import { Field } from '@/components/forms/Field';
import { Input } from '@/components/forms/Input';
import { SPACING } from '@/constants/layout';
import {
  COLLECTION_LABELS,
  type Collection,
  type CollectionKind,
} from '@/domain/athletes/athleteCollections';
import {
  addDraftName,
  type AthleteFormOutput,
  type AthleteFormValues,
  type CollectionSelection,
} from '@/domain/athletes/athleteForm';
import { MAX_NAME_LENGTH } from '@/domain/fieldLimits';

interface CollectionFieldProps {
  control: Control<AthleteFormValues, unknown, AthleteFormOutput>;
  kind: CollectionKind;
  collections: Collection[];
}

/** Chips that choose an athlete's groups or tags, and an input that adds a new one in place. */
export function CollectionField({ control, kind, collections }: CollectionFieldProps): ReactNode {
  const { value: selection, onChange } = useController({ control, name: `${kind}s` }).field;
  const [isInputOpen, setIsInputOpen] = useState(false);

  function updateSelection(changes: Partial<CollectionSelection>): void {
    onChange({ ...selection, ...changes });
  }

  function submitDraftName(): void {
    updateSelection(addDraftName(selection, collections));
    setIsInputOpen(false);
  }

  return (
    <Field label={COLLECTION_LABELS[kind].plural}>
      <Row wrap style={styles.chips}>
        {collections.map(({ id, name }) => (
          <Chip
            key={id}
            label={name}
            icon={selection.ids.includes(id) ? 'checkmark' : undefined}
            isSelected={selection.ids.includes(id)}
            onPress={() => updateSelection({ ids: xor(selection.ids, [id]) })}
          />
        ))}
        {selection.newNames.map((name) => (
          <Chip
            key={name}
            isSelected
            label={name}
            icon="checkmark"
            onPress={() => updateSelection({ newNames: without(selection.newNames, name) })}
          />
        ))}
        {!isInputOpen && (
          <Chip
            label={`New ${kind}`}
            icon="add"
            tone="primary"
            onPress={() => setIsInputOpen(true)}
          />
        )}
      </Row>
      {isInputOpen && (
        <Input
          autoFocus
          aria-label={`New ${kind} name`}
          placeholder={`For example, ${COLLECTION_LABELS[kind].example}`}
          value={selection.draftName}
          maxLength={MAX_NAME_LENGTH}
          enterKeyHint="done"
          onChangeText={(draftName) => updateSelection({ draftName })}
          onSubmitEditing={submitDraftName}
          action={{ icon: 'add-circle', label: `Add ${kind}`, onPress: submitDraftName }}
        />
      )}
    </Field>
  );
}

const styles = StyleSheet.create({
  chips: { columnGap: SPACING.sm },
});
