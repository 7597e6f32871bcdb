// What the user can do about a record's failed write and failed photos.
import limits from '../../domain/limits.json';
import { isTaskOpen } from '../../domain/tasks';
import { canEditTechRequest } from '../../domain/techRequests';
import { toggleElement } from '../../utils/collections';
import { selectCurrentUser } from '../account/accountSlice';
import {
  selectFailedWrite,
  selectPendingRecords,
  selectPhotoStatus,
} from '../queue/queueSelectors';
import { dequeuePhoto, discardWrite, retryWrite, setPhotoError } from '../queue/queueSlice';
import { selectAnswer, selectTask } from '../tasks/taskSelectors';
import { changeAnswer } from '../tasks/taskThunks';
import { selectTechRequest } from '../techRequests/techRequestSelectors';
import { updateTechRequest } from '../techRequests/techRequestThunks';

function listPhotos(state, recordId) {
  return selectPendingRecords(state).get(recordId)?.photos ?? [];
}

/** Adds the photo to its answer or request, or removes it, if that can still be edited. */
function setPhotoAttached({ id, recordId, itemId }, isAttached) {
  return (dispatch, getState) => {
    const state = getState();
    const task = selectTask(state, recordId);
    const request = selectTechRequest(state, recordId);
    const { photoIds } = request ?? selectAnswer(state, recordId, itemId);
    if (
      photoIds.includes(id) === isAttached ||
      (isAttached && photoIds.length >= limits.MAX_PHOTO_COUNT)
    ) {
      return;
    }
    const fields = { photoIds: toggleElement(photoIds, id) };
    if (task && isTaskOpen(task)) {
      dispatch(changeAnswer(recordId, itemId, fields));
    } else if (request && canEditTechRequest(selectCurrentUser(state), request)) {
      dispatch(updateTechRequest(request, fields));
    }
  };
}

export function retryFailedWork(recordId) {
  return (dispatch, getState) => {
    for (const photo of listPhotos(getState(), recordId).filter(({ error }) => error)) {
      dispatch(setPhotoAttached(photo, true));
      dispatch(setPhotoError({ id: photo.id, error: null }));
    }
    dispatch(retryWrite({ recordId }));
  };
}

export function discardFailedWork(recordId) {
  return (dispatch, getState) => {
    const failedWrite = selectFailedWrite(getState(), recordId);
    if (failedWrite) {
      dispatch(discardWrite(failedWrite.writeId));
    }
    for (const photo of listPhotos(getState(), recordId)) {
      if (photo.error || selectPhotoStatus(getState(), photo) === 'unreferenced') {
        dispatch(setPhotoAttached(photo, false));
        dispatch(dequeuePhoto(photo.id));
      }
    }
  };
}
