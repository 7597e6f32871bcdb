import {
  addDays,
  addHours,
  differenceInCalendarDays,
  isSameDay,
  min,
  set,
  startOfHour,
  startOfMinute,
  subDays,
} from 'date-fns';

import { getBreakMinutes, isShiftOpen, isShiftTooLong, MAX_SHIFT_MS } from '../../domain/shifts';

const SUGGESTED_SHIFT_HOURS = 8;

function getInitialState(shift, now) {
  if (shift.voidedAt) {
    return 'voided';
  }
  return shift.id && isShiftOpen(shift) && !isShiftTooLong(shift, now) ? 'open' : 'closed';
}

/** A running break is counted up to the suggested end or, for an open shift, until `now`. */
export function buildShiftValues(shift, now) {
  const state = getInitialState(shift, now);
  const start = shift.id ? new Date(shift.start) : startOfHour(subDays(now, 1));
  const end = shift.end
    ? new Date(shift.end)
    : startOfMinute(min([addHours(start, SUGGESTED_SHIFT_HOURS), now]));
  const runningMinutes = shift.breakStartedAt
    ? getBreakMinutes(shift.breakStartedAt, state === 'open' ? now : end)
    : 0;
  return {
    state,
    start,
    end,
    breakMinutes: (shift.breakMinutes ?? 0) + runningMinutes,
    reason: shift.needsConfirmation ? 'Times confirmed' : '',
  };
}

/** Returns the end after a change of start. It follows a new date, unless it was implausible. */
export function moveEndWithStart({ start, end }, newStart) {
  return end - start > MAX_SHIFT_MS ? end : addDays(end, differenceInCalendarDays(newStart, start));
}

/** A new date is taken as it is. A new time means its first occurrence after the start. */
export function resolveNewEnd({ start, end }, newEnd) {
  if (!isSameDay(end, newEnd)) {
    return newEnd;
  }
  const sameDayEnd = startOfMinute(
    set(start, { hours: newEnd.getHours(), minutes: newEnd.getMinutes() }),
  );
  return sameDayEnd > start ? sameDayEnd : addDays(sameDayEnd, 1);
}
