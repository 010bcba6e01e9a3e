import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Column, Row } from '@/components/Flex';
import { type Metric, MetricGrid } from '@/components/MetricGrid';
import { useSizeClass } from '@/components/theme';
import { ValueText } from '@/components/ValueText';
import { SPACING } from '@/constants/layout';
import { useUnits } from '@/hooks/useUnits';

interface SpeedReadoutProps {
  speedMs: number;
  /** Greys out a speed that is not a result: before a rep starts, or after it is discarded. */
  isDimmed: boolean;
  metrics: Metric[];
  /** Content beside the speed, or below it on a phone. */
  children?: ReactNode;
}

/** The speed, large enough to read from three metres, above a row of other values. */
export function SpeedReadout({
  speedMs,
  isDimmed,
  metrics,
  children,
}: SpeedReadoutProps): ReactNode {
  const { speed } = useUnits();
  const isCompact = useSizeClass() === 'compact';
  return (
    <Column gap={isCompact ? 'xs' : 'sm'}>
      <Row gap="sm">
        <View style={[styles.speed, isCompact && styles.compactSpeed]}>
          <ValueText
            value={speed.formatNumber(speedMs)}
            unit={speed.symbol}
            variant={isCompact ? 'result' : 'largeResult'}
            unitVariant={isCompact ? 'subheading' : 'heading'}
            color={isDimmed ? 'controlBorder' : 'text'}
          />
        </View>
        {!isCompact && children}
      </Row>
      {isCompact && children}
      <MetricGrid
        metrics={metrics}
        hasBackground={!isCompact}
        valueVariant={isCompact ? 'cardTitle' : 'heading'}
      />
    </Column>
  );
}

const styles = StyleSheet.create({
  speed: { maxWidth: '100%' },
  // Digits have no descenders, so the line's spare height goes to the trace.
  compactSpeed: { marginTop: -SPACING.xs, marginBottom: -SPACING.sm },
});
