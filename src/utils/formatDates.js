// Dates and times in the phone's locale and time zone. Arguments are Dates or ISO strings.
import {
  addDays,
  differenceInCalendarDays,
  format,
  getQuarter,
  isSameYear,
  setISODay,
} from 'date-fns';

import { getPeriodStart } from '../domain/periods';

const RELATIVE_DAYS = { '-1': 'yesterday', 0: 'today', 1: 'tomorrow' };

// An Intl format is slow to build, and keeps the time zone in which it was built.
const formatsByOptions = new Map();
let clockSettings = {};

/** @param {{timeZone: string, uses24HourClock: boolean}} settings the phone's current ones */
export function setClockSettings(settings) {
  if (settings.timeZone !== clockSettings.timeZone) {
    formatsByOptions.clear();
  }
  clockSettings = settings;
}

function createFormatter(options) {
  return instant => {
    if (!formatsByOptions.has(options)) {
      formatsByOptions.set(options, new Intl.DateTimeFormat(undefined, options));
    }
    return formatsByOptions.get(options).format(new Date(instant));
  };
}

const format24HourTime = createFormatter({ hour: '2-digit', minute: '2-digit', hourCycle: 'h23' });
const format12HourTime = createFormatter({ hour: 'numeric', minute: '2-digit', hourCycle: 'h12' });

export function formatClockTime(instant) {
  return clockSettings.uses24HourClock ? format24HourTime(instant) : format12HourTime(instant);
}

export const formatFullDay = createFormatter({ weekday: 'long', day: 'numeric', month: 'long' });
export const formatWeekday = createFormatter({ weekday: 'long' });
export const formatCalendarDate = createFormatter({
  day: 'numeric',
  month: 'short',
  year: 'numeric',
});
export const formatDayAndMonth = createFormatter({ day: 'numeric', month: 'short' });
export const formatNarrowWeekday = createFormatter({ weekday: 'narrow' });
export const formatShortWeekday = createFormatter({ weekday: 'short' });
const formatMonth = createFormatter({ month: 'long', year: 'numeric' });
const formatDayOfYear = createFormatter({ weekday: 'short', day: 'numeric', month: 'short' });

export function formatIsoWeekday(isoWeekday) {
  return formatShortWeekday(setISODay(new Date(), isoWeekday));
}

export function formatDay(instant, now) {
  return isSameYear(instant, now) ? formatDayOfYear(instant) : formatCalendarDate(instant);
}

/** "today", "tomorrow", "yesterday" or the date, for use inside a sentence. */
export function formatRelativeDay(instant, now) {
  return RELATIVE_DAYS[differenceInCalendarDays(instant, now)] ?? formatDay(instant, now);
}

export function formatDayAndTime(instant, now) {
  return `${formatRelativeDay(instant, now)}, ${formatClockTime(instant)}`;
}

/** Omits the day if it is today. */
export function formatInstant(instant, now) {
  const isToday = differenceInCalendarDays(instant, now) === 0;
  return isToday ? formatClockTime(instant) : formatDayAndTime(instant, now);
}

export function formatPeriodLabel(period, now) {
  const start = getPeriodStart(period, now);
  if (period.unit === 'week') {
    const formatEnd = isSameYear(start, now) ? formatDayAndMonth : formatCalendarDate;
    return `${formatDayAndMonth(start)} – ${formatEnd(addDays(start, 6))}`;
  }
  return period.unit === 'month'
    ? formatMonth(start)
    : `Quarter ${getQuarter(start)}, ${start.getFullYear()}`;
}

export function formatTimestamp(instant) {
  return `${formatCalendarDate(instant)}, ${formatClockTime(instant)}`;
}

/** Converts "08:30" to a Date, on a day when no clock changes. */
export function parseTimeOfDay(time) {
  return new Date(`2000-01-03T${time}`);
}

export function formatTimeOfDay(time) {
  return formatClockTime(parseTimeOfDay(time));
}

/** The API's form of a calendar date. */
export function formatIsoDate(date) {
  return format(date, 'yyyy-MM-dd');
}
