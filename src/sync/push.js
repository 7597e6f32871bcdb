import { v4 as generateId } from 'uuid';

import limits from '../domain/limits.json';
import { isAccountError, isNetworkError, isRejection, serialiseError } from '../services/errors';
import { sendWrites } from '../services/sync.service';
import { selectPendingRecords } from '../store/queueSelectors';
import { markWritesSent } from '../store/queueSlice';
import { storePushResults } from '../store/syncActions';

// One write that times out may just be large; several mean that the server is unreachable.
const MAX_NETWORK_FAILURE_COUNT = 3;

/** Lists the oldest write of each record, if it is one of `writeIds`. */
function listNextWriteIds(state, writeIds) {
  return [...selectPendingRecords(state).values()]
    .map(({ writes }) => writes[0]?.writeId)
    .filter(writeId => writeIds.has(writeId))
    .slice(0, limits.MAX_WRITES_PER_PUSH);
}

async function sendBatch({ store, client }, writes) {
  const results = await sendWrites(client, writes).catch(error => {
    if (writes.length === 1 && isRejection(error)) {
      return [{ writeId: writes[0].writeId, error: serialiseError(error) }];
    }
    throw error;
  });
  store.dispatch(
    storePushResults(
      results.map((result, index) => ({
        ...result,
        type: writes[index].type,
        newWriteId: generateId(),
      })),
    ),
  );
}

/** Sends writes one by one, so that a write that broke its batch does not hold up the others. */
async function sendSingly(context, writes) {
  const errors = [];
  for (const write of writes) {
    await sendBatch(context, [write]).catch(error => {
      errors.push(error);
      if (
        isAccountError(error) ||
        errors.filter(isNetworkError).length >= MAX_NETWORK_FAILURE_COUNT
      ) {
        throw error;
      }
    });
  }
  return errors;
}

/** Sends the writes that are queued now, and throws if any of them got no result. */
export async function pushWrites(context) {
  const { store, saveState } = context;
  const getWrites = () => store.getState().queue.writes;
  const remainingIds = new Set(
    Object.keys(getWrites()).filter(id => getWrites()[id].state !== 'failed'),
  );
  const errors = [];

  let writeIds = listNextWriteIds(store.getState(), remainingIds);
  while (writeIds.length > 0) {
    store.dispatch(markWritesSent(writeIds));
    const writes = writeIds.map(writeId => getWrites()[writeId]);
    await saveState();
    try {
      await sendBatch(context, writes);
    } catch (error) {
      if (isAccountError(error)) {
        throw error;
      }
      errors.push(...(writes.length > 1 ? await sendSingly(context, writes) : [error]));
    }
    writeIds.forEach(writeId => remainingIds.delete(writeId));
    writeIds = listNextWriteIds(store.getState(), remainingIds);
  }
  if (errors.length > 0) {
    throw errors[0];
  }
}
