import { InlineAlert } from '../ui';

const CAUSE_MESSAGES = {
  author: 'Its author deleted the draft.',
  replaced: 'Another task has taken its place.',
  away: 'It is due during an absence.',
  no_members: 'Nobody is in its team. It returns when someone joins.',
  assignee_deactivated: 'The account was deactivated.',
  schedule_changed: 'Its schedule was changed or stopped.',
};

export function CancellationAlert({ task, canSubmit }) {
  if (!task.cancelledAt) {
    return null;
  }
  const reason = task.cancellationReason ?? CAUSE_MESSAGES[task.cancellationCause];
  return (
    <InlineAlert
      color="neutral"
      icon="cancel"
      title="This task was cancelled"
      message={canSubmit ? `${reason} You had started it, so you can still submit it.` : reason}
    />
  );
}
