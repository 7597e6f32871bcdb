import { AppIcon } from './AppIcon';
import { ListRow } from './ListRow';

const ICONS = {
  radio: { selected: 'radiobox-marked', unselected: 'radiobox-blank' },
  checkbox: { selected: 'checkbox-marked', unselected: 'checkbox-blank-outline' },
};

export function SelectableRow({ role = 'radio', isSelected, ...rowProps }) {
  const icon = ICONS[role][isSelected ? 'selected' : 'unselected'];
  return (
    <ListRow
      {...rowProps}
      role={role}
      aria-checked={isSelected}
      hasChevron={false}
      trailing={<AppIcon name={icon} color={isSelected ? 'primary' : 'textMuted'} />}
    />
  );
}
