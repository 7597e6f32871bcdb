import { createSelector } from '@reduxjs/toolkit';

import { getPhotoTimestampName, listAddedPhotoIds, listWriteChanges } from '../../domain/changes';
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

/**
 * The server takes a photo only while its record there names it. A removed photo stays "waiting"
 * until the removal is sent, because a snapshot may still need it.
 *
 * @returns {'uploadable' | 'waiting' | 'removed' | 'unreferenced'}
 */
export function selectPhotoStatus(state, { id, type, recordId }) {
  const record = state.records[RECORD_TYPES[type].collection][recordId];
  const bodies = selectRecordWrites(state, recordId)?.map(write => write.body) ?? [];
  const isRemovalQueued = bodies
    .flatMap(listWriteChanges)
    .some(change => change.removedPhotoIds?.includes(id));
  if ([record, ...(record?.activity ?? [])].some(owner => owner?.photoIds.includes(id))) {
    return isRemovalQueued ? 'waiting' : 'uploadable';
  }
  if (bodies.flatMap(listAddedPhotoIds).includes(id)) {
    return 'waiting';
  }
  const wasNamed = (record?.answers ?? [record]).some(
    owner => owner?.changedAt[getPhotoTimestampName(id)],
  );
  return isRemovalQueued || wasNamed ? 'removed' : 'unreferenced';
}

export function selectStalledPhotoCount(state) {
  return state.sync.hasUploadError
    ? Object.values(state.queue.photos).filter(photo => !photo.error).length
    : 0;
}
