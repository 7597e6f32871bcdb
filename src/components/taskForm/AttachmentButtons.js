import { StyleSheet, View } from 'react-native';

import { getItemKind } from '../../domain/itemKinds';
import { spacing } from '../../theme';
import { IconAction } from '../ui';

/** Puts an item's comment and photo buttons beside `children`, if `isShown`. */
export function AttachmentButtons({ item, isShown, onAddComment, onAddPhoto, children }) {
  // A test question takes only its answer.
  if (!isShown || item.keyHidden) {
    return children;
  }
  const { isAnsweredByPhotos, hasNarrowControl } = getItemKind(item);
  return (
    <View style={styles.row}>
      <View style={styles.content}>{children}</View>
      <View style={[styles.buttons, !hasNarrowControl && styles.buttonsBesideText]}>
        <IconAction
          icon="comment-text-outline"
          label="Add a comment"
          color="textMuted"
          onPress={onAddComment}
        />
        {!isAnsweredByPhotos && (
          <IconAction icon="camera-outline" label="Photo" color="textMuted" onPress={onAddPhoto} />
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'flex-start',
    gap: spacing.xs,
    marginRight: -spacing.md,
  },
  content: { flex: 1 },
  buttons: { flexDirection: 'row' },
  buttonsBesideText: { marginTop: -10, marginBottom: -6 },
});
