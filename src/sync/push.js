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

/** A request or survey response can name a task that only a queued write will create. */
function isWaitingForTask(state, { body }) {
  const taskId = body.parentTaskId ?? body.changes.find(change => change.taskId)?.taskId;
  const taskWrite = selectPendingRecords(state).get(taskId)?.writes[0];
  return Boolean(taskWrite) && taskWrite.state !== 'failed' && !state.records.tasks[taskId];
}

/** Lists the oldest write of each record, if it is one of `writeIds`. */
function listNextWriteIds(state, writeIds) {
  return [...selectPendingRecords(state).values()]
    .map(({ writes }) => writes[0])
    .filter(write => writeIds.has(write?.writeId) && !isWaitingForTask(state, write))
    .map(write => write.writeId)
    .slice(0, limits.MAX_WRITES_PER_PUSH);
}

/** Returns what to tell the user if the server has stored the write without applying it. */
function buildNotice(state, { recordId: id, body }, { record, error, isHistoryOnly }) {
  if (isHistoryOnly) {
    return { id, kind: 'lateWrite', templateName: record.templateName, label: record.label };
  }
  const status = body.changes.findLast(change => change.status)?.status;
  const isIgnored = status && !error && record?.status !== status;
  return (
    isIgnored && { id, kind: 'staleStatus', title: (record ?? state.records.requests[id]).title }
  );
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
  results
    .map((result, index) => buildNotice(store.getState(), writes[index], result))
    .filter(Boolean)
    .forEach(notice => store.dispatch(addNotice(notice)));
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
