import { logUnexpectedError } from '../services/errors';
import { createSerialRunner } from '../utils/serialRunner';
import { createBackoff } from './backoff';

/**
 * Runs `run` serially, and again with backoff after each failure, until `signal` aborts.
 *
 * @returns {() => Promise<boolean>} requests a run, and resolves with whether it succeeded
 */
export function createRetryingRunner(run, { adapters, signal }) {
  const requestRun = createSerialRunner(async () => {
    if (signal.aborted) {
      return false;
    }
    try {
      await run();
      backoff.resetBackoff();
      return true;
    } catch (error) {
      logUnexpectedError(adapters.logger, 'Sync', error);
      if (!signal.aborted) {
        backoff.scheduleRetry();
      }
      return false;
    }
  });
  const backoff = createBackoff(requestRun);
  signal.addEventListener('abort', backoff.resetBackoff);
  return requestRun;
}
