import { addDays, addMinutes, isSameDay, parseISO, startOfISOWeek } from 'date-fns';

import limits from './limits.json';

/** @import { Shift } from './types' */

export const MINUTE_MS = 60_000;
const MAX_UNREMARKED_DELAY_MS = 15 * MINUTE_MS;
export const MAX_SHIFT_MS = limits.MAX_SHIFT_HOURS * 60 * MINUTE_MS;

/** @param {Shift} shift */
export function isShiftCounted(shift) {
  return !shift.overlapping && !shift.voidedAt;
}

/** @param {Shift} shift */
export function isShiftOpen(shift) {
  return shift.end === null && isShiftCounted(shift);
}

/** @param {Shift} shift */
export function isShiftTooLong(shift, now) {
  return !shift.locked && new Date(shift.end ?? now) - new Date(shift.start) > MAX_SHIFT_MS;
}

/**
 * Returns when the server received the shift's "start" or "end", if that was notably later.
 *
 * @param {Shift} shift
 */
export function getDelayedReceipt(shift, field) {
  const receivedAt = shift[`${field}ReceivedAt`];
  return receivedAt && new Date(receivedAt) - new Date(shift[field]) > MAX_UNREMARKED_DELAY_MS
    ? receivedAt
    : null;
}

/**
 * An open break stops the count, whether or not the user has clocked out since.
 *
 * @param {Shift} shift
 */
export function getWorkedMs(shift, now) {
  const workEnd = new Date(shift.breakStartedAt ?? shift.end ?? now);
  return Math.max(0, workEnd - new Date(shift.start) - shift.breakMinutes * MINUTE_MS);
}

/** @param {Shift[]} shifts */
/** Seconds are left out, as they are in the times that users see. */
export function getWorkedMinutes({ start, end, breakStartedAt, breakMinutes }, now) {
  const getMinute = instant => Math.floor(new Date(instant) / MINUTE_MS);
  if (end && breakStartedAt) {
    return getWorkedMinutes({
      start,
      end,
      breakMinutes: breakMinutes + getBreakMinutes(breakStartedAt, end),
    });
  }
  return Math.max(0, getMinute(end ?? breakStartedAt ?? now) - getMinute(start) - breakMinutes);
}

export function getBreakMinutes(start, end) {
  return Math.max(0, Math.round((new Date(end) - new Date(start)) / MINUTE_MS));
}

/** @param {Shift[]} shifts */
export function sumWorkedMinutes(shifts, now) {
  return shifts
    .filter(isShiftCounted)
    .reduce((sum, shift) => sum + getWorkedMinutes(shift, now), 0);
}

/**
 * Returns the days of the organisation's current week. A shift belongs to the day of its start.
 *
 * @param {Shift[]} shifts
 */
export function groupWeekShifts(shifts, now, utcOffsetMinutes = 0) {
  const getIsoDate = instant => addMinutes(instant, utcOffsetMinutes).toISOString().slice(0, 10);
  const getStartDate = shift => parseISO(shift.startDate ?? getIsoDate(shift.start));
  return Array.from({ length: 7 }, (_, index) => {
    const date = addDays(startOfISOWeek(parseISO(getIsoDate(now))), index);
    return { date, shifts: shifts.filter(shift => isSameDay(getStartDate(shift), date)) };
  });
}
