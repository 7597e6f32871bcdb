import { formatCount, formatDecimal } from './formatNumbers';

const padNumber = number => String(number).padStart(2, '0');

/** 485 becomes "8:05". */
export function formatMinutes(minuteCount) {
  return `${Math.floor(minuteCount / 60)}:${padNumber(minuteCount % 60)}`;
}

/** 48 becomes "0:48", or "0:00:48" with `showsHours`. */
export function formatTimer(secondCount, showsHours = secondCount >= 3600) {
  const minuteCount = Math.floor(secondCount / 60);
  return `${showsHours ? formatMinutes(minuteCount) : minuteCount}:${padNumber(secondCount % 60)}`;
}

/** With its unit, for rows in which it could be mistaken for a time of day. */
export function formatWorkedTime(minuteCount) {
  return `${formatMinutes(minuteCount)}\u00A0h`;
}

/** In the largest unit that divides it: "90 min", "2 hours" or "1 day". */
export function formatInterval(minuteCount) {
  if (minuteCount % 60 !== 0) {
    return `${minuteCount} min`;
  }
  const hourCount = minuteCount / 60;
  return hourCount % 24 === 0 ? formatCount(hourCount / 24, 'day') : formatCount(hourCount, 'hour');
}

/** 450 becomes "7.50". */
export function formatDecimalHours(minuteCount) {
  return formatDecimal((minuteCount / 60).toFixed(2));
}
