import { getErrorMessage } from '@/api/errors';
import type { MealResponse } from '@/api/generated';
import { createMeal } from '@/api/meals';
import { useAccount } from '@/context/AccountContext';
import { useServices } from '@/context/ServicesContext';
import { useToast } from '@/context/ToastContext';

import { describeLoggedMeal } from './mealText';

/** Each action confirms with a toast, and rejects only if the phone's storage fails. */
export function useMealActions() {
  const { outbox } = useAccount();
  const { clock, haptics } = useServices();
  const showToast = useToast();

  function showError(error: unknown) {
    showToast({ type: 'error', message: getErrorMessage(error) });
  }

  function showUndoToast(message: string, undo: () => Promise<unknown>) {
    showToast({ message, action: { label: 'Undo', onPress: () => void undo().catch(showError) } });
  }

  return {
    showError,

    async logMeal(values: Parameters<typeof createMeal>[0]) {
      const meal = createMeal(values, clock.now());
      await outbox.saveMeal(meal);
      haptics.play('success');
      showUndoToast(describeLoggedMeal(meal), () => outbox.deleteMeal(meal));
    },

    /** Saves the changes to `meal`, which confirms it if it is a draft. */
    async saveMeal(meal: MealResponse) {
      await outbox.saveMeal({ ...meal, status: 'saved' });
      haptics.play('success');
      showToast({ message: describeLoggedMeal(meal) });
    },

    async deleteMeal(meal: MealResponse) {
      await outbox.deleteMeal(meal);
      haptics.play('impact');
      showUndoToast('Meal deleted', () => outbox.saveMeal(meal));
    },
  };
}
