import { StyleSheet, View } from 'react-native';

import { spacing } from '../../theme';

/** Gives any content the margins of a ListRow. */
export function PaddedRow({ children }) {
  return <View style={styles.row}>{children}</View>;
}

const styles = StyleSheet.create({
  row: { gap: spacing.sm, paddingHorizontal: spacing.lg, paddingVertical: 10 },
});
