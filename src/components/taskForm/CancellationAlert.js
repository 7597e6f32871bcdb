import { InlineAlert } from '../ui';

const CAUSE_MESSAGES = {
  completed_by_other: 'Someone else has already done it.',
  assignee_deactivated: 'The account was deactivated.',
  schedule_changed: 'Its schedule was changed or stopped.',
};

export function CancellationAlert({ task }) {
  if (!task.cancelledAt) {
    return null;
  }
  return (
    <InlineAlert
      color="neutral"
      icon="cancel"
      title="This task was cancelled"
      message={task.cancellationReason ?? CAUSE_MESSAGES[task.cancellationCause]}
    />
  );
}
