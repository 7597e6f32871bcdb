import { useForm } from 'react-hook-form';

import { CredentialsSheet } from '../../components/people/CredentialsSheet';
import { PersonFields } from '../../components/people/PersonFields';
import { TemporaryPasswordInput } from '../../components/people/TemporaryPasswordInput';
import { OfflineAlert } from '../../components/sync/OfflineAlert';
import { FormLayout } from '../../components/ui';
import { useOpenSheet } from '../../hooks/contexts';
import { useCurrentUser } from '../../hooks/useCurrentUser';
import { useCreateEndpoint } from '../../hooks/useEndpoint';
import * as endpoints from '../../services/endpoints';
import { checkUserExists } from '../../store/api/existenceThunks';

export function NewPersonScreen() {
  const openSheet = useOpenSheet();
  const currentUser = useCurrentUser();
  const createUser = useCreateEndpoint(endpoints.createUser, checkUserExists);
  const form = useForm({
    defaultValues: {
      displayName: '',
      login: '',
      temporaryPassword: '',
      role: 'employee',
      departmentId: currentUser.departmentId,
      managerId: currentUser.id,
    },
  });

  async function addPerson(values) {
    const temporaryPassword = values.temporaryPassword.trim();
    const [user] = await createUser({ ...values, temporaryPassword });
    await new Promise(onDone => openSheet(CredentialsSheet, { user, temporaryPassword, onDone }));
  }

  return (
    <FormLayout title="Add a person" form={form} submitLabel="Add person" onSubmit={addPerson}>
      <OfflineAlert message="You are offline. Adding a person needs a connection." />
      <PersonFields control={form.control}>
        <TemporaryPasswordInput form={form} />
      </PersonFields>
    </FormLayout>
  );
}
