const INITIAL_DELAY_MS = 1000;
const MAX_DELAY_MS = 30_000;

/** An exponential delay with jitter, so that clients do not return together after an outage. */
export function getRetryDelayMs(failureCount: number): number {
  const delayMs = Math.min(INITIAL_DELAY_MS * 2 ** failureCount, MAX_DELAY_MS);
  return delayMs / 2 + (Math.random() * delayMs) / 2;
}
