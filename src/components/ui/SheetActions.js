import { AppButton } from './AppButton';
import { EqualColumns } from './EqualColumns';
import { ErrorAlert } from './ErrorAlert';

/** The footer of a sheet. `action` is the result of useAsyncAction or useFormSubmit. */
export function SheetActions({
  action,
  confirmLabel,
  cancelLabel = 'Cancel',
  isDestructive,
  disabled,
  extraAction,
  onCancel,
}) {
  return (
    <>
      <ErrorAlert error={action.error} />
      <EqualColumns>
        <AppButton label={cancelLabel} variant="secondary" onPress={onCancel} />
        <AppButton
          label={confirmLabel}
          variant={isDestructive ? 'destructive' : 'primary'}
          isLoading={action.isRunning}
          disabled={disabled}
          onPress={action.run}
        />
      </EqualColumns>
      {extraAction}
    </>
  );
}
