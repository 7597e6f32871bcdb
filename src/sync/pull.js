import { getVersionKey } from '../domain/tasks';
import * as endpoints from '../services/endpoints';
import { fetchChanges } from '../services/sync.service';
import { PULLED_COLLECTIONS } from '../store/records/recordsSlice';
import { evictRecords, listExpiredIds, listRecordIds } from '../store/records/retention';
import { storePulledPage } from '../store/sync/syncActions';
import { selectCheckpoint, updateCheckpoint } from '../store/sync/syncSlice';
import { requeueLostAnswers } from '../store/tasks/taskThunks';

/**
 * The server read its clock between `startTime` and now, which bounds the offset. The stored offset
 * moves only as far as those bounds require, so a slow response does not skew later timestamps.
 */
function computeClockOffset(currentOffsetMs, serverTime, startTime) {
  const serverTimeMs = Date.parse(serverTime);
  return Math.max(serverTimeMs - Date.now(), Math.min(currentOffsetMs, serverTimeMs - startTime));
}

/** In a pull from the start, every stored record is stale until a page holds it. */
function listStaleIds(state, page) {
  const staleIds = page.fromStart ? listRecordIds(state) : selectCheckpoint(state).staleIds;
  const pulledIds = new Set(
    PULLED_COLLECTIONS.flatMap(collection => page[collection].map(({ id }) => id)),
  );
  return [...staleIds, ...page.removedIds].filter(id => !pulledIds.has(id));
}

/** After the first sync, a page holds no template versions, since the phone has nearly all. */
async function fetchPage({ store, client }, cursor) {
  const page = await fetchChanges(client, cursor);
  const heldKeys = new Set([
    ...Object.keys(store.getState().records.templateVersions),
    ...page.templateVersions.map(({ templateId, version }) => getVersionKey(templateId, version)),
  ]);
  for (const task of page.tasks) {
    const key = getVersionKey(task.templateId, task.templateVersion);
    if (!heldKeys.has(key)) {
      const { template } = await client.sendRequest(endpoints.readTask, { taskId: task.id });
      page.templateVersions.push(template);
      heldKeys.add(key);
    }
  }
  return page;
}

/** Pulls until the phone is up to date. After a failure, it continues from the last stored page. */
export async function pullChanges({ store, client }) {
  let page;
  let hasRoleChanged;
  do {
    const { cursor, role, clockOffsetMs } = selectCheckpoint(store.getState());
    const startTime = Date.now();
    page = await fetchPage({ store, client }, cursor);
    hasRoleChanged = cursor !== '' && page.user.role !== role;
    const checkpoint = {
      cursor: hasRoleChanged ? '' : page.cursor,
      role: page.user.role,
      staleIds: listStaleIds(store.getState(), page),
      clockOffsetMs: computeClockOffset(clockOffsetMs, page.serverTime, startTime),
    };
    store.dispatch(requeueLostAnswers(page.tasks));
    store.dispatch(storePulledPage(page));
    store.dispatch(updateCheckpoint(checkpoint));
  } while (page.hasMore || hasRoleChanged);

  store.dispatch(evictRecords(listExpiredIds(store.getState())));
  const staleIds = store.dispatch(evictRecords(selectCheckpoint(store.getState()).staleIds));
  store.dispatch(updateCheckpoint({ staleIds, syncedAt: page.serverTime }));
}
