import { StyleSheet, View } from 'react-native';
import { ProgressBar } from 'react-native-paper';

import { radii, useColors } from '../../theme';

const HEIGHT = 6;

/** Decorative: the value that it illustrates is always written beside it. */
export function AppProgressBar({ fraction, color = 'primary', trackColor = 'fill', style }) {
  const colors = useColors();
  return (
    <View aria-hidden style={[styles.container, style]}>
      <ProgressBar
        progress={fraction}
        color={colors[color]}
        style={[styles.bar, { backgroundColor: colors[trackColor] }]}
        fillStyle={styles.bar}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  container: { height: HEIGHT },
  bar: { height: HEIGHT, borderRadius: radii.round },
});
