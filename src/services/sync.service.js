import { listWriteChanges } from '../domain/changes';
import * as endpoints from './endpoints';
import { createNetworkError } from './errors';

/** @import { QueuedWrite, Schemas } from '../domain/types' */

/** @returns {Promise<Schemas['PullResponse']>} */
export async function fetchChanges(client, cursor) {
  const page = await client.sendRequest(endpoints.pullChanges, { since: cursor, omitHeld: true });
  if (typeof page?.cursor !== 'string') {
    throw createNetworkError('The response to GET /sync has no cursor');
  }
  return page;
}

/**
 * @param {QueuedWrite[]} queuedWrites
 * @returns {Promise<Schemas['WriteResult'][]>}
 */
export async function sendWrites(client, queuedWrites) {
  const writes = queuedWrites.map(({ writeId, type, recordId, body }) => {
    const { repeatedChanges, ...fields } = body;
    return { writeId, type, recordId, ...fields, changes: listWriteChanges(body) };
  });
  const response = await client.sendRequest(endpoints.pushWrites, { writes });
  if (response?.results?.length !== writes.length) {
    throw createNetworkError('The response to POST /sync does not have one result per write');
  }
  return response.results;
}
