import { createBackoff } from './backoff';

// OpenAPI does not describe WebSockets.
const EVENTS_ENDPOINT = { method: 'GET', path: '/events' };

/**
 * Syncs whenever the server reports a change. A closed socket also leads to a sync, which
 * refreshes the access token, detects a lost connection or an ended session, and then reconnects.
 *
 * @returns {() => void} opens the socket unless it is open
 */
export function createLiveUpdates({ client, adapters, signal }, requestSync) {
  const backoff = createBackoff(requestSync);
  let socket = null;

  signal.addEventListener('abort', () => {
    backoff.resetBackoff();
    socket?.close();
  });

  return function connectSocket() {
    if (socket || signal.aborted) {
      return;
    }
    socket = adapters.network.openSocket(client.buildUrl(EVENTS_ENDPOINT).replace(/^http/, 'ws'));
    socket.onopen = () =>
      socket.send(JSON.stringify({ accessToken: client.getTokens().accessToken }));
    // "ready" also syncs, to cover changes between the last pull and the subscription.
    socket.onmessage = () => {
      backoff.resetBackoff();
      requestSync();
    };
    socket.onclose = () => {
      socket = null;
      if (!signal.aborted) {
        backoff.scheduleRetry();
      }
    };
  };
}
