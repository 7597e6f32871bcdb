import { v4 as generateId } from 'uuid';

import { findInvalidItemIds } from '../../domain/answerValidation';
import { buildChanges } from '../../domain/changes';
import { buildSubmissionBody, hasLostAnswers, isTaskOpen, repeatAnswers } from '../../domain/tasks';
import { selectIsPhotoAccessDenied } from '../device/deviceSlice';
import { selectFailedWrite } from '../queue/queueSelectors';
import { updatePhotoQueue } from '../queue/queueThunks';
import { queueTaskEdit } from './onDemandThunks';
import { selectAnswer, selectTask, selectTaskTemplate } from './taskSelectors';

/** @import { Task } from '../../domain/types' */

export function changeAnswer(taskId, itemId, fields) {
  return (dispatch, getState) => {
    // A picker or the camera can return after a test has submitted itself.
    if (!isTaskOpen(selectTask(getState(), taskId))) {
      return;
    }
    const answer = selectAnswer(getState(), taskId, itemId);
    dispatch(
      queueTaskEdit(taskId, now => ({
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
      dispatch(queueTaskEdit(taskId, now => buildSubmissionBody(task, now)));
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
      queueTaskEdit(isFirst ? taskId : generateId(), now => ({
        ...respondent,
        parentTaskId: isFirst ? null : taskId,
        changes: Object.entries(fieldsByItemId).map(([itemId, fields]) => ({
          itemId,
          changedAt: now.toISOString(),
          ...fields,
        })),
        submission: { submissionNumber: 1, submittedAt: now.toISOString(), isComplete: true },
      })),
    );
  };
}

/**
 * Sends the phone's answers again if the server has lost any. Call it before storing `tasks`.
 *
 * @param {Task[]} tasks
 */
export function requeueLostAnswers(tasks) {
  return (dispatch, getState) => {
    for (const task of tasks.filter(isTaskOpen)) {
      const previousTask = getState().records.tasks[task.id];
      if (previousTask && hasLostAnswers(previousTask, task)) {
        const { answers, startedAt } = selectTask(getState(), task.id) ?? previousTask;
        dispatch(
          queueTaskEdit(task.id, now => ({ changes: repeatAnswers(answers, now), startedAt })),
        );
      }
    }
  };
}
