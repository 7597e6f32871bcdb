import { StyleSheet, View } from 'react-native';

import { radii, useColors } from '../../theme';
import { AppText } from './AppText';

export function InfoBadge({ label, color = 'neutral' }) {
  const colors = useColors();
  return (
    <View style={[styles.badge, { backgroundColor: colors[`${color}Container`] }]}>
      <AppText variant="caption" color={color}>
        {label}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: { maxWidth: '100%', paddingHorizontal: 7, paddingVertical: 2, borderRadius: radii.badge },
});
