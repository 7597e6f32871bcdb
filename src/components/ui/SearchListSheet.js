import { FlashList } from '@shopify/flash-list';
import { StyleSheet, View } from 'react-native';

import { spacing } from '../../theme';
import { BottomSheet } from './BottomSheet';
import { SearchInput } from './SearchInput';

export function SearchListSheet({ title, search, footer, onSearchChange, onClose, ...listProps }) {
  return (
    <BottomSheet title={title} layout="list" footer={footer} onClose={onClose}>
      <View style={styles.search}>
        <SearchInput value={search} onChange={onSearchChange} />
      </View>
      <FlashList
        keyboardShouldPersistTaps="handled"
        maintainVisibleContentPosition={{ disabled: true }}
        {...listProps}
      />
    </BottomSheet>
  );
}

const styles = StyleSheet.create({
  search: { paddingHorizontal: spacing.lg, paddingBottom: spacing.sm },
});
