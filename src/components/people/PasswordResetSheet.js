import { useForm } from 'react-hook-form';

import { useEndpoint } from '../../hooks/useEndpoint';
import { generateTemporaryPassword } from '../../utils/passwords';
import { showMessage } from '../../utils/showMessage';
import { AppText, FormSheet } from '../ui';
import { TemporaryPasswordInput } from './TemporaryPasswordInput';

export function PasswordResetSheet({ user, onClose }) {
  const resetPassword = useEndpoint('resetPassword');
  const form = useForm({ defaultValues: { temporaryPassword: generateTemporaryPassword() } });

  async function submitReset(values) {
    await resetPassword({ ...values, id: user.id });
    showMessage('Password reset');
  }

  return (
    <FormSheet
      title="Reset the password?"
      form={form}
      confirmLabel="Reset"
      onSubmit={submitReset}
      onClose={onClose}>
      <AppText color="textSecondary">{`${user.displayName} will be signed out on every phone. Their unsent work is kept.`}</AppText>
      <TemporaryPasswordInput form={form} />
    </FormSheet>
  );
}
