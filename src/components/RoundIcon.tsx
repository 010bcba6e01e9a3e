import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { type Tone, TONES } from '@/constants/colors';
import { RADIUS } from '@/constants/layout';
import { Icon, type IconName } from './Icon';
import { useColors } from './theme';

interface RoundIconProps {
  name: IconName;
  tone?: Tone;
  diameter?: number;
}

export function RoundIcon({ name, tone = 'primary', diameter = 40 }: RoundIconProps): ReactNode {
  const colors = useColors();
  const { foreground, background } = TONES[tone];
  return (
    <View
      style={[
        styles.circle,
        { width: diameter, height: diameter, backgroundColor: colors[background] },
      ]}
    >
      <Icon name={name} size={diameter / 2} color={foreground} />
    </View>
  );
}

const styles = StyleSheet.create({
  circle: { alignItems: 'center', justifyContent: 'center', borderRadius: RADIUS.round },
});
