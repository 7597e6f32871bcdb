import { isSameDay } from 'date-fns';

import { formatRelativeDay } from './formatDates';
import { capitaliseText } from './formatText';

/** Splits records, already sorted by time, into one GroupedList group per day. */
export function groupByDay(records, getInstant, now) {
  const groups = [];
  for (const record of records) {
    const instant = getInstant(record);
    if (groups.length === 0 || !isSameDay(groups.at(-1).instant, instant)) {
      groups.push({ instant, title: capitaliseText(formatRelativeDay(instant, now)), items: [] });
    }
    groups.at(-1).items.push(record);
  }
  return groups;
}
