import limits from '../../domain/limits.json';
import { useOpenSheet } from '../../hooks/contexts';
import { showMessage } from '../../utils/showMessage';
import { PhotoSourceSheet } from './PhotoSourceSheet';

/**
 * Returns a function that offers the camera and the gallery, and calls `onPick(photoIds)`.
 * `deniedHint` tells the user what they can do without access.
 */
export function usePhotoPicker() {
  const openSheet = useOpenSheet();
  return function openPhotoPicker({ photoCount, ...sheetProps }) {
    if (photoCount < limits.MAX_PHOTO_COUNT) {
      openSheet(PhotoSourceSheet, {
        maxCount: limits.MAX_PHOTO_COUNT - photoCount,
        ...sheetProps,
      });
    } else {
      showMessage(`You can add up to ${limits.MAX_PHOTO_COUNT} photos. Remove one first.`, 'error');
    }
  };
}
