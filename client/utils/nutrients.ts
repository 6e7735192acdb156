import type { MealEntry, MealResponse, Nutrients } from '@/api/generated';

import { formatInteger } from './formatCount';

export const MAX_ENTRY_KCAL = 5000;

function scaleNutrients(nutrients: Nutrients, factor: number): Nutrients {
  return {
    kcal: nutrients.kcal * factor,
    protein_g: nutrients.protein_g * factor,
    carbs_g: nutrients.carbs_g * factor,
    fat_g: nutrients.fat_g * factor,
  };
}

/** Returns null for an unmatched `entry`. `quantity` is already part of `grams`. */
export function computeEntryNutrients(entry: MealEntry): Nutrients | null {
  if (entry.nutrients_per_100g && entry.grams !== null) {
    return scaleNutrients(entry.nutrients_per_100g, entry.grams / 100);
  }
  return entry.fixed_nutrients;
}

export function sumEntryNutrients(entries: readonly MealEntry[]): Nutrients {
  const parts = entries.map(computeEntryNutrients).filter((nutrients) => nutrients !== null);
  const sumField = (field: keyof Nutrients) => parts.reduce((sum, part) => sum + part[field], 0);
  return {
    kcal: sumField('kcal'),
    protein_g: sumField('protein_g'),
    carbs_g: sumField('carbs_g'),
    fat_g: sumField('fat_g'),
  };
}

/** Drafts add nothing. */
export function sumMealNutrients(meals: readonly MealResponse[]): Nutrients {
  const savedMeals = meals.filter(({ status }) => status === 'saved');
  return sumEntryNutrients(savedMeals.flatMap(({ entries }) => entries));
}

/** Returns the number alone, such as "1,240". */
export function formatKcal(kcal: number): string {
  return formatInteger(Math.round(kcal));
}

/** Returns "1,200 g". */
export function formatGrams(grams: number): string {
  return `${formatInteger(Math.round(grams))} g`;
}

/** Returns the message with which the server would reject `entry`, or null. */
export function findEntryError(entry: MealEntry): string | null {
  const kcal = computeEntryNutrients(entry)?.kcal ?? 0;
  if (kcal <= MAX_ENTRY_KCAL) return null;
  return `${entry.name} is over the ${formatKcal(MAX_ENTRY_KCAL)} kcal limit for one item. Check the amount.`;
}

/** Returns "2 × large · 100 g" or "150 g", and null for an entry that has no weight. */
export function formatEntryAmount({ grams, quantity, portion_label }: MealEntry): string | null {
  if (grams === null) return null;
  const weight = formatGrams(grams);
  if (!portion_label) return weight;
  return `${Number(quantity.toFixed(2))} × ${portion_label} · ${weight}`;
}

/** A name with a later capital, such as "Big Mac", is a proper name and keeps its case. */
function formatListedName(name: string): string {
  return /[A-Z]/.test(name.slice(1)) ? name : name.toLowerCase();
}

/** Returns "Oats, whey protein and banana". */
function formatEntryNames(entries: readonly MealEntry[]): string {
  const names = entries.map(({ name }, index) => (index === 0 ? name : formatListedName(name)));
  return [names.slice(0, -1).join(', '), names.at(-1)].filter(Boolean).join(' and ');
}

/** Returns the recipe of a planned meal, the names of the foods, or the words yet to be parsed. */
export function getMealTitle({
  entries,
  text,
  recipe_name,
}: Pick<MealResponse, 'entries' | 'text'> & Partial<Pick<MealResponse, 'recipe_name'>>): string {
  return recipe_name || formatEntryNames(entries) || text || 'Meal';
}
