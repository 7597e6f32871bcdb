import * as endpoints from './endpoints';
import { createNetworkError, parseResponse } from './errors';

export const PHOTO_CACHE_DIRECTORY = 'cache/photos';

// Paths are relative to the files adapter's roots, because iOS moves those on every app update.
export function getUploadDirectory(userId) {
  return `documents/photos/${userId}`;
}

export function getUploadPath(userId, photoId) {
  return `${getUploadDirectory(userId)}/${photoId}.jpg`;
}

export function getCachePath(photoId, size) {
  return `${PHOTO_CACHE_DIRECTORY}/${photoId}.${size}.jpg`;
}

function sendTransfer(client, startTransfer) {
  return client.sendAuthorised(async headers => {
    const response = await startTransfer(headers).catch(error => {
      throw createNetworkError(error.message);
    });
    return parseResponse(response);
  });
}

export async function uploadPhoto({ client, adapters }, { path, fields }) {
  const url = client.buildUrl(endpoints.uploadPhoto);
  const response = await sendTransfer(client, headers =>
    adapters.transfers.uploadImage({ url, headers, fields, path }),
  );
  if (!response?.remoteKey) {
    throw createNetworkError('The response to POST /photos has no remoteKey');
  }
}

/** Returns the URI of a local copy of the photo, which it downloads if there is none. */
export async function resolvePhotoUri({ client, adapters }, { userId, photoId, size }) {
  const path = getCachePath(photoId, size);
  for (const localPath of [path, getCachePath(photoId, 'full'), getUploadPath(userId, photoId)]) {
    const uri = await adapters.files.findFileUri(localPath);
    if (uri) {
      return uri;
    }
  }
  const url = client.buildUrl(endpoints.downloadPhoto, { photoId, size });
  await sendTransfer(client, headers => adapters.transfers.downloadImage({ url, headers, path }));
  return adapters.files.findFileUri(path);
}
