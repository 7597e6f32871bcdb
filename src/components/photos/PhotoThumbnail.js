import { Image, View } from 'react-native';
import { useSelector } from 'react-redux';

import { createStylesHook, radii } from '../../theme';
import { AppIcon, PressableSurface } from '../ui';
import { usePhotoUri } from './usePhotoUri';

const SIZE = 56;
const PHOTO_STATES = {
  failed: { icon: 'alert-circle', color: 'error', label: 'upload failed' },
  uploading: { icon: 'cloud-upload-outline', color: 'warning', label: 'still uploading' },
  unavailable: { icon: 'cloud-off-outline', color: 'textMuted', label: 'not loaded' },
};

function getPhotoState(queuedPhoto, loadError) {
  if (queuedPhoto?.error) {
    return PHOTO_STATES.failed;
  }
  if (queuedPhoto || loadError?.code === 'not_found') {
    return PHOTO_STATES.uploading;
  }
  return loadError ? PHOTO_STATES.unavailable : null;
}

/** Without `onPress` it is decorative. */
export function PhotoThumbnail({ photoId, label, onPress }) {
  const styles = useStyles();
  const { uri, error } = usePhotoUri(photoId, 'thumbnail');
  const queuedPhoto = useSelector(state => state.queue.photos[photoId]);
  const photoState = getPhotoState(queuedPhoto, error);
  const thumbnail = (
    <View aria-hidden style={styles.thumbnail}>
      {uri ? (
        <Image source={{ uri }} resizeMethod="resize" style={styles.image} />
      ) : (
        <AppIcon name="image-outline" color="textMuted" />
      )}
      {photoState && (
        <View style={styles.badge}>
          <AppIcon name={photoState.icon} color={photoState.color} size={14} />
        </View>
      )}
    </View>
  );
  if (!onPress) {
    return thumbnail;
  }
  return (
    <PressableSurface
      aria-label={photoState ? `${label}, ${photoState.label}` : label}
      onPress={onPress}>
      {thumbnail}
    </PressableSurface>
  );
}

const useStyles = createStylesHook(colors => ({
  thumbnail: {
    width: SIZE,
    height: SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    borderRadius: radii.control,
    backgroundColor: colors.fill,
  },
  image: { width: SIZE, height: SIZE },
  badge: {
    position: 'absolute',
    right: 3,
    bottom: 3,
    padding: 3,
    borderRadius: radii.round,
    backgroundColor: colors.surface,
  },
}));
