import { groupBy, maxBy } from 'es-toolkit';
import { parse } from 'papaparse';
import { isNameColumn, matchColumns, type RosterColumn, type RosterField } from './rosterColumns';

export const MAX_ROSTER_BYTES = 2 * 1024 * 1024;
export const ROSTER_TOO_LARGE_MESSAGE =
  'This roster is larger than 2 MB. Remove the columns you don’t need, or split it into smaller files.';

/** Tab is first: it wins the tie for a single column, whose names may contain commas. */
const DELIMITERS = ['\t', ';', ',', '|'];
const HEADER_SEARCH_ROW_COUNT = 50;
const HEADER_SEARCH_LENGTH = 50_000;
/** A row without a letter or digit is blank or a separator such as "-----". */
const CONTENT_PATTERN = /[\p{L}\p{N}]/u;
const UNIT_CELL_PATTERN = /^\W*(?:kgs?|lbs?|cm|m|in)\W*$/i;
const REPEATABLE_FIELDS: RosterField[] = ['birthYear', 'groups', 'tags'];

export interface RosterRow {
  /** One-based, as a spreadsheet shows it. */
  rowNumber: number;
  cells: string[];
}

export interface RosterTable {
  headings: string[];
  columns: RosterColumn[];
  /** The non-blank rows below the header. */
  rows: RosterRow[];
}

interface Header extends Omit<RosterTable, 'rows'> {
  delimiter: string;
  rowNumber: number;
}

function describeUnreadableText(text: string): string | null {
  if (text.length > MAX_ROSTER_BYTES) return ROSTER_TOO_LARGE_MESSAGE;
  if (text.startsWith('PK\u0003\u0004')) {
    return 'This is an Excel or Numbers workbook, not a CSV file. Save it as “CSV UTF-8”, or copy its cells and paste them here.';
  }
  // UTF-8 decoding turns the bytes of other encodings into U+FFFD, and those of UTF-16 into NUL.
  if (text.includes('\uFFFD') || text.includes('\0')) {
    return 'This isn’t UTF-8 text, so names would come out garbled. Save it as “CSV UTF-8”, or copy its cells and paste them here.';
  }
  return text.trim() === '' ? 'This roster is empty.' : null;
}

/** Finds the delimiter and row that give the most recognised columns, which skips title rows. */
function findHeader(text: string): Header | undefined {
  const leadingText = text.slice(0, HEADER_SEARCH_LENGTH);
  const candidates = DELIMITERS.flatMap((delimiter) =>
    parse<string[]>(leadingText, { delimiter, preview: HEADER_SEARCH_ROW_COUNT }).data.map(
      (headings, index) => ({
        delimiter,
        rowNumber: index + 1,
        headings,
        columns: matchColumns(headings),
      }),
    ),
  );
  const headers = candidates.filter(({ columns }) => columns.some(isNameColumn));
  return maxBy(headers, ({ columns }) => columns.length);
}

function describeRepeatedColumns(columns: RosterColumn[]): string | null {
  const singleColumns = columns.filter(({ field }) => !REPEATABLE_FIELDS.includes(field));
  const repeatedColumns = Object.values(groupBy(singleColumns, ({ field }) => field)).find(
    (fieldColumns) => fieldColumns.length > 1,
  );
  if (!repeatedColumns) return null;
  const headings = repeatedColumns.map(({ heading }) => `“${heading}”`).join(' and ');
  return `The columns ${headings} mean the same thing. Remove or rename all but one.`;
}

/** Appends the cells of a units row directly below the header to their headings. */
function mergeUnitsRow(table: RosterTable): RosterTable {
  const cells = table.rows[0]?.cells ?? [];
  const unitCells = cells.map((cell) => (UNIT_CELL_PATTERN.test(cell) ? cell : ''));
  const hasName = table.columns.some(
    (column) => isNameColumn(column) && cells[column.index]?.trim(),
  );
  if (hasName || !unitCells.some(Boolean)) return table;
  const headings = table.headings.map((heading, index) => `${heading} ${unitCells[index] ?? ''}`);
  return { headings, columns: matchColumns(headings), rows: table.rows.slice(1) };
}

/** Splits delimited `text` into rows, or returns a message that says why it cannot. */
export function readRosterTable(text: string): RosterTable | string {
  const unreadableMessage = describeUnreadableText(text);
  if (unreadableMessage) return unreadableMessage;

  const normalizedText = text.replace(/\r+\n|\r/g, '\n');
  const header = findHeader(normalizedText);
  if (!header) {
    return 'No name column found. Add a row of headings on top, with “Name”, or “First name” and “Last name”.';
  }
  const repeatedMessage = describeRepeatedColumns(header.columns);
  if (repeatedMessage) return repeatedMessage;

  const { data, errors } = parse<string[]>(normalizedText, { delimiter: header.delimiter });
  // A stray quote merges the following rows into one cell, so no later row can be trusted.
  if (errors[0]) {
    return `Row ${(errors[0].row ?? 0) + 1} has a stray quotation mark ("). Remove it and try again.`;
  }
  const rows = data
    .map((cells, index) => ({ rowNumber: index + 1, cells }))
    .filter(
      ({ rowNumber, cells }) =>
        rowNumber > header.rowNumber && CONTENT_PATTERN.test(cells.join('')),
    );
  return mergeUnitsRow({ headings: header.headings, columns: header.columns, rows });
}
