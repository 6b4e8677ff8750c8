const INITIAL_DELAY_MS = 1000;
const MAX_DELAY_MS = 30_000;

/** Doubles with each retry. The jitter keeps phones from returning together after an outage. */
export function computeBackoffDelay(retryCount: number): number {
  const upperBoundMs = Math.min(INITIAL_DELAY_MS * 2 ** retryCount, MAX_DELAY_MS);
  return upperBoundMs * (0.75 + Math.random() * 0.25);
}
