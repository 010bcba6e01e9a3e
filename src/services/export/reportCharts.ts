import { scaleLinear } from 'd3-scale';
import { type Axis, createDateAxis, createLinearAxis } from '@/domain/charts/axes';
import type { Profile } from '@/domain/entities';
import { predictSpeed } from '@/domain/profile';
import type { ReportTheme } from './reportStyles';

const CHART_WIDTH = 300;
const CHART_HEIGHT = 260;
const MARGIN = { left: 34, right: 22, top: 26, bottom: 24 };
const MAX_X_LABEL_COUNT = 5;

type Point = [x: number, y: number];

interface ReportChart {
  title: string;
  color: string;
  height: number;
  xAxis: Axis;
  yAxis: Axis;
  markers: Point[];
  solidLine: Point[];
  dashedLine: Point[];
}

function renderChart(chart: ReportChart, { colors }: ReportTheme): string {
  const { xAxis, yAxis, color, height } = chart;
  const right = CHART_WIDTH - MARGIN.right;
  const xScale = scaleLinear([xAxis.min, xAxis.max], [MARGIN.left, right]).clamp(true);
  const yScale = scaleLinear([yAxis.min, yAxis.max], [height - MARGIN.bottom, MARGIN.top]);
  const formatPoints = (points: Point[]): string =>
    points.map(([x, y]) => `${xScale(x)},${yScale(y)}`).join(' ');
  const gridLines = yAxis.ticks.map(
    ({ value, label }) => `<g transform="translate(0 ${yScale(value)})">
      <line x1="${MARGIN.left}" x2="${right}" stroke="${colors.border}"/>
      <text x="${MARGIN.left - 8}" y="4" text-anchor="end">${label}</text></g>`,
  );
  const xLabels = xAxis.ticks
    .filter((_, index) => index % Math.ceil(xAxis.ticks.length / MAX_X_LABEL_COUNT) === 0)
    .map(({ value, label }) => `<text x="${xScale(value)}" y="${height - 6}">${label}</text>`);
  const markers = chart.markers.map(
    ([x, y]) => `<circle cx="${xScale(x)}" cy="${yScale(y)}" r="3.5"/>`,
  );
  return `<svg viewBox="0 0 ${CHART_WIDTH} ${height}" fill="${colors.secondaryText}">
    <text x="${MARGIN.left}" y="14" fill="${color}" font-weight="700">${chart.title}</text>
    ${gridLines.join('')}
    <g text-anchor="middle">${xLabels.join('')}</g>
    <g fill="none" stroke="${color}" stroke-width="2" stroke-linejoin="round">
      <polyline points="${formatPoints(chart.solidLine)}"/>
      <polyline points="${formatPoints(chart.dashedLine)}" stroke-dasharray="5 5"/>
      <g fill="${colors.surface}">${markers.join('')}</g>
    </g>
  </svg>`;
}

/** Returns an SVG of the fit, which is dashed beyond the heaviest load that was run. */
export function renderProfileChart(profile: Profile, theme: ReportTheme): string {
  const { speed, load } = theme.units;
  const heaviestKg = Math.max(...profile.points.map(({ loadKg }) => loadKg));
  const endKg = profile.l0 ?? heaviestKg;
  const speeds = [0, profile.v0, ...profile.points.map(({ peakSpeedMs }) => peakSpeedMs)];
  const getLinePoint = (loadKg: number): Point => [loadKg, predictSpeed(profile, loadKg)];
  return renderChart(
    {
      title: `Peak speed (${speed.symbol})`,
      color: theme.colors.speed,
      height: CHART_HEIGHT,
      xAxis: createLinearAxis([0, heaviestKg, endKg], {
        unit: load,
        intervalCount: 4,
        hasSymbol: true,
      }),
      yAxis: createLinearAxis(speeds, { unit: speed, intervalCount: 5 }),
      markers: profile.points.map(({ loadKg, peakSpeedMs }) => [loadKg, peakSpeedMs]),
      solidLine: [0, heaviestKg].map(getLinePoint),
      dashedLine: [heaviestKg, endKg].map(getLinePoint),
    },
    theme,
  );
}

/** Returns one SVG of v0 and one of L0 over time. */
export function renderProgressionCharts(profiles: Profile[], theme: ReportTheme): string {
  const { units, colors } = theme;
  const series = [
    { key: 'v0', label: 'Max speed v0', unit: units.speed, color: colors.speed },
    { key: 'l0', label: 'Zero-speed load L0', unit: units.load, color: colors.forceText },
  ] as const;
  const xAxis = createDateAxis(profiles.map(({ createdAt }) => Date.parse(createdAt)));
  const charts = series.map(({ key, label, unit, color }) => {
    const points = profiles.flatMap(({ createdAt, [key]: value }): Point[] =>
      value === null ? [] : [[Date.parse(createdAt), value]],
    );
    const values = points.map(([, value]) => value);
    return renderChart(
      {
        title: `${label} (${unit.symbol})`,
        color,
        height: CHART_HEIGHT / series.length,
        xAxis,
        yAxis: createLinearAxis(values, { unit, intervalCount: 2 }),
        markers: points,
        solidLine: points,
        dashedLine: [],
      },
      theme,
    );
  });
  return charts.join('');
}
