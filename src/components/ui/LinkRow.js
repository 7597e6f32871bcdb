import { Children } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing } from '../../theme';

/** Aligns the text of its LinkButtons with the content above, without shrinking their targets. */
export function LinkRow({ children }) {
  return Children.toArray(children).length > 0 ? <View style={styles.row}>{children}</View> : null;
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    marginHorizontal: -spacing.sm,
    marginTop: -6,
    marginBottom: -10,
  },
});
