import debounce from 'lodash.debounce';

import { createSerialRunner } from '../../utils/serialRunner';
import { selectCheckpoint, selectHasStorageError, setStorageError } from '../sync/syncSlice';
import { diffStates, PERSISTED_COLLECTIONS } from './storageFormat';

const AUTOSAVE_DELAY_MS = 300;

function hasPersistedChange(previousState, state) {
  return (
    previousState.account !== state.account ||
    selectCheckpoint(previousState) !== selectCheckpoint(state) ||
    PERSISTED_COLLECTIONS.some(([slice]) => previousState[slice] !== state[slice])
  );
}

/**
 * Mirrors the store to `jsonStorage`, which must already hold the store's current state.
 * `saveSession` runs with each save, so that its failure is shown and retried in the same way.
 */
export function startPersistence({ store, jsonStorage, saveSession, logger }) {
  let savedState = store.getState();
  let observedState = savedState;

  async function writeChanges(state) {
    const { changedEntries, removedKeys } = diffStates(savedState, state, jsonStorage.listKeys());
    // A record is stored before its acknowledged write is removed, and the cursor last of all.
    await jsonStorage.writeEntries(changedEntries);
    await jsonStorage.removeKeys(removedKeys);
    if (selectCheckpoint(state) !== selectCheckpoint(savedState)) {
      await jsonStorage.writeEntries([['checkpoint', selectCheckpoint(state)]]);
    }
    savedState = state;
    await saveSession();
  }

  /** Resolves with whether the state at the time of the call is now on disk. */
  const saveState = createSerialRunner(async () => {
    let hasError = false;
    try {
      await writeChanges(store.getState());
    } catch (error) {
      logger.logError('Saving the state', error);
      hasError = true;
    }
    if (hasError !== selectHasStorageError(store.getState())) {
      store.dispatch(setStorageError(hasError));
    }
    return !hasError;
  });

  // A single tap is saved at once, and typing at most AUTOSAVE_DELAY_MS after each key.
  const scheduleSave = debounce(saveState, AUTOSAVE_DELAY_MS, {
    leading: true,
    maxWait: AUTOSAVE_DELAY_MS,
  });
  const unsubscribe = store.subscribe(() => {
    if (hasPersistedChange(observedState, store.getState())) {
      observedState = store.getState();
      scheduleSave();
    }
  });

  function stopAutosave() {
    unsubscribe();
    scheduleSave.cancel();
  }

  return { saveState, stopAutosave };
}
