import { ScrollView, StyleSheet } from 'react-native';

import { spacing } from '../../theme';

/** Scrolls its OptionChips from one edge of the screen to the other. */
export function ChipRow({ children, ...scrollProps }) {
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      style={styles.row}
      contentContainerStyle={styles.content}
      {...scrollProps}>
      {children}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  row: { flexGrow: 0, marginHorizontal: -spacing.lg, marginVertical: -6 },
  content: { gap: spacing.sm, paddingHorizontal: spacing.lg },
});
