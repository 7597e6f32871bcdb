import { v4 as generateId } from 'uuid';

import limits from '../domain/limits.json';
import {
  isAccountError,
  isRejection,
  isUnreachableError,
  serialiseError,
} from '../services/errors';
import { sendWrites } from '../services/sync.service';
import { addNotice } from '../store/device/deviceSlice';
import { selectPendingRecords } from '../store/queue/queueSelectors';
import { markWritesSent } from '../store/queue/queueSlice';
import { storePushResults } from '../store/sync/syncActions';
import { setSyncError } from '../store/sync/syncSlice';
import { requeueLostAnswers } from '../store/tasks/taskThunks';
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
  const taskResults = results.filter(
    ({ record }, index) => record && writes[index].type === 'task',
  );
  store.dispatch(requeueLostAnswers(taskResults.map(({ record }) => record)));
  for (const { record } of taskResults.filter(result => result.isHistoryOnly)) {
    const { id, templateName, label } = record;
    store.dispatch(addNotice({ id, kind: 'lateWrite', templateName, label }));
  }
  store.dispatch(
    storePushResults(
      results.map((result, index) => ({
        ...result,
        write: writes[index],
        newWriteId: generateId(),
      })),
    ),
  );
}

function listSendableWriteIds(state) {
  return Object.values(state.queue.writes)
    .filter(write => write.state !== 'failed')
    .map(write => write.writeId);
}

/** Makes the writes immutable, on disk too, before the server can see them. */
async function freezeWrites({ store, saveState }, writeIds) {
  store.dispatch(markWritesSent(writeIds));
  const writes = writeIds.map(writeId => store.getState().queue.writes[writeId]);
  await saveState();
  return writes;
}

/** Sends the writes together or, if that fails, singly. Returns the errors of those without a result. */
async function sendWithFallback(context, writes) {
  try {
    await sendBatch(context, writes);
    return [];
  } catch (error) {
    if (isAccountError(error)) {
      throw error;
    }
    if (isUnreachableError(error)) {
      context.store.dispatch(setSyncError(error.code));
    }
    return writes.length > 1
      ? sendIndividually(writes, write => sendBatch(context, [write]))
      : [error];
  }
}

/** Sends the writes that are queued now, and throws if any of them got no result. */
export async function pushWrites(context) {
  const { store } = context;
  const remainingIds = new Set(listSendableWriteIds(store.getState()));
  const errors = [];

  let writeIds = listNextWriteIds(store.getState(), remainingIds);
  while (writeIds.length > 0) {
    const writes = await freezeWrites(context, writeIds);
    errors.push(...(await sendWithFallback(context, writes)));
    writeIds.forEach(writeId => remainingIds.delete(writeId));
    writeIds = listNextWriteIds(store.getState(), remainingIds);
  }
  if (errors.length > 0) {
    throw errors[0];
  }
}
