import ReactNativeBlobUtil from 'react-native-blob-util';

import { importFile } from './files';
import { downloadImage, TRANSFER_DEADLINE_MS, uploadImage } from './transfers';

jest.mock('./files', () => ({ importFile: jest.fn(), resolvePath: path => `/data/${path}` }));
jest.mock('react-native-blob-util', () => {
  const fetch = jest.fn();
  return { fetch, config: () => ({ fetch }), wrap: path => `wrapped:${path}` };
});

const TRANSFER = {
  url: 'http://localhost/photos',
  headers: {},
  fields: { id: 'a' },
  path: 'a.jpg',
};

function mockResponse(status, contentType, data) {
  ReactNativeBlobUtil.fetch.mockResolvedValue({
    info: () => ({ status, headers: { 'Content-Type': contentType } }),
    json: () => data,
    path: () => '/temporary',
    flush: jest.fn(),
  });
}

beforeEach(() => jest.clearAllMocks());

test('an upload streams its file as multipart', async () => {
  mockResponse(201, 'application/json', {});

  await uploadImage(TRANSFER);

  expect(ReactNativeBlobUtil.fetch).toHaveBeenCalledWith(
    'POST',
    TRANSFER.url,
    { 'Content-Type': 'multipart/form-data' },
    [
      { name: 'id', data: 'a' },
      expect.objectContaining({ name: 'file', data: 'wrapped:/data/a.jpg' }),
    ],
  );
});

test('a refused upload resolves with its status and body', async () => {
  mockResponse(401, 'application/json', { code: 'unauthenticated' });

  expect(await uploadImage(TRANSFER)).toEqual({ status: 401, data: { code: 'unauthenticated' } });
});

test('a stalled upload is cancelled at its deadline', () => {
  jest.useFakeTimers();
  const task = Object.assign(new Promise(() => {}), { cancel: jest.fn() });
  ReactNativeBlobUtil.fetch.mockReturnValue(task);

  uploadImage(TRANSFER);
  jest.advanceTimersByTime(TRANSFER_DEADLINE_MS);

  expect(task.cancel).toHaveBeenCalled();
});

test('a downloaded image is stored at its path', async () => {
  mockResponse(200, 'image/jpeg');

  await downloadImage(TRANSFER);

  expect(importFile).toHaveBeenCalledWith('/temporary', 'a.jpg');
});

test('a Wi-Fi portal’s page is not stored as a photo', async () => {
  mockResponse(200, 'text/html');

  await downloadImage(TRANSFER);

  expect(importFile).not.toHaveBeenCalled();
});
