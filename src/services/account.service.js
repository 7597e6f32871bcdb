import { createNetworkError } from './errors';

/** @returns {Promise<import('./api').components['schemas']['SessionRead']>} */
async function requestSession(client, url, data) {
  const session = await client.sendRequest({ method: 'POST', url, data });
  if (!session?.refreshToken) {
    throw createNetworkError(`The response to ${url} has no refreshToken`);
  }
  return session;
}

export function createLoginSession(client, { login, password }) {
  return requestSession(client, '/auth/login', { login, password });
}

export function refreshTokens(client, refreshToken) {
  return requestSession(client, '/auth/refresh', { refreshToken });
}

export function revokeLoginSession(client, refreshToken) {
  return client.sendRequest({ method: 'POST', url: '/auth/logout', data: { refreshToken } });
}
