import { useEndpoint } from '../../hooks/useEndpoint';
import * as endpoints from '../../services/endpoints';
import { formatCount } from '../../utils/formatNumbers';
import { createRequiredRule } from '../../utils/formRules';
import { showMessage } from '../../utils/showMessage';
import { TextPromptSheet } from '../ui';

export function CancelTasksSheet({ taskIds, onCancelled, onClose }) {
  const cancelTasks = useEndpoint(endpoints.cancelTasks);

  async function submitReason(reason) {
    const { cancelledCount } = await cancelTasks({ taskIds, reason });
    showMessage(`${formatCount(cancelledCount, 'task')} cancelled`);
    onCancelled();
  }

  return (
    <TextPromptSheet
      title={`Cancel ${formatCount(taskIds.length, 'task')}?`}
      message="Cancelled tasks leave people’s lists and do not count towards efficiency."
      input={{
        name: 'reason',
        label: 'Reason',
        placeholder: 'For example, day off',
        rules: createRequiredRule('Give a reason.'),
      }}
      cancelLabel="Keep"
      confirmLabel={taskIds.length === 1 ? 'Cancel task' : 'Cancel tasks'}
      isDestructive
      onSubmit={submitReason}
      onClose={onClose}
    />
  );
}
