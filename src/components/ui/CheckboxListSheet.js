import { useState } from 'react';

import { toggleElement } from '../../utils/collections';
import { joinDetails } from '../../utils/formatText';
import { AppButton } from './AppButton';
import { BottomSheet } from './BottomSheet';
import { SelectableRow } from './SelectableRow';

/** Picks any number of `options`. Each tap calls `onChange` with the chosen values. */
export function CheckboxListSheet({ title, options, initialValues, onChange, onClose }) {
  const [values, setValues] = useState(initialValues);

  function toggleValue(value) {
    const newValues = toggleElement(values, value);
    setValues(newValues);
    onChange(newValues);
  }

  return (
    <BottomSheet
      title={title}
      layout="rows"
      footer={
        <AppButton
          label={joinDetails('Done', values.length > 0 && `${values.length} selected`)}
          onPress={onClose}
        />
      }
      onClose={onClose}>
      {options.map(({ value, label, subtitle }) => (
        <SelectableRow
          key={value}
          role="checkbox"
          title={label}
          subtitle={subtitle}
          isSelected={values.includes(value)}
          onPress={() => toggleValue(value)}
        />
      ))}
    </BottomSheet>
  );
}
