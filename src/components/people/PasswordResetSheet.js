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
  const readUser = useEndpoint(endpoints.readUser);
  const resetPassword = useEndpoint(endpoints.resetPassword);
  const form = useForm({ defaultValues: { temporaryPassword: generateTemporaryPassword() } });

  async function submitReset(values) {
    const temporaryPassword = values.temporaryPassword.trim();
    // Someone else may have changed the login since this screen opened.
    const latestUser = await readUser({ userId: user.id });
    await resetPassword({ temporaryPassword, userId: user.id });
    openSheet(CredentialsSheet, { user: latestUser, temporaryPassword });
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
