const FIRST_DELAY_MS = 2_000;
const MAX_DELAY_MS = 120_000;

/** The delay before the next attempt, after `failureCount` consecutive failures. */
export function getBackoffDelayMs(failureCount: number): number {
  const delayMs = Math.min(FIRST_DELAY_MS * 2 ** (failureCount - 1), MAX_DELAY_MS);
  // Jitter keeps phones from returning all at once after an outage.
  return delayMs * (0.75 + Math.random() * 0.25);
}
