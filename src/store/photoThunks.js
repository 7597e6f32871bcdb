import { v4 as generateId } from 'uuid';

import { getUploadPath, resolvePhotoUri } from '../services/photo.service';
import { selectCurrentUser } from './accountSlice';
import { setPhotoAccessDenied } from './deviceSlice';
import { selectAnswer } from './taskSelectors';
import { changeAnswer } from './taskThunks';

/** Copies the readable files into the documents directory, and returns their new photo ids. */
function importPhotos(uris) {
  return async (dispatch, getState, { adapters }) => {
    const userId = selectCurrentUser(getState()).id;
    const results = await Promise.allSettled(
      uris.map(async uri => {
        const photoId = generateId();
        await adapters.files.importFile(uri, getUploadPath(userId, photoId));
        return photoId;
      }),
    );
    return results.map(result => result.value).filter(Boolean);
  };
}

/**
 * @param {'camera' | 'gallery'} source
 * @returns a thunk for {photoIds, failedCount, error?}; error is "denied" or "unavailable"
 */
export function pickPhotos(source, maxCount) {
  return async (dispatch, getState, { adapters }) => {
    const isAllowed = source === 'gallery' || (await adapters.permissions.requestCameraAccess());
    const { uris = [], error } = isAllowed
      ? await adapters.camera.pickImages({ source, maxCount })
      : { error: 'denied' };
    if (source === 'camera') {
      dispatch(setPhotoAccessDenied(Boolean(error)));
    }
    const photoIds = await dispatch(importPhotos(uris));
    return { photoIds, failedCount: uris.length - photoIds.length, error };
  };
}

export function attachAnswerPhotos(taskId, itemId, newPhotoIds) {
  return (dispatch, getState) => {
    const { photoIds } = selectAnswer(getState(), taskId, itemId);
    dispatch(changeAnswer(taskId, itemId, { photoIds: [...photoIds, ...newPhotoIds] }));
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
