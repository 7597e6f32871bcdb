import { StyleSheet, View } from 'react-native';

import { useOpenSheet } from '../../hooks/contexts';
import { spacing } from '../../theme';
import { PhotoThumbnail } from './PhotoThumbnail';
import { PhotoViewer } from './PhotoViewer';

/** With `onRemove(photoId)`, the viewer offers to remove a photo. */
export function PhotoGrid({ photoIds, onRemove }) {
  const openSheet = useOpenSheet();
  if (photoIds.length === 0) {
    return null;
  }
  return (
    <View style={styles.grid}>
      {photoIds.map((photoId, index) => (
        <PhotoThumbnail
          key={photoId}
          photoId={photoId}
          label={`Photo ${index + 1}`}
          onPress={() => openSheet(PhotoViewer, { photoIds, initialIndex: index, onRemove })}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
});
