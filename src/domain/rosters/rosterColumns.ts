import { createSearchKey } from '@/domain/text';

/** Matched against a heading's letters and digits. The capture group is the unit, if any. */
const HEADING_PATTERNS = [
  ['name', /^(?:(?:full|athlete|player|client)?names?|athlete|player|client)$/],
  ['firstName', /^(?:first|(?:first|given|fore)names?)$/],
  ['lastName', /^(?:last|(?:last|family|sur)names?)$/],
  ['bodyMass', /^(?:(?:body)?(?:weight|mass|wt)|bw)(?:in)?(kg|kilo|kilogram|lb|pound)?s?$/],
  ['height', /^(?:(?:body)?height|ht|stature)(?:in(?=.))?(cm|m|in|inches|ft|ftin)?$/],
  ['birthYear', /^(?:birth(?:year|date|day)|(?:year|date)ofbirth|(?:year)?born|dob|yob)[dmy]*$/],
  ['groups', /^(?:(?:training)?group|squad|team)s?$/],
  ['tags', /^(?:tag|label)s?$/],
] as const;

export type RosterField = (typeof HEADING_PATTERNS)[number][0];

export interface RosterColumn {
  index: number;
  heading: string;
  field: RosterField;
  unitName: string | undefined;
}

/** Returns a column for each recognised heading, whatever its case and punctuation. */
export function matchColumns(headings: string[]): RosterColumn[] {
  return headings.flatMap((heading, index) => {
    const key = createSearchKey(heading.normalize('NFKC')).replace(/[^a-z\d]/g, '');
    const match = HEADING_PATTERNS.find(([, pattern]) => pattern.test(key));
    if (!match) return [];
    const [field, pattern] = match;
    return [{ index, heading: heading.trim(), field, unitName: pattern.exec(key)?.[1] }];
  });
}

export function isNameColumn({ field }: RosterColumn): boolean {
  return field === 'name' || field === 'firstName' || field === 'lastName';
}
