import { View } from 'react-native';

import { PhotoGrid } from '../photos/PhotoGrid';
import { AppText, BottomSheet, DetailText } from '../ui';

/** Shows what a queued write holds, as text that can be copied. */
export function UnsentContentSheet({ title, entries, onClose }) {
  return (
    <BottomSheet title={title} onClose={onClose}>
      {entries.map(entry => (
        <View key={entry.title}>
          <DetailText variant="label">{entry.title}</DetailText>
          <AppText selectable>{entry.text}</AppText>
          <PhotoGrid photoIds={entry.photoIds ?? []} />
        </View>
      ))}
    </BottomSheet>
  );
}
