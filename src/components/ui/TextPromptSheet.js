import { useForm } from 'react-hook-form';

import limits from '../../domain/limits.json';
import { AppText } from './AppText';
import { FormInput } from './FormInput';
import { FormSheet } from './FormSheet';

/** Asks for one text. `input` holds the FormInput's props; its `name` is the API's field name. */
export function TextPromptSheet({ message, input, initialValue = '', onSubmit, ...sheetProps }) {
  const form = useForm({ defaultValues: { [input.name]: initialValue } });
  return (
    <FormSheet form={form} onSubmit={values => onSubmit(values[input.name].trim())} {...sheetProps}>
      {Boolean(message) && <AppText color="textSecondary">{message}</AppText>}
      <FormInput control={form.control} maxLength={limits.MAX_NAME_LENGTH} autoFocus {...input} />
    </FormSheet>
  );
}
