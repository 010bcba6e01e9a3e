import { range } from 'es-toolkit';
import { type ReactNode, useEffect } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withRepeat,
  withTiming,
} from 'react-native-reanimated';
import { OPACITY, RADIUS, SPACING } from '@/constants/layout';
import { Column, Row } from './Flex';
import { useColors } from './theme';

const PULSE_MILLIS = 800;

/** Pulsing placeholder rows, shown while content loads. */
export function Skeleton({ rowCount = 5 }: { rowCount?: number }): ReactNode {
  const fill = { backgroundColor: useColors().border };
  const opacity = useSharedValue(1);
  const pulseStyle = useAnimatedStyle(() => ({ opacity: opacity.get() }));

  useEffect(() => {
    opacity.set(withRepeat(withTiming(OPACITY.disabled, { duration: PULSE_MILLIS }), -1, true));
  }, [opacity]);

  return (
    <Animated.View
      accessible
      role="progressbar"
      aria-label="Loading"
      style={[styles.rows, pulseStyle]}
    >
      {range(rowCount).map((index) => (
        <Row key={index} gap="md">
          <View style={[styles.circle, fill]} />
          <Column flex={1} gap="sm">
            <View style={[styles.line, styles.title, fill]} />
            <View style={[styles.line, fill]} />
          </Column>
        </Row>
      ))}
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  rows: { flexGrow: 1, gap: SPACING.xxl, padding: SPACING.lg },
  circle: { width: 40, height: 40, borderRadius: RADIUS.round },
  line: { width: '35%', height: 12, borderRadius: RADIUS.round },
  title: { width: '60%' },
});
