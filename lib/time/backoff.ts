const INITIAL_DELAY_MS = 1_000;
const MAX_DELAY_MS = 60_000;

/** Exponential, with jitter so that devices do not return together after a server restart. */
export function calculateBackoffMs(failureCount: number): number {
  const delayMs = Math.min(MAX_DELAY_MS, INITIAL_DELAY_MS * 2 ** failureCount);
  return delayMs * (0.5 + Math.random() / 2);
}
