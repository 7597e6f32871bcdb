import { isAccountError, isUnreachableError } from '../services/errors';

// One request that times out may just be large; several mean that the server is unreachable.
const MAX_NETWORK_FAILURE_COUNT = 3;

/** Sends entries one by one, so that a failing one does not hold up the rest, and returns the errors. */
export async function sendIndividually(entries, sendEntry) {
  const errors = [];
  for (const entry of entries) {
    await sendEntry(entry).catch(error => {
      errors.push(error);
      if (
        isAccountError(error) ||
        errors.filter(isUnreachableError).length >= MAX_NETWORK_FAILURE_COUNT
      ) {
        throw error;
      }
    });
  }
  return errors;
}
