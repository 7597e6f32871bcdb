import { FREQUENCY_LABELS, TASK_STATUSES } from '../../config/labels';
import { isTaskOpen } from '../../domain/tasks';
import { InfoBadge, StatusLabel } from '../ui';

const CANCELLED_STATUS = { label: 'Cancelled', color: 'neutral' };

/** A task's status and what else is worth knowing at a glance, for use in an InlineGroup. */
export function TaskBadges({ task }) {
  const isOpen = isTaskOpen(task);
  return (
    <>
      <StatusLabel {...(task.cancelledAt ? CANCELLED_STATUS : TASK_STATUSES[task.status])} />
      {task.status === 'assigned' && task.freq !== 'none' && (
        <InfoBadge label={FREQUENCY_LABELS[task.freq]} />
      )}
      {task.status === 'assigned' && task.completionMode === 'any' && <InfoBadge label="Shared" />}
      {!isOpen && task.criticalFailure && <InfoBadge label="Failed: critical item" color="error" />}
      {task.answersDiffer && (
        <InfoBadge label="Answers differ" color={task.hasCriticalSnapshot ? 'error' : 'warning'} />
      )}
      {task.status === 'submitted' && task.wasReturned && <InfoBadge label="Resubmitted" />}
      {task.receivedAfterLimit && (
        <InfoBadge label="Received after the time limit" color="warning" />
      )}
      {!isOpen && task.late && <InfoBadge label="Late" color="warning" />}
      {task.isSubmissionPending && <InfoBadge label="Not sent yet" color="warning" />}
    </>
  );
}
