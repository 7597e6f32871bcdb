const INITIAL_DELAY_MS = 1_000;
export const MAX_DELAY_MS = 30_000;

/** Calls `retry` after an exponentially growing, capped and jittered delay. It never gives up. */
export function createBackoff(retry) {
  let failureCount = 0;
  let timer;

  function scheduleRetry() {
    const maxDelayMs = Math.min(MAX_DELAY_MS, INITIAL_DELAY_MS * 2 ** failureCount);
    failureCount += 1;
    clearTimeout(timer);
    timer = setTimeout(retry, maxDelayMs * (0.5 + Math.random() / 2));
  }

  function resetBackoff() {
    failureCount = 0;
    clearTimeout(timer);
  }

  return { scheduleRetry, resetBackoff };
}
