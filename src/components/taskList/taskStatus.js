import { differenceInMinutes, isSameDay } from 'date-fns';
import { useSelector } from 'react-redux';

import { TASK_STATUSES } from '../../config/labels';
import { isTaskOpen } from '../../domain/tasks';
import { hasTaskOpened, isTaskMissed, isTaskOverdue } from '../../domain/taskWindows';
import { selectOnlyAdminId } from '../../store/directory/directorySelectors';
import { formatClockTime, formatDayAndMonth } from '../../utils/formatDates';

/** @import { Task } from '../../domain/types' */

const DUE_SOON_MINUTES = 60;
const CANCELLATION_LABELS = { away: 'Away', replaced: 'Replaced' };

function countMinutesUntil(instant, now) {
  return differenceInMinutes(instant, now, { roundingMethod: 'ceil' });
}

/**
 * A task's status in the user's words, as {label, color}.
 *
 * @param {Task} task
 */
function describeTaskStatus(task, now) {
  if (task.cancelledAt) {
    return { label: CANCELLATION_LABELS[task.cancellationCause] ?? 'Cancelled', color: 'neutral' };
  }
  if (task.isSubmissionPending) {
    return { label: 'Not sent yet', color: 'warning' };
  }
  if (task.submittedAt) {
    return TASK_STATUSES[isTaskOpen(task) ? 'returned' : task.status];
  }
  if (task.attemptEndsAt) {
    const remainingMinutes = countMinutesUntil(task.attemptEndsAt, now);
    const label = remainingMinutes > 0 ? `${remainingMinutes} min left` : 'Time ran out';
    return { label, color: 'warning' };
  }
  if (isTaskMissed(task, now)) {
    return { label: 'Missed', color: 'warning' };
  }
  if (!hasTaskOpened(task, now)) {
    const opensOnKnownDay = isSameDay(task.opensAt, now) || isSameDay(task.opensAt, task.dueAt);
    return {
      label: `Opens ${(opensOnKnownDay ? formatClockTime : formatDayAndMonth)(task.opensAt)}`,
      color: 'neutral',
    };
  }
  if (isTaskOverdue(task, now)) {
    return { label: 'Overdue', color: 'error' };
  }
  const minuteCount = countMinutesUntil(task.dueAt, now);
  return task.dueAt && minuteCount < DUE_SOON_MINUTES
    ? { label: `In ${minuteCount} min`, color: 'warning' }
    : TASK_STATUSES[task.status];
}

export function useTaskStatus(task, now) {
  const status = describeTaskStatus(task, now);
  const hasNoReviewer = useSelector(selectOnlyAdminId) === task.assigneeId;
  return hasNoReviewer && status === TASK_STATUSES.submitted
    ? { label: 'No review needed', color: 'neutral' }
    : status;
}
