import { useAsyncAction } from '../../hooks/useAsyncAction';
import { AppText } from './AppText';
import { BottomSheet } from './BottomSheet';
import { SheetActions } from './SheetActions';

/** `message` states the consequence. If `onConfirm` rejects, the sheet stays open with the error. */
export function ConfirmSheet({ title, message, onConfirm, onClose, ...actionProps }) {
  const confirmation = useAsyncAction(async () => {
    await onConfirm();
    onClose();
  });
  return (
    <BottomSheet
      title={title}
      onClose={onClose}
      footer={<SheetActions action={confirmation} onCancel={onClose} {...actionProps} />}>
      <AppText color="textSecondary">{message}</AppText>
    </BottomSheet>
  );
}
