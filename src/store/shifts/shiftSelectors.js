import { createSelector } from '@reduxjs/toolkit';

import { isShiftOpen } from '../../domain/shifts';
import { createRecordsSelector } from '../records/recordSelectors';

/** @import { Shift } from '../../domain/types' */

const BLANK_SHIFT = { end: null, breakMinutes: 0, breakStartedAt: null, corrections: [] };

/** @type {(state: object) => Shift[]} */
export const selectShifts = createSelector(
  [createRecordsSelector('shift', () => BLANK_SHIFT)],
  shifts => [...shifts].sort((first, second) => Date.parse(first.start) - Date.parse(second.start)),
);

export function selectOpenShift(state) {
  return selectShifts(state).find(isShiftOpen);
}
