import { RECORD_TYPES } from '../domain/recordTypes';
import { ApiError, isRejection, serialiseError } from '../services/errors';
import {
  getCachePath,
  getUploadDirectory,
  getUploadPath,
  uploadPhoto,
} from '../services/photo.service';
import { selectTechRequestDrafts } from '../store/device/deviceSlice';
import { selectPhotoStatus } from '../store/queue/queueSelectors';
import { dequeuePhoto, setPhotoError } from '../store/queue/queueSlice';
import { sendIndividually } from './sendIndividually';

function createPhotoError(code, photo) {
  return new ApiError({
    status: 422,
    code,
    message: `Photo ${photo.id} cannot be uploaded: ${code}`,
  });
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
  const status = selectPhotoStatus(store.getState(), photo);
  if (status === 'removed') {
    await removePhoto(context, photo);
    return;
  }
  if (status === 'waiting' || photo.error) {
    return;
  }
  if (status === 'unreferenced') {
    throw createPhotoError('photo_replaced', photo);
  }
  const path = getUploadPath(userId, photo.id);
  const uri = await adapters.files.findFileUri(path);
  if (!uri) {
    throw createPhotoError('photo_file_missing', photo);
  }
  const fields = { id: photo.id, [RECORD_TYPES[photo.type].uploadField]: photo.recordId };
  await uploadPhoto(context, { path, fields });
  try {
    await adapters.files.importFile(uri, getCachePath(photo.id, 'full'));
  } catch (error) {
    // The cached copy only saves a download, so its failure must not repeat the upload.
    adapters.logger.logError('Caching a photo', error);
  }
  await removePhoto(context, photo);
}

/** Uploads the photos that their record on the server names, and throws if any must be retried. */
export async function uploadQueuedPhotos(context) {
  const { store } = context;
  const errors = await sendIndividually(Object.keys(store.getState().queue.photos), async id => {
    const photo = store.getState().queue.photos[id];
    if (photo) {
      await sendPhoto(context, photo).catch(error => {
        if (!isRejection(error)) {
          throw error;
        }
        store.dispatch(setPhotoError({ id, error: serialiseError(error) }));
      });
    }
  });
  if (errors.length > 0) {
    throw errors[0];
  }
}

/** Deletes the files that nothing refers to. Call it before the user can pick a photo. */
export async function deleteOrphanedFiles({ store, adapters, userId }) {
  const directory = getUploadDirectory(userId);
  const draftPhotoIds = Object.values(selectTechRequestDrafts(store.getState())).flatMap(
    draft => draft.photoIds,
  );
  const usedIds = new Set([...Object.keys(store.getState().queue.photos), ...draftPhotoIds]);
  for (const fileName of await adapters.files.listFileNames(directory)) {
    if (!usedIds.has(fileName.split('.')[0])) {
      await adapters.files.deletePath(`${directory}/${fileName}`);
    }
  }
}
