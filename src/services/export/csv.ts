import { unparse } from 'papaparse';
import type { Unit } from '@/domain/units';

type CsvValue = string | number | null;

export interface CsvColumn<Item> {
  heading: string;
  getValue: (item: Item) => CsvValue;
}

/** Without it, Excel decodes the file in the system's legacy encoding and garbles accents. */
const BYTE_ORDER_MARK = '\uFEFF';
const LINE_END = '\r\n';
/** Applies to strings only, so a negative number stays a number. */
const FORMULA_PATTERN = /^[=+\-@\t\r]/;
/** Four decimals keep the 0.1 ms resolution of sample times. */
const ROUNDING_SCALE = 10_000;

function formatLines(rows: CsvValue[][]): string {
  if (rows.length === 0) return '';
  return unparse(rows, { newline: LINE_END, escapeFormulae: FORMULA_PATTERN }) + LINE_END;
}

export function createUnitColumn<Item>(
  label: string,
  unit: Unit,
  getSiValue: (item: Item) => number | null,
): CsvColumn<Item> {
  return {
    heading: `${label} (${unit.symbol})`,
    getValue(item) {
      const siValue = getSiValue(item);
      return siValue === null
        ? null
        : Math.round(unit.fromSi(siValue) * ROUNDING_SCALE) / ROUNDING_SCALE;
    },
  };
}

export function formatCsvHeader<Item>(columns: CsvColumn<Item>[]): string {
  return BYTE_ORDER_MARK + formatLines([columns.map(({ heading }) => heading)]);
}

export function formatCsvRows<Item>(columns: CsvColumn<Item>[], items: Item[]): string {
  return formatLines(items.map((item) => columns.map(({ getValue }) => getValue(item))));
}
