import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { type ColorName } from '@/constants/colors';
import { RADIUS } from '@/constants/layout';
import { Icon, type IconName } from './Icon';
import { useColors } from './theme';
import { Touchable, type TouchableProps } from './Touchable';

interface IconButtonProps extends Omit<TouchableProps, 'children'> {
  icon: IconName;
  /** The accessible name. */
  label: string;
  color?: ColorName;
  backgroundColor?: ColorName;
}

export function IconButton({
  icon,
  label,
  color,
  backgroundColor,
  style,
  ...touchableProps
}: IconButtonProps): ReactNode {
  const colors = useColors();
  return (
    <Touchable
      aria-label={label}
      style={[
        styles.button,
        backgroundColor && { backgroundColor: colors[backgroundColor] },
        style,
      ]}
      {...touchableProps}
    >
      <Icon name={icon} size={24} color={color} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: { alignItems: 'center', borderRadius: RADIUS.control },
});
