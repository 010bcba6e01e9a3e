import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { ListRow } from '@/components/ListRow';
import { useColors } from '@/components/theme';
import { RADIUS } from '@/constants/layout';
import type { ToggleRowProps } from './CheckboxRow';

/** A setting whose whole row is the switch. */
export function SwitchRow({ value, onChange, ...rowProps }: ToggleRowProps): ReactNode {
  const colors = useColors();
  const backgroundColor = value ? colors.primaryFill : colors.controlBorder;
  return (
    <ListRow
      role="switch"
      aria-checked={value}
      onPress={() => onChange(!value)}
      trailing={
        <View style={[styles.track, value && styles.enabledTrack, { backgroundColor }]}>
          <View style={[styles.thumb, { backgroundColor: colors.onFill }]} />
        </View>
      }
      {...rowProps}
    />
  );
}

const styles = StyleSheet.create({
  track: { width: 50, padding: 3, borderRadius: RADIUS.round },
  enabledTrack: { alignItems: 'flex-end' },
  thumb: { width: 24, height: 24, borderRadius: RADIUS.round },
});
