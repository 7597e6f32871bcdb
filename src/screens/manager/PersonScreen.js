import { useForm, useWatch } from 'react-hook-form';

import { AbsenceSection } from '../../components/people/AbsenceSection';
import { ActivationSheet } from '../../components/people/ActivationSheet';
import { PasswordResetSheet } from '../../components/people/PasswordResetSheet';
import { PersonFields } from '../../components/people/PersonFields';
import { SuccessorField } from '../../components/people/SuccessorField';
import { OfflineAlert } from '../../components/sync/OfflineAlert';
import { FormLayout, InlineAlert, ListRow, ListSection } from '../../components/ui';
import { hasManagerRole } from '../../domain/roles';
import { useOpenSheet } from '../../hooks/contexts';
import { useCurrentUser } from '../../hooks/useCurrentUser';
import { useEndpoint } from '../../hooks/useEndpoint';
import * as endpoints from '../../services/endpoints';
import { pickChangedFields } from '../../utils/collections';
import { showMessage } from '../../utils/showMessage';

export function PersonScreen({ navigation, route }) {
  const { user } = route.params;
  const { displayName, login, role, departmentId, managerId } = user;
  const openSheet = useOpenSheet();
  const isSelf = useCurrentUser().id === user.id;
  const updateUser = useEndpoint(endpoints.updateUser);
  const form = useForm({ defaultValues: { displayName, login, role, departmentId, managerId } });
  const newRole = useWatch({ control: form.control, name: 'role' });

  async function saveChanges(values) {
    await updateUser({ ...pickChangedFields(user, values), userId: user.id });
    showMessage('Changes saved');
  }

  function openResetSheet() {
    if (form.getValues('login') === login) {
      openSheet(PasswordResetSheet, { user });
    } else {
      showMessage('Save the new login first, then reset the password.', 'error');
    }
  }

  function openActivationSheet() {
    openSheet(ActivationSheet, {
      user,
      onChanged: ({ active }) => navigation.setParams({ user: { ...user, active } }),
    });
  }

  return (
    <FormLayout title={displayName} form={form} submitLabel="Save changes" onSubmit={saveChanges}>
      <OfflineAlert message="You are offline. Changes need a connection." />
      {!user.active && (
        <InlineAlert
          color="neutral"
          icon="account-off-outline"
          message="This person is inactive and cannot sign in."
        />
      )}
      <PersonFields control={form.control} userId={user.id} />
      {!hasManagerRole({ role: newRole }) && <SuccessorField control={form.control} user={user} />}
      {user.active && <AbsenceSection user={user} />}
      {!isSelf && (
        <ListSection title="Access">
          <ListRow
            icon="lock-reset"
            title="Reset password"
            subtitle={user.passwordChangeRequired && 'They still have a temporary password'}
            onPress={openResetSheet}
          />
          {user.active ? (
            <ListRow
              icon="account-off-outline"
              title="Deactivate"
              titleColor="error"
              onPress={openActivationSheet}
            />
          ) : (
            <ListRow
              icon="account-check-outline"
              title="Reactivate"
              onPress={openActivationSheet}
            />
          )}
        </ListSection>
      )}
    </FormLayout>
  );
}
