import { v4 as generateId } from 'uuid';

import { FORM_TYPES } from '../../domain/formTypes';
import { BLANK_ITEM } from '../../domain/items';
import {
  appendItems,
  canMoveItem,
  deleteItem,
  duplicateItem,
  moveItem,
  moveItemToSection,
  replaceItem,
  splitSection,
} from '../../domain/sectionEditing';
import { useOpenSheet } from '../../hooks/contexts';
import { formatSectionName } from '../../utils/formatAnswers';
import { ConfirmSheet, MenuSheet, OptionListSheet } from '../ui';
import { ItemSheet } from './ItemSheet';
import { checkItemLimit, useSectionActions } from './useSectionActions';

export function useItemActions({ draft, editSections }) {
  const openSheet = useOpenSheet();
  const { promptForName } = useSectionActions({ draft, editSections });
  const { sections } = draft;
  const formType = FORM_TYPES[draft.settings.type];

  function addItem(section) {
    const item = { ...BLANK_ITEM, ...formType.itemDefaults, id: generateId(), section };
    if (checkItemLimit(draft, 1)) {
      openSheet(ItemSheet, {
        item,
        formType,
        onSave: newItem => editSections(appendItems, [newItem]),
      });
    }
  }

  function editItem(item) {
    openSheet(ItemSheet, { item, formType, onSave: newItem => editSections(replaceItem, newItem) });
  }

  function pickSection(item) {
    openSheet(OptionListSheet, {
      title: 'Move to section',
      options: sections.map(({ name }) => ({ value: name, label: formatSectionName(name) })),
      value: sections.find(({ items }) => items.includes(item)).name,
      onSelect: name => editSections(moveItemToSection, item.id, name),
    });
  }

  function confirmDeletion(item) {
    openSheet(ConfirmSheet, {
      title: 'Delete this item?',
      message: `“${item.text}” will be removed. Tasks that are already assigned keep it.`,
      confirmLabel: 'Delete',
      isDestructive: true,
      onConfirm: () => editSections(deleteItem, item.id),
    });
  }

  function openItemMenu(item) {
    const buildMoveAction = (label, icon, offset) =>
      canMoveItem(sections, item.id, offset) && {
        label,
        icon,
        onPress: () => editSections(moveItem, item.id, offset),
      };
    openSheet(MenuSheet, {
      title: item.text,
      actions: [
        {
          label: 'Duplicate',
          icon: 'content-copy',
          onPress: () =>
            checkItemLimit(draft, 1) && editSections(duplicateItem, item.id, generateId()),
        },
        buildMoveAction('Move up', 'arrow-up', -1),
        buildMoveAction('Move down', 'arrow-down', 1),
        sections.length > 1 && {
          label: 'Move to section',
          icon: 'folder-move-outline',
          onPress: () => pickSection(item),
        },
        {
          label: 'Start a new section here',
          icon: 'format-page-break',
          onPress: () =>
            promptForName({ onSubmit: name => editSections(splitSection, item.id, name) }),
        },
        {
          label: 'Delete',
          icon: 'trash-can-outline',
          isDestructive: true,
          onPress: () => confirmDeletion(item),
        },
      ],
    });
  }

  return { addItem, editItem, openItemMenu };
}
