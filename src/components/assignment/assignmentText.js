import { addDays, getDate, getISODay } from 'date-fns';

import {
  formatClockTime,
  formatIsoWeekday,
  formatRelativeDay,
  formatWeekday,
} from '../../utils/formatDates';
import { formatPeopleCount } from '../../utils/formatNumbers';

const SHORTEST_MONTH_DAYS = 28;

export function describeRecurrence({ freq, weekdays, dueAt }) {
  if (freq === 'daily') {
    return weekdays.length > 0 ? `every ${weekdays.map(formatIsoWeekday).join(', ')}` : 'every day';
  }
  if (freq === 'weekly') {
    return `every ${formatWeekday(dueAt)}`;
  }
  const day = getDate(dueAt);
  return `on day ${day} of every month${day > SHORTEST_MONTH_DAYS ? ' (or its last day)' : ''}`;
}

function findFirstDeadline(dueAt, weekdays) {
  const isIncluded = weekdays.length === 0 || weekdays.includes(getISODay(dueAt));
  return isIncluded ? dueAt : findFirstDeadline(addDays(dueAt, 1), weekdays);
}

/** The sentence that says what an assignment request will do. */
export function describeAssignment(request, { assigneeCount, assigneeName, formLabel, now }) {
  const isShared = request.completionMode === 'any' && assigneeCount > 1;
  const subject =
    assigneeCount === 1
      ? `${assigneeName ?? 'One person'} gets`
      : `${formatPeopleCount(assigneeCount)} ${isShared ? 'share' : 'each get'}`;
  const day = formatRelativeDay(findFirstDeadline(request.dueAt, request.weekdays), now);
  const time = formatClockTime(request.dueAt);
  const timing =
    request.freq === 'none'
      ? `, due ${day} at ${time}`
      : ` ${describeRecurrence(request)}, due at ${time}, starting ${day}`;
  const sharing = isShared ? ' The first to submit completes it for everyone.' : '';
  return `${subject} this ${formLabel.toLowerCase()}${timing}.${sharing}`;
}
