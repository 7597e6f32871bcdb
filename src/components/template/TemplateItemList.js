import { useNavigation, useRoute } from '@react-navigation/native';
import { StyleSheet } from 'react-native';

import { FORM_TYPES } from '../../domain/formTypes';
import { indexById } from '../../domain/references';
import { getDraftContent } from '../../domain/templateDrafts';
import { findItemErrors } from '../../domain/templateValidation';
import { spacing } from '../../theme';
import { formatSectionName } from '../../utils/formatAnswers';
import { formatCount } from '../../utils/formatNumbers';
import { GroupedList, IconAction, InlineGroup, LinkButton } from '../ui';
import { ItemRow } from './ItemRow';
import { useItemActions } from './useItemActions';
import { useSectionActions } from './useSectionActions';

const ADD_ROW = { id: 'add' };

/** `editor` is the result of useTemplateDraft. */
export function TemplateItemList({ editor, header }) {
  const navigation = useNavigation();
  const { params } = useRoute();
  const { addItem, editItem, openItemMenu } = useItemActions(editor);
  const { openSectionMenu, promptForNewSection } = useSectionActions(editor);
  const { draft, isEditable } = editor;

  const { items } = getDraftContent(draft);
  const itemsById = indexById(items);
  const errorCodes = findItemErrors(items, FORM_TYPES[draft.settings.type]);

  const groups = draft.sections.map(section => {
    const title = formatSectionName(section.name);
    const points = section.items.reduce((sum, item) => sum + item.points, 0);
    return {
      section,
      title,
      detail: points > 0 && formatCount(points, 'point'),
      action: isEditable && (
        <IconAction
          icon="dots-horizontal"
          label={`Actions for section ${title}`}
          onPress={() => openSectionMenu(section)}
        />
      ),
      items: isEditable
        ? [...section.items, ADD_ROW]
        : section.items.filter(item => !item.keyHidden),
    };
  });

  function renderRow(item, { section }) {
    if (item !== ADD_ROW) {
      return (
        <ItemRow
          item={item}
          source={itemsById.get(itemsById.get(item.id)?.visibleIf?.itemId)}
          errorCode={errorCodes.get(item.id)}
          isEditable={isEditable}
          onEdit={() => editItem(item)}
          onOpenMenu={() => openItemMenu(item)}
        />
      );
    }
    const pasteParams = { ...params, section: section.name };
    return (
      <InlineGroup isSpread style={styles.addRow}>
        <LinkButton icon="plus" label="Add item" onPress={() => addItem(section.name)} />
        <LinkButton
          icon="content-paste"
          label="Paste a list"
          onPress={() => navigation.navigate('PasteList', pasteParams)}
        />
      </InlineGroup>
    );
  }

  return (
    <GroupedList
      groups={groups}
      renderRow={renderRow}
      header={header}
      footer={
        isEditable && (
          <LinkButton icon="playlist-plus" label="Add section" onPress={promptForNewSection} />
        )
      }
    />
  );
}

const styles = StyleSheet.create({
  addRow: { paddingHorizontal: spacing.sm, paddingVertical: spacing.xs },
});
