import { StyleSheet, View } from 'react-native';
import { ActivityIndicator } from 'react-native-paper';

import { EmptyView } from '../ui';
import { usePhotoUri } from './usePhotoUri';
import { ZoomablePhoto } from './ZoomablePhoto';

const UPLOADING_CONTENT = {
  icon: 'cloud-upload-outline',
  title: 'Still uploading',
  message: 'It will appear here once the phone that took it has sent it.',
};
const UNAVAILABLE_CONTENT = {
  icon: 'cloud-off-outline',
  title: 'Could not load the photo',
  message: 'It will appear as soon as you are back online.',
};

export function FullSizePhoto({ photoId, label }) {
  const { uri, error } = usePhotoUri(photoId, 'full');
  if (uri) {
    return <ZoomablePhoto uri={uri} label={label} />;
  }
  return (
    <View style={styles.placeholder}>
      {error ? (
        <EmptyView
          color="warning"
          {...(error.code === 'not_found' ? UPLOADING_CONTENT : UNAVAILABLE_CONTENT)}
        />
      ) : (
        <ActivityIndicator aria-label="Loading" />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  placeholder: { flex: 1, justifyContent: 'center' },
});
