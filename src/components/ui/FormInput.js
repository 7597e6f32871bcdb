import { useController } from 'react-hook-form';

import { InputBox } from './InputBox';
import { LabelledControl } from './LabelledControl';

/** A text field of a react-hook-form form, with its label and its error. */
export function FormInput({ control, name, rules, label, hint, ...inputProps }) {
  const {
    field: { ref, value, onChange, onBlur },
    fieldState: { error },
  } = useController({ control, name, rules });
  return (
    <LabelledControl label={label} hint={hint} error={error?.message}>
      <InputBox
        ref={ref}
        label={label}
        value={value}
        hasError={Boolean(error)}
        onChangeText={onChange}
        onBlur={onBlur}
        {...inputProps}
      />
    </LabelledControl>
  );
}
