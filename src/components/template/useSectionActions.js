import { v4 as generateId } from 'uuid';

import { hasText } from '../../domain/answers';
import { FORM_TYPES } from '../../domain/formTypes';
import limits from '../../domain/limits.json';
import { canHaveFollowUp } from '../../domain/references';
import {
  addSection,
  deleteSection,
  duplicateSection,
  moveSection,
  renameSection,
  setSectionCondition,
} from '../../domain/sectionEditing';
import { flattenSections } from '../../domain/sections';
import { countDraftItems } from '../../domain/templateDrafts';
import { useOpenSheet } from '../../hooks/contexts';
import { formatSectionName } from '../../utils/formatAnswers';
import { formatCount } from '../../utils/formatNumbers';
import { showMessage } from '../../utils/showMessage';
import { ConfirmSheet, MenuSheet, TextPromptSheet } from '../ui';
import { SectionConditionSheet } from './SectionConditionSheet';

/** Returns whether `addedCount` more items stay within the limit, and shows an error if not. */
export function checkItemLimit(draft, addedCount) {
  const isWithinLimit = countDraftItems(draft) + addedCount <= limits.MAX_ITEM_COUNT;
  if (!isWithinLimit) {
    showMessage(`A template can have up to ${limits.MAX_ITEM_COUNT} items.`, 'error');
  }
  return isWithinLimit;
}

export function useSectionActions({ draft, editSections }) {
  const openSheet = useOpenSheet();
  const { sections } = draft;

  function promptForName({ title = 'New section', initialValue, onSubmit }) {
    const isTaken = name =>
      name !== initialValue && sections.some(section => section.name === name);
    const validate = {
      required: name => hasText(name) || 'Enter a name.',
      unique: name => !isTaken(name.trim()) || 'There is already a section with this name.',
    };
    openSheet(TextPromptSheet, {
      title,
      initialValue,
      input: { name: 'name', label: 'Section name', rules: { validate } },
      confirmLabel: 'Save',
      onSubmit,
    });
  }

  function confirmDeletion({ name, items }) {
    openSheet(ConfirmSheet, {
      title: `Delete “${formatSectionName(name)}”?`,
      message:
        items.length > 0
          ? `Its ${formatCount(items.length, 'item')} will be deleted with it.`
          : 'The section is empty.',
      confirmLabel: 'Delete',
      isDestructive: true,
      onConfirm: () => editSections(deleteSection, name),
    });
  }

  function openSectionMenu(section) {
    const { name, items } = section;
    const promptForRename = () =>
      promptForName({
        title: 'Rename section',
        initialValue: name,
        onSubmit: newName => editSections(renameSection, name, newName),
      });
    const promptForCopy = () =>
      promptForName({
        title: 'Name the copy',
        onSubmit: newName => editSections(duplicateSection, name, newName, generateId),
      });
    const earlierItems = flattenSections(sections.slice(0, sections.indexOf(section)));
    const canBeConditional =
      items.length > 0 &&
      earlierItems.some(canHaveFollowUp) &&
      !FORM_TYPES[draft.settings.type].isExamination;
    const promptForCondition = () =>
      openSheet(SectionConditionSheet, {
        section,
        earlierItems,
        onSave: condition => editSections(setSectionCondition, name, condition),
      });

    openSheet(MenuSheet, {
      title: formatSectionName(name),
      actions: [
        { label: 'Rename', icon: 'pencil-outline', onPress: promptForRename },
        canBeConditional && {
          label: 'Ask this section only if…',
          icon: 'subdirectory-arrow-right',
          onPress: promptForCondition,
        },
        {
          label: 'Duplicate',
          icon: 'content-copy',
          onPress: () => checkItemLimit(draft, items.length) && promptForCopy(),
        },
        section !== sections[0] && {
          label: 'Move up',
          icon: 'arrow-up',
          onPress: () => editSections(moveSection, name, -1),
        },
        section !== sections.at(-1) && {
          label: 'Move down',
          icon: 'arrow-down',
          onPress: () => editSections(moveSection, name, 1),
        },
        {
          label: 'Delete',
          icon: 'trash-can-outline',
          isDestructive: true,
          onPress: () => confirmDeletion(section),
        },
      ],
    });
  }

  const promptForNewSection = () =>
    promptForName({ onSubmit: name => editSections(addSection, name) });
  return { openSectionMenu, promptForName, promptForNewSection };
}
