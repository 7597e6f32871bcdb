import { createSelector } from '@reduxjs/toolkit';

import { sortWrites } from './queueSlice';

/** Maps the id of each record with queued work to {type, recordId, writes, photos}. */
export const selectPendingRecords = createSelector(
  [state => state.queue.writes, state => state.queue.photos],
  (writes, photos) => {
    const pendingRecords = new Map();
    const getEntry = ({ type, recordId }) => {
      if (!pendingRecords.has(recordId)) {
        pendingRecords.set(recordId, { type, recordId, writes: [], photos: [] });
      }
      return pendingRecords.get(recordId);
    };
    sortWrites(writes).forEach(write => getEntry(write).writes.push(write));
    Object.values(photos).forEach(photo => getEntry(photo).photos.push(photo));
    return pendingRecords;
  },
);

export function hasFailure({ writes, photos }) {
  return [...writes, ...photos].some(({ error }) => error);
}

export function selectRecordWrites(state, recordId) {
  return selectPendingRecords(state).get(recordId)?.writes;
}

export function selectFailedWrite(state, recordId) {
  return selectRecordWrites(state, recordId)?.find(write => write.state === 'failed');
}

export function selectPendingCount(state) {
  return selectPendingRecords(state).size;
}

export function selectFailedCount(state) {
  return [...selectPendingRecords(state).values()].filter(hasFailure).length;
}

/** Counts everything that exists only on this phone, template drafts included. */
export function selectUnsentCount(state) {
  return selectPendingCount(state) + Object.keys(state.templateDrafts.byId).length;
}
