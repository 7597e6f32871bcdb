import { useDispatch } from 'react-redux';

import limits from '../../domain/limits.json';
import { useAdapters, useOpenSheet, useRuntime } from '../../hooks/contexts';
import { pickPhotos } from '../../store/photoThunks';
import { showMessage } from '../../utils/showMessage';
import { ConfirmSheet, MenuSheet } from '../ui';

const SOURCE_NAMES = { camera: 'Camera', gallery: 'Photo' };

/**
 * Returns a function that offers the camera and the gallery, and calls `onPick(photoIds)`.
 * `deniedHint` tells the user what they can do without access.
 */
export function usePhotoPicker() {
  const dispatch = useDispatch();
  const openSheet = useOpenSheet();
  const { permissions } = useAdapters();
  const { saveState } = useRuntime();

  async function pickFromSource(source, { photoCount, deniedHint, onPick }) {
    // Android may kill the app while the camera is open.
    await saveState();
    const { photoIds, error } = await dispatch(
      pickPhotos(source, limits.MAX_PHOTO_COUNT - photoCount),
    );
    if (error === 'denied') {
      openSheet(ConfirmSheet, {
        title: `${SOURCE_NAMES[source]} access is off`,
        message: `To add a photo, allow access in Settings. ${deniedHint}`,
        cancelLabel: 'Not now',
        confirmLabel: 'Open Settings',
        onConfirm: permissions.openAppSettings,
      });
    } else if (error) {
      showMessage(`The ${source} is not available on this phone.`, 'error');
    } else if (photoIds.length > 0) {
      onPick(photoIds);
    }
  }

  return function openPhotoPicker(options) {
    if (options.photoCount >= limits.MAX_PHOTO_COUNT) {
      showMessage(`You can add up to ${limits.MAX_PHOTO_COUNT} photos. Remove one first.`, 'error');
      return;
    }
    const createHandler = source => () =>
      pickFromSource(source, options).catch(() =>
        showMessage('The photo could not be saved. The phone’s storage may be full.', 'error'),
      );
    openSheet(MenuSheet, {
      title: 'Add a photo',
      actions: [
        { label: 'Take a photo', icon: 'camera-outline', onPress: createHandler('camera') },
        {
          label: 'Choose from gallery',
          icon: 'image-multiple-outline',
          onPress: createHandler('gallery'),
        },
      ],
    });
  };
}
