import { buildChanges } from '../../domain/changes';
import { getCorrectedTime } from '../sync/syncSlice';
import { selectPhotoStatus } from './queueSelectors';
import { dequeuePhoto, enqueuePhoto, enqueueWrite } from './queueSlice';

/** Queues the body that `buildBody(now)` returns. */
export function queueEdit(type, recordId, buildBody) {
  return (dispatch, getState) => {
    const now = getCorrectedTime(getState());
    const body = { changes: [], ...buildBody(now) };
    dispatch(enqueueWrite({ type, recordId, queuedAt: now.toISOString(), body }));
  };
}

/** Queues new values for fields of a shift or request. For a new record, pass only its id. */
export function queueFieldEdit(type, { id, photoIds, changedAt = {} }, fields, body) {
  return queueEdit(type, id, now => ({
    ...body,
    changes: buildChanges({ photoIds, changedAt }, fields, now),
  }));
}

/** Queues the upload of the photos that an edit adds, and drops the removed ones that nothing names. */
export function updatePhotoQueue(owner, previousIds, photoIds = previousIds) {
  return (dispatch, getState) => {
    photoIds
      .filter(id => !previousIds.includes(id))
      .forEach(id => dispatch(enqueuePhoto({ ...owner, id })));
    previousIds
      .filter(
        id =>
          !photoIds.includes(id) && selectPhotoStatus(getState(), { ...owner, id }) === 'removed',
      )
      .forEach(id => dispatch(dequeuePhoto(id)));
  };
}
