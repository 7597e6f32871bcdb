import { useOpenSheet } from '../../hooks/contexts';
import { joinDetails } from '../../utils/formatText';
import { InfoBadge, ListRow, MenuSheet } from '../ui';

const ROLES = {
  item: { badge: 'Item', label: 'Make it an item', icon: 'checkbox-marked-outline', color: 'text' },
  section: {
    badge: 'Section',
    label: 'Make it a section',
    icon: 'format-header-pound',
    color: 'primary',
  },
  join: {
    badge: 'Joined',
    label: 'Join it to the item above',
    icon: 'arrow-up-left',
    color: 'textSecondary',
  },
  skip: { badge: 'Skipped', label: 'Skip it', icon: 'eye-off-outline', color: 'textMuted' },
};

/** A pasted line, whose role a tap changes. With `onTogglePassingAnswer`, it is a yes/no item. */
export function PastedLineRow({ line, passesOnNo, onChangeRole, onTogglePassingAnswer }) {
  const openSheet = useOpenSheet();
  const { badge, color } = ROLES[line.role];
  const options = line.choice?.options.map((option, index) =>
    line.choice.correctIndexes.includes(index) ? `✓ ${option}` : option,
  );

  function openMenu() {
    const roleActions = Object.entries(ROLES)
      .filter(([role]) => role !== line.role)
      .map(([role, { label, icon }]) => ({ label, icon, onPress: () => onChangeRole(role) }));
    const answerAction = onTogglePassingAnswer && {
      label: `Pass on ${passesOnNo ? 'Yes' : 'No'}`,
      icon: 'swap-horizontal',
      onPress: onTogglePassingAnswer,
    };
    openSheet(MenuSheet, { title: line.text, actions: [...roleActions, answerAction] });
  }

  return (
    <ListRow
      title={line.text}
      titleColor={color}
      subtitle={
        options ? joinDetails(...options) : onTogglePassingAnswer && passesOnNo && 'Passes on No'
      }
      trailing={
        <InfoBadge label={badge} color={{ section: 'primary', item: 'success' }[line.role]} />
      }
      hasChevron={false}
      onPress={openMenu}
    />
  );
}
