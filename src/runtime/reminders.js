import { isShiftOpen, MINUTE_MS } from '../domain/shifts';
import { isTaskOpen } from '../domain/tasks';
import { formatClockTime } from '../utils/formatDates';
import { formatTaskTitle } from '../utils/formatText';

const DEADLINE_LEAD_MS = 30 * MINUTE_MS;
const LONG_SHIFT_MS = 12 * 60 * MINUTE_MS;
const UNSENT_DELAY_MS = 60 * MINUTE_MS;
// iOS keeps at most 64.
const MAX_REMINDER_COUNT = 50;

function buildTaskReminder(task) {
  return {
    id: task.id,
    time: Date.parse(task.dueAt) - DEADLINE_LEAD_MS,
    title: formatTaskTitle(task),
    body: `Due at ${formatClockTime(task.dueAt)}`,
    route: { name: 'TaskFill', params: { taskId: task.id } },
  };
}

function buildShiftReminder(shift) {
  return {
    id: shift.id,
    time: Date.parse(shift.start) + LONG_SHIFT_MS,
    title: 'Still on shift?',
    body: 'You clocked in 12 hours ago.',
    route: { name: 'Main', params: { screen: 'TimeClock' } },
  };
}

function buildUnsentReminder(leftAt) {
  return {
    id: 'unsent',
    time: leftAt.getTime() + UNSENT_DELAY_MS,
    title: 'Some of your work is not sent',
    body: 'Open Tickwell with a connection to send it.',
    route: { name: 'UnsentChanges' },
  };
}

/**
 * Returns the future reminders, earliest first. `leftAt` is null while the app is in use.
 *
 * @returns {{id: string, time: number, title: string, body: string, route: object}[]}
 */
export function listReminders({ tasks, shifts, pendingCount, leftAt, now }) {
  const openShifts = shifts.filter(isShiftOpen);
  const isAtWork = openShifts.length > 0 || shifts.length === 0;
  const dueTasks = tasks.filter(
    task =>
      Date.parse(task.dueAt) > now &&
      isTaskOpen(task) &&
      !task.cancelledAt &&
      (isAtWork || task.completionMode !== 'any'),
  );
  return [
    ...dueTasks.map(buildTaskReminder),
    ...openShifts.map(buildShiftReminder),
    ...(leftAt && pendingCount > 0 ? [buildUnsentReminder(leftAt)] : []),
  ]
    .filter(reminder => reminder.time > now)
    .sort((first, second) => first.time - second.time)
    .slice(0, MAX_REMINDER_COUNT);
}
