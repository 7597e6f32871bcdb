import fs from 'node:fs';
import os from 'node:os';

import { deletePath, deleteTemporaryFile, findFileUri, importFile, listFileNames } from './files';

// The library's functions, on a temporary directory.
jest.mock('@dr.pogodin/react-native-fs', () => {
  const { existsSync, promises } = require('node:fs');
  return {
    copyFile: promises.copyFile,
    moveFile: promises.rename,
    readdir: promises.readdir,
    exists: async path => existsSync(path),
    mkdir: path => promises.mkdir(path, { recursive: true }),
    unlink: path => promises.rm(path, { recursive: true }),
  };
});

const library = jest.requireMock('@dr.pogodin/react-native-fs');
let rootDirectory;

beforeEach(async () => {
  rootDirectory = fs.mkdtempSync(`${os.tmpdir()}/tickwell-`);
  library.DocumentDirectoryPath = `${rootDirectory}/first`;
  fs.writeFileSync(`${rootDirectory}/my photo.jpg`, 'content');
  await importFile(`file://${rootDirectory}/my%20photo.jpg`, 'documents/photos/a.jpg');
});

afterEach(() => fs.rmSync(rootDirectory, { recursive: true }));

test('an import leaves exactly the destination file', async () => {
  expect(await listFileNames('documents/photos')).toEqual(['a.jpg']);
});

test('a file is found after the documents directory has moved', async () => {
  library.DocumentDirectoryPath = `${rootDirectory}/second`;
  fs.renameSync(`${rootDirectory}/first`, library.DocumentDirectoryPath);

  expect(await findFileUri('documents/photos/a.jpg')).toBe(
    `file://${rootDirectory}/second/photos/a.jpg`,
  );
});

test('deleting a path twice is not an error', async () => {
  await deletePath('documents/photos');
  await deletePath('documents/photos');

  expect(await listFileNames('documents/photos')).toEqual([]);
});

test('a temporary file is deleted by its URI', async () => {
  await deleteTemporaryFile(`file://${rootDirectory}/my%20photo.jpg`);

  expect(fs.readdirSync(rootDirectory)).toEqual(['first']);
});
