// A path starts with "documents/" or "cache/", and is resolved at each use.
import {
  CachesDirectoryPath,
  copyFile,
  DocumentDirectoryPath,
  exists,
  mkdir,
  moveFile,
  readdir,
  unlink,
} from '@dr.pogodin/react-native-fs';
import { v4 as generateId } from 'uuid';

export function resolvePath(path) {
  const [root, ...segments] = path.split('/');
  return [root === 'documents' ? DocumentDirectoryPath : CachesDirectoryPath, ...segments].join(
    '/',
  );
}

export async function findFileUri(path) {
  return (await exists(resolvePath(path))) ? `file://${resolvePath(path)}` : null;
}

export async function listFileNames(directory) {
  return (await exists(resolvePath(directory))) ? readdir(resolvePath(directory)) : [];
}

/** Deletes a file, or a directory with its content. */
export async function deletePath(path) {
  if (await exists(resolvePath(path))) {
    await unlink(resolvePath(path));
  }
}

function convertUriToPath(uri) {
  return decodeURI(uri.replace('file://', ''));
}

export function deleteTemporaryFile(uri) {
  return unlink(convertUriToPath(uri));
}

/** Copies a file to `path`, atomically, unless a file is already there. */
export async function importFile(sourceUri, path) {
  const directory = path.slice(0, path.lastIndexOf('/'));
  const temporaryPath = `${directory}/${generateId()}.tmp`;
  await mkdir(resolvePath(directory));
  try {
    await copyFile(convertUriToPath(sourceUri), resolvePath(temporaryPath));
    if (!(await exists(resolvePath(path)))) {
      await moveFile(resolvePath(temporaryPath), resolvePath(path));
    }
  } finally {
    await deletePath(temporaryPath);
  }
}
