import { createNetworkError } from './errors';

/** @typedef {import('./api').components['schemas']} Schemas */

/** @returns {Promise<Schemas['PullResponse']>} */
export async function fetchChanges(client, cursor) {
  const page = await client.sendRequest({ url: '/sync', params: { since: cursor } });
  if (typeof page?.cursor !== 'string') {
    throw createNetworkError('The response to GET /sync has no cursor');
  }
  return page;
}

/** @returns {Promise<Schemas['WriteResult'][]>} */
export async function sendWrites(client, queuedWrites) {
  const writes = queuedWrites.map(({ writeId, type, recordId, body }) => ({
    writeId,
    type,
    recordId,
    ...body,
  }));
  const response = await client.sendRequest({ method: 'POST', url: '/sync', data: { writes } });
  if (response?.results?.length !== writes.length) {
    throw createNetworkError('The response to POST /sync does not have one result per write');
  }
  return response.results;
}
