import { useAsyncAction } from '../../hooks/useAsyncAction';
import { showSavingMessage } from '../../utils/showMessage';
import { AppText } from './AppText';
import { BottomSheet } from './BottomSheet';
import { SheetActions } from './SheetActions';

/** `message` states the consequence. If `onConfirm` rejects, the sheet stays open with the error. */
export function ConfirmSheet({ title, message, onConfirm, onCancel, onClose, ...actionProps }) {
  const confirmation = useAsyncAction(async () => {
    await onConfirm();
    onClose();
  });

  function cancelSheet() {
    if (confirmation.isRunning) {
      showSavingMessage();
    } else {
      onCancel?.();
      onClose();
    }
  }

  return (
    <BottomSheet
      title={title}
      onClose={cancelSheet}
      footer={<SheetActions action={confirmation} onCancel={cancelSheet} {...actionProps} />}>
      <AppText color="textSecondary">{message}</AppText>
    </BottomSheet>
  );
}
