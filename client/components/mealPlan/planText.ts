import type { MealEntry, MealSlot, Nutrients, Shortfall } from '@/api/generated';
import type { IconName, Tone } from '@/components/ui';
import { formatGrams, formatKcal } from '@/utils/nutrients';

export const SLOTS: Record<MealSlot, { label: string; icon: IconName; tone: Tone }> = {
  breakfast: { label: 'Breakfast', icon: 'sunny', tone: 'warning' },
  morning_snack: { label: 'Morning snack', icon: 'cafe', tone: 'info' },
  lunch: { label: 'Lunch', icon: 'leaf', tone: 'accent' },
  afternoon_snack: { label: 'Snack', icon: 'nutrition', tone: 'info' },
  dinner: { label: 'Dinner', icon: 'restaurant', tone: 'warning' },
  evening_snack: { label: 'Evening snack', icon: 'moon', tone: 'info' },
};

const UNITS_WITHOUT_PLURAL = ['tsp', 'tbsp'];

/** "150 g", "2 slices", "1½ tbsp", or "3" for three of "Eggs". */
export function formatAmount({ name, grams, quantity, portion_label: unit }: MealEntry): string {
  if (!unit) return formatGrams(grams ?? 0);
  const count = `${Math.floor(quantity) || ''}${Number.isInteger(quantity) ? '' : '½'}`;
  if (name.toLowerCase().includes(unit)) return count;
  const isPlural = quantity > 1 && !UNITS_WITHOUT_PLURAL.includes(unit);
  return `${count} ${unit}${isPlural ? 's' : ''}`;
}

export function describeShortfall(shortfall: Shortfall, total: Nutrients, targets: Nutrients) {
  const kcal = formatKcal(Math.abs(total.kcal - targets.kcal));
  const protein = Math.round(Math.abs(total.protein_g - targets.protein_g));
  const descriptions: Record<Shortfall, { title: string; message: string }> = {
    no_recipes: {
      title: 'Some meals are missing',
      message: 'No recipe suits your diet, your allergies and the dislikes in your coach’s memory.',
    },
    kcal_under: {
      title: `${kcal} kcal short`,
      message: 'Any more wouldn’t fit sensible portions. Add a snack if you’re hungry.',
    },
    kcal_over: {
      title: `${kcal} kcal over`,
      message: 'Smaller portions wouldn’t give you enough protein. One day changes little.',
    },
    protein_under: {
      title: `${protein} g short on protein`,
      message:
        'The meals that suit you can’t fit more into these calories. An extra scoop of protein powder would help.',
    },
    protein_over: {
      title: `${protein} g over on protein`,
      message: 'Even lighter meals add more protein than you have left.',
    },
  };
  return descriptions[shortfall];
}
