const DECIMAL_PATTERN = /^-?(\d+[.,]?\d*|[.,]\d+)$/;

/** Parses `text` with a decimal point or comma. Returns null when it is empty or not a number. */
export function parseDecimal(text: string): number | null {
  const trimmed = text.trim();
  return DECIMAL_PATTERN.test(trimmed) ? Number(trimmed.replace(',', '.')) : null;
}
