import { useForm } from 'react-hook-form';

import { useEndpoint } from '../../hooks/useEndpoint';
import { useServerQuery } from '../../hooks/useServerQuery';
import * as endpoints from '../../services/endpoints';
import { AppText, FormSheet, InlineAlert } from '../ui';
import { SuccessorField } from './SuccessorField';

const DEACTIVATION_MESSAGE =
  'They are signed out and cannot sign in. Their results are kept, and upcoming tasks that they have not started are cancelled.';
const REACTIVATION_MESSAGE =
  'They can sign in again with the password that they had, and their upcoming tasks come back.';

/** Deactivates an active user, or reactivates an inactive one. */
export function ActivationSheet({ user, onChanged, onClose }) {
  const updateUser = useEndpoint(endpoints.updateUser);
  const form = useForm({ defaultValues: {} });
  const openShifts = useServerQuery(endpoints.listShifts, { userId: user.id, state: 'open' });
  const verb = user.active ? 'Deactivate' : 'Reactivate';

  async function submitChange(values) {
    onChanged(await updateUser({ ...values, userId: user.id, active: !user.active }));
  }

  return (
    <FormSheet
      title={`${verb} ${user.displayName}?`}
      form={form}
      confirmLabel={verb}
      isDestructive={user.active}
      onSubmit={submitChange}
      onClose={onClose}>
      <AppText color="textSecondary">
        {user.active ? DEACTIVATION_MESSAGE : REACTIVATION_MESSAGE}
      </AppText>
      {user.active && openShifts.data?.items.length > 0 && (
        <InlineAlert
          color="warning"
          icon="clock-alert-outline"
          message="They are clocked in. Deactivating them ends their shift now."
        />
      )}
      {user.active && <SuccessorField control={form.control} user={user} />}
    </FormSheet>
  );
}
