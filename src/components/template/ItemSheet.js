import { useState } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { v4 as generateId } from 'uuid';

import { ITEM_KINDS } from '../../domain/itemKinds';
import { canHavePoints } from '../../domain/items';
import limits from '../../domain/limits.json';
import { useFormSubmit } from '../../hooks/useFormSubmit';
import { joinDetails } from '../../utils/formatText';
import { createRequiredRule } from '../../utils/formRules';
import { FormField, FormInput, FormSheet, LinkButton, SwitchRow } from '../ui';
import { ConditionField } from './ConditionField';
import {
  convertToFormValues,
  convertToItem,
  getDefaultEvidence,
  listRenamedOptions,
} from './itemFormValues';
import { ItemRuleFields } from './ItemRuleFields';
import { KindFields } from './KindFields';
import { KindPicker } from './KindPicker';

export function ItemSheet({ item, formType, earlierItems, remainingCapacity, onSave, onClose }) {
  const form = useForm({ defaultValues: convertToFormValues(item, formType) });
  const { control } = form;
  const editedItem = convertToItem(useWatch({ control }));
  const { kind } = editedItem;
  const isNew = item.text === '';

  /** A new item also takes the kind's defaults, except in the fields that the user has changed. */
  function changeKind(newKind) {
    form.setValue('kind', newKind, { shouldDirty: true });
    if (isNew && !form.getFieldState('evidenceOnFail').isDirty) {
      form.setValue('evidenceOnFail', getDefaultEvidence({ kind: newKind }, formType));
    }
    const getDefaults = itemKind =>
      ITEM_KINDS[itemKind].isGraded ? formType.freeFormDefaults : formType.itemDefaults;
    for (const name of Object.keys(formType.freeFormDefaults)) {
      if (isNew && editedItem[name] === getDefaults(kind)[name]) {
        form.setValue(name, getDefaults(newKind)[name]);
      }
    }
  }

  const saveItem = values => onSave(convertToItem(values), listRenamedOptions(item, values));
  const [addedCount, setAddedCount] = useState(0);
  const repetition = useFormSubmit(form, values => {
    saveItem(values);
    setAddedCount(addedCount + 1);
    form.reset({ ...values, id: generateId(), text: '', instructions: '' });
  });

  return (
    <FormSheet
      key={addedCount}
      extraAction={
        isNew &&
        addedCount + 1 < remainingCapacity && (
          <LinkButton icon="plus" label="Save and add another" onPress={repetition.run} />
        )
      }
      title={isNew ? joinDetails('New item', addedCount > 0 && `${addedCount} added`) : 'Edit item'}
      form={form}
      confirmLabel="Save item"
      onSubmit={saveItem}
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
      <KindFields
        control={control}
        itemKind={ITEM_KINDS[kind]}
        formType={formType}
        earlierItems={earlierItems}
      />
      {!formType.isExamination && <ConditionField control={control} earlierItems={earlierItems} />}
      <ItemRuleFields control={control} formType={formType} item={editedItem}>
        {canHavePoints(editedItem) && (
          <FormField
            component={SwitchRow}
            control={control}
            name="critical"
            label="Critical: failing it fails the form"
          />
        )}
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
