import { addHours, endOfDay, isSameDay, max, startOfDay, subDays } from 'date-fns';

import { hasCertificate } from './examinations';
import limits from './limits.json';
import { findReturnReview, getLatestSubmissionTime, isTaskOpen } from './tasks';
import { hasTaskOpened, isTaskFinished, isTaskMissed } from './taskWindows';

/** @import { Task } from './types' */

// A night shift sees under Today the tasks that are due on either side of midnight.
const NIGHT_SHIFT_HOURS = 8;

function sortByInstant(tasks, getInstant) {
  return tasks
    .map(task => ({ task, time: Date.parse(getInstant(task)) }))
    .sort((first, second) => first.time - second.time)
    .map(({ task }) => task);
}

/** @param {Task} task */
export function getDoneTime(task) {
  return getLatestSubmissionTime(task) ?? task.cancelledAt ?? task.dueAt;
}

function keepFirstOfEachRule(tasks) {
  const ruleIds = new Set();
  return tasks.filter(({ recurrenceRuleId: id }) => !id || (!ruleIds.has(id) && ruleIds.add(id)));
}

/**
 * Groups tasks for the Tasks tab. A task that became overdue today is in both `doNow` and `overdue`.
 * `done` also holds missed tasks and cancelled drafts. `doneToday` and `missedToday` complete the
 * day's progress.
 *
 * @param {Task[]} tasks
 */
export function groupHomeTasks(tasks, now) {
  const [dayStart, dayEnd] = [startOfDay(now), endOfDay(now)];
  const nightEnd = max([dayEnd, addHours(now, NIGHT_SHIFT_HOURS)]);
  const dueTimes = new Map(tasks.map(task => [task, Date.parse(task.dueAt)]));
  const isDueBetween = (start, end) => {
    const [startTime, endTime] = [Number(start), Number(end)];
    return task => dueTimes.get(task) >= startTime && dueTimes.get(task) < endTime;
  };
  const isResubmittedToday = task =>
    task.reviews.some(({ decision }) => decision === 'return') &&
    isSameDay(getLatestSubmissionTime(task), now);

  const listed = sortByInstant(
    tasks.filter(
      task =>
        !task.parentTaskId &&
        task.cancellationCause !== 'author' &&
        (!task.cancelledAt || task.status !== 'assigned'),
    ),
    task => task.dueAt ?? task.createdAt,
  );
  const isFinished = task => isTaskFinished(task, now);
  // The phone also holds older tests, for their certificates.
  const historyStart = subDays(now, limits.SYNCED_HISTORY_DAYS);
  const isOldCertificate = task =>
    hasCertificate(task) && Date.parse(task.updatedAt) < historyStart;
  const unfinished = listed.filter(task => !isFinished(task));
  const open = unfinished.filter(task => !findReturnReview(task));
  const done = listed.filter(task => isFinished(task) && !isOldCertificate(task));
  const restOfToday = open.filter(isDueBetween(now, dayEnd));
  const isDueToday = isDueBetween(dayStart, nightEnd);
  return {
    beforeMidnight: open.filter(isDueBetween(addHours(now, -NIGHT_SHIFT_HOURS), dayStart)),
    doNow: [
      ...open.filter(isDueBetween(dayStart, now)),
      ...unfinished.filter(findReturnReview),
      ...restOfToday.filter(task => hasTaskOpened(task, now)),
    ],
    started: open.filter(task => !task.dueAt && task.status === 'draft'),
    laterToday: restOfToday.filter(task => !hasTaskOpened(task, now)),
    afterMidnight: open.filter(isDueBetween(dayEnd, nightEnd)),
    overdue: open.filter(isDueBetween(-Infinity, now)).reverse(),
    upcoming: keepFirstOfEachRule(open.filter(isDueBetween(nightEnd, Infinity))),
    done: sortByInstant(done, getDoneTime).reverse(),
    doneToday: done.filter(
      task =>
        !isTaskOpen(task) && !task.cancelledAt && (isDueToday(task) || isResubmittedToday(task)),
    ),
    missedToday: done.filter(task => isTaskMissed(task, now) && isDueToday(task)),
  };
}
