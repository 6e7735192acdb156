import { useState } from 'react';

import { useFoodQuery } from '@/api/foods';

import type { MealItem } from './mealInput';
import { applyAmount, findAmountError, getAmount, listPortions, type Amount } from './portions';

/** Edits the amount of a matched item. Returns its changed entry and the props of AmountFields. */
export function useItemAmount(item: MealItem) {
  // A saved entry stores only its own portion.
  const fetchedFood = useFoodQuery(item.food ? null : item.entry.food_id).data;
  const [changedAmount, setChangedAmount] = useState<Amount | null>(null);
  const entry = changedAmount ? applyAmount(item.entry, changedAmount) : item.entry;

  return {
    entry,
    fieldProps: {
      amount: changedAmount ?? getAmount(item.entry),
      portions: listPortions(item.entry, item.food ?? fetchedFood ?? null),
      error: findAmountError(entry),
      onChange: setChangedAmount,
    },
  };
}
