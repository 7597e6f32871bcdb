import {
  addMonths,
  addQuarters,
  addWeeks,
  format,
  startOfISOWeek,
  startOfMonth,
  startOfQuarter,
} from 'date-fns';

const UNITS = {
  week: { getStart: startOfISOWeek, addUnits: addWeeks },
  month: { getStart: startOfMonth, addUnits: addMonths },
  quarter: { getStart: startOfQuarter, addUnits: addQuarters },
};

/** A period is {unit, offset}, where offset 0 is the current one and -1 the one before. */
export const CURRENT_WEEK = Object.freeze({ unit: 'week', offset: 0 });

export const CURRENT_MONTH = Object.freeze({ unit: 'month', offset: 0 });

export function getPeriodStart({ unit, offset }, now) {
  const { getStart, addUnits } = UNITS[unit];
  return addUnits(getStart(now), offset);
}

export function convertToPeriodParams(period, now) {
  return { period: period.unit, date: format(getPeriodStart(period, now), 'yyyy-MM-dd') };
}
