import { min } from 'date-fns';

import { getExpiryTime, hasExpired } from '../../domain/examinations';
import { isTaskOpen } from '../../domain/tasks';
import {
  addRunningExamination,
  removeRunningExamination,
  selectRunningExaminations,
} from '../device/deviceSlice';
import { queueEdit } from '../queue/queueThunks';
import { getCorrectedTime } from '../sync/syncSlice';
import { selectTask, selectTaskTemplate } from './taskSelectors';

/** Starts a test, or takes over one that was started on another phone. */
export function startExamination(taskId) {
  return (dispatch, getState) => {
    dispatch(addRunningExamination(taskId));
    if (!selectTask(getState(), taskId).startedAt) {
      dispatch(queueEdit('task', taskId, now => ({ startedAt: now.toISOString() })));
    }
  };
}

/** Submits whatever is answered. After the time limit, the submission is dated at the expiry. */
export function finishExamination(taskId) {
  return (dispatch, getState) => {
    const task = selectTask(getState(), taskId);
    const expiryTime = getExpiryTime(task, selectTaskTemplate(getState(), taskId));
    if (isTaskOpen(task)) {
      dispatch(
        queueEdit('task', taskId, now => ({
          submission: {
            submissionNumber: 1,
            submittedAt: min([now, expiryTime ?? now]).toISOString(),
          },
        })),
      );
    }
    dispatch(removeRunningExamination(taskId));
  };
}

/** Only the phone on which a test is taken finishes it, because that phone holds the answers. */
export function finishExpiredExaminations() {
  return (dispatch, getState) => {
    const state = getState();
    for (const taskId of Object.keys(selectRunningExaminations(state))) {
      const task = selectTask(state, taskId);
      if (task && hasExpired(task, selectTaskTemplate(state, taskId), getCorrectedTime(state))) {
        dispatch(finishExamination(taskId));
      }
    }
  };
}
