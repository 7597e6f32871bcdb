import { useForm } from 'react-hook-form';

import { useOpenSheet } from '../../hooks/contexts';
import { useEndpoint } from '../../hooks/useEndpoint';
import * as endpoints from '../../services/endpoints';
import { generateTemporaryPassword } from '../../utils/passwords';
import { AppText, FormSheet } from '../ui';
import { CredentialsSheet } from './CredentialsSheet';
import { TemporaryPasswordInput } from './TemporaryPasswordInput';

export function PasswordResetSheet({ user, onClose }) {
  const openSheet = useOpenSheet();
  const resetPassword = useEndpoint(endpoints.resetPassword);
  const form = useForm({ defaultValues: { temporaryPassword: generateTemporaryPassword() } });

  async function submitReset(values) {
    await resetPassword({ ...values, userId: user.id });
    openSheet(CredentialsSheet, { user, ...values });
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
