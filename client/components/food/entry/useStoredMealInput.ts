import { useQuery } from '@tanstack/react-query';
import { useMemo, useState } from 'react';

import { useAccount } from '@/context/AccountContext';
import { reportError } from '@/crashReports/reportError';
import { createStoredValue } from '@/storage/storedValue';

import { EMPTY_INPUT, mealInputSchema, type MealInput } from '../editor/mealInput';

/**
 * The meal being entered. Every change is stored, so that it survives closing the screen or the
 * app. `input` is null while it is read.
 */
export function useStoredMealInput() {
  const { storage } = useAccount();
  const storedInput = useMemo(
    () => createStoredValue(storage, { key: 'meal-input', version: 1, schema: mealInputSchema }),
    [storage],
  );
  const { data: initialInput, isPending } = useQuery({
    queryKey: ['mealInput'],
    queryFn: () => storedInput.read(),
    gcTime: 0,
    staleTime: 'static',
    retry: false,
  });
  const [changedInput, setChangedInput] = useState<MealInput | null>(null);

  function setInput(input: MealInput) {
    setChangedInput(input);
    storedInput.write(input).catch((error) => reportError('Storing the meal input failed', error));
  }

  return { input: isPending ? null : (changedInput ?? initialInput ?? EMPTY_INPUT), setInput };
}
