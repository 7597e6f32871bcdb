import { useForm } from 'react-hook-form';

import { PersonFields } from '../../components/people/PersonFields';
import { TemporaryPasswordInput } from '../../components/people/TemporaryPasswordInput';
import { OfflineAlert } from '../../components/sync/OfflineAlert';
import { FormLayout } from '../../components/ui';
import { useCurrentUser } from '../../hooks/useCurrentUser';
import { useCreateEndpoint } from '../../hooks/useEndpoint';
import { showMessage } from '../../utils/showMessage';

export function NewPersonScreen() {
  const currentUser = useCurrentUser();
  const createUser = useCreateEndpoint('createUser');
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
    const user = await createUser(values);
    showMessage(`${user.displayName} can now sign in as ${user.login}`);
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
