import { router } from 'expo-router';

export function openMealEditor(mealId: string): void {
  router.navigate({ pathname: '/meal/edit', params: { id: mealId } });
}
