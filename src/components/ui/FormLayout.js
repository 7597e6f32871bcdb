import { useFormState } from 'react-hook-form';

import { useFormScreen } from '../../hooks/useFormScreen';
import { AppButton } from './AppButton';
import { DiscardGuard } from './DiscardGuard';
import { ErrorAlert } from './ErrorAlert';
import { ScreenLayout } from './ScreenLayout';
import { ScrollBody } from './ScrollBody';
import { StackHeader } from './StackHeader';

/** A screen for a react-hook-form form. It goes back after `onSubmit`, and guards unsaved edits. */
export function FormLayout({
  title,
  subtitle,
  form,
  summary,
  submitLabel,
  onSubmit,
  onDiscard,
  children,
}) {
  const { isDirty, errors } = useFormState({ control: form.control });
  const submission = useFormScreen(form, onSubmit);
  return (
    <ScreenLayout
      header={<StackHeader title={title} subtitle={subtitle} />}
      footer={
        <>
          <ErrorAlert error={submission.error} />
          {!submission.error && Object.keys(errors).length === 0 && summary}
          <AppButton
            label={submitLabel}
            isLoading={submission.isRunning}
            onPress={submission.run}
          />
        </>
      }>
      <DiscardGuard isDirty={isDirty} submission={submission} onDiscard={onDiscard} />
      <ScrollBody>{children}</ScrollBody>
    </ScreenLayout>
  );
}
