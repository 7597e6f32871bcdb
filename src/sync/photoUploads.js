import { isAccountError, isNetworkError, isRejection, serialiseError } from '../services/errors';
import {
  getCachePath,
  getUploadDirectory,
  getUploadPath,
  uploadPhoto,
} from '../services/photo.service';
import { selectRequestDrafts } from '../store/deviceSlice';
import { selectRecordWrites } from '../store/queueSelectors';
import { dequeuePhoto, setPhotoError } from '../store/queueSlice';
import { RECORD_TYPES } from '../store/recordTypes';

function isNamedByServer(state, photo) {
  const { collection, getPhotoIds } = RECORD_TYPES[photo.type];
  const record = state.records[collection][photo.recordId];
  return Boolean(record) && getPhotoIds(record).includes(photo.id);
}

function isNamedByWrite(state, photo) {
  const writes = selectRecordWrites(state, photo.recordId) ?? [];
  return writes.some(({ body }) =>
    body.changes.some(change => change.photoIds?.includes(photo.id)),
  );
}

/** Deletes the file only once the queue on disk no longer lists it. */
async function removePhoto({ store, adapters, userId, saveState }, photo) {
  store.dispatch(dequeuePhoto(photo.id));
  if (await saveState()) {
    await adapters.files.deletePath(getUploadPath(userId, photo.id));
  }
}

async function sendPhoto(context, photo) {
  const { store, adapters, userId } = context;
  const path = getUploadPath(userId, photo.id);
  const uri = await adapters.files.findFileUri(path);
  if (!uri) {
    store.dispatch(
      setPhotoError({ id: photo.id, error: { code: 'photo_file_missing', fields: [] } }),
    );
    return;
  }
  const fields = { id: photo.id, [RECORD_TYPES[photo.type].uploadField]: photo.recordId };
  await uploadPhoto(context, { path, fields });
  // The cached copy only saves a download, so a full disk is no reason to repeat the upload.
  await Promise.allSettled([adapters.files.importFile(uri, getCachePath(photo.id, 'full'))]);
  await removePhoto(context, photo);
}

/** Uploads the photos that their record on the server names, and drops those that nothing names. */
export async function uploadQueuedPhotos(context) {
  const { store } = context;
  let serverError = null;
  for (const photo of Object.values(store.getState().queue.photos)) {
    const isUploadable = isNamedByServer(store.getState(), photo);
    try {
      if (isUploadable && !photo.error) {
        await sendPhoto(context, photo);
      } else if (!isUploadable && !isNamedByWrite(store.getState(), photo)) {
        await removePhoto(context, photo);
      }
    } catch (error) {
      if (isRejection(error)) {
        store.dispatch(setPhotoError({ id: photo.id, error: serialiseError(error) }));
      } else if (isNetworkError(error) || isAccountError(error)) {
        throw error;
      } else {
        serverError = error;
      }
    }
  }
  if (serverError) {
    throw serverError;
  }
}

/** Deletes the files that nothing refers to. Call it before the user can pick a photo. */
export async function deleteOrphanedFiles({ store, adapters, userId }) {
  const directory = getUploadDirectory(userId);
  const draftPhotoIds = Object.values(selectRequestDrafts(store.getState())).flatMap(
    draft => draft.photoIds,
  );
  const usedIds = new Set([...Object.keys(store.getState().queue.photos), ...draftPhotoIds]);
  for (const fileName of await adapters.files.listFileNames(directory)) {
    if (!usedIds.has(fileName.split('.')[0])) {
      await adapters.files.deletePath(`${directory}/${fileName}`);
    }
  }
}
