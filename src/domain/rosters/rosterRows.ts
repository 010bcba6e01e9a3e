import { uniqBy } from 'es-toolkit';
import type { z } from 'zod';
import type { Athlete } from '@/domain/entities';
import { nameSchema } from '@/domain/fieldSchemas';
import { createSearchKey, normalizeName } from '@/domain/text';
import type { UnitPreferences } from '@/domain/units';
import {
  hasMassUnit,
  isMissingValue,
  parseBirthYear,
  parseBodyMass,
  parseHeight,
} from './rosterCells';
import { isNameColumn, matchColumns, type RosterColumn, type RosterField } from './rosterColumns';
import type { RosterRow, RosterTable } from './rosterTable';

const SUMMARY_NAME_PATTERN = /^(?:(?:grand |sub)?totals?|sum|average|avg|mean):?$/i;
const DECIMAL_COMMA_PATTERN = /^\s*\d+,\d{1,2}\s*$/;
const MAX_QUOTED_LENGTH = 30;

export interface RosterAthlete extends Pick<
  Athlete,
  'name' | 'bodyMassKg' | 'heightCm' | 'birthYear'
> {
  rowNumber: number;
  groupNames: string[];
  tagLabels: string[];
}

interface Cell {
  column: RosterColumn;
  text: string;
}

function listFilledCells(row: RosterRow, columns: RosterColumn[]): Cell[] {
  return columns.flatMap((column) => {
    // The CSV parser keeps the quotes of a cell that has a space before them.
    const text = normalizeName(row.cells[column.index] ?? '').replace(/^"([^"]*)"$/, '$1');
    // "Na" and "Nan" are names as well as markers for a missing value.
    const isFilled = isNameColumn(column) ? text !== '' : !isMissingValue(text);
    return isFilled ? [{ column, text }] : [];
  });
}

/** Whether `row` is a totals row or a repeated header. */
export function isLayoutRow(row: RosterRow, columns: RosterColumn[]): boolean {
  const texts = listFilledCells(row, columns.filter(isNameColumn)).map(({ text }) => text);
  if (texts.length === 0) return row.cells.some((cell) => SUMMARY_NAME_PATTERN.test(cell.trim()));
  return (
    SUMMARY_NAME_PATTERN.test(texts.join(' ')) ||
    matchColumns(texts).filter(isNameColumn).length === texts.length
  );
}

/** Whether `row` has a body mass whose unit neither its heading nor its cell names. */
export function hasUnitlessMass(row: RosterRow, columns: RosterColumn[]): boolean {
  const unitlessColumns = columns.filter(
    ({ field, unitName }) => field === 'bodyMass' && !unitName,
  );
  return listFilledCells(row, unitlessColumns).some(({ text }) => !hasMassUnit(text));
}

/** Whether an unquoted delimiter has split a value. A trailing delimiter alone is harmless. */
function hasSplitCell({ cells }: RosterRow, { headings, columns }: RosterTable): boolean {
  if (cells.length <= headings.length) return false;
  const hasSplitDecimal = columns.some(
    ({ field, index }) =>
      field === 'bodyMass' && DECIMAL_COMMA_PATTERN.test(cells.slice(index, index + 2).join(',')),
  );
  return hasSplitDecimal || cells.slice(headings.length).join('').trim() !== '';
}

/** Returns the athlete in `row`, or a message that names each unreadable cell. */
export function parseRosterRow(
  row: RosterRow,
  table: RosterTable,
  defaultMassUnit: UnitPreferences['massUnit'],
): RosterAthlete | string {
  if (hasSplitCell(row, table)) {
    return 'There are more cells than headings. Put quotation marks around a value that contains a comma, such as "65,5".';
  }
  const cells = listFilledCells(row, table.columns);
  const messages: string[] = [];
  const findCell = (field: RosterField): Cell | undefined =>
    cells.find(({ column }) => column.field === field);

  function unwrapResult<T>(result: z.ZodSafeParseResult<T>, { column, text }: Cell): T | null {
    if (result.success) return result.data;
    const excerpt = text.length > MAX_QUOTED_LENGTH ? `${text.slice(0, MAX_QUOTED_LENGTH)}…` : text;
    const advice = result.error.issues.map(({ message }) => message);
    messages.push(`${column.heading} is “${excerpt}”.`, ...advice);
    return null;
  }

  function readNumber(field: RosterField, parseCell: typeof parseHeight): number | null {
    const cell = findCell(field);
    if (!cell) return null;
    return unwrapResult(parseCell(cell.text.normalize('NFKC'), cell.column.unitName), cell);
  }

  function readList(field: RosterField): string[] {
    const items = cells
      .filter(({ column }) => column.field === field)
      .flatMap((cell) =>
        cell.text
          .split(/[,;|]/)
          .filter((item) => item.trim() !== '')
          .flatMap((item) => unwrapResult(nameSchema.safeParse(item), cell) ?? []),
      );
    return uniqBy(items, createSearchKey);
  }

  const firstName = findCell('firstName');
  const lastName = findCell('lastName');
  // Beside "First name" or "Surname" alone, "Name" holds the other part of the name.
  const nameCells = [
    firstName,
    firstName && lastName ? undefined : findCell('name'),
    lastName,
  ].filter((cell) => cell !== undefined);
  if (!nameCells[0]) return 'The name is missing.';
  const name = nameCells.map(({ text }) => text).join(' ');
  const athlete = {
    rowNumber: row.rowNumber,
    name: unwrapResult(nameSchema.safeParse(name), nameCells[0]) ?? name,
    bodyMassKg: readNumber('bodyMass', (text, unit) =>
      parseBodyMass(text, unit ?? defaultMassUnit),
    ),
    heightCm: readNumber('height', parseHeight),
    birthYear: readNumber('birthYear', parseBirthYear),
    groupNames: readList('groups'),
    tagLabels: readList('tags'),
  };
  return messages.length > 0 ? messages.join(' ') : athlete;
}
