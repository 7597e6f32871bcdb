import { addHours, endOfDay, isSameDay, max, startOfDay } from 'date-fns';

import { findReturnReview, getLatestSubmissionTime, isTaskOpen } from './tasks';

/** @import { Task } from './types' */

// A night shift sees the tasks that are due after midnight under Today.
const NIGHT_SHIFT_HOURS = 8;

function sortByInstant(tasks, getInstant) {
  return tasks
    .map(task => ({ task, time: Date.parse(getInstant(task)) }))
    .sort((first, second) => first.time - second.time)
    .map(({ task }) => task);
}

/**
 * Groups tasks for the Tasks tab. A task that became overdue today is in both `doNow` and `overdue`.
 * `doneToday` holds the done tasks that were, or would be, under Today.
 *
 * @param {Task[]} tasks
 */
export function groupHomeTasks(tasks, now) {
  const [dayStart, dayEnd] = [startOfDay(now), endOfDay(now)];
  const nightEnd = max([dayEnd, addHours(now, NIGHT_SHIFT_HOURS)]);
  const isDueBetween = (start, end) => task =>
    Date.parse(task.dueAt) >= start && Date.parse(task.dueAt) < end;
  const isResubmittedToday = task =>
    task.reviews.some(({ decision }) => decision === 'return') &&
    isSameDay(getLatestSubmissionTime(task), now);

  const listed = sortByInstant(
    tasks.filter(task => !task.cancelledAt && !task.parentTaskId),
    task => task.dueAt,
  );
  const open = listed.filter(task => isTaskOpen(task) && !findReturnReview(task));
  const done = listed.filter(task => !isTaskOpen(task));
  return {
    doNow: [
      ...open.filter(isDueBetween(dayStart, now)),
      ...listed.filter(findReturnReview),
      ...open.filter(isDueBetween(now, dayEnd)),
    ],
    afterMidnight: open.filter(isDueBetween(dayEnd, nightEnd)),
    overdue: open.filter(isDueBetween(-Infinity, now)).reverse(),
    upcoming: open.filter(isDueBetween(nightEnd, Infinity)),
    done: sortByInstant(done, getLatestSubmissionTime).reverse(),
    doneToday: done.filter(
      task => isDueBetween(dayStart, nightEnd)(task) || isResubmittedToday(task),
    ),
  };
}
