import { getFieldMessage } from '../config/errorMessages';
import { useAsyncAction } from './useAsyncAction';

/**
 * Validates a react-hook-form form and calls `submitValues`. A server error about one of its fields
 * is shown beside that field; any other is returned as `error`.
 */
export function useFormSubmit(form, submitValues) {
  const findFieldErrors = error =>
    error?.fields?.filter(({ path }) => path in form.getValues()) ?? [];

  const submission = useAsyncAction(
    () => form.handleSubmit(values => submitValues(values))(),
    error =>
      findFieldErrors(error).forEach(field =>
        form.setError(field.path, { message: getFieldMessage(field) }, { shouldFocus: true }),
      ),
  );
  return findFieldErrors(submission.error).length > 0 ? { ...submission, error: null } : submission;
}
