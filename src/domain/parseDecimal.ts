const DECIMAL_PATTERN = /^[+-]?(\d+[.,]?\d*|[.,]\d+)$/;

/** Parses a typed number with a decimal point or comma; returns null for any other `text`. */
export function parseDecimal(text: string): number | null {
  const normalizedText = text.normalize('NFKC').trim().replace('−', '-');
  return DECIMAL_PATTERN.test(normalizedText) ? Number(normalizedText.replace(',', '.')) : null;
}
