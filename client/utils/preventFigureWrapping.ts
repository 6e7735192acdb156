/** Puts no-break spaces in "4 × 5", "3 → 5" and "215 lb", so that a line never wraps inside them. */
export function preventFigureWrapping(text: string): string {
  return text
    .replace(/ ([×→]) (?=\d)/g, '\u00A0$1\u00A0')
    .replace(/(\d) (kg|lb|kcal|g)\b/g, '$1\u00A0$2');
}
