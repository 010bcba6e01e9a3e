import { Picker } from '@react-native-picker/picker';
import { type ReactNode, useState } from 'react';
import { Keyboard, Platform, StyleSheet, View } from 'react-native';
import { AppText } from '@/components/AppText';
import { Icon } from '@/components/Icon';
import { useColors } from '@/components/theme';
import { Touchable } from '@/components/Touchable';
import { Field, type FieldProps } from './Field';
import { InputFrame } from './InputFrame';
import type { Option } from './SegmentedControl';

interface PickerFieldProps<Value extends string> extends FieldProps {
  options: readonly Option<Value>[];
  value: Value;
  onChange: (value: Value) => void;
}

/** The platform's picker, behind a row that looks like a text field. */
export function PickerField<Value extends string>({
  options,
  value,
  onChange,
  ...fieldProps
}: PickerFieldProps<Value>): ReactNode {
  const colors = useColors();
  const [isWheelOpen, setIsWheelOpen] = useState(false);
  // iOS draws a tall inline wheel, which the row expands. Android opens a dialog when its
  // invisible picker, laid over the row, is pressed.
  const usesWheel = Platform.OS === 'ios';
  const selectedLabel = options.find((option) => option.value === value)?.label;

  const row = (
    <InputFrame borderColor={isWheelOpen ? 'primaryText' : 'border'}>
      <AppText numberOfLines={1} style={styles.selection}>
        {selectedLabel}
      </AppText>
      <Icon name={isWheelOpen ? 'chevron-up' : 'chevron-down'} color="secondaryText" />
    </InputFrame>
  );
  const picker = (
    <Picker
      aria-label={fieldProps.label}
      prompt={fieldProps.label}
      selectedValue={value}
      onValueChange={(selectedValue) => onChange(selectedValue)}
      itemStyle={{ color: colors.text }}
      style={!usesWheel && styles.invisibleOverlay}
    >
      {options.map((option) => (
        <Picker.Item key={option.value} value={option.value} label={option.label} />
      ))}
    </Picker>
  );

  function toggleWheel(): void {
    Keyboard.dismiss();
    setIsWheelOpen(!isWheelOpen);
  }

  if (usesWheel) {
    return (
      <Field {...fieldProps}>
        <Touchable
          aria-label={`${fieldProps.label}, ${selectedLabel ?? ''}`}
          aria-expanded={isWheelOpen}
          onPress={toggleWheel}
        >
          {row}
        </Touchable>
        {isWheelOpen && picker}
      </Field>
    );
  }
  return (
    <Field {...fieldProps}>
      <View>
        <View aria-hidden>{row}</View>
        {picker}
      </View>
    </Field>
  );
}

const styles = StyleSheet.create({
  selection: { flex: 1 },
  // Android's accessibility services skip a view whose opacity is exactly 0.
  invisibleOverlay: { position: 'absolute', width: '100%', height: '100%', opacity: 0.004 },
});
