import type { Athlete } from './entities';
import {
  hasUnitlessMass,
  isLayoutRow,
  parseRosterRow,
  type RosterAthlete,
} from './rosters/rosterRows';
import { readRosterTable } from './rosters/rosterTable';
import { createSearchKey, formatCount, normalizeName } from './text';
import type { UnitPreferences } from './units';

const MAX_ROW_COUNT = 5000;

export interface RosterError {
  /** Null if the whole roster is unreadable. */
  rowNumber: number | null;
  message: string;
}

export interface Roster {
  athletes: RosterAthlete[];
  errors: RosterError[];
  /** The headings of the columns that are not imported. */
  ignoredHeadings: string[];
  /** Whether `defaultMassUnit` was applied, which the coach should confirm. */
  isMassUnitAssumed: boolean;
}

export type DuplicateSource = { type: 'stored' } | { type: 'row'; rowNumber: number };

type AthleteIdentity = Pick<Athlete, 'name' | 'birthYear'>;

function createUnreadableRoster(message: string): Roster {
  return {
    athletes: [],
    errors: [{ rowNumber: null, message }],
    ignoredHeadings: [],
    isMassUnitAssumed: false,
  };
}

/**
 * Parses CSV or pasted spreadsheet cells. Each data row gives either an athlete or an error.
 * `defaultMassUnit` applies where neither the heading nor the cell names a unit.
 */
export function parseRoster(
  text: string,
  defaultMassUnit: UnitPreferences['massUnit'] = 'kg',
): Roster {
  const table = readRosterTable(text);
  if (typeof table === 'string') return createUnreadableRoster(table);
  if (table.rows.length > MAX_ROW_COUNT) {
    return createUnreadableRoster(
      `This roster has ${formatCount(table.rows.length, 'row')}. Import at most ${formatCount(MAX_ROW_COUNT, 'row')} at a time.`,
    );
  }
  const rows = table.rows.filter((row) => !isLayoutRow(row, table.columns));
  if (rows.length === 0) return createUnreadableRoster('There are no athletes below the headings.');

  const ignoredHeadings = table.headings
    .map(normalizeName)
    .filter((heading, index) => heading && !table.columns.some((column) => column.index === index));
  const isMassUnitAssumed = rows.some((row) => hasUnitlessMass(row, table.columns));
  const roster: Roster = { athletes: [], errors: [], ignoredHeadings, isMassUnitAssumed };
  for (const row of rows) {
    const result = parseRosterRow(row, table, defaultMassUnit);
    if (typeof result === 'string')
      roster.errors.push({ rowNumber: row.rowNumber, message: result });
    else roster.athletes.push(result);
  }
  return roster;
}

/**
 * Maps the row number of each duplicate to the stored athlete or earlier row that it repeats.
 * Namesakes are distinct only if both have a birth year and the years differ.
 */
export function findDuplicates(
  athletes: RosterAthlete[],
  storedAthletes: AthleteIdentity[],
): Map<number, DuplicateSource> {
  const sourcesByName = new Map<string, Map<number | null, DuplicateSource>>();
  const duplicates = new Map<number, DuplicateSource>();

  function getSourcesByYear(name: string): Map<number | null, DuplicateSource> {
    const key = createSearchKey(name);
    const sources = sourcesByName.get(key) ?? new Map<number | null, DuplicateSource>();
    sourcesByName.set(key, sources);
    return sources;
  }

  for (const { name, birthYear } of storedAthletes) {
    getSourcesByYear(name).set(birthYear, { type: 'stored' });
  }
  for (const { name, birthYear, rowNumber } of athletes) {
    const sources = getSourcesByYear(name);
    const [firstSource] = sources.values();
    const source = birthYear === null ? firstSource : (sources.get(birthYear) ?? sources.get(null));
    if (source) duplicates.set(rowNumber, source);
    else sources.set(birthYear, { type: 'row', rowNumber });
  }
  return duplicates;
}
