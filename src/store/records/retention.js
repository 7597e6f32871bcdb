// Decides which records leave the phone. A record with queued work always stays.
import { subDays } from 'date-fns';

import limits from '../../domain/limits.json';
import { RECORD_TYPES } from '../../domain/recordTypes';
import { getVersionKey } from '../../domain/tasks';
import { selectBlankForm } from '../device/deviceSlice';
import { selectPendingRecords } from '../queue/queueSelectors';
import { getCorrectedTime } from '../sync/syncSlice';
import { PULLED_COLLECTIONS, removeRecords } from './recordsSlice';

export function listRecordIds(state) {
  return PULLED_COLLECTIONS.flatMap(collection => Object.keys(state.records[collection]));
}

export function listExpiredIds(state) {
  const cutoff = subDays(getCorrectedTime(state), limits.SYNCED_HISTORY_DAYS);
  return Object.values(RECORD_TYPES)
    .flatMap(({ collection, isClosed }) =>
      Object.values(state.records[collection]).filter(
        record => Date.parse(record.updatedAt) < cutoff && isClosed(record, cutoff),
      ),
    )
    .map(record => record.id);
}

function listUnusedVersionKeys(state) {
  const { tasks, templateVersions } = state.records;
  const writes = [...Object.values(state.queue.writes), selectBlankForm(state)].filter(Boolean);
  const usedKeys = new Set(
    [...Object.values(tasks), ...writes.map(write => write.body)].map(
      ({ templateId, templateVersion }) => getVersionKey(templateId, templateVersion),
    ),
  );
  return Object.keys(templateVersions).filter(key => !usedKeys.has(key));
}

/** Removes records, with the template versions that only they use, and returns the ids it kept. */
export function evictRecords(recordIds) {
  return (dispatch, getState) => {
    const pendingRecords = selectPendingRecords(getState());
    const parentIds = Object.values(getState().queue.writes).map(write => write.body.parentTaskId);
    const hasQueuedWork = id => pendingRecords.has(id) || parentIds.includes(id);
    const removableIds = recordIds.filter(id => !hasQueuedWork(id));
    if (removableIds.length > 0) {
      dispatch(removeRecords(removableIds));
      dispatch(removeRecords(listUnusedVersionKeys(getState())));
    }
    return recordIds.filter(hasQueuedWork);
  };
}
