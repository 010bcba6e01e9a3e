import { deburr } from 'es-toolkit';

/** Returns `text` on one trimmed line, without the characters that the server refuses. */
export function normalizeName(text: string): string {
  return text
    .normalize('NFC')
    .replace(/[\p{Cs}\u200B\uFEFF]/gu, '')
    .replace(/[\s\p{Cc}]+/gu, ' ')
    .trim();
}

/** Returns a key for comparing, sorting and searching `text` regardless of case and accents. */
export function createSearchKey(text: string): string {
  return deburr(normalizeName(text)).toLowerCase();
}

export function getFirstName(name: string): string {
  return name.split(' ', 1).join('');
}

/** Returns the first letters of the first and the last word of `name`. */
export function getInitials(name: string): string {
  const [firstLetter = '', ...otherLetters] = name.split(' ').map((word) => Array.from(word)[0]);
  return `${firstLetter}${otherLetters.at(-1) ?? ''}`.toUpperCase();
}

/** Returns "1 rep" or "1,200 reps". */
export function formatCount(count: number, singularNoun: string): string {
  return `${count.toLocaleString('en-US')} ${singularNoun}${count === 1 ? '' : 's'}`;
}

/** Joins the non-empty `parts` with a middle dot: "64 kg · U18". */
export function joinDetails(parts: (string | false | null | undefined)[]): string {
  return parts.filter(Boolean).join(' · ');
}
