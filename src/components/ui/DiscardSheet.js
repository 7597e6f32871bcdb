import { ConfirmSheet } from './ConfirmSheet';

export function DiscardSheet(sheetProps) {
  return (
    <ConfirmSheet
      title="Discard your changes?"
      message="What you entered here has not been saved."
      cancelLabel="Keep editing"
      confirmLabel="Discard"
      isDestructive
      {...sheetProps}
    />
  );
}
