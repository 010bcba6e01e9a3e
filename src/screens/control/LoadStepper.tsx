import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { AppText } from '@/components/AppText';
import { Row } from '@/components/Flex';
import { useSizeClass } from '@/components/theme';
import { Touchable } from '@/components/Touchable';
import { ValueText } from '@/components/ValueText';
import { joinDetails } from '@/domain/text';
import { formatVariableCurve } from '@/domain/training/liveLoadForm';
import { formatLoadSource, formatSynchroLoad } from '@/domain/training/loadText';
import { useUnits } from '@/hooks/useUnits';
import { formatLaneName } from './laneText';
import { useSessionState, useTrainingSession } from './SessionContext';
import { StepButton } from './StepButton';
import { useLoadSheet } from './useLoadSheet';

/** The focused lane's load. `caption` replaces the load's source. */
export function LoadStepper({ caption }: { caption?: string }): ReactNode {
  const units = useUnits();
  const isCompact = useSizeClass() === 'compact';
  const { controls } = useTrainingSession();
  const lane = useSessionState((state) => state.focusedLane);
  const { openLoadSheet, loadSheet } = useLoadSheet();
  const { loadKg, loadRange, loadSource, speedLimitMs, variableCurve } = lane;
  const isLocked = lane.status === 'recording' || !loadRange;

  const sourceText = joinDetails([
    caption ?? (loadSource && formatLoadSource(loadSource, units)),
    loadKg === null && (lane.status === 'arming' ? 'Confirming…' : 'No load yet'),
    // A phone has no room for the machine chip.
    isCompact && formatLaneName(lane),
  ]);
  const parameterText = joinDetails([
    lane.machines.length > 1 && loadKg !== null && formatSynchroLoad(loadKg, units),
    speedLimitMs !== null && `Limit ${units.speed.formatValue(speedLimitMs)}`,
    variableCurve && formatVariableCurve(variableCurve, units),
  ]);
  const captions = [sourceText, parameterText].filter(Boolean);
  const loadText = loadKg === null ? 'not set' : units.load.formatValue(loadKg);

  return (
    <Row gap="xs">
      <StepButton
        icon="remove"
        label="Decrease load"
        disabled={isLocked || loadKg === loadRange.min}
        onStep={() => controls.stepLoad(-1)}
      />
      <Touchable
        aria-label={[`Load ${loadText}`, ...captions].join(', ')}
        accessibilityHint="Opens a field to type the load"
        disabled={isLocked}
        onPress={openLoadSheet}
        style={styles.value}
      >
        <ValueText
          value={loadKg === null ? null : units.load.formatNumber(loadKg)}
          unit={units.load.symbol}
          variant={captions.length > 1 ? 'heading' : 'display'}
        />
        {captions.map((text) => (
          <AppText key={text} variant="caption" color="secondaryText" numberOfLines={1}>
            {text}
          </AppText>
        ))}
      </Touchable>
      <StepButton
        icon="add"
        label="Increase load"
        disabled={isLocked || loadKg === loadRange.max}
        onStep={() => controls.stepLoad(1)}
      />
      {loadSheet}
    </Row>
  );
}

const styles = StyleSheet.create({
  value: { flex: 1, alignItems: 'center', minHeight: 62 },
});
