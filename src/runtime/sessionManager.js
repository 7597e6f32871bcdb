import { createLoginSession, revokeLoginSession } from '../services/account.service';
import { ApiError, logUnexpectedError } from '../services/errors';
import { createHttpClient } from '../services/httpClient';
import { selectUnsentCount } from '../store/queue/queueSelectors';
import { openJsonStorage } from '../store/storage/jsonStorage';
import { startUserRuntime } from './userRuntime';

/**
 * Tracks who is signed in on this phone. Its snapshot is one of:
 * {status: "loading"}, {status: "failed"}, {status: "signedIn", runtime} and
 * {status: "signedOut", endCode, unsentCount, isSaved}, where endCode is the server's reason.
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
      setSnapshot({ status: 'signedOut', endCode, unsentCount, isSaved });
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
    setSnapshot({ status: 'signedIn', runtime, temporaryPassword });
  }

  /** Opens the stored session, if there is one. It needs no network. */
  async function restoreSession() {
    setSnapshot({ status: 'loading' });
    try {
      deviceStorage = await openJsonStorage(adapters.storage.openStorage('device'));
      const { session } = await deviceStorage.readAll();
      if (session) {
        await startSession({
          userId: session.userId,
          tokens: { refreshToken: session.refreshToken },
        });
      } else {
        setSnapshot({ status: 'signedOut', endCode: null, unsentCount: 0 });
      }
    } catch (error) {
      adapters.logger.logError('Restoring the session', error);
      setSnapshot({ status: 'failed' });
    }
  }

  async function signIn(credentials) {
    const { user, ...tokens } = await createLoginSession(httpClient, credentials);
    // Kept in memory only, so that the user need not type it again to replace it.
    const temporaryPassword = user.passwordChangeRequired ? credentials.password : undefined;
    try {
      await startSession({ userId: user.id, tokens, signedInUser: user, temporaryPassword });
    } catch (error) {
      adapters.logger.logError('Starting the session', error);
      throw new ApiError({ status: 0, code: 'storage_unavailable', message: error.message });
    }
  }

  async function signOut() {
    const { runtime } = snapshot;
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
