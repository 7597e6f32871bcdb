import { View } from 'react-native';

import { createStylesHook, radii } from '../../theme';
import { RowDivider } from './RowDivider';

/** A row of a virtualised list, drawn so that consecutive ones form one card. */
export function CardRow({ isFirst, isLast, children }) {
  const styles = useStyles();
  return (
    <View style={[styles.row, isFirst && styles.firstRow, isLast && styles.lastRow]}>
      {!isFirst && <RowDivider />}
      {children}
    </View>
  );
}

const useStyles = createStylesHook(colors => ({
  row: {
    overflow: 'hidden',
    // Android stops drawing a clipped, rounded view's content if a border width is removed.
    borderTopWidth: 0,
    borderBottomWidth: 0,
    borderLeftWidth: 1,
    borderRightWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  firstRow: {
    borderTopWidth: 1,
    borderTopLeftRadius: radii.card,
    borderTopRightRadius: radii.card,
  },
  lastRow: {
    borderBottomWidth: 1,
    borderBottomLeftRadius: radii.card,
    borderBottomRightRadius: radii.card,
  },
}));
