// Everything that belongs to one signed-in user. Each sign-in creates its own store, client and
// sync loop, so a late response can never reach the next user.
import { AppState } from 'react-native';

import { createAuthorisedClient } from '../services/authorisedClient';
import { ApiError } from '../services/errors';
import { PHOTO_CACHE_DIRECTORY } from '../services/photo.service';
import { createStore } from '../store/createStore';
import { addNotice } from '../store/device/deviceSlice';
import { refreshReminderAccess } from '../store/device/reminderThunks';
import { refreshCameraAccess } from '../store/photos/photoThunks';
import { selectPendingCount } from '../store/queue/queueSelectors';
import { evictRecords, listRecordIds } from '../store/records/retention';
import { openJsonStorage } from '../store/storage/jsonStorage';
import { startPersistence } from '../store/storage/persistence';
import { isUnsentWorkKey, readIntactEntries } from '../store/storage/quarantine';
import { restoreState } from '../store/storage/storageFormat';
import { upgradeEntries } from '../store/storage/storageUpgrade';
import { invalidateQueries, resetCheckpoint, updateCheckpoint } from '../store/sync/syncSlice';
import { deleteOrphanedFiles } from '../sync/photoUploads';
import { startSync } from '../sync/startSync';
import { startExaminationClock } from './examinationClock';
import { startReminderScheduler } from './reminderScheduler';

/** `signedInUser` is given after a sign-in; after a restart the stored account is used. */
async function loadState(jsonStorage, signedInUser) {
  const { entries, corruptKeys } = await readIntactEntries(jsonStorage);
  const state = restoreState(await upgradeEntries(jsonStorage, entries));
  if (signedInUser) {
    state.account = { user: signedInUser, organisation: null };
    await jsonStorage.writeEntries([['account', state.account]]);
  }
  if (!state.account) {
    throw new ApiError({ status: 0, code: 'unauthenticated', message: 'No account is stored' });
  }
  return { state, corruptKeys };
}

export async function startUserRuntime({
  adapters,
  httpClient,
  userId,
  signedInUser,
  initialTokens,
  storeRefreshToken,
  onSessionEnd,
}) {
  const abortController = new AbortController();
  const { signal } = abortController;
  const jsonStorage = await openJsonStorage(adapters.storage.openStorage(`user-${userId}`));
  const client = createAuthorisedClient(httpClient, {
    initialTokens,
    onRefresh: () => saveState(),
    onSessionEnd,
  });
  const { state: preloadedState, corruptKeys } = await loadState(jsonStorage, signedInUser);
  const store = createStore({ client, adapters, preloadedState });

  let storedRefreshToken = null;
  async function saveSession() {
    const { refreshToken } = client.getTokens();
    if (refreshToken !== storedRefreshToken && !signal.aborted) {
      await storeRefreshToken(refreshToken);
      storedRefreshToken = refreshToken;
    }
  }

  const persistence = startPersistence({
    store,
    jsonStorage,
    saveSession,
    logger: adapters.logger,
  });
  const saveState = async () => !signal.aborted && persistence.saveState();
  const context = { store, client, adapters, userId, saveState, signal };

  if (corruptKeys.some(isUnsentWorkKey)) {
    store.dispatch(addNotice({ id: 'corruptWork', kind: 'corruptWork' }));
  }
  if (signedInUser || corruptKeys.length > 0) {
    store.dispatch(signedInUser ? resetCheckpoint() : updateCheckpoint({ cursor: '' }));
    await saveState();
  }
  try {
    await deleteOrphanedFiles(context);
  } catch (error) {
    adapters.logger.logError('Deleting orphaned files', error);
  }
  const stopExaminationClock = startExaminationClock(store);
  const { clearReminders } = startReminderScheduler(context);
  store.dispatch(refreshCameraAccess());
  store.dispatch(refreshReminderAccess());
  const { restartConnection, ...sync } = startSync(context);

  const appStateSubscription = AppState.addEventListener('change', appState => {
    if (appState === 'active') {
      store.dispatch(invalidateQueries());
      store.dispatch(refreshCameraAccess());
      store.dispatch(refreshReminderAccess());
      restartConnection();
      return;
    }
    saveState();
    // Timers stop in the background, so a debounced sync would wait for the next foreground.
    if (appState === 'background' && selectPendingCount(store.getState()) > 0) {
      sync.requestSync();
    }
  });

  function stopRuntime() {
    abortController.abort();
    stopExaminationClock();
    appStateSubscription.remove();
    persistence.stopAutosave();
  }

  /** Deletes all but the unsent work and the records that it needs; resolves with whether that is saved. */
  async function clearSyncedData() {
    await adapters.files.deletePath(PHOTO_CACHE_DIRECTORY);
    store.dispatch(evictRecords(listRecordIds(store.getState())));
    const isSaved = await persistence.saveState();
    await jsonStorage.removeKeys(['account']);
    await clearReminders();
    return isSaved;
  }

  return { userId, store, client, saveState, ...sync, stopRuntime, clearSyncedData };
}
