import { useFormState } from 'react-hook-form';

import { useOpenSheet } from '../../hooks/contexts';
import { useFormSubmit } from '../../hooks/useFormSubmit';
import { showSavingMessage } from '../../utils/showMessage';
import { BottomSheet } from './BottomSheet';
import { DiscardSheet } from './DiscardSheet';
import { SheetActions } from './SheetActions';

/** A short react-hook-form form. It closes after `onSubmit`, and asks before discarding edits. */
export function FormSheet({ title, form, onSubmit, onClose, children, ...actionProps }) {
  const openSheet = useOpenSheet();
  const { isDirty } = useFormState({ control: form.control });
  const submission = useFormSubmit(form, async values => {
    await onSubmit(values);
    onClose();
  });

  function requestClose() {
    if (submission.isRunning) {
      showSavingMessage();
    } else if (isDirty) {
      openSheet(DiscardSheet, { saveError: submission.error, onConfirm: onClose });
    } else {
      onClose();
    }
  }
  return (
    <BottomSheet
      title={title}
      onClose={requestClose}
      footer={<SheetActions action={submission} onCancel={requestClose} {...actionProps} />}>
      {children}
    </BottomSheet>
  );
}
