import { max } from 'date-fns';
import { v4 as generateId } from 'uuid';

import { getBreakMinutes } from '../../domain/shifts';
import { queueFieldEdit } from '../queue/queueThunks';
import { getCorrectedTime } from '../sync/syncSlice';
import { selectOpenShift } from './shiftSelectors';

// Each thunk checks the current state, so that a double tap has no second effect.
function editOpenShift(buildEdit) {
  return (dispatch, getState) => {
    const shift = selectOpenShift(getState());
    const edit =
      shift &&
      buildEdit(shift, max([getCorrectedTime(getState()), shift.breakStartedAt ?? shift.start]));
    if (edit) {
      const { breaks, ...fields } = edit;
      dispatch(queueFieldEdit('shift', shift, fields, breaks && { breaks }));
    }
  };
}

export function clockIn() {
  return (dispatch, getState) => {
    if (!selectOpenShift(getState())) {
      dispatch(
        queueFieldEdit(
          'shift',
          { id: generateId() },
          { start: getCorrectedTime(getState()).toISOString() },
        ),
      );
    }
  };
}

export function clockOut() {
  return editOpenShift((_, now) => ({ end: now.toISOString() }));
}

export function startBreak() {
  return editOpenShift(
    (shift, now) => !shift.breakStartedAt && { breakStartedAt: now.toISOString() },
  );
}

export function endBreak() {
  return editOpenShift(
    ({ breakStartedAt, breakMinutes }, now) =>
      breakStartedAt && {
        breakStartedAt: null,
        breakMinutes: breakMinutes + getBreakMinutes(breakStartedAt, now),
        breaks: [{ start: breakStartedAt, end: now.toISOString() }],
      },
  );
}
