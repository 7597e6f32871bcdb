import { StyleSheet, View } from 'react-native';
import { ActivityIndicator } from 'react-native-paper';

import { isNetworkError } from '../../services/errors';
import { EmptyView } from '../ui';
import { usePhotoUri } from './usePhotoUri';
import { ZoomablePhoto } from './ZoomablePhoto';

const UPLOADING_CONTENT = {
  icon: 'cloud-upload-outline',
  title: 'Still uploading',
  message: 'It will appear here once the phone that took it has sent it.',
};

function describeError(error) {
  if (error.code === 'not_found') {
    return UPLOADING_CONTENT;
  }
  return {
    icon: isNetworkError(error) ? 'cloud-off-outline' : 'alert-circle-outline',
    title: 'Could not load the photo',
    message: isNetworkError(error)
      ? 'It will appear as soon as you are back online.'
      : 'The server has a problem. Tickwell will keep trying.',
  };
}

export function FullSizePhoto({ photoId, label }) {
  const { uri, error } = usePhotoUri(photoId, 'full');
  if (uri) {
    return <ZoomablePhoto uri={uri} label={label} />;
  }
  return (
    <View style={styles.placeholder}>
      {error ? (
        <EmptyView color="warning" {...describeError(error)} />
      ) : (
        <ActivityIndicator aria-label="Loading" />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  placeholder: { flex: 1, justifyContent: 'center' },
});
