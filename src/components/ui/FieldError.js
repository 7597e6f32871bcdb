import { StyleSheet, View } from 'react-native';

import { useAnnouncement } from '../../hooks/useAnnouncement';
import { AppIcon } from './AppIcon';
import { AppText } from './AppText';

export function FieldError({ message }) {
  useAnnouncement(message);
  if (!message) {
    return null;
  }
  return (
    <View role="alert" aria-live="polite" style={styles.error}>
      <AppIcon name="alert-circle-outline" size={18} color="error" />
      <AppText variant="detailMedium" color="error" style={styles.message}>
        {message}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  error: { flexDirection: 'row', gap: 6 },
  message: { flex: 1 },
});
