import { useOpenSheet } from '../../hooks/contexts';
import { FilterChip } from './FilterChip';
import { PickerSheet } from './PickerSheet';

/** A filter that opens a PickerSheet. A null `value` selects everything and reads `allLabel`. */
export function PickerChip({ title, allLabel, options, value, onChange }) {
  const openSheet = useOpenSheet();
  const allOptions = [{ value: null, label: allLabel }, ...options];
  return (
    <FilterChip
      label={options.find(option => option.value === value)?.label ?? allLabel}
      isSelected={value !== null}
      opensPicker
      onPress={() =>
        openSheet(PickerSheet, { title, options: allOptions, value, onSelect: onChange })
      }
    />
  );
}
