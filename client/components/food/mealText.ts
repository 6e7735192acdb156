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
