import { useOpenSheet } from '../../hooks/contexts';
import { FieldError } from './FieldError';
import { ListRow } from './ListRow';
import { OptionListSheet } from './OptionListSheet';

/** A row that shows the chosen option, and opens an OptionListSheet to change it. */
export function PickerRow({
  title,
  icon,
  options,
  value,
  placeholder = 'Choose',
  error,
  onChange,
}) {
  const openSheet = useOpenSheet();
  return (
    <ListRow
      title={title}
      icon={icon}
      value={options.find(option => option.value === value)?.label ?? placeholder}
      onPress={() => openSheet(OptionListSheet, { title, options, value, onSelect: onChange })}>
      <FieldError message={error} />
    </ListRow>
  );
}
