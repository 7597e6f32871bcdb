import { v4 as generateId } from 'uuid';

import { getUploadPath, resolvePhotoUri } from '../services/photo.service';
import { selectCurrentUser } from './accountSlice';
import { setPhotoAccessDenied } from './deviceSlice';
import { enqueuePhoto } from './queueSlice';
import { selectAnswer } from './taskSelectors';
import { changeAnswer } from './taskThunks';

/** Copies temporary files into the documents directory, and returns their new photo ids. */
export function importPhotos(uris) {
  return async (dispatch, getState, { adapters }) => {
    const userId = selectCurrentUser(getState()).id;
    const photoIds = [];
    for (const uri of uris) {
      const photoId = generateId();
      await adapters.files.importFile(uri, getUploadPath(userId, photoId));
      photoIds.push(photoId);
    }
    return photoIds;
  };
}

/**
 * @param {'camera' | 'gallery'} source
 * @returns a thunk for {photoIds, error}, where error is "denied", "unavailable" or undefined
 */
export function pickPhotos(source, maxCount) {
  return async (dispatch, getState, { adapters }) => {
    const isAllowed = source === 'gallery' || (await adapters.permissions.requestCameraAccess());
    const { uris = [], error } = isAllowed
      ? await adapters.camera.pickImages({ source, maxCount })
      : { error: 'denied' };
    if (error) {
      dispatch(setPhotoAccessDenied(true));
    }
    return { photoIds: await dispatch(importPhotos(uris)), error };
  };
}

export function attachAnswerPhotos(taskId, itemId, newPhotoIds) {
  return (dispatch, getState) => {
    const { photoIds } = selectAnswer(getState(), taskId, itemId);
    dispatch(changeAnswer(taskId, itemId, { photoIds: [...photoIds, ...newPhotoIds] }));
    newPhotoIds.forEach(id => dispatch(enqueuePhoto({ id, type: 'task', recordId: taskId })));
  };
}

export function loadPhotoUri(photoId, size) {
  return (dispatch, getState, dependencies) =>
    resolvePhotoUri(dependencies, { userId: selectCurrentUser(getState()).id, photoId, size });
}

/** Copies those of the photos that can be loaded, and returns the copies' ids. */
export function copyPhotos(photoIds) {
  return async dispatch => {
    const results = await Promise.allSettled(
      photoIds.map(id => dispatch(loadPhotoUri(id, 'full'))),
    );
    return dispatch(importPhotos(results.map(result => result.value).filter(Boolean)));
  };
}
