import { useState } from 'react';

import { matchesSearch } from '../../utils/collections';
import { BottomSheet } from './BottomSheet';
import { NoMatchView } from './NoMatchView';
import { SearchListSheet } from './SearchListSheet';
import { SelectableRow } from './SelectableRow';

const SEARCH_THRESHOLD_COUNT = 9;

/** @param {{options: {value, label: string, subtitle?: string, leading?: object}[]}} props */
export function OptionListSheet({
  title,
  options,
  value,
  isSearchable = options.length > SEARCH_THRESHOLD_COUNT,
  onSelect,
  onClose,
}) {
  const [search, setSearch] = useState('');

  function getRowProps(option) {
    return {
      title: option.label,
      subtitle: option.subtitle,
      leading: option.leading,
      isSelected: option.value === value,
      onPress: () => {
        onClose();
        onSelect(option.value);
      },
    };
  }

  if (!isSearchable) {
    return (
      <BottomSheet title={title} layout="rows" onClose={onClose}>
        {options.map(option => (
          <SelectableRow key={option.value} {...getRowProps(option)} />
        ))}
      </BottomSheet>
    );
  }
  return (
    <SearchListSheet
      title={title}
      search={search}
      data={options.filter(option => matchesSearch(option.label, search))}
      renderItem={({ item }) => <SelectableRow {...getRowProps(item)} />}
      keyExtractor={option => String(option.value)}
      ListEmptyComponent={NoMatchView}
      onSearchChange={setSearch}
      onClose={onClose}
    />
  );
}
