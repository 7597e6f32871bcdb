import { useOpenSheet } from '../../hooks/contexts';
import { OptionChip } from './OptionChip';
import { OptionListSheet } from './OptionListSheet';

/** A filter that opens an OptionListSheet. With `allLabel`, a null `value` selects everything. */
export function PickerChip({ title, allLabel, options, value, onChange }) {
  const openSheet = useOpenSheet();
  const allOptions = allLabel ? [{ value: null, label: allLabel }, ...options] : options;
  return (
    <OptionChip
      label={options.find(option => option.value === value)?.label ?? allLabel}
      isSelected={value !== null}
      opensPicker
      onPress={() =>
        openSheet(OptionListSheet, { title, options: allOptions, value, onSelect: onChange })
      }
    />
  );
}
