import type { MealEntry, MealMethod, MealResponse } from '@/api/generated';
import type { IconName } from '@/components/ui';
import { formatCount } from '@/utils/formatCount';
import { computeEntryNutrients, formatKcal, sumEntryNutrients } from '@/utils/nutrients';

export const METHOD_ICONS: Record<MealMethod, IconName> = {
  photo: 'camera-outline',
  barcode: 'barcode-outline',
  voice: 'mic-outline',
  text: 'create-outline',
  watch_voice: 'watch-outline',
  search: 'search-outline',
  repeat: 'repeat',
  plan: 'sparkles-outline',
  quick_add: 'flash-outline',
  coach: 'chatbubble-ellipses-outline',
};

// Comparing the first letters of words makes "egg" match "eggs", and "yoghurt" match "yogurt".
const STEM_LENGTH = 3;

function listStems(text: string): string[] {
  const words = text.toLowerCase().match(/[a-z]+/g) ?? [];
  return words.map((word) => word.slice(0, STEM_LENGTH));
}

/** Whether the name of `entry` shares no word with the user's text, as for "crisps". */
export function isNamedDifferently({ name, source_text }: MealEntry): boolean {
  const sourceStems = listStems(source_text ?? '');
  return sourceStems.length > 0 && !listStems(name).some((stem) => sourceStems.includes(stem));
}

/** Returns "1 item not counted", or null if every entry has nutrients. */
export function describeUnmatchedEntries(entries: MealEntry[]): string | null {
  const unmatchedCount = entries.filter((entry) => !computeEntryNutrients(entry)).length;
  return unmatchedCount > 0 ? `${formatCount(unmatchedCount, 'item')} not counted` : null;
}

export function describeLoggedMeal({ entries, is_parse_pending }: MealResponse): string {
  if (is_parse_pending) return 'Saved. Macros follow when you’re back online.';
  const kcalText = `Logged ${formatKcal(sumEntryNutrients(entries).kcal)} kcal`;
  return [kcalText, describeUnmatchedEntries(entries)].filter(Boolean).join(' · ');
}
