import { v4 as generateId } from 'uuid';

import { logUnexpectedError } from '../../services/errors';
import { getUploadPath, resolvePhotoUri } from '../../services/photo.service';
import { selectCurrentUser } from '../account/accountSlice';
import { selectCameraError, setCameraError } from '../device/deviceSlice';
import { selectAnswer } from '../tasks/taskSelectors';
import { changeAnswer } from '../tasks/taskThunks';

/** Returns the values of the promises that fulfil, and logs the others' errors. */
async function collectFulfilled(promises, logger) {
  const values = [];
  for (const result of await Promise.allSettled(promises)) {
    if (result.status === 'fulfilled') {
      values.push(result.value);
    } else {
      logUnexpectedError(logger, 'A photo file operation', result.reason);
    }
  }
  return values;
}

/** Copies the readable files into the documents directory, and returns their new photo ids. */
function importPhotos(uris) {
  return async (dispatch, getState, { adapters }) => {
    const userId = selectCurrentUser(getState()).id;
    const imports = uris.map(async uri => {
      const photoId = generateId();
      await adapters.files.importFile(uri, getUploadPath(userId, photoId));
      return photoId;
    });
    return collectFulfilled(imports, adapters.logger);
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
      dispatch(setCameraError(error ?? null));
    }
    const photoIds = await dispatch(importPhotos(uris));
    await collectFulfilled(
      uris.map(uri => adapters.files.deleteTemporaryFile(uri)),
      adapters.logger,
    );
    return { photoIds, failedCount: uris.length - photoIds.length, error };
  };
}

/** The user can change the permission in Settings at any time. */
export function refreshCameraAccess() {
  return async (dispatch, getState, { adapters }) => {
    const access = await adapters.permissions.checkCameraAccess();
    if (access === 'denied') {
      dispatch(setCameraError('denied'));
    } else if (access === 'granted' && selectCameraError(getState()) === 'denied') {
      dispatch(setCameraError(null));
    }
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
  return async (dispatch, getState, { adapters }) => {
    const loads = photoIds.map(id => dispatch(loadPhotoUri(id, 'full')));
    return dispatch(importPhotos(await collectFulfilled(loads, adapters.logger)));
  };
}
