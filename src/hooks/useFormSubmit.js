import { Keyboard } from 'react-native';

import { getFieldMessage } from '../config/errorMessages';
import { showMessage } from '../utils/showMessage';
import { useAsyncAction } from './useAsyncAction';

/** A form's only field is in view, and a text field scrolls into view as it takes the focus. */
function reportOffscreenError(form, { message, ref }) {
  if (Object.keys(form.getValues()).length > 1 && !ref?.focus) {
    showMessage(message, 'error');
  }
}

/**
 * Validates a react-hook-form form and calls `submitValues`. A server error about one of its fields
 * is shown beside that field; any other is returned as `error`.
 */
export function useFormSubmit(form, submitValues) {
  const findFieldErrors = error =>
    error?.fields?.filter(({ path }) => path in form.getValues()) ?? [];

  const submission = useAsyncAction(
    () => {
      // Validation would never clear a server error on a field that is not on the screen.
      form.clearErrors();
      return form.handleSubmit(
        values => {
          Keyboard.dismiss();
          return submitValues(values);
        },
        errors => reportOffscreenError(form, Object.values(errors)[0]),
      )();
    },
    error => {
      for (const field of findFieldErrors(error)) {
        form.setError(field.path, { message: getFieldMessage(field) }, { shouldFocus: true });
        reportOffscreenError(form, form.getFieldState(field.path).error);
      }
    },
  );
  return findFieldErrors(submission.error).length > 0 ? { ...submission, error: null } : submission;
}
