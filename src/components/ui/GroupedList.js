import { FlashList } from '@shopify/flash-list';
import { useRef } from 'react';
import { StyleSheet, View } from 'react-native';

import { useAsyncAction } from '../../hooks/useAsyncAction';
import { useFocusedInputScroll } from '../../hooks/useFocusedInputScroll';
import { spacing } from '../../theme';
import { CardRow } from './CardRow';
import { SectionHeading } from './SectionHeading';

function flattenGroups(groups) {
  return groups
    .filter(group => group.items.length > 0)
    .flatMap((group, groupIndex) => [
      ...(group.title ? [{ type: 'heading', key: `heading-${groupIndex}`, group }] : []),
      ...group.items.map((item, index) => ({
        type: 'row',
        key: `${groupIndex}-${item.id}`,
        item,
        group,
        isFirst: index === 0,
        isLast: index === group.items.length - 1,
      })),
    ]);
}

/**
 * A virtualised list whose groups look like ListSections.
 *
 * @param {{groups: {title?: string, detail?: string, action?: object, items: {id}[]}[]}} props
 */
export function GroupedList({
  groups,
  renderRow,
  header,
  footer,
  emptyView,
  onRefresh,
  onEndReached,
}) {
  const listRef = useRef(null);
  useFocusedInputScroll(() => listRef.current?.getNativeScrollRef());
  const refresh = useAsyncAction(onRefresh);

  function renderEntry({ item: { type, group, item, isFirst, isLast } }) {
    if (type === 'heading') {
      return (
        <View style={group.action ? styles.headingWithAction : styles.heading}>
          <SectionHeading title={group.title} detail={group.detail} action={group.action} />
        </View>
      );
    }
    return (
      <View style={isFirst && !group.title && styles.untitledGroup}>
        <CardRow isFirst={isFirst} isLast={isLast}>
          {renderRow(item, group)}
        </CardRow>
      </View>
    );
  }

  // Each empty View makes `gap` add space above its siblings only if there are any.
  const renderBlock = content => (
    <View style={styles.block}>
      <View />
      {content}
    </View>
  );

  return (
    <FlashList
      ref={listRef}
      data={flattenGroups(groups)}
      renderItem={renderEntry}
      keyExtractor={entry => entry.key}
      getItemType={entry => entry.type}
      ListHeaderComponent={renderBlock(header)}
      ListFooterComponent={renderBlock(footer)}
      ListEmptyComponent={renderBlock(emptyView)}
      refreshing={refresh.isRunning}
      onRefresh={onRefresh && refresh.run}
      onEndReached={onEndReached}
      maintainVisibleContentPosition={{ disabled: true }}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={styles.content}
    />
  );
}

const styles = StyleSheet.create({
  content: { paddingTop: spacing.xs, paddingHorizontal: spacing.lg, paddingBottom: spacing.lg },
  block: { gap: spacing.md },
  heading: { paddingTop: spacing.lg, paddingBottom: spacing.sm },
  headingWithAction: { paddingTop: spacing.xs },
  untitledGroup: { paddingTop: spacing.md },
});
