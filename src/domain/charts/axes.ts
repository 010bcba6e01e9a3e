import { scaleLinear } from 'd3-scale';
import {
  differenceInDays,
  eachDayOfInterval,
  eachMonthOfInterval,
  format,
  isSameDay,
} from 'date-fns';
import type { Unit } from '@/domain/units';

export interface Tick {
  value: number;
  label: string;
}

/** Values are in SI units or epoch milliseconds; only the labels are in the display unit. */
export interface Axis {
  min: number;
  max: number;
  ticks: Tick[];
}

interface LinearAxisOptions {
  unit: Unit;
  /** The approximate number of intervals between ticks. */
  intervalCount: number;
  /** Adds the unit's symbol to each label. */
  hasSymbol?: boolean;
}

/** Keeps a change of 0.01 m/s from filling the chart, and gives a single value a range. */
const MIN_SPAN_FRACTION = 0.05;
const MAX_DAILY_SPAN_DAYS = 90;
const MAX_YEARLESS_SPAN_DAYS = 330;

/** Returns an axis that covers `values`, and whose ends and ticks are round in `unit`. */
export function createLinearAxis(
  values: readonly number[],
  { unit, intervalCount, hasSymbol = false }: LinearAxisOptions,
): Axis {
  const displayValues = values.some((value) => value !== 0) ? values.map(unit.fromSi) : [0, 1];
  const lowest = Math.min(...displayValues);
  const highest = Math.max(...displayValues);
  const padding = Math.max(MIN_SPAN_FRACTION * Math.abs(highest) - (highest - lowest), 0) / 2;
  const scale = scaleLinear()
    .domain([lowest - padding, highest + padding])
    .nice(intervalCount);
  const [min = lowest, max = highest] = scale.domain();
  return {
    min: unit.toSi(min),
    max: unit.toSi(max),
    ticks: scale.ticks(intervalCount).map((tick) => ({
      value: unit.toSi(tick),
      label: hasSymbol ? `${tick} ${unit.symbol}` : String(tick),
    })),
  };
}

/** Returns an axis with a tick for each day or month of `times`, in epoch milliseconds. */
export function createDateAxis(times: readonly number[]): Axis {
  if (times.length === 0) return { min: 0, max: 1, ticks: [] };
  const start = Math.min(...times);
  const end = Math.max(...times);
  if (isSameDay(start, end)) {
    const tick = { value: (start + end) / 2, label: format(start, 'd MMM') };
    return { min: start, max: end, ticks: [tick] };
  }
  const spanDays = differenceInDays(end, start);
  const isDaily = spanDays <= MAX_DAILY_SPAN_DAYS;
  const dates = isDaily ? eachDayOfInterval({ start, end }) : eachMonthOfInterval({ start, end });
  const monthPattern = spanDays <= MAX_YEARLESS_SPAN_DAYS ? 'MMM' : 'MMM ’yy';
  const ticks = dates.map((date) => ({
    value: date.getTime(),
    label: format(date, isDaily ? 'd MMM' : monthPattern),
  }));
  return { min: ticks[0]?.value ?? start, max: end, ticks };
}
