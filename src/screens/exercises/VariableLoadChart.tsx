import { range } from 'es-toolkit';
import type { ReactNode } from 'react';
import { AppText } from '@/components/AppText';
import { Chart } from '@/components/charts/Chart';
import type { Plot } from '@/components/charts/chartLayout';
import { ChartArea, ChartLine, ChartPoints } from '@/components/charts/marks';
import { Field } from '@/components/forms/Field';
import { createLinearAxis } from '@/domain/charts/axes';
import { type ExerciseFormValues, parseValidNumbers } from '@/domain/exercises/exerciseForm';
import { FIELD_LIMITS } from '@/domain/fieldLimits';
import { calculateVariableLoad } from '@/domain/training/load';
import { useUnits } from '@/hooks/useUnits';

const TYPICAL_MAX_SPEEDS_MS = { sprint: 10, strength: 2 };
const SEGMENT_COUNT = 100;

/** The load against speed that the form's current `values` give. */
export function VariableLoadChart({ values }: { values: ExerciseFormValues }): ReactNode {
  const units = useUnits();
  const {
    presetValue: baseLoadKg,
    variableGainKgPerMps: gainKgPerMps,
    thresholdSpeedMs,
  } = parseValidNumbers(values, units);
  if (baseLoadKg === null || gainKgPerMps === null || thresholdSpeedMs === null) {
    return (
      <Field label="Load curve">
        <AppText variant="detail" color="secondaryText">
          Enter the base load, threshold speed and load change to see it.
        </AppText>
      </Field>
    );
  }

  const { load, speed } = units;
  const calculateLoad = (speedMs: number): number =>
    calculateVariableLoad(
      { baseLoadKg, gainKgPerMps, thresholdSpeedMs },
      speedMs,
      FIELD_LIMITS.presetValue,
    );
  const speeds = [0, thresholdSpeedMs, TYPICAL_MAX_SPEEDS_MS[values.machineType]];
  const xAxis = createLinearAxis(speeds, { unit: speed, intervalCount: 4, hasSymbol: true });
  const points = range(SEGMENT_COUNT + 1)
    .map((index) => (xAxis.max * index) / SEGMENT_COUNT)
    .map((speedMs) => ({ x: speedMs, y: calculateLoad(speedMs) }));
  const yAxis = createLinearAxis([0, ...points.map(({ y }) => y)], {
    unit: load,
    intervalCount: 3,
  });
  const renderMarks = (plot: Plot): ReactNode => (
    <>
      <ChartArea plot={plot} points={points} color="force" />
      <ChartLine plot={plot} points={points} color="force" />
      <ChartPoints
        plot={plot}
        points={[{ x: thresholdSpeedMs, y: baseLoadKg }]}
        color="force"
        radius={6}
      />
    </>
  );

  return (
    <Field label="Load curve" hint="The machine keeps the load within its own limits.">
      <Chart
        label={`Load from ${load.formatValue(calculateLoad(0))} at rest to ${load.formatValue(calculateLoad(xAxis.max))} at ${speed.formatValue(xAxis.max)}`}
        xAxis={xAxis}
        panels={[{ title: load.symbol, yAxis, renderMarks }]}
      />
    </Field>
  );
}
