import { useMemo, useState } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { StyleSheet } from 'react-native';
import { v4 as generateId } from 'uuid';

import { ColumnChooser } from '../../components/template/ColumnChooser';
import { ItemRuleFields } from '../../components/template/ItemRuleFields';
import { PastedLineRow } from '../../components/template/PastedLineRow';
import { useTemplateDraft } from '../../components/template/useTemplateDraft';
import {
  AppButton,
  BottomSheet,
  DiscardGuard,
  EqualColumns,
  FormInput,
  GroupedList,
  InlineAlert,
  ScreenLayout,
  StackHeader,
} from '../../components/ui';
import { FORM_TYPES } from '../../domain/formTypes';
import { usesItemField } from '../../domain/itemKinds';
import { BLANK_ITEM, clearUnusedFields } from '../../domain/items';
import limits from '../../domain/limits.json';
import { parsePastedList } from '../../domain/pastedList';
import { appendItems } from '../../domain/sectionEditing';
import { countDraftItems } from '../../domain/templateDrafts';
import { useOpenSheet } from '../../hooks/contexts';
import { useFormScreen } from '../../hooks/useFormScreen';
import { toggleElement } from '../../utils/collections';
import { formatCount } from '../../utils/formatNumbers';

function isTooLong({ section, text, options = [] }) {
  return (
    text.length > limits.MAX_ITEM_TEXT_LENGTH ||
    options.length > limits.MAX_OPTION_COUNT ||
    [section, ...options].some(name => name.length > limits.MAX_NAME_LENGTH)
  );
}

function findListError({ entries, error }, remainingCapacity) {
  const longEntry = entries.find(isTooLong);
  if (error) {
    return 'Choose the column that holds the questions.';
  }
  if (longEntry) {
    return `“${longEntry.text.slice(0, 40)}…” is too long. A question can have ${limits.MAX_ITEM_TEXT_LENGTH} characters, and a section or option ${limits.MAX_NAME_LENGTH}.`;
  }
  if (entries.length > remainingCapacity) {
    return `This is ${formatCount(entries.length, 'item')}, and the template has room for ${remainingCapacity} more.`;
  }
  return entries.length === 0 ? 'Paste or type at least one item.' : undefined;
}

function buildItem({ correctIndexes, ...entry }, sharedFields, passesOnNo) {
  const key = correctIndexes
    ? {
        kind: correctIndexes.length > 1 ? 'multichoice' : 'choice',
        correctOption: correctIndexes[0] ?? null,
        correctOptions: correctIndexes,
      }
    : { correctOption: passesOnNo ? 1 : 0 };
  return clearUnusedFields({ ...sharedFields, ...entry, ...key, id: generateId() });
}

/** Params: those of the editor, and the section for lines that name none. */
export function PasteListScreen({ route }) {
  const { draft, editSections } = useTemplateDraft(route.params);
  const openSheet = useOpenSheet();
  const formType = FORM_TYPES[draft.settings.type];
  // A plain line has no options, so it cannot be a choice.
  const kind = usesItemField(formType.itemDefaults, 'options')
    ? 'yesno'
    : formType.itemDefaults.kind;
  const itemDefaults = { ...BLANK_ITEM, ...formType.itemDefaults, kind };
  const form = useForm({ defaultValues: { ...itemDefaults, pastedText: '' } });
  const pastedText = useWatch({ control: form.control, name: 'pastedText' });
  // Chosen columns apply only while the text starts as it did, and so is the same table.
  const [columnsByStart, setColumnsByStart] = useState({});
  const [roles, setRoles] = useState({});
  const [passOnNoKeys, setPassOnNoKeys] = useState([]);
  const [showsError, setShowsError] = useState(false);
  const [firstLine] = pastedText.trim().split('\n', 1);
  const columns = columnsByStart.firstLine === firstLine ? columnsByStart.columns : undefined;
  const list = useMemo(
    () => parsePastedList(pastedText, route.params.section, { columns, roles }),
    [columns, pastedText, roles, route.params.section],
  );
  const { entries, entryKeys, lines, table } = list;
  const error = findListError(list, limits.MAX_ITEM_COUNT - countDraftItems(draft));

  const submission = useFormScreen(form, ({ pastedText: _, ...sharedFields }) =>
    editSections(
      appendItems,
      entries.map((entry, index) =>
        buildItem(entry, sharedFields, passOnNoKeys.includes(entryKeys[index])),
      ),
    ),
  );

  function openSettings() {
    openSheet(BottomSheet, {
      title: 'For every item',
      children: <ItemRuleFields control={form.control} formType={formType} item={itemDefaults} />,
    });
  }

  function renderLine(line) {
    const isYesNo =
      line.role === 'item' && !line.choice && usesItemField(itemDefaults, 'correctOption');
    return (
      <PastedLineRow
        line={line}
        passesOnNo={passOnNoKeys.includes(line.key)}
        onChangeRole={role => setRoles({ ...roles, [line.key]: role })}
        onTogglePassingAnswer={
          isYesNo ? () => setPassOnNoKeys(toggleElement(passOnNoKeys, line.key)) : undefined
        }
      />
    );
  }

  return (
    <ScreenLayout
      header={<StackHeader title="Paste a list" />}
      footer={
        <>
          {showsError && error && <InlineAlert message={error} />}
          <EqualColumns>
            <AppButton label="Item settings" variant="secondary" onPress={openSettings} />
            <AppButton
              label={
                entries.length > 0 ? `Add ${formatCount(entries.length, 'item')}` : 'Add items'
              }
              onPress={error ? () => setShowsError(true) : submission.run}
            />
          </EqualColumns>
        </>
      }>
      <DiscardGuard isDirty={pastedText !== ''} submission={submission} />
      <GroupedList
        groups={[
          {
            title: 'Preview',
            detail: 'Tap a line to change it',
            items: lines.map(line => ({ ...line, id: line.key })),
          },
        ]}
        renderRow={renderLine}
        header={
          <>
            <FormInput
              control={form.control}
              name="pastedText"
              label="Your list"
              hint={
                pastedText === '' && 'Paste lines from a document, or cells from a spreadsheet.'
              }
              multiline
              style={styles.input}
            />
            {table && (
              <ColumnChooser
                table={table}
                columns={list.columns}
                onChange={newColumns => setColumnsByStart({ firstLine, columns: newColumns })}
              />
            )}
          </>
        }
      />
    </ScreenLayout>
  );
}

const styles = StyleSheet.create({
  input: { minHeight: 120 },
});
