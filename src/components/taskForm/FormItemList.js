import { useNavigation, useRoute } from '@react-navigation/native';
import { FlashList } from '@shopify/flash-list';
import { useCallback, useEffect, useImperativeHandle, useMemo, useRef, useState } from 'react';
import { Keyboard, StyleSheet, View } from 'react-native';

import { groupBySection } from '../../domain/sections';
import { useFocusedInputScroll } from '../../hooks/useFocusedInputScroll';
import { spacing } from '../../theme';
import { ReadingFocusContext, useReadingFocus } from '../answers/readingFocus';
import { DrawingContext } from '../answers/SignatureControl';
import { CardRow } from '../ui';

function buildRows(items) {
  const sections = groupBySection(items);
  const hasHeadings = sections.some(section => section.name !== '');
  return sections.flatMap(section => [
    ...(hasHeadings ? [{ key: `section:${section.name}`, section }] : []),
    ...section.items.map((item, index) => ({
      key: item.id,
      item,
      isFirst: index === 0,
      isLast: index === section.items.length - 1,
    })),
  ]);
}

/**
 * A form's items, one card a section. It opens at the route's `itemId`, if there is one.
 * `ref` gets scrollToItem and scrollToSection.
 */
export function FormItemList({ ref, items, header, renderHeading, renderItem }) {
  const listRef = useRef(null);
  useFocusedInputScroll(() => listRef.current?.getNativeScrollRef());
  const rows = useMemo(() => buildRows(items), [items]);
  const { itemId } = useRoute().params;
  const navigation = useNavigation();
  const [isDrawing, setIsDrawing] = useState(false);
  useEffect(() => navigation.setOptions({ gestureEnabled: !isDrawing }), [isDrawing, navigation]);

  const scrollToKey = useCallback(
    key => {
      const index = rows.findIndex(row => row.key === key);
      // An animation would measure the rows that it passes, which moves the target offset.
      listRef.current.scrollToIndex({ index, viewOffset: -spacing.sm, animated: false });
    },
    [rows],
  );
  const readingFocus = useReadingFocus(items, scrollToKey);
  useImperativeHandle(ref, () => ({
    scrollToItem: scrollToKey,
    scrollToSection: name => scrollToKey(`section:${name}`),
  }));

  function renderRow({ item: { section, item, isFirst, isLast } }) {
    return section ? (
      <View style={styles.heading}>{renderHeading(section)}</View>
    ) : (
      <View style={isLast && styles.sectionEnd}>
        <CardRow isFirst={isFirst} isLast={isLast}>
          {renderItem(item)}
        </CardRow>
      </View>
    );
  }

  return (
    <ReadingFocusContext value={readingFocus}>
      <DrawingContext value={setIsDrawing}>
        <FlashList
          scrollEnabled={!isDrawing}
          ref={listRef}
          data={rows}
          initialScrollIndex={itemId && rows.findIndex(row => row.key === itemId)}
          renderItem={renderRow}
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
      </DrawingContext>
    </ReadingFocusContext>
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: spacing.lg, paddingTop: spacing.md, paddingBottom: spacing.xs },
  header: { gap: spacing.md },
  heading: { paddingTop: spacing.xs, paddingBottom: spacing.sm },
  sectionEnd: { paddingBottom: spacing.md },
});
