const WEEKDAY_NAMES = ['Mon', 'Tue', 'Wed', 'Thu', 'Fri', 'Sat', 'Sun'];

function getWeekdayIndex(instant, timeZone) {
  const format = new Intl.DateTimeFormat('en-US', { weekday: 'short', timeZone });
  return WEEKDAY_NAMES.indexOf(format.format(new Date(instant)));
}

/**
 * Converts a schedule's ISO weekdays between two time zones, in which its deadline `dueAt` can fall
 * on different days. An omitted zone is the phone's.
 */
export function convertWeekdays(weekdays, dueAt, { fromZone, toZone }) {
  const offset = getWeekdayIndex(dueAt, toZone) - getWeekdayIndex(dueAt, fromZone);
  return weekdays.map(weekday => ((weekday - 1 + offset + 7) % 7) + 1).sort();
}
