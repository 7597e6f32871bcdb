// Decides which records leave the phone. A record with queued work always stays.
import { subDays } from 'date-fns';

import limits from '../domain/limits.json';
import { getVersionKey, isTaskOpen } from '../domain/tasks';
import { selectPendingRecords } from './queueSelectors';
import { PULLED_COLLECTIONS, removeRecords } from './recordsSlice';
import { getCorrectedTime } from './syncSlice';

export function listRecordIds(state) {
  return PULLED_COLLECTIONS.flatMap(collection => Object.keys(state.records[collection]));
}

export function listExpiredIds(state) {
  const cutoff = subDays(getCorrectedTime(state), limits.SYNCED_HISTORY_DAYS).toISOString();
  return Object.values(state.records.tasks)
    .filter(task => task.updatedAt < cutoff && (task.cancelledAt || !isTaskOpen(task)))
    .map(task => task.id);
}

function listUnusedVersionKeys({ tasks, templateVersions }) {
  const usedKeys = new Set(
    Object.values(tasks).map(task => getVersionKey(task.templateId, task.templateVersion)),
  );
  return Object.keys(templateVersions).filter(key => !usedKeys.has(key));
}

/** Removes the records that have no queued work, and the template versions that they leave unused. */
export function evictRecords(recordIds) {
  return (dispatch, getState) => {
    const pendingRecords = selectPendingRecords(getState());
    const removableIds = recordIds.filter(id => !pendingRecords.has(id));
    if (removableIds.length > 0) {
      dispatch(removeRecords(removableIds));
      dispatch(removeRecords(listUnusedVersionKeys(getState().records)));
    }
  };
}
