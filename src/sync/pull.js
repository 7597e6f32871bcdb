import { fetchChanges } from '../services/sync.service';
import { PULLED_COLLECTIONS } from '../store/recordsSlice';
import { evictRecords, listExpiredIds, listRecordIds } from '../store/retention';
import { storePulledPage } from '../store/syncActions';
import { selectCheckpoint, updateCheckpoint } from '../store/syncSlice';

/**
 * The server read its clock between `startTime` and now, which bounds the offset. The stored offset
 * moves only as far as those bounds require, so a slow response does not skew later timestamps.
 */
function computeClockOffset(currentOffsetMs, serverTime, startTime) {
  const serverTimeMs = Date.parse(serverTime);
  return Math.max(serverTimeMs - Date.now(), Math.min(currentOffsetMs, serverTimeMs - startTime));
}

async function pullPage({ store, client }, cursor) {
  const startTime = Date.now();
  const page = await fetchChanges(client, cursor);
  const currentOffsetMs = selectCheckpoint(store.getState()).clockOffsetMs;
  const clockOffsetMs = computeClockOffset(currentOffsetMs, page.serverTime, startTime);
  store.dispatch(updateCheckpoint({ clockOffsetMs }));
  store.dispatch(evictRecords(page.removedIds));
  store.dispatch(storePulledPage(page));
  return page;
}

function saveCursor(store, page) {
  store.dispatch(
    updateCheckpoint({ cursor: page.cursor, role: page.user.role, syncedAt: page.serverTime }),
  );
}

/** Pulls from the start, and after the last page drops the records that no page held. */
async function pullAllRecords(context) {
  const { store } = context;
  const staleIds = new Set(listRecordIds(store.getState()));
  let page = { cursor: '', hasMore: true };
  while (page.hasMore) {
    page = await pullPage(context, page.cursor);
    for (const collection of PULLED_COLLECTIONS) {
      page[collection].forEach(record => staleIds.delete(record.id));
    }
  }
  store.dispatch(evictRecords([...staleIds]));
  saveCursor(store, page);
}

export async function pullChanges(context) {
  const { store } = context;
  const { cursor, role } = selectCheckpoint(store.getState());
  const page = cursor ? await pullPage(context, cursor) : null;
  if (!page || page.user.role !== role) {
    await pullAllRecords(context);
    return;
  }
  saveCursor(store, page);
  if (page.hasMore) {
    await pullChanges(context);
  } else {
    store.dispatch(evictRecords(listExpiredIds(store.getState())));
  }
}
