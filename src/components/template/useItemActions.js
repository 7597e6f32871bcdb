import { v4 as generateId } from 'uuid';

import { FORM_TYPES } from '../../domain/formTypes';
import { BLANK_ITEM } from '../../domain/items';
import limits from '../../domain/limits.json';
import { buildDefaultCondition, canHaveFollowUp, listSourceIds } from '../../domain/references';
import {
  appendItems,
  canMoveItem,
  deleteItem,
  duplicateItem,
  insertItems,
  moveItem,
  moveItemToSection,
  replaceItem,
  splitSection,
} from '../../domain/sectionEditing';
import { flattenSections } from '../../domain/sections';
import { countDraftItems } from '../../domain/templateDrafts';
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

  /** `edit(sections, item, renamedOptions)` puts the item in its position. */
  function openItemSheet(item, edit) {
    const items = flattenSections(edit(sections, item, item.options));
    const earlierItems = items.slice(
      0,
      items.findIndex(({ id }) => id === item.id),
    );
    openSheet(ItemSheet, {
      item,
      formType,
      earlierItems,
      remainingCapacity: limits.MAX_ITEM_COUNT - countDraftItems(draft),
      onSave: (...args) => editSections(edit, ...args),
    });
  }

  function createItem(fields, edit) {
    if (checkItemLimit(draft, 1)) {
      openItemSheet({ ...BLANK_ITEM, ...formType.itemDefaults, id: generateId(), ...fields }, edit);
    }
  }

  const addItem = section =>
    createItem({ section }, (current, item) => appendItems(current, [item]));
  const editItem = item => openItemSheet(item, replaceItem);

  function addFollowUp(source) {
    const fields = {
      ...formType.freeFormDefaults,
      kind: 'text',
      visibleIf: buildDefaultCondition(source),
    };
    createItem(fields, (current, item) => insertItems(current, source.id, [item]));
  }

  function duplicateWithFollowUps(item) {
    const addedCount =
      countDraftItems({ sections: duplicateItem(sections, item.id, generateId) }) -
      countDraftItems(draft);
    if (checkItemLimit(draft, addedCount)) {
      editSections(duplicateItem, item.id, generateId);
    }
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
    const isSource = flattenSections(sections).some(other =>
      listSourceIds(other).includes(item.id),
    );
    const consequence = isSource
      ? ' Its follow-ups will then always be asked, and sums will leave it out.'
      : '';
    openSheet(ConfirmSheet, {
      title: 'Delete this item?',
      message: `“${item.text}” will be removed.${consequence} Tasks that have already opened keep it.`,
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
        canHaveFollowUp(item) &&
          !formType.isExamination && {
            label: 'Add a follow-up question',
            icon: 'subdirectory-arrow-right',
            onPress: () => addFollowUp(item),
          },
        { label: 'Duplicate', icon: 'content-copy', onPress: () => duplicateWithFollowUps(item) },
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
