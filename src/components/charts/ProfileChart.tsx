import { compact } from 'es-toolkit';
import type { ReactNode } from 'react';
import { Path } from 'react-native-svg';
import { findPeak } from '@/domain/analysis/series';
import { createLinearAxis } from '@/domain/charts/axes';
import type { Profile, ProfileFit } from '@/domain/entities';
import { type LoadSpeedPoint, predictSpeed } from '@/domain/profile';
import { formatCount, joinDetails } from '@/domain/text';
import type { Units } from '@/domain/units';
import { useColors } from '../theme';
import { Chart } from './Chart';
import { estimateTextWidth, type Plot, type Point } from './chartLayout';
import { ChartText, useChartFontSize } from './ChartText';
import { ChartArea, ChartLine, ChartPoints } from './marks';

interface ProfileChartProps {
  points: readonly LoadSpeedPoint[];
  /** Null draws the points alone. */
  fit: ProfileFit | null;
  prescription?: { decrementPct: number; loadKg: number } | null;
  /** Drawn in grey behind the profile. */
  comparedProfile?: Profile;
  units: Units;
}

interface ProfileMarksProps extends Pick<ProfileChartProps, 'points' | 'fit'> {
  plot: Plot;
  isCompared?: boolean;
}

/** The axis ends at this multiple of the heaviest load, or a flat line would hide the runs. */
const MAX_EXTRAPOLATION_FACTOR = 6;
const EMPTY_CHART_LIMITS: LoadSpeedPoint = { loadKg: 30, peakSpeedMs: 10 };
const MARKER_LABEL_OFFSET = 16;

function getLinePoint(fit: ProfileFit, loadKg: number): Point {
  return { x: loadKg, y: predictSpeed(fit, loadKg) };
}

function ProfileMarks({ plot, points, fit, isCompared = false }: ProfileMarksProps): ReactNode {
  const markProps = { plot, color: isCompared ? 'controlBorder' : 'speed' } as const;
  const runs = points.map((point) => ({ x: point.loadKg, y: point.peakSpeedMs }));
  const runMarks = <ChartPoints {...markProps} points={runs} radius={isCompared ? 3.5 : 6} />;
  if (!fit) return runMarks;

  const heaviestKg = findPeak(runs.map((run) => run.x));
  const endKg = Math.min(fit.l0 ?? heaviestKg, plot.xScale.invert(plot.right));
  const start = getLinePoint(fit, 0);
  const measuredEnd = getLinePoint(fit, Math.min(heaviestKg, endKg));
  const end = getLinePoint(fit, endKg);
  return (
    <>
      {!isCompared && <ChartArea {...markProps} points={[start, end]} />}
      <ChartLine {...markProps} points={[start, measuredEnd]} width={isCompared ? 1.5 : 3} />
      <ChartLine
        {...markProps}
        points={[measuredEnd, end]}
        width={isCompared ? 1.5 : 2}
        pattern="dashed"
      />
      {runMarks}
    </>
  );
}

function PrescriptionMarker({
  plot,
  point,
  label,
}: {
  plot: Plot;
  point: Point;
  label: string;
}): ReactNode {
  const colors = useColors();
  const fontSize = useChartFontSize();
  const labelWidth = estimateTextWidth(label, fontSize);
  const labelX = Math.min(plot.xScale(point.x) + MARKER_LABEL_OFFSET, plot.right - labelWidth);
  const labelY = plot.yScale(point.y) - MARKER_LABEL_OFFSET;
  const guide = [{ x: 0, y: point.y }, point, { x: point.x, y: 0 }];
  return (
    <>
      <ChartLine plot={plot} points={guide} color="force" width={2} pattern="dotted" />
      <ChartPoints isFilled plot={plot} points={[point]} color="force" radius={8} />
      {/* Hides any line that would cross the label. */}
      <Path
        d={`M${labelX},${labelY}h${labelWidth}`}
        stroke={colors.surface}
        strokeWidth={fontSize + 2}
      />
      <ChartText isBold x={labelX} y={labelY} color="warningText">
        {label}
      </ChartText>
    </>
  );
}

function describeProfile({ points, fit, units }: ProfileChartProps): string {
  return joinDetails([
    `Load–velocity chart of ${formatCount(points.length, 'run')}`,
    fit && `max speed ${units.speed.formatValue(fit.v0)}`,
    !!fit?.l0 && `zero-speed load ${units.load.formatValue(fit.l0)}`,
  ]);
}

/** Peak speed against load. The line is dashed beyond the heaviest load that was run. */
export function ProfileChart(props: ProfileChartProps): ReactNode {
  const { points, fit, prescription, comparedProfile, units } = props;
  const fits = compact([fit, comparedProfile]);
  const allPoints = [
    ...points,
    ...(comparedProfile?.points ?? []),
    ...(fit ? [] : [EMPTY_CHART_LIMITS]),
  ];
  const heaviestKg = findPeak(allPoints.map((point) => point.loadKg));
  const maxL0 = Math.min(
    findPeak(fits.map(({ l0 }) => l0 ?? 0)),
    MAX_EXTRAPOLATION_FACTOR * heaviestKg,
  );
  const loads = [0, heaviestKg, maxL0, prescription?.loadKg ?? 0];
  const speeds = [0, ...allPoints.map((point) => point.peakSpeedMs), ...fits.map(({ v0 }) => v0)];

  function renderMarks(plot: Plot): ReactNode {
    return (
      <>
        {comparedProfile && (
          <ProfileMarks
            isCompared
            plot={plot}
            points={comparedProfile.points}
            fit={comparedProfile}
          />
        )}
        <ProfileMarks plot={plot} points={points} fit={fit} />
        {fit && prescription && (
          <PrescriptionMarker
            plot={plot}
            point={getLinePoint(fit, prescription.loadKg)}
            label={`${prescription.decrementPct}% · ${units.load.formatValue(prescription.loadKg)}`}
          />
        )}
      </>
    );
  }

  const yAxis = createLinearAxis(speeds, { unit: units.speed, intervalCount: 5 });
  return (
    <Chart
      label={describeProfile(props)}
      xAxis={createLinearAxis(loads, { unit: units.load, intervalCount: 4, hasSymbol: true })}
      panels={[{ title: units.speed.symbol, yAxis, renderMarks }]}
    />
  );
}
