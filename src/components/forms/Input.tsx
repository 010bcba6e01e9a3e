import { type ReactNode, type Ref, useState } from 'react';
import { StyleSheet, TextInput, type TextInputProps } from 'react-native';
import { AppText } from '@/components/AppText';
import { Icon, type IconName } from '@/components/Icon';
import { IconButton } from '@/components/IconButton';
import { useColors } from '@/components/theme';
import { SIZES, SPACING } from '@/constants/layout';
import { MAX_FONT_SCALE, TEXT_VARIANTS } from '@/constants/typography';
import { InputFrame } from './InputFrame';

export interface InputProps extends TextInputProps {
  ref?: Ref<TextInput>;
  icon?: IconName;
  /** The unit shown after the text. */
  unit?: string;
  action?: { icon: IconName; label: string; onPress: () => void };
  isInvalid?: boolean;
}

/** A framed text input without a visible label. Forms use `TextField`. */
export function Input({
  icon,
  unit,
  action,
  isInvalid = false,
  onFocus,
  onBlur,
  style,
  ...textInputProps
}: InputProps): ReactNode {
  const colors = useColors();
  const [isFocused, setIsFocused] = useState(false);
  const validBorderColor = isFocused ? 'primaryText' : 'border';
  return (
    <InputFrame borderColor={isInvalid ? 'dangerText' : validBorderColor}>
      {icon && <Icon name={icon} color="secondaryText" />}
      <TextInput
        maxFontSizeMultiplier={MAX_FONT_SCALE}
        placeholderTextColor={colors.secondaryText}
        selectionColor={colors.primaryAccent}
        onFocus={(event) => {
          setIsFocused(true);
          onFocus?.(event);
        }}
        onBlur={(event) => {
          setIsFocused(false);
          onBlur?.(event);
        }}
        style={[
          styles.input,
          textInputProps.multiline && styles.multiline,
          { color: colors.text },
          style,
        ]}
        {...textInputProps}
      />
      {unit !== undefined && (
        <AppText color="secondaryText" style={styles.unit}>
          {unit}
        </AppText>
      )}
      {action && <IconButton {...action} color="secondaryText" style={styles.action} />}
    </InputFrame>
  );
}

const styles = StyleSheet.create({
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: SIZES.touchTarget,
    padding: 0,
    fontFamily: TEXT_VARIANTS.body.fontFamily,
    fontSize: TEXT_VARIANTS.body.fontSize,
    // The frame's border shows the focus.
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
  multiline: { height: 140, paddingVertical: SPACING.md, textAlignVertical: 'top' },
  unit: { flexShrink: 0 },
  action: { marginRight: -SPACING.md },
});
