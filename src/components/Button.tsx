import type { ReactNode } from 'react';
import { ActivityIndicator, StyleSheet } from 'react-native';
import { type ColorName, TONES } from '@/constants/colors';
import { RADIUS, SIZES, SPACING } from '@/constants/layout';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { useColors } from './theme';
import { Touchable, type TouchableProps } from './Touchable';

type ButtonVariant = 'primary' | 'secondary' | 'neutral' | 'danger' | 'dangerTint' | 'link';

const VARIANT_COLORS: Record<ButtonVariant, { foreground: ColorName; background?: ColorName }> = {
  primary: { foreground: 'onFill', background: 'primaryFill' },
  secondary: TONES.primary,
  neutral: { foreground: 'text', background: 'inset' },
  danger: { foreground: 'onFill', background: 'dangerFill' },
  dangerTint: TONES.danger,
  link: { foreground: 'primaryText' },
};

export interface ButtonProps extends Omit<TouchableProps, 'children'> {
  label: string;
  onPress: () => void;
  variant?: ButtonVariant;
  icon?: IconName;
  /** The size of Arm and Stop. */
  isLarge?: boolean;
  /** Shows a spinner and ignores presses. */
  isBusy?: boolean;
}

export function Button({
  label,
  onPress,
  variant = 'primary',
  icon,
  isLarge = false,
  isBusy = false,
  disabled,
  style,
  ...touchableProps
}: ButtonProps): ReactNode {
  const colors = useColors();
  const { foreground, background } = VARIANT_COLORS[variant];
  const isLink = variant === 'link';
  const regularTextVariant = isLink ? 'detail' : 'label';
  return (
    <Touchable
      aria-label={label}
      aria-busy={isBusy}
      disabled={isBusy || disabled}
      onPress={() => onPress()}
      style={[
        styles.button,
        isLarge && styles.large,
        isLink && styles.link,
        background && { backgroundColor: colors[background] },
        style,
      ]}
      {...touchableProps}
    >
      {isBusy && <ActivityIndicator aria-hidden color={colors[foreground]} />}
      {icon && !isBusy && <Icon name={icon} size={isLarge ? 22 : 18} color={foreground} />}
      <AppText
        variant={isLarge ? 'subheading' : regularTextVariant}
        weight="semibold"
        color={foreground}
        align="center"
        numberOfLines={2}
      >
        {label}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    paddingHorizontal: SPACING.xl,
    borderRadius: RADIUS.control,
  },
  large: {
    minHeight: SIZES.machineButton,
    paddingHorizontal: SPACING.md,
    borderRadius: RADIUS.card,
  },
  link: { gap: SPACING.xs, paddingHorizontal: 0 },
});
