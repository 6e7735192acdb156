import type { FoodResponse, MealEntry } from '@/api/generated';
import { findEntryError } from '@/utils/nutrients';

export interface Portion {
  /** Null for plain grams. */
  label: string | null;
  grams: number;
}

export interface Amount {
  portion: Portion;
  /** Null while its field is empty. */
  quantity: number | null;
}

export const MAX_ENTRY_GRAMS = 10_000;

const GRAM: Portion = { label: null, grams: 1 };
const GRAM_STEP = 10;
const MIN_PORTION_STEP = 0.5;

export function getAmount({ grams, quantity, portion_label }: MealEntry): Amount {
  if (!portion_label || !quantity) {
    return { portion: GRAM, quantity: Number((grams ?? 0).toFixed(1)) };
  }
  return {
    portion: { label: portion_label, grams: (grams ?? 0) / quantity },
    quantity: Number(quantity.toFixed(2)),
  };
}

/** Returns one usual portion of `food`, or as much as `entry` if `food` has the same unit. */
export function getUsualAmount(food: FoodResponse, entry?: MealEntry): Amount {
  if (entry?.grams && !entry.portion_label) return getAmount(entry);
  const portion = food.portions.find(({ label }) => label === entry?.portion_label);
  if (entry && portion) return { portion, quantity: entry.quantity };
  // An unmatched entry can have a count but no unit.
  const quantity = entry && !entry.portion_label ? entry.quantity : 1;
  return { portion: food.portions[0] ?? GRAM, quantity };
}

/** The portion of `entry` and grams come first, so that they do not move when `food` loads. */
export function listPortions(entry: MealEntry, food: FoodResponse | null): Portion[] {
  const portions = [getAmount(entry).portion, GRAM, ...(food?.portions ?? [])];
  return portions.filter(
    (portion, index) => portions.findIndex(({ label }) => label === portion.label) === index,
  );
}

/** The weight is always computed from one portion, so that saving again never multiplies twice. */
export function applyAmount(entry: MealEntry, { portion, quantity }: Amount): MealEntry {
  return {
    ...entry,
    grams: portion.grams * (quantity ?? 0),
    quantity: portion.label ? (quantity ?? 0) : 1,
    portion_label: portion.label,
  };
}

/** Changing to grams keeps the weight. Changing between household portions keeps the count. */
export function changePortion(amount: Amount, portion: Portion): Amount {
  if (portion.label) return { portion, quantity: amount.portion.label ? amount.quantity : 1 };
  return { portion, quantity: Math.round(amount.portion.grams * (amount.quantity ?? 0)) };
}

export function getMinQuantity({ label }: Portion): number {
  return label ? MIN_PORTION_STEP : GRAM_STEP;
}

/** Moves to the next whole portion, or to the next multiple of `GRAM_STEP`. */
export function stepAmount({ portion, quantity }: Amount, direction: 1 | -1): Amount {
  const step = portion.label ? 1 : GRAM_STEP;
  const stepCount = (quantity ?? 0) / step;
  const nextStepCount = direction > 0 ? Math.floor(stepCount) + 1 : Math.ceil(stepCount) - 1;
  return { portion, quantity: Math.max(getMinQuantity(portion), nextStepCount * step) };
}

export function findAmountError(entry: MealEntry): string | null {
  if (!entry.grams || entry.grams < 0) return 'Enter how much you had.';
  const weightError = entry.grams > MAX_ENTRY_GRAMS ? 'That’s over 10 kg. Check the amount.' : null;
  return findEntryError(entry) ?? weightError;
}
