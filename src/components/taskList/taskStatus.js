import { differenceInMinutes } from 'date-fns';

import { TASK_STATUSES } from '../../config/labels';
import { isTaskOpen, isTaskOverdue } from '../../domain/tasks';

/** @import { Task } from '../../domain/types' */

const DUE_SOON_MINUTES = 60;

/**
 * A task's status in the user's words, as {label, color}.
 *
 * @param {Task} task
 */
export function describeTaskStatus(task, now) {
  if (task.cancelledAt) {
    return { label: 'Cancelled', color: 'neutral' };
  }
  if (task.isSubmissionPending) {
    return { label: 'Not sent yet', color: 'warning' };
  }
  if (task.submittedAt) {
    return TASK_STATUSES[isTaskOpen(task) ? 'returned' : task.status];
  }
  if (isTaskOverdue(task, now)) {
    return { label: 'Overdue', color: 'error' };
  }
  const minuteCount = differenceInMinutes(task.dueAt, now, { roundingMethod: 'ceil' });
  return minuteCount < DUE_SOON_MINUTES
    ? { label: `In ${minuteCount} min`, color: 'warning' }
    : TASK_STATUSES[task.status];
}
