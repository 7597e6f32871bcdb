import { findInvalidItemIds } from '../domain/answerValidation';
import { buildChanges } from '../domain/changes';
import { isTaskOpen } from '../domain/tasks';
import { selectIsPhotoAccessDenied } from './deviceSlice';
import { queueEdit } from './queueThunks';
import { selectAnswer, selectTask, selectTaskTemplate } from './taskSelectors';

export function changeAnswer(taskId, itemId, fields) {
  return queueEdit('task', taskId, (state, now) => {
    const changes = buildChanges(selectAnswer(state, taskId, itemId), fields, now);
    return { changes: changes.map(change => ({ itemId, ...change })) };
  });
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
        queueEdit('task', taskId, (_, now) => ({
          submission: { submissionNumber, submittedAt: now.toISOString() },
        })),
      );
    }
    return invalidItemIds;
  };
}
