import { v4 as generateId } from 'uuid';

import limits from '../domain/limits.json';
import { isAccountError, isNetworkError, isRejection, serialiseError } from '../services/errors';
import { sendWrites } from '../services/sync.service';
import { selectPendingRecords } from '../store/queueSelectors';
import { markWritesSent } from '../store/queueSlice';
import { storePushResults } from '../store/syncActions';
import { setSyncError } from '../store/syncSlice';
import { sendIndividually } from './sendIndividually';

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
      if (isNetworkError(error)) {
        store.dispatch(setSyncError(error.code));
      }
      const sendWrite = write => sendBatch(context, [write]);
      errors.push(...(writes.length > 1 ? await sendIndividually(writes, sendWrite) : [error]));
    }
    writeIds.forEach(writeId => remainingIds.delete(writeId));
    writeIds = listNextWriteIds(store.getState(), remainingIds);
  }
  if (errors.length > 0) {
    throw errors[0];
  }
}
