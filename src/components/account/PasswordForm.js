import { useRef } from 'react';
import { useForm } from 'react-hook-form';
import { useDispatch } from 'react-redux';

import limits from '../../domain/limits.json';
import { useEndpoint } from '../../hooks/useEndpoint';
import { useFormSubmit } from '../../hooks/useFormSubmit';
import * as endpoints from '../../services/endpoints';
import { isUnreachableError } from '../../services/errors';
import { markPasswordChanged } from '../../store/account/accountSlice';
import { NEW_PASSWORD_RULES } from '../../utils/formRules';
import { AppButton, ErrorAlert, PasswordInput, ScreenLayout, ScrollBody } from '../ui';

/** Replaces the user's password. It asks for the current one unless `knownPassword` is given. */
export function PasswordForm({
  knownPassword,
  currentLabel,
  topContent,
  bottomContent,
  onSaved,
  ...layoutProps
}) {
  const dispatch = useDispatch();
  const changePassword = useEndpoint(endpoints.changePassword);
  const form = useForm({
    defaultValues: { currentPassword: knownPassword ?? '', newPassword: '', repeatedPassword: '' },
  });
  // New passwords whose response was lost. Any of them may be the current one by now.
  const unconfirmedPasswordsRef = useRef(new Set());

  async function replacePassword([currentPassword, ...otherCandidates], newPassword) {
    try {
      await changePassword({ currentPassword, newPassword });
    } catch (error) {
      if (isUnreachableError(error)) {
        unconfirmedPasswordsRef.current.add(newPassword);
      }
      if (error.fields?.[0]?.code !== 'wrong_password' || otherCandidates.length === 0) {
        throw error;
      }
      await replacePassword(otherCandidates, newPassword);
    }
  }

  const submission = useFormSubmit(form, async ({ currentPassword, newPassword }) => {
    await replacePassword([currentPassword, ...unconfirmedPasswordsRef.current], newPassword);
    dispatch(markPasswordChanged());
    onSaved?.();
  });

  return (
    <ScreenLayout
      {...layoutProps}
      footer={
        <>
          <ErrorAlert error={submission.error} />
          <AppButton
            label="Save password"
            isLoading={submission.isRunning}
            onPress={submission.run}
          />
        </>
      }>
      <ScrollBody>
        {topContent}
        {!knownPassword && (
          <PasswordInput
            control={form.control}
            name="currentPassword"
            label={currentLabel}
            rules={{ required: 'Enter the password that you signed in with.' }}
            autoComplete="current-password"
          />
        )}
        <PasswordInput
          control={form.control}
          name="newPassword"
          label="New password"
          hint={`At least ${limits.MIN_PASSWORD_LENGTH} characters.`}
          rules={NEW_PASSWORD_RULES}
          autoComplete="new-password"
          returnKeyType="next"
          onSubmitEditing={() => form.setFocus('repeatedPassword')}
        />
        <PasswordInput
          control={form.control}
          name="repeatedPassword"
          label="Repeat new password"
          rules={{
            validate: (value, { newPassword }) =>
              value === newPassword || 'The two passwords differ.',
          }}
          autoComplete="new-password"
          returnKeyType="done"
          onSubmitEditing={submission.run}
        />
        {bottomContent}
      </ScrollBody>
    </ScreenLayout>
  );
}
