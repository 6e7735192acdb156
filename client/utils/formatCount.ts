/** "6,935". */
export function formatInteger(value: number): string {
  return value.toLocaleString('en-GB');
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
