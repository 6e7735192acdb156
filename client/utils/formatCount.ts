/** "1 set", "3 sets". `noun` must form its plural with "s". */
export function formatCount(count: number, noun: string): string {
  return `${count} ${noun}${count === 1 ? '' : 's'}`;
}
