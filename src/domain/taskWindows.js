import { isTaskOpen } from './tasks';

/** @import { Task } from './types' */

// When a task can be answered. Its window applies only until its first submission.

// The server cancels for these causes only while it knows of no answer.
const UNSTARTED_CAUSES = ['replaced', 'schedule_changed'];

/** @param {Task} task */
export function hasTaskOpened(task, now) {
  return !task.opensAt || Date.parse(task.opensAt) <= now;
}

function isUnsubmitted(task) {
  return !task.submittedAt && !task.cancelledAt;
}

/** @param {Task} task */
export function isTaskMissed(task, now) {
  return isUnsubmitted(task) && Date.parse(task.closesAt) <= now;
}

/** @param {Task} task */
export function isTaskOverdue(task, now) {
  return isUnsubmitted(task) && Date.parse(task.dueAt) < now && !isTaskMissed(task, now);
}

/**
 * Returns why the task cannot be answered now, or null if it can.
 *
 * @param {Task} task
 * @returns {'cancelled' | 'notOpen' | 'missed' | null}
 */
export function getTaskLock(task, now) {
  const isStarted = task.status !== 'assigned';
  if (task.cancelledAt) {
    return isStarted && UNSTARTED_CAUSES.includes(task.cancellationCause) ? null : 'cancelled';
  }
  if (isStarted) {
    return null;
  }
  if (!hasTaskOpened(task, now)) {
    return 'notOpen';
  }
  return isTaskMissed(task, now) ? 'missed' : null;
}

/**
 * Whether nothing is left for its assignee to do.
 *
 * @param {Task} task
 */
export function isTaskFinished(task, now) {
  return !isTaskOpen(task) || Boolean(task.cancelledAt) || isTaskMissed(task, now);
}
