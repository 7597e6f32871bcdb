import { useForm, useWatch } from 'react-hook-form';

import { ITEM_KINDS } from '../../domain/itemKinds';
import { canFailOnAnswer } from '../../domain/items';
import limits from '../../domain/limits.json';
import { createRequiredRule } from '../../utils/formRules';
import { FormField, FormInput, FormSheet, SwitchRow } from '../ui';
import { convertToFormValues, convertToItem } from './itemFormValues';
import { ItemRuleFields } from './ItemRuleFields';
import { KindFields } from './KindFields';
import { KindPicker } from './KindPicker';

export function ItemSheet({ item, formType, onSave, onClose }) {
  const form = useForm({ defaultValues: convertToFormValues(item) });
  const { control } = form;
  const editedItem = convertToItem(useWatch({ control }));
  const { kind } = editedItem;
  const isNew = item.text === '';

  /** A new item also takes the kind's defaults, except in the fields that the user has changed. */
  function changeKind(newKind) {
    form.setValue('kind', newKind, { shouldDirty: true });
    const getDefaults = itemKind =>
      ITEM_KINDS[itemKind].isGraded ? formType.freeFormDefaults : formType.itemDefaults;
    for (const name of Object.keys(formType.freeFormDefaults)) {
      if (isNew && editedItem[name] === getDefaults(kind)[name]) {
        form.setValue(name, getDefaults(newKind)[name]);
      }
    }
  }

  return (
    <FormSheet
      title={isNew ? 'New item' : 'Edit item'}
      form={form}
      confirmLabel="Save item"
      onSubmit={values => onSave(convertToItem(values))}
      onClose={onClose}>
      <FormInput
        control={control}
        name="text"
        label="Question"
        rules={createRequiredRule('Enter the question.')}
        maxLength={limits.MAX_ITEM_TEXT_LENGTH}
        autoFocus={isNew}
        multiline
        submitBehavior="blurAndSubmit"
        returnKeyType="done"
      />
      <KindPicker value={kind} excludedKinds={formType.excludedKinds} onChange={changeKind} />
      <KindFields control={control} itemKind={ITEM_KINDS[kind]} formType={formType} />
      <ItemRuleFields control={control} formType={formType} canFail={canFailOnAnswer(editedItem)}>
        <FormField
          component={SwitchRow}
          control={control}
          name="critical"
          label="Critical: failing it fails the form"
        />
      </ItemRuleFields>
      <FormInput
        control={control}
        name="instructions"
        label="Instructions"
        placeholder={`Optional ${formType.isExamination ? 'training text' : 'guidance'}, shown below the question`}
        maxLength={limits.MAX_LONG_TEXT_LENGTH}
        multiline
      />
    </FormSheet>
  );
}
