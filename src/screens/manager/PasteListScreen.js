import { useMemo, useState } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { StyleSheet } from 'react-native';
import { v4 as generateId } from 'uuid';

import { ItemRuleFields } from '../../components/template/ItemRuleFields';
import { useTemplateDraft } from '../../components/template/useTemplateDraft';
import {
  AppButton,
  BottomSheet,
  DiscardGuard,
  EqualColumns,
  FormInput,
  GroupedList,
  InfoBadge,
  ListRow,
  ScreenLayout,
  StackHeader,
} from '../../components/ui';
import { FORM_TYPES } from '../../domain/formTypes';
import { usesItemField } from '../../domain/itemKinds';
import { BLANK_ITEM, clearUnusedFields } from '../../domain/items';
import limits from '../../domain/limits.json';
import { parsePastedList } from '../../domain/pastedList';
import { appendItems } from '../../domain/sectionEditing';
import { groupBySection } from '../../domain/sections';
import { countDraftItems } from '../../domain/templateDrafts';
import { useOpenSheet } from '../../hooks/contexts';
import { useFormScreen } from '../../hooks/useFormScreen';
import { toggleElement } from '../../utils/collections';
import { formatSectionName } from '../../utils/formatAnswers';
import { formatCount } from '../../utils/formatNumbers';

function findListError({ entries, error }, remainingCapacity) {
  const longEntry = entries.find(
    ({ section, text }) =>
      text.length > limits.MAX_ITEM_TEXT_LENGTH || section.length > limits.MAX_NAME_LENGTH,
  );
  if (error) {
    return 'There are more than two columns. Copy only the section and question columns, or head them “Section” and “Question”.';
  }
  if (longEntry) {
    return `“${longEntry.text.slice(0, 40)}…” is too long. A question can have ${limits.MAX_ITEM_TEXT_LENGTH} characters, and its section ${limits.MAX_NAME_LENGTH}.`;
  }
  if (entries.length > remainingCapacity) {
    return `This is ${formatCount(entries.length, 'item')}, and the template has room for ${remainingCapacity} more.`;
  }
  return entries.length === 0 ? 'Paste or type at least one line.' : undefined;
}

/** Params: those of the editor, and the section for lines that name none. */
export function PasteListScreen({ route }) {
  const { draft, editSections } = useTemplateDraft(route.params);
  const openSheet = useOpenSheet();
  const formType = FORM_TYPES[draft.settings.type];
  // A pasted line has no options, so it cannot be a choice.
  const kind = usesItemField(formType.itemDefaults, 'options')
    ? 'yesno'
    : formType.itemDefaults.kind;
  const itemDefaults = { ...BLANK_ITEM, ...formType.itemDefaults, kind };
  const form = useForm({ mode: 'onChange', defaultValues: { ...itemDefaults, pastedText: '' } });
  const pastedText = useWatch({ control: form.control, name: 'pastedText' });
  const { entries } = useMemo(
    () => parsePastedList(pastedText, route.params.section),
    [pastedText, route.params.section],
  );
  const [passOnNoTexts, setPassOnNoTexts] = useState([]);
  const hasPassingAnswer = usesItemField(itemDefaults, 'correctOption');

  const submission = useFormScreen(form, ({ pastedText: _, ...sharedFields }) => {
    const buildItem = entry =>
      clearUnusedFields({
        ...sharedFields,
        ...entry,
        id: generateId(),
        correctOption: passOnNoTexts.includes(entry.text) ? 1 : 0,
      });
    editSections(appendItems, entries.map(buildItem));
  });

  function openSettings() {
    openSheet(BottomSheet, {
      title: 'For every item',
      children: <ItemRuleFields control={form.control} formType={formType} item={itemDefaults} />,
    });
  }

  function renderEntry({ text }) {
    const badge = passOnNoTexts.includes(text)
      ? { label: 'Passes on No', color: 'primary' }
      : { label: 'Passes on Yes' };
    return (
      <ListRow
        title={text}
        trailing={hasPassingAnswer && <InfoBadge {...badge} />}
        hasChevron={false}
        onPress={
          hasPassingAnswer ? () => setPassOnNoTexts(toggleElement(passOnNoTexts, text)) : undefined
        }
      />
    );
  }

  return (
    <ScreenLayout
      header={<StackHeader title="Paste a list" />}
      footer={
        <EqualColumns>
          <AppButton label="Item settings" variant="secondary" onPress={openSettings} />
          <AppButton
            label={entries.length > 0 ? `Add ${formatCount(entries.length, 'item')}` : 'Add items'}
            onPress={submission.run}
          />
        </EqualColumns>
      }>
      <DiscardGuard isDirty={pastedText !== '' && !submission.isSaved} />
      <GroupedList
        groups={groupBySection(entries.map((entry, id) => ({ ...entry, id }))).map(
          ({ name, items }) => ({
            title: formatSectionName(name),
            detail: hasPassingAnswer && 'Tap to change the answer',
            items,
          }),
        )}
        renderRow={renderEntry}
        header={
          <FormInput
            control={form.control}
            name="pastedText"
            label="Your list"
            hint="One item a line. For a section, put its name and a colon above its items. From a spreadsheet, copy the section and question columns."
            rules={{
              validate: text =>
                findListError(
                  parsePastedList(text),
                  limits.MAX_ITEM_COUNT - countDraftItems(draft),
                ),
            }}
            multiline
            style={styles.input}
          />
        }
      />
    </ScreenLayout>
  );
}

const styles = StyleSheet.create({
  input: { minHeight: 120 },
});
