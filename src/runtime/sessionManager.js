import { createLoginSession, revokeLoginSession } from '../services/account.service';
import { ApiError, isAccountError, logUnexpectedError } from '../services/errors';
import { createHttpClient } from '../services/httpClient';
import { selectUnsentCount } from '../store/queue/queueSelectors';
import { openJsonStorage } from '../store/storage/jsonStorage';
import { startUserRuntime } from './userRuntime';

/**
 * Tracks who is signed in on this phone. Its snapshot is one of:
 * {status: "loading"}, {status: "failed"}, {status: "signedIn", runtime} and
 * {status: "signedOut", endCode, unsentCount, hasLostWork}, where endCode is the server's reason.
 */
export function createSessionManager(adapters) {
  const httpClient = createHttpClient({
    apiUrl: adapters.config.apiUrl,
    adapter: adapters.network.httpAdapter,
  });
  const listeners = new Set();
  let snapshot = { status: 'loading' };
  let deviceStorage;

  function setSnapshot(newSnapshot) {
    snapshot = newSnapshot;
    listeners.forEach(listener => listener());
  }

  /** Sets how much work of `userId` stays on the phone, for the sign-in screen. */
  async function updateKeptCount(userId, count) {
    const key = `keptCounts/${userId}`;
    await (count > 0
      ? deviceStorage.writeEntries([[key, count]])
      : deviceStorage.removeKeys([key]));
  }

  async function showSignIn(fields) {
    const unsentCount = Object.entries(await deviceStorage.readAll())
      .filter(([key]) => key.startsWith('keptCounts/'))
      .reduce((sum, [, count]) => sum + count, 0);
    setSnapshot({ status: 'signedOut', endCode: null, unsentCount, ...fields });
  }

  async function endSession(runtime, endCode) {
    if (!runtime || snapshot.runtime !== runtime) {
      return;
    }
    setSnapshot({ status: 'loading' });
    await runtime.saveState();
    runtime.stopRuntime();
    const unsentCount = selectUnsentCount(runtime.store.getState());
    try {
      await deviceStorage.removeKeys(['session']);
      const isSaved = await runtime.clearSyncedData();
      await updateKeptCount(runtime.userId, isSaved ? unsentCount : 0);
      await showSignIn({ endCode, hasLostWork: unsentCount > 0 && !isSaved });
    } catch (error) {
      adapters.logger.logError('Ending the session', error);
      setSnapshot({ status: 'failed' });
    }
  }

  async function startSession({ userId, tokens, signedInUser, temporaryPassword }) {
    const runtime = await startUserRuntime({
      adapters,
      httpClient,
      userId,
      signedInUser,
      initialTokens: tokens,
      storeRefreshToken: refreshToken =>
        deviceStorage.writeEntries([['session', { userId, refreshToken }]]),
      onSessionEnd: code => endSession(runtime, code),
    });
    await updateKeptCount(userId, 0);
    setSnapshot({ status: 'signedIn', runtime, temporaryPassword });
  }

  /** Opens the stored session, if there is one. It needs no network. */
  async function restoreSession() {
    setSnapshot({ status: 'loading' });
    try {
      deviceStorage = await openJsonStorage(adapters.storage.openStorage('device'));
      const { session } = await deviceStorage.readAll();
      if (session?.userId) {
        await startSession({
          userId: session.userId,
          tokens: { refreshToken: session.refreshToken },
        });
      } else {
        await showSignIn();
      }
    } catch (error) {
      if (isAccountError(error)) {
        await showSignIn({ endCode: error.code });
        return;
      }
      adapters.logger.logError('Restoring the session', error);
      setSnapshot({ status: 'failed' });
    }
  }

  async function signIn(credentials) {
    const { user, ...tokens } = await createLoginSession(httpClient, credentials);
    // Kept in memory only, so that the user need not type it again to replace it.
    const temporaryPassword = user.passwordChangeRequired ? credentials.password : undefined;
    try {
      deviceStorage = await openJsonStorage(adapters.storage.openStorage('device'));
      await startSession({ userId: user.id, tokens, signedInUser: user, temporaryPassword });
    } catch (error) {
      adapters.logger.logError('Starting the session', error);
      throw new ApiError({ status: 0, code: 'storage_unavailable', message: error.message });
    }
  }

  /** Leaves a session that could not be opened. Its user's storage stays as it is. */
  async function abandonSession() {
    try {
      await adapters.storage.openStorage('device').removeMany(['session']);
      await adapters.notifications.clearReminders();
    } catch (error) {
      adapters.logger.logError('Abandoning the session', error);
    }
    setSnapshot({ status: 'signedOut', endCode: null, unsentCount: 0 });
  }

  async function signOut() {
    const { runtime } = snapshot;
    if (!runtime) {
      await abandonSession();
      return;
    }
    await endSession(runtime, null);
    try {
      await revokeLoginSession(httpClient, runtime.client.getTokens().refreshToken);
    } catch (error) {
      // The login session, whose token is now deleted, expires by itself.
      logUnexpectedError(adapters.logger, 'Revoking the login session', error);
    }
  }

  /** Saves and stops syncing, without signing out. */
  function suspendSession() {
    snapshot.runtime?.saveState();
    snapshot.runtime?.stopRuntime();
    snapshot = { status: 'loading' };
  }

  function subscribe(listener) {
    listeners.add(listener);
    return () => listeners.delete(listener);
  }

  return {
    getSnapshot: () => snapshot,
    subscribe,
    restoreSession,
    suspendSession,
    signIn,
    signOut,
  };
}
