import { createSelector } from '@reduxjs/toolkit';

import { RECORD_TYPES } from '../../domain/recordTypes';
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

function selectRecordWrites(state, recordId) {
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

/** The server takes a photo only once its record there names it. */
export function selectIsPhotoUploadable(state, photo) {
  const { collection, getPhotoIds } = RECORD_TYPES[photo.type];
  const record = state.records[collection][photo.recordId];
  return Boolean(record) && getPhotoIds(record).includes(photo.id);
}

export function selectIsPhotoReferenced(state, photo) {
  const changes =
    selectRecordWrites(state, photo.recordId)?.flatMap(({ body }) => body.changes) ?? [];
  return (
    selectIsPhotoUploadable(state, photo) ||
    changes.some(change => change.photoIds?.includes(photo.id))
  );
}

export function selectStalledPhotoCount(state) {
  return state.sync.hasUploadError
    ? Object.values(state.queue.photos).filter(photo => !photo.error).length
    : 0;
}
