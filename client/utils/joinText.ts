/** Joins `first` and `second` with one space, or returns the one that is not empty. */
export function joinText(first: string, second: string): string {
  return first.trim() && second ? `${first.trimEnd()} ${second}` : second || first;
}
