import { v4 as generateId } from 'uuid';

import { findInvalidItemIds } from '../../domain/answerValidation';
import { buildChanges } from '../../domain/changes';
import { isTaskOpen } from '../../domain/tasks';
import { selectIsPhotoAccessDenied } from '../device/deviceSlice';
import { selectFailedWrite } from '../queue/queueSelectors';
import { queueEdit, updatePhotoQueue } from '../queue/queueThunks';
import { selectAnswer, selectTask, selectTaskTemplate } from './taskSelectors';

export function changeAnswer(taskId, itemId, fields) {
  return (dispatch, getState) => {
    // A picker or the camera can return after a test has submitted itself.
    if (!isTaskOpen(selectTask(getState(), taskId))) {
      return;
    }
    const answer = selectAnswer(getState(), taskId, itemId);
    dispatch(
      queueEdit('task', taskId, now => ({
        changes: buildChanges(answer, fields, now).map(change => ({ itemId, ...change })),
      })),
    );
    dispatch(
      updatePhotoQueue(
        { type: 'task', recordId: taskId, itemId },
        answer.photoIds,
        fields.photoIds,
      ),
    );
  };
}

/** Queues the submission if every answer is valid, and returns the ids of the invalid items. */
export function submitTask(taskId) {
  return (dispatch, getState) => {
    const state = getState();
    const task = selectTask(state, taskId);
    const invalidItemIds = findInvalidItemIds(
      selectTaskTemplate(state, taskId).items,
      task.answers,
      {
        isPhotoAccessDenied: selectIsPhotoAccessDenied(state),
      },
    );
    if (invalidItemIds.length === 0 && isTaskOpen(task)) {
      const submissionNumber = task.submissions.length + 1;
      dispatch(
        queueEdit('task', taskId, now => ({
          submission: { submissionNumber, submittedAt: now.toISOString() },
        })),
      );
    }
    return invalidItemIds;
  };
}

/** The first response submits the survey task itself; each later one is a record of its own. */
export function submitSurveyResponse(taskId, fieldsByItemId, respondent) {
  return (dispatch, getState) => {
    const isFirst =
      isTaskOpen(selectTask(getState(), taskId)) && !selectFailedWrite(getState(), taskId);
    dispatch(
      queueEdit('task', isFirst ? taskId : generateId(), now => ({
        ...respondent,
        parentTaskId: isFirst ? null : taskId,
        changes: Object.entries(fieldsByItemId).map(([itemId, fields]) => ({
          itemId,
          changedAt: now.toISOString(),
          ...fields,
        })),
        submission: { submissionNumber: 1, submittedAt: now.toISOString() },
      })),
    );
  };
}
