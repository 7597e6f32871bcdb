import { addDays, isSameDay, startOfISOWeek } from 'date-fns';

import limits from './limits.json';

/** @import { Shift } from './types' */

export const MINUTE_MS = 60_000;
const MAX_UNREMARKED_DELAY_MS = 15 * MINUTE_MS;
const MAX_SHIFT_MS = limits.MAX_SHIFT_HOURS * 60 * MINUTE_MS;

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
export function sumWorkedMinutes(shifts, now) {
  return Math.round(
    shifts.filter(isShiftCounted).reduce((sum, shift) => sum + getWorkedMs(shift, now), 0) /
      MINUTE_MS,
  );
}

/**
 * Returns the days from Monday to Sunday. A shift belongs to the day on which it starts.
 *
 * @param {Shift[]} shifts
 */
export function groupWeekShifts(shifts, now) {
  return Array.from({ length: 7 }, (_, index) => {
    const date = addDays(startOfISOWeek(now), index);
    return { date, shifts: shifts.filter(shift => isSameDay(shift.start, date)) };
  });
}
