import { addDays, getDate, getISODay } from 'date-fns';

import {
  formatClockTime,
  formatIsoWeekday,
  formatRelativeDay,
  formatTimeOfDay,
  formatWeekday,
} from '../../utils/formatDates';
import { formatPeopleCount } from '../../utils/formatNumbers';

const SHORTEST_MONTH_DAYS = 28;

/** `anchorDate` gives a weekly rule its weekday, and a monthly one its day. */
export function describeRecurrence({ freq, weekdays, dueTimes }, anchorDate) {
  const repeatText = dueTimes.length === 2 ? 'twice' : `${dueTimes.length} times`;
  const times = dueTimes.length === 1 ? `at ${formatTimeOfDay(dueTimes[0])}` : repeatText;
  if (freq === 'daily') {
    const days =
      weekdays.length > 0 ? `every ${weekdays.map(formatIsoWeekday).join(', ')}` : 'every day';
    return dueTimes.length === 1 ? `${days} ${times}` : `${times} ${days}`;
  }
  if (freq === 'weekly') {
    return `every ${formatWeekday(anchorDate)} ${times}`;
  }
  const day = getDate(anchorDate);
  return `on day ${day} of every month${day > SHORTEST_MONTH_DAYS ? ' (or its last day)' : ''} ${times}`;
}

function findFirstDate(date, weekdays) {
  const isIncluded = weekdays.length === 0 || weekdays.includes(getISODay(date));
  return isIncluded ? date : findFirstDate(addDays(date, 1), weekdays);
}

function describeRecipients(requests, { assigneeCount, assigneeName }) {
  if (assigneeCount === 1) {
    return `${assigneeName ?? 'One person'} gets`;
  }
  if (requests[0].completionMode === 'all') {
    return `${formatPeopleCount(assigneeCount)} each get`;
  }
  return requests.length > 1
    ? `Each of ${requests.length} departments gets`
    : `${formatPeopleCount(assigneeCount)} share`;
}

/** The sentence that says what the requests of convertToRequests will do. */
export function describeAssignment(requests, { now, ...assignees }) {
  const [request] = requests;
  const { freq, dueAt, dueTimes, completionMode } = request;
  const subject = `${describeRecipients(requests, assignees)} this`;
  if (freq === 'none') {
    return `${subject}, due ${formatRelativeDay(dueAt, now)} at ${formatClockTime(dueAt)}.`;
  }
  const taskCount =
    (completionMode === 'any' ? requests.length : assignees.assigneeCount) * dueTimes.length;
  const total = freq === 'daily' && taskCount > 1 ? `: ${taskCount} tasks a day in all` : '';
  const firstDay = formatRelativeDay(findFirstDate(dueAt, request.weekdays), now);
  return `${subject} ${describeRecurrence(request, dueAt)}, from ${firstDay}${total}.`;
}
