import debounce from 'lodash.debounce';

import { isAccountError, serialiseError } from '../services/errors';
import { selectCurrentUser } from '../store/account/accountSlice';
import { watchSelector } from '../store/createStore';
import { setSyncError, setUploadError } from '../store/sync/syncSlice';
import { createLiveUpdates } from './liveUpdates';
import { uploadQueuedPhotos } from './photoUploads';
import { pullChanges } from './pull';
import { pushWrites } from './push';
import { createRetryingRunner } from './retryingRunner';

const WRITE_DELAY_MS = 400;
const MAX_WRITE_DELAY_MS = 3_000;
export const DRAFT_DELAY_MS = 30_000;

/** Nobody waits for the further answers of a task that the server already knows as a draft. */
function isDeferrable(state, { recordId, body }) {
  return state.records.tasks[recordId]?.status === 'draft' && !body.submission;
}

function selectIsSyncAllowed(state) {
  return !selectCurrentUser(state).passwordChangeRequired;
}

/** Pulls even if the push failed, so that a stuck write does not hide new tasks. */
async function pushAndPull(context) {
  try {
    await pushWrites(context);
  } catch (pushError) {
    if (!isAccountError(pushError)) {
      await pullChanges(context);
    }
    throw pushError;
  }
  await pullChanges(context);
}

/**
 * Keeps one user's store in sync until `context.signal` aborts.
 *
 * @param {{store, client, adapters, userId, saveState, signal}} context
 */
export function startSync(context) {
  const { store, adapters, signal } = context;

  const requestUploads = createRetryingRunner(async () => {
    try {
      await uploadQueuedPhotos(context);
      store.dispatch(setUploadError(false));
    } catch (error) {
      store.dispatch(setUploadError(true));
      throw error;
    }
  }, context);
  const requestSync = createRetryingRunner(async () => {
    if (!selectIsSyncAllowed(store.getState())) {
      return;
    }
    try {
      await pushAndPull(context);
      store.dispatch(setSyncError(null));
      liveUpdates.openSocket();
    } catch (error) {
      store.dispatch(setSyncError(serialiseError(error).code));
      throw error;
    } finally {
      requestUploads();
    }
  }, context);
  const liveUpdates = createLiveUpdates(context, requestSync);

  /** A socket may not survive the background or a change of network. The sync opens a new one. */
  function restartConnection() {
    liveUpdates.closeSocket();
    requestSync();
  }

  const scheduleSync = debounce(syncUnsentWrites, WRITE_DELAY_MS, { maxWait: MAX_WRITE_DELAY_MS });
  const scheduleDraftSync = debounce(syncUnsentWrites, DRAFT_DELAY_MS, { maxWait: DRAFT_DELAY_MS });

  function listUnsentWrites() {
    return Object.values(store.getState().queue.writes).filter(write => write.state === 'unsent');
  }

  function syncUnsentWrites() {
    if (listUnsentWrites().length > 0) {
      requestSync();
    }
  }

  function handleQueueChange() {
    const writes = listUnsentWrites();
    if (writes.some(write => !isDeferrable(store.getState(), write))) {
      scheduleSync();
    } else if (writes.length > 0) {
      scheduleDraftSync();
    }
  }

  const cleanupFunctions = [
    scheduleDraftSync.cancel,
    scheduleSync.cancel,
    watchSelector(store, state => state.queue.writes, handleQueueChange),
    watchSelector(store, selectIsSyncAllowed, requestSync),
    adapters.network.subscribeToChanges(restartConnection),
  ];
  signal.addEventListener('abort', () => cleanupFunctions.forEach(cleanUp => cleanUp()));

  requestSync();
  return { requestSync, requestUploads, restartConnection, syncUnsentWrites };
}
