import { isUnreachableError } from '../../services/errors';
import { ConfirmSheet } from './ConfirmSheet';

export function DiscardSheet({ saveError, ...sheetProps }) {
  return (
    <ConfirmSheet
      title="Discard your changes?"
      message={
        saveError && isUnreachableError(saveError)
          ? 'The server did not answer, so this may have been saved after all. To be sure, try again first.'
          : 'What you entered here has not been saved.'
      }
      cancelLabel="Keep editing"
      confirmLabel="Discard"
      isDestructive
      {...sheetProps}
    />
  );
}
