import { getFieldMessage } from '../config/errorMessages';
import { showMessage } from '../utils/showMessage';
import { useAsyncAction } from './useAsyncAction';

/** A text field takes the focus and so scrolls into view; any other field may be off screen. */
function reportUnfocusedError(errors) {
  const [{ message, ref }] = Object.values(errors);
  if (!ref?.focus) {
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
    () => form.handleSubmit(values => submitValues(values), reportUnfocusedError)(),
    error => {
      for (const field of findFieldErrors(error)) {
        form.setError(field.path, { message: getFieldMessage(field) }, { shouldFocus: true });
        reportUnfocusedError([form.getFieldState(field.path).error]);
      }
    },
  );
  return findFieldErrors(submission.error).length > 0 ? { ...submission, error: null } : submission;
}
