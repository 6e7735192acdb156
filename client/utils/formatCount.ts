// Shared, because `toLocaleString` builds a formatter on each call, which is slow in Hermes.
const INTEGER_FORMAT = new Intl.NumberFormat('en-GB');

/** "6,935". */
export function formatInteger(value: number): string {
  return INTEGER_FORMAT.format(value);
}

/** "1 set", "3 sets". `noun` must form its plural with "s". */
export function formatCount(count: number, noun: string): string {
  return `${formatInteger(count)} ${noun}${count === 1 ? '' : 's'}`;
}

/** "+0.3", "−2" or "0". */
export function formatSignedNumber(value: number): string {
  if (value === 0) return '0';
  return `${value < 0 ? '−' : '+'}${Math.abs(value)}`;
}
