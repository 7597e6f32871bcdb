import { StyleSheet, View } from 'react-native';

import { radii, useColors } from '../../theme';

/**
 * Decorative: the counts are always written beside it.
 *
 * @param {{countsByColor: Record<string, number>}} props
 */
export function StackedBar({ countsByColor }) {
  const colors = useColors();
  return (
    <View aria-hidden style={styles.bar}>
      {Object.entries(countsByColor).map(
        ([color, count]) =>
          count > 0 && <View key={color} style={{ flex: count, backgroundColor: colors[color] }} />,
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { flexDirection: 'row', gap: 2, height: 8, overflow: 'hidden', borderRadius: radii.round },
});
