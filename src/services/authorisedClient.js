import { refreshTokens } from './account.service';
import { APP_HEADERS } from './httpClient';

/**
 * Adds the access token to requests, and refreshes it once after a 401.
 *
 * @param {object} options
 * @param {{accessToken?: string, refreshToken: string}} options.initialTokens
 * @param {() => Promise<unknown>} options.onRefresh stores the rotated token
 * @param {(code: string) => void} options.onSessionEnd called when the server ends the session
 */
export function createAuthorisedClient(httpClient, { initialTokens, onRefresh, onSessionEnd }) {
  let tokens = initialTokens;
  let pendingRefresh = null;

  async function rotateTokens() {
    tokens = await refreshTokens(httpClient, tokens.refreshToken);
    await onRefresh();
  }

  /** Concurrent callers share one refresh, and a token that is already replaced needs none. */
  async function replaceAccessToken(rejectedToken) {
    if (tokens.accessToken === rejectedToken) {
      pendingRefresh ??= rotateTokens().finally(() => {
        pendingRefresh = null;
      });
      await pendingRefresh;
    }
    return tokens.accessToken;
  }

  async function sendWithRefresh(send) {
    const sendWithToken = token => send({ ...APP_HEADERS, Authorization: `Bearer ${token}` });
    const accessToken = tokens.accessToken ?? (await replaceAccessToken(undefined));
    try {
      return await sendWithToken(accessToken);
    } catch (error) {
      if (error.code !== 'unauthenticated') {
        throw error;
      }
      return sendWithToken(await replaceAccessToken(accessToken));
    }
  }

  /** Calls `send(headers)`. Photo transfers use it too, so that they share the refresh. */
  async function sendAuthorised(send) {
    try {
      return await sendWithRefresh(send);
    } catch (error) {
      if (error.code === 'unauthenticated' || error.code === 'account_inactive') {
        onSessionEnd(error.code);
      }
      throw error;
    }
  }

  return {
    sendAuthorised,
    sendRequest: (endpoint, args) =>
      sendAuthorised(headers => httpClient.sendRequest(endpoint, args, headers)),
    buildUrl: httpClient.buildUrl,
    getTokens: () => tokens,
  };
}
