import { router } from 'expo-router';

/** The id is a query parameter, because that of a user's own exercise may contain a slash. */
export function openExerciseHistory(exerciseId: string): void {
  router.navigate({ pathname: '/trends/exercise', params: { id: exerciseId } });
}
