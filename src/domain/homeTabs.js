import { addHours, endOfDay, isSameDay, max } from 'date-fns';

import { findReturnReview, isTaskOpen } from './tasks';

/** @import { Task } from './types' */

// A night shift sees the tasks that are due after midnight under Today.
const NIGHT_SHIFT_HOURS = 8;

function getEndOfToday(now) {
  return max([endOfDay(now), addHours(now, NIGHT_SHIFT_HOURS)]);
}

/** @param {Task} task */
export function getHomeGroup(task, now, endOfToday = getEndOfToday(now)) {
  if (!isTaskOpen(task)) {
    return 'done';
  }
  if (findReturnReview(task)) {
    return 'returned';
  }
  const dueAt = new Date(task.dueAt);
  if (dueAt < now) {
    return 'overdue';
  }
  return dueAt <= endOfToday ? 'today' : 'upcoming';
}

function sortByInstant(tasks, field) {
  return tasks
    .map(task => ({ task, time: Date.parse(task[field]) }))
    .sort((first, second) => first.time - second.time)
    .map(({ task }) => task);
}

/**
 * Open tasks are ordered by deadline, overdue ones latest first, and done ones by latest submission.
 *
 * @param {Task[]} tasks
 */
export function groupHomeTasks(tasks, now) {
  const groups = { returned: [], today: [], overdue: [], upcoming: [], done: [] };
  const endOfToday = getEndOfToday(now);
  for (const task of sortByInstant(tasks, 'dueAt')) {
    if (!task.cancelledAt && !task.parentTaskId) {
      groups[getHomeGroup(task, now, endOfToday)].push(task);
    }
  }
  return {
    ...groups,
    overdue: groups.overdue.reverse(),
    done: sortByInstant(groups.done, 'submittedAt').reverse(),
  };
}

export function summariseToday(groups, now) {
  const isDueToday = task => isSameDay(task.dueAt, now);
  const doneCount = groups.done.filter(isDueToday).length;
  const openCount =
    groups.returned.length + groups.today.length + groups.overdue.filter(isDueToday).length;
  return { doneCount, totalCount: doneCount + openCount, nextDueAt: groups.today[0]?.dueAt };
}
