import { useRef } from 'react';
import { ScrollView, StyleSheet } from 'react-native';

import { useFocusedInputScroll } from '../../hooks/useFocusedInputScroll';
import { spacing } from '../../theme';

export function ScrollBody({ contentStyle, ...scrollProps }) {
  const scrollRef = useRef(null);
  useFocusedInputScroll(() => scrollRef.current);
  return (
    <ScrollView
      ref={scrollRef}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={[styles.content, contentStyle]}
      {...scrollProps}
    />
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, gap: spacing.lg, padding: spacing.lg },
});
