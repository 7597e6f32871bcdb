import { launchCamera, launchImageLibrary } from 'react-native-image-picker';

import { pickImages } from './camera';

jest.mock('react-native-image-picker', () => ({
  launchCamera: jest.fn(),
  launchImageLibrary: jest.fn(),
}));

test.each([
  [{ assets: [{ uri: 'file:///a.jpg' }] }, { uris: ['file:///a.jpg'] }],
  [{ didCancel: true }, { uris: [] }],
  [{ errorCode: 'permission' }, { error: 'denied' }],
  [{ errorCode: 'camera_unavailable' }, { error: 'unavailable' }],
])('the picker response %j becomes %j', async (response, expected) => {
  launchCamera.mockResolvedValue(response);

  expect(await pickImages({ source: 'camera', maxCount: 10 })).toEqual(expected);
});

test('both edges are limited to 1600 pixels', async () => {
  launchCamera.mockResolvedValue({ didCancel: true });

  await pickImages({ source: 'camera', maxCount: 10 });

  expect(launchCamera).toHaveBeenLastCalledWith(
    expect.objectContaining({ maxWidth: 1600, maxHeight: 1600 }),
  );
});

test('a selection past maxCount is truncated', async () => {
  launchImageLibrary.mockResolvedValue({ assets: [{ uri: 'a' }, { uri: 'b' }, { uri: 'c' }] });

  expect(await pickImages({ source: 'gallery', maxCount: 2 })).toEqual({ uris: ['a', 'b'] });
});
