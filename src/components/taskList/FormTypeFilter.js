import { FORM_TYPES } from '../../domain/formTypes';
import { useOpenSheet } from '../../hooks/contexts';
import { formatTypeFilter } from '../../utils/formatText';
import { IconAction, IconTile, OptionChip, OptionListSheet } from '../ui';
import { FormTypeTile } from './FormTypeTile';

/** A header button that picks one of `types`. A null `value` selects all. */
export function FormTypeFilter({ types = Object.keys(FORM_TYPES), value, onChange }) {
  const openSheet = useOpenSheet();
  const options = types.map(type => ({
    value: type,
    label: FORM_TYPES[type].pluralLabel,
    leading: <FormTypeTile type={type} />,
  }));
  const allOption = {
    value: null,
    label: formatTypeFilter(null),
    leading: <IconTile icon="view-grid-outline" color="neutral" />,
  };
  const pickType = () =>
    openSheet(OptionListSheet, {
      title: 'Form type',
      options: [allOption, ...options],
      value,
      isSearchable: false,
      onSelect: onChange,
    });

  return value ? (
    <OptionChip
      label={`${formatTypeFilter(value)} only`}
      isSelected
      opensPicker
      onPress={pickType}
    />
  ) : (
    <IconAction icon="filter-variant" label="Filter by form type" size={24} onPress={pickType} />
  );
}
