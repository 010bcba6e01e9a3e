import { Picker } from '@react-native-picker/picker';
import { type ReactNode, useState } from 'react';
import { Keyboard, Platform, StyleSheet, View } from 'react-native';
import { AppText } from '@/components/AppText';
import { DividedList } from '@/components/DividedList';
import { Icon } from '@/components/Icon';
import { ListRow } from '@/components/ListRow';
import { Touchable } from '@/components/Touchable';
import { SIZES, SPACING } from '@/constants/layout';
import { Field, type FieldProps } from './Field';
import { InputFrame } from './InputFrame';
import type { Option } from './SegmentedControl';

interface PickerFieldProps<Value extends string> extends FieldProps {
  options: readonly Option<Value>[];
  value: Value;
  onChange: (value: Value) => void;
}

type PickerProps<Value extends string> = PickerFieldProps<Value> & { selectedLabel: string };

function SelectionRow({ label, isOpen = false }: { label: string; isOpen?: boolean }): ReactNode {
  return (
    <InputFrame borderColor={isOpen ? 'primaryText' : 'border'}>
      <AppText numberOfLines={1} style={styles.selection}>
        {label}
      </AppText>
      <Icon name={isOpen ? 'chevron-up' : 'chevron-down'} color="secondaryText" />
    </InputFrame>
  );
}

/** The native picker lies invisibly over the row, and opens the system's dialog. */
function DialogPicker<Value extends string>({
  label,
  options,
  value,
  onChange,
  selectedLabel,
}: PickerProps<Value>): ReactNode {
  return (
    <View>
      <View aria-hidden>
        <SelectionRow label={selectedLabel} />
      </View>
      <Picker
        accessibilityLabel={label}
        prompt={label}
        selectedValue={value}
        onValueChange={(selectedValue) => onChange(selectedValue)}
        style={styles.invisibleOverlay}
      >
        {options.map((option) => (
          <Picker.Item key={option.value} value={option.value} label={option.label} />
        ))}
      </Picker>
    </View>
  );
}

/** Replaces the library's iOS wheel, which can crash as it spins (react-native-picker/picker#627). */
function InlinePicker<Value extends string>({
  label,
  options,
  value,
  onChange,
  selectedLabel,
}: PickerProps<Value>): ReactNode {
  const [isOpen, setIsOpen] = useState(false);

  function toggleOptions(): void {
    Keyboard.dismiss();
    setIsOpen(!isOpen);
  }

  function selectValue(selectedValue: Value): void {
    onChange(selectedValue);
    setIsOpen(false);
  }

  return (
    <>
      <Touchable
        aria-label={`${label}, ${selectedLabel}`}
        aria-expanded={isOpen}
        onPress={toggleOptions}
      >
        <SelectionRow label={selectedLabel} isOpen={isOpen} />
      </Touchable>
      {isOpen && (
        <DividedList>
          {options.map((option) => (
            <ListRow
              key={option.value}
              role="radio"
              aria-label={option.label}
              aria-checked={option.value === value}
              title={option.label}
              trailing={option.value === value && <Icon name="checkmark" color="primaryText" />}
              onPress={() => selectValue(option.value)}
              style={styles.option}
            />
          ))}
        </DividedList>
      )}
    </>
  );
}

export function PickerField<Value extends string>(props: PickerFieldProps<Value>): ReactNode {
  const { label, hint, errorMessage, options, value } = props;
  const selectedLabel = options.find((option) => option.value === value)?.label ?? '';
  const PlatformPicker = Platform.OS === 'ios' ? InlinePicker : DialogPicker;
  return (
    <Field label={label} hint={hint} errorMessage={errorMessage}>
      <PlatformPicker {...props} selectedLabel={selectedLabel} />
    </Field>
  );
}

const styles = StyleSheet.create({
  selection: { flex: 1 },
  option: { minHeight: SIZES.touchTarget, paddingHorizontal: SPACING.lg },
  // Android's accessibility services skip a view whose opacity is exactly 0.
  invisibleOverlay: { position: 'absolute', width: '100%', height: '100%', opacity: 0.004 },
});
