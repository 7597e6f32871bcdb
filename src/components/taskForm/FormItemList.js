import { useRoute } from '@react-navigation/native';
import { FlashList } from '@shopify/flash-list';
import { useImperativeHandle, useMemo, useRef } from 'react';
import { Keyboard, StyleSheet, View } from 'react-native';

import { groupBySection } from '../../domain/sections';
import { useFocusedInputScroll } from '../../hooks/useFocusedInputScroll';
import { spacing } from '../../theme';

function buildRows(items) {
  const sections = groupBySection(items);
  const hasHeadings = sections.some(section => section.name !== '');
  return sections.flatMap(section => [
    ...(hasHeadings ? [{ key: `section:${section.name}`, section }] : []),
    ...section.items.map(item => ({ key: item.id, item })),
  ]);
}

/**
 * A form's items under their section headings. It opens at the route's `itemId`, if there is one.
 * `ref` gets scrollToItem and scrollToSection.
 */
export function FormItemList({ ref, items, header, renderHeading, renderItem }) {
  const listRef = useRef(null);
  useFocusedInputScroll(() => listRef.current?.getNativeScrollRef());
  const rows = useMemo(() => buildRows(items), [items]);

  const { itemId } = useRoute().params;

  useImperativeHandle(ref, () => {
    function scrollToKey(key) {
      const index = rows.findIndex(row => row.key === key);
      // An animation would measure the rows that it passes, which moves the target offset.
      listRef.current.scrollToIndex({ index, viewOffset: -spacing.sm, animated: false });
    }
    return { scrollToItem: scrollToKey, scrollToSection: name => scrollToKey(`section:${name}`) };
  }, [rows]);

  return (
    <FlashList
      ref={listRef}
      data={rows}
      initialScrollIndex={itemId && rows.findIndex(row => row.key === itemId)}
      renderItem={({ item: row }) =>
        row.section ? (
          <View style={styles.heading}>{renderHeading(row.section)}</View>
        ) : (
          <View style={styles.item}>{renderItem(row.item)}</View>
        )
      }
      keyExtractor={row => row.key}
      getItemType={row => row.item?.kind ?? 'heading'}
      ListHeaderComponent={
        <View style={styles.header}>
          {header}
          <View />
        </View>
      }
      maintainVisibleContentPosition={{ disabled: true }}
      keyboardShouldPersistTaps="handled"
      onScrollBeginDrag={Keyboard.dismiss}
      contentContainerStyle={styles.content}
    />
  );
}

const styles = StyleSheet.create({
  content: { padding: spacing.lg, paddingBottom: spacing.xs },
  header: { gap: spacing.md },
  heading: { paddingTop: spacing.xs, paddingBottom: spacing.sm },
  item: { paddingBottom: spacing.md },
});
