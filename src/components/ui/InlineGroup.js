import { StyleSheet, View } from 'react-native';

import { spacing } from '../../theme';

/** Lays its children out in a line that wraps. `isSpread` pushes them to the two ends. */
export function InlineGroup({ isSpread, style, children }) {
  return <View style={[styles.group, isSpread && styles.spread, style]}>{children}</View>;
}

const styles = StyleSheet.create({
  group: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: spacing.sm,
    rowGap: spacing.xs,
  },
  spread: { justifyContent: 'space-between' },
});
