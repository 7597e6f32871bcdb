import { useRoute } from '@react-navigation/native';
import { ActivityIndicator } from 'react-native-paper';
import { useDispatch } from 'react-redux';

import { useAdapters, useOpenSheet, useRuntime } from '../../hooks/contexts';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import { setPickerRoute } from '../../store/device/deviceSlice';
import { pickPhotos } from '../../store/photos/photoThunks';
import { formatCount } from '../../utils/formatNumbers';
import { showError, showMessage } from '../../utils/showMessage';
import { BottomSheet, ConfirmSheet, ListRow } from '../ui';

const SOURCE_NAMES = { camera: 'Camera', gallery: 'Photo' };

/** It stays open until the photos are attached, so that the form cannot be submitted without them. */
export function PhotoSourceSheet({ itemId, maxCount, deniedHint, onPick, onClose }) {
  const route = useRoute();
  const dispatch = useDispatch();
  const openSheet = useOpenSheet();
  const { permissions } = useAdapters();
  const { saveState } = useRuntime();

  /** Android may kill the app while the picker is open. The next launch then reopens this route. */
  async function runPicker(source) {
    dispatch(setPickerRoute({ name: route.name, params: { ...route.params, itemId } }));
    await saveState();
    try {
      return await dispatch(pickPhotos(source, maxCount));
    } finally {
      dispatch(setPickerRoute(null));
    }
  }

  const selection = useAsyncAction(async source => {
    const { photoIds, failedCount, error } = await runPicker(source);
    if (photoIds.length > 0) {
      onPick(photoIds);
    }
    onClose();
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
    } else if (failedCount > 0) {
      showMessage(
        `${formatCount(failedCount, 'photo')} could not be added. Check the connection and the phone’s free space.`,
        'error',
      );
    }
  }, showError);

  return (
    <BottomSheet
      title="Add a photo"
      layout="rows"
      footer={selection.isRunning && <ActivityIndicator aria-label="Adding photos" />}
      onClose={() => selection.isRunning || onClose()}>
      <ListRow
        title="Take a photo"
        icon="camera-outline"
        hasChevron={false}
        onPress={() => selection.run('camera')}
      />
      <ListRow
        title="Choose from gallery"
        icon="image-multiple-outline"
        hasChevron={false}
        onPress={() => selection.run('gallery')}
      />
    </BottomSheet>
  );
}
