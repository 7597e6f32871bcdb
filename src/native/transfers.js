// Streams photos between files and the server. Each function resolves with {status, data}, like
// axios, for any HTTP status, and rejects only if no response arrives.
import ReactNativeBlobUtil from 'react-native-blob-util';

import { importFile, resolvePath } from './files';

// The library's own timeout covers inactivity only, not the whole transfer.
export const TRANSFER_DEADLINE_MS = 120_000;

async function awaitResponse(task) {
  const timer = setTimeout(() => task.cancel(), TRANSFER_DEADLINE_MS);
  try {
    return await task;
  } finally {
    clearTimeout(timer);
  }
}

function hasContentType(response, contentType) {
  return Object.entries(response.info().headers).some(
    ([name, value]) => name.toLowerCase() === 'content-type' && value.startsWith(contentType),
  );
}

async function readResponse(response) {
  const data = hasContentType(response, 'application/json') ? await response.json() : null;
  return { status: response.info().status, data };
}

export async function uploadImage({ url, headers, fields, path }) {
  const parts = [
    ...Object.entries(fields).map(([name, data]) => ({ name, data })),
    {
      name: 'file',
      filename: 'photo.jpg',
      type: 'image/jpeg',
      data: ReactNativeBlobUtil.wrap(resolvePath(path)),
    },
  ];
  const multipartHeaders = { ...headers, 'Content-Type': 'multipart/form-data' };
  return readResponse(
    await awaitResponse(ReactNativeBlobUtil.fetch('POST', url, multipartHeaders, parts)),
  );
}

export async function downloadImage({ url, headers, path }) {
  const response = await awaitResponse(
    ReactNativeBlobUtil.config({ fileCache: true }).fetch('GET', url, headers),
  );
  try {
    if (response.info().status !== 200 || !hasContentType(response, 'image/')) {
      return await readResponse(response);
    }
    await importFile(response.path(), path);
    return { status: 200, data: {} };
  } finally {
    await response.flush();
  }
}
