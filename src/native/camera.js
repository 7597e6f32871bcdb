import { launchCamera, launchImageLibrary } from 'react-native-image-picker';

import limits from '../domain/limits.json';

// iOS converts HEIC to JPEG only if both edges are limited and quality is below 1.
const IMAGE_OPTIONS = {
  mediaType: 'photo',
  maxWidth: limits.MAX_PHOTO_EDGE,
  maxHeight: limits.MAX_PHOTO_EDGE,
  quality: 0.8,
  assetRepresentationMode: 'compatible',
};

/** @returns {Promise<{uris: string[]} | {error: 'denied' | 'unavailable'}>} temporary files */
export async function pickImages({ source, maxCount }) {
  const launchPicker = source === 'camera' ? launchCamera : launchImageLibrary;
  const { assets = [], errorCode } = await launchPicker({
    ...IMAGE_OPTIONS,
    selectionLimit: maxCount,
  });
  if (errorCode) {
    return { error: errorCode === 'permission' ? 'denied' : 'unavailable' };
  }
  // Older Android pickers ignore selectionLimit.
  return { uris: assets.slice(0, maxCount).map(asset => asset.uri) };
}
