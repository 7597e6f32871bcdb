import { createBackoff } from './backoff';

// OpenAPI does not describe WebSockets.
const EVENTS_ENDPOINT = { method: 'GET', path: '/events' };
// A phone's WebSocket has no read timeout, so only a missing reply reveals a dead one.
export const HEARTBEAT_INTERVAL_MS = 25_000;

/**
 * Syncs whenever the server reports a change. A closed or silent socket also leads to a sync, which
 * refreshes the access token, detects a lost connection or an ended session, and then reconnects.
 */
export function createLiveUpdates({ client, adapters, signal }, requestSync) {
  const backoff = createBackoff(requestSync);
  let socket = null;
  let heartbeatTimer;
  let isAwaitingReply;

  function closeSocket() {
    clearInterval(heartbeatTimer);
    if (socket) {
      // A dead socket may report its closing minutes later.
      Object.assign(socket, { onopen: null, onmessage: null, onclose: null });
      socket.close();
      socket = null;
    }
  }

  function handleDisconnection() {
    closeSocket();
    backoff.scheduleRetry();
  }

  function sendHeartbeat() {
    if (isAwaitingReply) {
      handleDisconnection();
    } else {
      isAwaitingReply = true;
      socket.send(JSON.stringify({ type: 'ping' }));
    }
  }

  function handleMessage({ data }) {
    isAwaitingReply = false;
    backoff.resetBackoff();
    // "ready" also syncs, to cover changes between the last pull and the subscription.
    if (JSON.parse(data).type !== 'pong') {
      requestSync();
    }
  }

  /** Does nothing if the socket is open. */
  function openSocket() {
    if (socket || signal.aborted) {
      return;
    }
    socket = adapters.network.openSocket(client.buildUrl(EVENTS_ENDPOINT).replace(/^http/, 'ws'));
    socket.onopen = () =>
      socket.send(JSON.stringify({ accessToken: client.getTokens().accessToken }));
    socket.onmessage = handleMessage;
    socket.onclose = handleDisconnection;
    isAwaitingReply = true;
    heartbeatTimer = setInterval(sendHeartbeat, HEARTBEAT_INTERVAL_MS);
  }

  signal.addEventListener('abort', () => {
    backoff.resetBackoff();
    closeSocket();
  });

  return { openSocket, closeSocket };
}
