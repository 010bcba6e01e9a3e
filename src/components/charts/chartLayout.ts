import { type ScaleLinear, scaleLinear } from 'd3-scale';
import { sumBy } from 'es-toolkit';
import type { Axis, Tick } from '@/domain/charts/axes';

export interface Point {
  x: number;
  y: number;
}

/** The plot area of one panel: its edges in pixels, and the scales from values to pixels. */
export interface Plot {
  left: number;
  right: number;
  top: number;
  bottom: number;
  xScale: ScaleLinear<number, number>;
  yScale: ScaleLinear<number, number>;
  /** The ticks whose labels fit. */
  xTicks: Tick[];
  yTicks: Tick[];
}

export interface PanelSize {
  yAxis: Axis;
  /** The panel's share of the height; 1 by default. */
  flex?: number;
  /** Labels only zero and the ends of the y axis, even where more would fit. */
  isSparse?: boolean;
}

interface ChartSize {
  width: number;
  height: number;
  fontSize: number;
}

export const LABEL_GAP = 8;

/** The width of one of Inter's digits, in ems. */
const CHARACTER_WIDTH = 0.62;
const MIN_GRID_SPACING = 20;
const MAX_X_LABEL_COUNT = 10;
/** Leaves room for a marker on the right edge. */
const MIN_RIGHT_MARGIN = 8;

export function estimateTextWidth(text: string, fontSize: number): number {
  return text.length * CHARACTER_WIDTH * fontSize;
}

function estimateLabelWidth(ticks: Tick[], fontSize: number): number {
  return Math.max(0, ...ticks.map((tick) => estimateTextWidth(tick.label, fontSize)));
}

function selectXTicks({ ticks }: Axis, xScale: Plot['xScale'], labelWidth: number): Tick[] {
  const [first, second] = ticks;
  if (!first || !second) return ticks;
  const stride = Math.ceil((labelWidth + LABEL_GAP) / (xScale(second.value) - xScale(first.value)));
  return ticks.filter(
    (_, index) => index % Math.max(stride, Math.ceil(ticks.length / MAX_X_LABEL_COUNT)) === 0,
  );
}

function selectYTicks({ yAxis: { ticks }, isSparse }: PanelSize, height: number): Tick[] {
  if (!isSparse && height / (ticks.length - 1) >= MIN_GRID_SPACING) return ticks;
  return ticks.filter(
    ({ value }, index) => value === 0 || index === 0 || index === ticks.length - 1,
  );
}

/** Stacks `panels` over one x axis, with a title row above each and the x labels below the last. */
export function layOutPanels<Panel extends PanelSize>(
  panels: readonly Panel[],
  xAxis: Axis,
  { width, height, fontSize }: ChartSize,
): { panel: Panel; plot: Plot }[] {
  const textRowHeight = fontSize + 2 * LABEL_GAP;
  const xLabelWidth = estimateLabelWidth(xAxis.ticks, fontSize);
  const allYTicks = panels.flatMap((panel) => panel.yAxis.ticks);
  const left = Math.max(estimateLabelWidth(allYTicks, fontSize) + LABEL_GAP + 2, xLabelWidth / 2);
  const right = width - Math.max(xLabelWidth / 2, MIN_RIGHT_MARGIN);
  const xScale = scaleLinear([xAxis.min, xAxis.max], [left, right]).clamp(true);
  const xTicks = selectXTicks(xAxis, xScale, xLabelWidth);
  const totalPlotHeight = Math.max(height - (panels.length + 1) * textRowHeight, 0);
  const totalFlex = sumBy(panels, (panel) => panel.flex ?? 1);

  let bottom = 0;
  return panels.map((panel) => {
    const { yAxis, flex = 1 } = panel;
    const top = bottom + textRowHeight;
    bottom = top + (totalPlotHeight * flex) / totalFlex;
    const yScale = scaleLinear([yAxis.min, yAxis.max], [bottom, top]).clamp(true);
    const yTicks = selectYTicks(panel, bottom - top);
    return { panel, plot: { left, right, top, bottom, xScale, yScale, xTicks, yTicks } };
  });
}
