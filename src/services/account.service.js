import * as endpoints from './endpoints';
import { createNetworkError } from './errors';

/** @import { Schemas } from '../domain/types' */

/** @returns {Promise<Schemas['SessionRead']>} */
async function requestSession(client, endpoint, args) {
  const session = await client.sendRequest(endpoint, args);
  if (!session?.refreshToken) {
    throw createNetworkError(`The response to ${endpoint.path} has no refreshToken`);
  }
  return session;
}

export function createLoginSession(client, { login, password }) {
  return requestSession(client, endpoints.signIn, { login, password });
}

export function refreshTokens(client, refreshToken) {
  return requestSession(client, endpoints.refreshSession, { refreshToken });
}

export function revokeLoginSession(client, refreshToken) {
  return client.sendRequest(endpoints.signOut, { refreshToken });
}
