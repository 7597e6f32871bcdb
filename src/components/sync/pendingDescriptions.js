// How the Unsent changes screen presents each type of queued record.
import { getErrorMessage } from '../../config/errorMessages';
import { pairAnswers } from '../../domain/answers';
import { FORM_TYPES } from '../../domain/formTypes';
import { applyAnswerChanges, isTaskOpen } from '../../domain/tasks';
import { selectTask, selectTaskTemplate } from '../../store/taskSelectors';
import { formatAnswer, formatItemTitle } from '../../utils/formatAnswers';
import { formatTaskTitle, joinDetails } from '../../utils/formatText';

const ANSWER_PROBLEMS = {
  required: 'needs an answer',
  invalid_value: 'needs a valid answer',
  comment_required: 'needs a comment',
  photo_required: 'needs a photo',
};

export function describeWriteError(error, items = []) {
  const [field] = error.fields;
  const item = items.find(({ id }) => field?.path === `answers.${id}`);
  return item ? `“${item.text}” ${ANSWER_PROBLEMS[field.code]}.` : getErrorMessage(error);
}

function describeTask(state, { recordId, writes }) {
  const task = selectTask(state, recordId);
  const { items } = selectTaskTemplate(state, recordId);
  const changes = writes.flatMap(write => write.body.changes);
  const changedItems = items.filter(item => changes.some(change => change.itemId === item.id));
  // Without timestamps, the queued changes show even where the server holds a later edit.
  const baseAnswers = task.answers.map(answer => ({ ...answer, changedAt: {} }));
  const hasSubmission = writes.some(write => write.body.submission);
  return {
    title: formatTaskTitle(task),
    icon: FORM_TYPES[task.type].icon,
    activity: hasSubmission ? 'Submitted' : 'Edited',
    items,
    fixRoute: isTaskOpen(task) ? ['TaskFill', { taskId: recordId }] : null,
    entries: pairAnswers(changedItems, applyAnswerChanges(baseAnswers, changes)).map(
      ({ item, answer }) => ({
        title: formatItemTitle(item),
        text: joinDetails(formatAnswer(item, answer), answer.comment),
        photoIds: answer.photoIds,
      }),
    ),
  };
}

const DESCRIBERS = { task: describeTask };

/** @returns {{title, icon, activity, items?, fixRoute, entries: {title, text, photoIds?}[]}} */
export function describePendingRecord(state, pendingRecord) {
  return DESCRIBERS[pendingRecord.type](state, pendingRecord);
}
