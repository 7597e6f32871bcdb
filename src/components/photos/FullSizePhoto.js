import { Image, ScrollView, StyleSheet, View } from 'react-native';
import { ActivityIndicator } from 'react-native-paper';

import { EmptyView } from '../ui';
import { usePhotoUri } from './usePhotoUri';

const MAX_ZOOM_SCALE = 4;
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
    return (
      <ScrollView maximumZoomScale={MAX_ZOOM_SCALE} contentContainerStyle={styles.fill}>
        <Image
          accessible
          aria-label={label}
          source={{ uri }}
          resizeMode="contain"
          style={styles.fill}
        />
      </ScrollView>
    );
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
  fill: { flex: 1 },
  placeholder: { flex: 1, justifyContent: 'center' },
});
