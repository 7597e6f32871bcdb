import { buildChanges } from '../domain/changes';
import { selectFailedWrite, selectPendingRecords } from './queueSelectors';
import { dequeuePhoto, discardWrite, enqueueWrite, retryWrite, setPhotoError } from './queueSlice';
import { getCorrectedTime } from './syncSlice';

/** Queues the body that `buildBody(state, now)` returns. */
export function queueEdit(type, recordId, buildBody) {
  return (dispatch, getState) => {
    const now = getCorrectedTime(getState());
    const body = { changes: [], ...buildBody(getState(), now) };
    dispatch(enqueueWrite({ type, recordId, queuedAt: now.toISOString(), body }));
  };
}

/** Queues new values for fields of a shift or request. For a new record, pass only its id. */
export function queueFieldEdit(type, { id, changedAt = {} }, fields) {
  return queueEdit(type, id, (_, now) => ({ changes: buildChanges({ changedAt }, fields, now) }));
}

function listFailedPhotoIds(state, recordId) {
  const photos = selectPendingRecords(state).get(recordId)?.photos ?? [];
  return photos.filter(photo => photo.error).map(photo => photo.id);
}

export function retryFailedWork(recordId) {
  return (dispatch, getState) => {
    listFailedPhotoIds(getState(), recordId).forEach(id =>
      dispatch(setPhotoError({ id, error: null })),
    );
    dispatch(retryWrite({ recordId }));
  };
}

export function discardFailedWork(recordId) {
  return (dispatch, getState) => {
    const failedWrite = selectFailedWrite(getState(), recordId);
    listFailedPhotoIds(getState(), recordId).forEach(id => dispatch(dequeuePhoto(id)));
    if (failedWrite) {
      dispatch(discardWrite(failedWrite.writeId));
    }
  };
}
