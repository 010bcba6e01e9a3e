import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { type ColorName, type ColorPair, type Tone, TONES } from '@/constants/colors';
import { RADIUS, SPACING } from '@/constants/layout';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { useColors } from './theme';
import { Touchable, type TouchableProps } from './Touchable';

const SELECTED_COLORS: ColorPair = { foreground: 'onFill', background: 'primaryFill' };
const OUTLINED_COLORS: ColorPair = { foreground: 'text', background: 'surface' };

interface ChipProps extends Omit<TouchableProps, 'children'> {
  label: string;
  /** Smaller text after the label, such as a count or a battery level. */
  detail?: string;
  /** Makes the chip a toggle. */
  isSelected?: boolean;
  tone?: Tone;
  icon?: IconName;
  iconColor?: ColorName;
  trailingIcon?: IconName;
}

export function Chip({
  label,
  detail,
  isSelected,
  tone,
  icon,
  iconColor,
  trailingIcon,
  ...touchableProps
}: ChipProps): ReactNode {
  const colors = useColors();
  const filledColors = isSelected ? SELECTED_COLORS : tone && TONES[tone];
  const { foreground, background } = filledColors ?? OUTLINED_COLORS;
  const borderColor = colors[filledColors ? background : 'border'];
  return (
    <Touchable
      role={isSelected === undefined ? 'button' : 'checkbox'}
      aria-checked={isSelected}
      aria-label={detail === undefined ? label : `${label}, ${detail}`}
      {...touchableProps}
    >
      <View style={[styles.pill, { backgroundColor: colors[background], borderColor }]}>
        {icon && <Icon name={icon} size={16} color={iconColor ?? foreground} />}
        <AppText
          variant="detail"
          weight={isSelected ? 'semibold' : 'medium'}
          color={foreground}
          numberOfLines={1}
        >
          {label}
        </AppText>
        {detail !== undefined && (
          <AppText
            isNumeric
            variant="caption"
            color={filledColors ? foreground : 'secondaryText'}
            style={styles.detail}
          >
            {detail}
          </AppText>
        )}
        {trailingIcon && <Icon name={trailingIcon} size={16} color={foreground} />}
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  pill: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    minHeight: 36,
    maxWidth: 260,
    paddingHorizontal: SPACING.md + 2,
    borderRadius: RADIUS.chip,
    borderWidth: 1,
  },
  detail: { flexShrink: 0 },
});
