import * as z from 'zod';

import type { FoodResponse, MealEntry, MealResponse, ParsedItemResponse } from '@/api/generated';
import { zParsedItemResponse } from '@/api/generated/zod.gen';
import { findEntryError } from '@/utils/nutrients';

import { applyAmount, getUsualAmount } from './portions';

const MAX_ENTRY_COUNT = 50;

/** An entry, with the food and the alternatives that the editor offers for it. */
export type MealItem = ParsedItemResponse;

/** The editor's state. The meal is `items` followed by whatever `text` parses to. */
export interface MealInput {
  items: MealItem[];
  text: string;
}

export type MealContent = Pick<MealResponse, 'entries' | 'text' | 'is_parse_pending'>;

export const mealInputSchema = z.object({ items: z.array(zParsedItemResponse), text: z.string() });

/** The name of typed totals that the user did not name. */
export const UNNAMED_ENTRY_NAME = 'Quick add';

export const EMPTY_INPUT: MealInput = { items: [], text: '' };

export const EMPTY_ENTRY: Omit<MealEntry, 'name'> = {
  food_id: null,
  barcode: null,
  grams: null,
  quantity: 1,
  portion_label: null,
  nutrients_per_100g: null,
  fixed_nutrients: null,
  source_text: null,
  is_corrected: false,
};

export function createItem(entry: MealEntry): MealItem {
  return { entry, food: null, alternatives: [] };
}

export function createMealInput(meal: MealContent): MealInput {
  return {
    items: meal.entries.map(createItem),
    text: meal.is_parse_pending ? (meal.text ?? '') : '',
  };
}

/** A product's name, such as "Cherry", can mean little without its brand. */
function getEntryName({ name, brand }: FoodResponse): string {
  return !brand || name.toLowerCase().includes(brand.toLowerCase()) ? name : `${brand} ${name}`;
}

/** Returns the usual portion of `food`, or the amount of `replacedEntry` if `food` has its unit. */
export function createFoodItem(food: FoodResponse, replacedEntry?: MealEntry): MealItem {
  const { kcal, protein_g, carbs_g, fat_g } = food;
  const entry = {
    ...EMPTY_ENTRY,
    name: getEntryName(food),
    food_id: food.id,
    barcode: food.barcode,
    nutrients_per_100g: { kcal, protein_g, carbs_g, fat_g },
  };
  return { entry: applyAmount(entry, getUsualAmount(food, replacedEntry)), food, alternatives: [] };
}

/** Returns `replacement` as the user's correction of `item`, whose match stays on offer. */
export function correctItem(item: MealItem, replacement: Omit<MealItem, 'alternatives'>): MealItem {
  const { source_text } = item.entry;
  const previousMatches = item.food ? [{ entry: item.entry, food: item.food }] : [];
  return {
    food: replacement.food,
    entry: { ...replacement.entry, source_text, is_corrected: source_text !== null },
    alternatives: [...previousMatches, ...item.alternatives].filter(
      ({ food }) => food.id !== replacement.food?.id,
    ),
  };
}

/**
 * Replaces the item at `index`, or removes it if `newItem` is null. Changing a parsed item turns
 * all of `input.text` into items, so that no later parse can overwrite the change.
 */
export function replaceItem(
  input: MealInput,
  parsedItems: MealItem[],
  index: number,
  newItem: MealItem | null,
): MealInput {
  const { items, text } =
    index < input.items.length ? input : { items: [...input.items, ...parsedItems], text: '' };
  return {
    text,
    items: items.flatMap((item, itemIndex) => (itemIndex === index ? (newItem ?? []) : item)),
  };
}

/** Null `parsedItems` leave `input.text` for the server to parse on sync. */
export function createMealContent(input: MealInput, parsedItems: MealItem[] | null): MealContent {
  return {
    entries: [...input.items, ...(parsedItems ?? [])].map(({ entry }) => entry),
    text: input.text.trim() || null,
    is_parse_pending: parsedItems === null,
  };
}

/** Returns the message with which the server would reject `content`, or null. */
export function findContentError({ entries, is_parse_pending }: MealContent): string | null {
  if (entries.length === 0 && !is_parse_pending) return 'Add a food to this meal.';
  if (entries.length > MAX_ENTRY_COUNT) {
    return `A meal holds up to ${MAX_ENTRY_COUNT} foods. Split it in two.`;
  }
  return entries.map(findEntryError).find(Boolean) ?? null;
}
