import { z } from 'zod';
import { FIELD_LIMITS, type NumberRange } from '@/domain/fieldLimits';
import { createNumberSchema } from '@/domain/fieldSchemas';
import { parseDecimal } from '@/domain/parseDecimal';
import { CENTIMETRES_PER_INCH, KILOGRAMS_PER_POUND } from '@/domain/units';

type CellSchema = z.ZodType<number, string>;
type CellResult = z.ZodSafeParseResult<number>;

const MISSING_VALUE_PATTERN = /^(?:[-–—?.]*|#?n\/?a|nan|null|none|unknown|tb[acd])$/i;
const MASS_UNIT_PATTERN = /(kg|kilo|kilogram|lb|pound)s?\.?$/i;
const HEIGHT_UNIT_PATTERN = /(cm|m|in|inches|["”″])\.?$/i;
const FEET_AND_INCHES_PATTERN = /^(\d) ?(?:['’′-]|ft\.?) ?([\d.,]*) ?(?:["”″]|['’′]{2}|in\.?)?$/i;
/** A year alone or in any date format, yyyymmdd included. */
const YEAR_PATTERN = /(?<!\d)(?:19|20)\d\d(?=(?:[01]\d[0-3]\d)?(?!\d))/g;
const GROUPED_YEAR_PATTERN = /^([12])[ ,.'’](\d{3})$/;
const INCHES_PER_FOOT = 12;
const MAX_HEIGHT_IN_METRES = 3;
const MAX_HEIGHT_IN_INCHES = 100;

function createCellSchema(range: NumberRange, symbol: string, factor: number): CellSchema {
  return createNumberSchema({
    range,
    unit: { symbol, fromSi: (value) => value / factor, toSi: (value) => value * factor },
  });
}

const kilogramsSchema = createCellSchema(FIELD_LIMITS.bodyMassKg, 'kg', 1);
const poundsSchema = createCellSchema(FIELD_LIMITS.bodyMassKg, 'lb', KILOGRAMS_PER_POUND);
const centimetresSchema = createCellSchema(FIELD_LIMITS.heightCm, 'cm', 1);
const metresSchema = createCellSchema(FIELD_LIMITS.heightCm, 'm', 100);
const inchesSchema = createCellSchema(FIELD_LIMITS.heightCm, 'in', CENTIMETRES_PER_INCH);
const yearSchema = z.number('Write the year with four digits, such as 2008 or 14/03/2008.');

export function isMissingValue(cell: string): boolean {
  return MISSING_VALUE_PATTERN.test(cell);
}

export function hasMassUnit(cell: string): boolean {
  return MASS_UNIT_PATTERN.test(cell);
}

/** Parses `cell` to kilograms. A unit in the cell overrides `columnUnitName`. */
export function parseBodyMass(cell: string, columnUnitName: string): CellResult {
  const unitName = MASS_UNIT_PATTERN.exec(cell)?.[1] ?? columnUnitName;
  const schema = /^k/i.test(unitName) ? kilogramsSchema : poundsSchema;
  return schema.safeParse(cell.replace(MASS_UNIT_PATTERN, ''));
}

/** Athletes' heights in metres, inches and centimetres do not overlap, so `value` gives the unit. */
function inferHeightUnit(value: number | null): string {
  if (value === null || value >= MAX_HEIGHT_IN_INCHES) return 'cm';
  return value < MAX_HEIGHT_IN_METRES ? 'm' : 'in';
}

/** Parses `cell` to centimetres. A unit in the cell overrides `columnUnitName`. */
export function parseHeight(cell: string, columnUnitName: string | undefined): CellResult {
  const [, feet, inches] = FEET_AND_INCHES_PATTERN.exec(cell) ?? [];
  if (feet) {
    const extraInches = inches ? (parseDecimal(inches) ?? NaN) : 0;
    return inchesSchema.safeParse(String(Number(feet) * INCHES_PER_FOOT + extraInches));
  }
  const numberText = cell.replace(HEIGHT_UNIT_PATTERN, '');
  const unitName =
    HEIGHT_UNIT_PATTERN.exec(cell)?.[1]?.toLowerCase() ??
    columnUnitName ??
    inferHeightUnit(parseDecimal(numberText));
  if (unitName === 'cm') return centimetresSchema.safeParse(numberText);
  return (unitName === 'm' ? metresSchema : inchesSchema).safeParse(numberText);
}

/** A two-digit year is refused, because its position in a date such as 08/03/12 is ambiguous. */
export function parseBirthYear(cell: string): CellResult {
  const years = cell.replace(GROUPED_YEAR_PATTERN, '$1$2').match(YEAR_PATTERN);
  return yearSchema.safeParse(years?.length === 1 ? Number(years[0]) : null);
}
