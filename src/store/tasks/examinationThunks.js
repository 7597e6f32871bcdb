import { addMilliseconds } from 'date-fns';

import { advanceElapsedTime, getTimeLimitMs } from '../../domain/examinations';
import { buildSubmissionBody, isTaskOpen } from '../../domain/tasks';
import { getTaskLock } from '../../domain/taskWindows';
import {
  removeRunningExamination,
  selectRunningExaminations,
  storeRunningExamination,
} from '../device/deviceSlice';
import { queueEdit } from '../queue/queueThunks';
import { getCorrectedTime } from '../sync/syncSlice';
import { selectTask, selectTaskTemplate } from './taskSelectors';

/** Starts a test, or takes over one that was started on another phone. */
export function startExamination(taskId) {
  return (dispatch, getState) => {
    if (!selectTask(getState(), taskId).startedAt) {
      dispatch(queueEdit('task', taskId, now => ({ startedAt: now.toISOString() })));
    }
    dispatch(storeRunningExamination({ taskId, elapsedMs: 0 }));
    dispatch(advanceExaminations(0));
  };
}

/** Submits whatever is answered. A timed test's submission is dated by its elapsed time. */
export function finishExamination(taskId) {
  return (dispatch, getState) => {
    const task = selectTask(getState(), taskId);
    const template = selectTaskTemplate(getState(), taskId);
    const progress = selectRunningExaminations(getState())[taskId];
    if (isTaskOpen(task) && progress) {
      const durationMs = Math.min(progress.elapsedMs, getTimeLimitMs(template));
      dispatch(
        queueEdit('task', taskId, now =>
          buildSubmissionBody(
            task,
            template.timeLimitMin ? addMilliseconds(task.startedAt, durationMs) : now,
          ),
        ),
      );
    }
    dispatch(removeRunningExamination(taskId));
  };
}

/** Only the phone on which a test is taken finishes it, because that phone holds the answers. */
export function advanceExaminations(monotonicDeltaMs) {
  return (dispatch, getState) => {
    const state = getState();
    for (const [taskId, progress] of Object.entries(selectRunningExaminations(state))) {
      const task = selectTask(state, taskId);
      const startedAt = task?.startedAt;
      const template = selectTaskTemplate(state, taskId);
      if (task && getTaskLock(task, getCorrectedTime(state)) === 'cancelled') {
        dispatch(removeRunningExamination(taskId));
      } else if (startedAt && template.timeLimitMin) {
        const newProgress = advanceElapsedTime(progress, {
          deviceTimeMs: Date.now(),
          monotonicDeltaMs,
          sinceStartMs: getCorrectedTime(state) - new Date(startedAt),
        });
        dispatch(storeRunningExamination({ taskId, ...newProgress }));
        if (newProgress.elapsedMs >= getTimeLimitMs(template)) {
          dispatch(finishExamination(taskId));
        }
      }
    }
  };
}
