import { compact } from 'es-toolkit';
import { z } from 'zod';
import type { Mode } from '@/domain/entities';
import { createGainUnit } from '@/domain/exercises/exerciseForm';
import { FIELD_LIMITS, type NumberRange } from '@/domain/fieldLimits';
import {
  createNumberSchema,
  formatFieldNumber,
  type NumberFieldRules,
} from '@/domain/fieldSchemas';
import type { MachineSummary } from '@/domain/machines/machine';
import { intersectLimits } from '@/domain/machines/machineLimits';
import { requiresSpeedLimit } from '@/domain/machines/machineSettings';
import type { Units } from '@/domain/units';
import type { VariableCurve } from './load';
import { formatShortLoad } from './loadText';

type FieldName = 'loadKg' | 'speedLimitMs' | keyof VariableCurve;

interface LoadField extends NumberFieldRules {
  name: FieldName;
  label: string;
  hint?: string;
  /** The current value, in SI units. */
  value: number | null;
}

interface LoadSettings {
  mode: Mode;
  loadKg: number | null;
  loadRange: NumberRange | null;
  speedLimitMs: number | null;
  variableCurve: VariableCurve | null;
  machines: Pick<MachineSummary, 'limits'>[];
}

/** Returns the values that a coach can type during a session in `settings.mode`. */
export function listLoadFields(settings: LoadSettings, units: Units): LoadField[] {
  const { mode, loadRange, variableCurve, machines } = settings;
  const limits = intersectLimits(compact(machines.map((machine) => machine.limits)));
  const speedCap = limits && { max: limits.maxSpeedMs };
  return compact<LoadField | false>([
    {
      name: 'loadKg',
      label: machines.length > 1 ? 'Load on each machine' : 'Load',
      hint: loadRange
        ? `This machine takes ${formatShortLoad(loadRange.min, units)} to ${formatShortLoad(loadRange.max, units)}.`
        : undefined,
      value: settings.loadKg,
      unit: units.load,
      range: FIELD_LIMITS.targetLoadKg,
    },
    requiresSpeedLimit(mode) && {
      name: 'speedLimitMs',
      label: 'Speed limit',
      hint: 'The line never moves faster than this.',
      value: settings.speedLimitMs,
      unit: units.speed,
      range: { ...FIELD_LIMITS.maxSpeedMs, ...speedCap },
    },
    mode === 'variable' && {
      name: 'thresholdSpeedMs',
      label: 'Threshold speed',
      hint: 'The speed at which the load above applies.',
      value: variableCurve?.thresholdSpeedMs ?? null,
      unit: units.speed,
      range: { ...FIELD_LIMITS.thresholdSpeedMs, ...speedCap },
    },
    mode === 'variable' && {
      name: 'gainKgPerMps',
      label: 'Load change',
      hint: 'Negative gets lighter as speed rises.',
      value: variableCurve?.gainKgPerMps ?? null,
      unit: createGainUnit(units),
      range: FIELD_LIMITS.variableGainKgPerMps,
    },
  ]);
}

function mapFields<T>(
  fields: LoadField[],
  mapField: (field?: LoadField) => T,
): Record<FieldName, T> {
  const mapName = (name: FieldName): T => mapField(fields.find((field) => field.name === name));
  return {
    loadKg: mapName('loadKg'),
    speedLimitMs: mapName('speedLimitMs'),
    thresholdSpeedMs: mapName('thresholdSpeedMs'),
    gainKgPerMps: mapName('gainKgPerMps'),
  };
}

export function createLoadFormValues(fields: LoadField[]): Record<FieldName, string> {
  return mapFields(fields, (field) => formatFieldNumber(field?.value ?? null, field?.unit));
}

/** Every one of `fields` is required; the other values parse to null. */
export function createLoadFormSchema(
  fields: LoadField[],
): z.ZodType<Record<FieldName, number | null>, Record<FieldName, string>> {
  return z.object(
    mapFields<z.ZodType<number | null, string>>(fields, (field) =>
      field ? createNumberSchema(field) : z.string().transform(() => null),
    ),
  );
}

/** Returns "At 3.00 m/s, -1 kg per m/s": where the base load applies, and how it changes. */
export function formatVariableCurve(curve: VariableCurve, units: Units): string {
  const { load, speed } = units;
  const gain = formatFieldNumber(curve.gainKgPerMps, createGainUnit(units));
  const signedGain = curve.gainKgPerMps > 0 ? `+${gain}` : gain;
  return `At ${speed.formatValue(curve.thresholdSpeedMs)}, ${signedGain} ${load.symbol} per ${speed.symbol}`;
}
