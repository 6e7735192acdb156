export const MAX_RECORD_REPS = 12;

/** Returns the Epley estimate of the one-rep max, or null if the set cannot count as a record. */
export function calculateE1rm(kg: number, reps: number): number | null {
  if (kg <= 0 || reps < 1 || reps > MAX_RECORD_REPS) return null;
  return kg * (1 + reps / 30);
}
