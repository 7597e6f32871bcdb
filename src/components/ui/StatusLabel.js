import { StyleSheet, View } from 'react-native';

import { radii, useColors } from '../../theme';
import { AppText } from './AppText';

export function StatusLabel({ label, color }) {
  const colors = useColors();
  return (
    <View style={styles.status}>
      <View style={[styles.dot, { backgroundColor: colors[color] }]} />
      <AppText variant="detailMedium" color={color} style={styles.label}>
        {label}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  status: { flexDirection: 'row', alignItems: 'center', gap: 6 },
  label: { flexShrink: 1 },
  dot: { width: 7, height: 7, borderRadius: radii.round },
});
