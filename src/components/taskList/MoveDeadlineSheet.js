import { useForm } from 'react-hook-form';

import { useEndpoint } from '../../hooks/useEndpoint';
import * as endpoints from '../../services/endpoints';
import { showMessage } from '../../utils/showMessage';
import { DeadlineField } from '../assignment/DeadlineField';
import { FormSheet } from '../ui';

export function MoveDeadlineSheet({ task, onClose }) {
  const moveDeadline = useEndpoint(endpoints.moveDeadline);
  const form = useForm({ defaultValues: { dueAt: new Date(task.dueAt) } });

  async function saveDeadline({ dueAt }) {
    await moveDeadline({ taskId: task.id, dueAt: dueAt.toISOString() });
    showMessage('Deadline moved');
  }

  return (
    <FormSheet
      title="Move the deadline"
      form={form}
      confirmLabel="Save"
      onSubmit={saveDeadline}
      onClose={onClose}>
      <DeadlineField control={form.control} dateLabel="Deadline" />
    </FormSheet>
  );
}
