import { round } from 'es-toolkit';
import { z } from 'zod';
import { MAX_NAME_LENGTH, type NumberRange } from './fieldLimits';
import { parseDecimal } from './parseDecimal';
import { normalizeName } from './text';
import type { Unit } from './units';

export interface NumberFieldRules {
  /** The accepted range, in SI units. */
  range: NumberRange;
  /** The unit in which the coach types; absent for counts, years and percentages. */
  unit?: Pick<Unit, 'symbol' | 'fromSi' | 'toSi'>;
  isInteger?: boolean;
}

const FIELD_DECIMAL_COUNT = 2;
const FIELD_SCALE = 10 ** FIELD_DECIMAL_COUNT;

export const nameSchema = z
  .string()
  .overwrite(normalizeName)
  .min(1, 'Enter a name.')
  .max(MAX_NAME_LENGTH, `Use at most ${MAX_NAME_LENGTH} characters.`);

/** Returns the text that a number field shows for the stored `siValue`. */
export function formatFieldNumber(siValue: number | null, unit?: NumberFieldRules['unit']): string {
  if (siValue === null) return '';
  return String(round(unit?.fromSi(siValue) ?? siValue, FIELD_DECIMAL_COUNT));
}

function describeRules({ range, unit, isInteger }: NumberFieldRules): string {
  // The limits are rounded inwards, so that typing a displayed limit is accepted.
  const min = Math.ceil((unit?.fromSi(range.min) ?? range.min) * FIELD_SCALE) / FIELD_SCALE;
  const max = Math.floor((unit?.fromSi(range.max) ?? range.max) * FIELD_SCALE) / FIELD_SCALE;
  const suffix = unit ? ` ${unit.symbol}` : '';
  return `Enter a ${isInteger ? 'whole ' : ''}number from ${min} to ${max}${suffix}.`;
}

/** Parses a field's text to an SI value; blank text gives null. */
export function createOptionalNumberSchema(
  rules: NumberFieldRules,
): z.ZodType<number | null, string> {
  const { range, unit, isInteger = false } = rules;
  return z.string().transform((text, context) => {
    if (text.trim() === '') return null;
    const typedValue = parseDecimal(text) ?? NaN;
    const siValue = unit?.toSi(typedValue) ?? typedValue;
    const isInRange = siValue >= range.min && siValue <= range.max;
    if (isInRange && (!isInteger || Number.isInteger(siValue))) return siValue;
    context.addIssue(describeRules(rules));
    return null;
  });
}

/** Parses a required field's text to an SI value. */
export function createNumberSchema(rules: NumberFieldRules): z.ZodType<number, string> {
  return createOptionalNumberSchema(rules).pipe(z.number(describeRules(rules)));
}
