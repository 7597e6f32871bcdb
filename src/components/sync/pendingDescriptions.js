// How the Unsent changes screen presents each type of queued record.
import { getErrorMessage } from '../../config/errorMessages';
import { PRIORITIES, TECH_REQUEST_STATUSES } from '../../config/labels';
import { pairAnswers } from '../../domain/answers';
import { FORM_TYPES } from '../../domain/formTypes';
import { applyAnswerChanges, isTaskOpen } from '../../domain/tasks';
import { canEditTechRequest } from '../../domain/techRequests';
import { selectCurrentUser } from '../../store/account/accountSlice';
import { selectTask, selectTaskTemplate } from '../../store/tasks/taskSelectors';
import { selectTechRequest } from '../../store/techRequests/techRequestSelectors';
import { formatAnswer, formatItemTitle } from '../../utils/formatAnswers';
import { formatTimestamp } from '../../utils/formatDates';
import { formatTaskTitle, joinDetails } from '../../utils/formatText';

const ANSWER_ERROR_MESSAGES = {
  required: 'needs an answer',
  invalid_value: 'needs a valid answer',
  comment_required: 'needs a comment',
  photo_required: 'needs a photo',
};

export function describeWriteError(error, { items = [], errorMessages = {} }) {
  const [field] = error.fields;
  const item = items.find(({ id }) => field?.path === `answers.${id}`);
  return item
    ? `“${item.text}” ${ANSWER_ERROR_MESSAGES[field.code]}.`
    : (errorMessages[error.code] ?? getErrorMessage(error));
}

function describeTask(state, { recordId, writes }) {
  const task = selectTask(state, recordId);
  if (!task) {
    return { title: 'Task', icon: 'clipboard-outline', activity: 'Edited', entries: [] };
  }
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
      }),
    ),
  };
}

/** Lists the queued values of the fields in `formatters`, which maps a field to [title, format]. */
function listFieldEntries(writes, formatters) {
  const values = Object.assign({}, ...writes.flatMap(write => write.body.changes));
  return Object.entries(formatters)
    .filter(([field]) => values[field])
    .map(([field, [title, formatValue = String]]) => ({ title, text: formatValue(values[field]) }));
}

function describeShift(_, { writes }) {
  const entries = listFieldEntries(writes, {
    start: ['Clocked in', formatTimestamp],
    breakStartedAt: ['Break started', formatTimestamp],
    breakMinutes: ['Break ended', minuteCount => `${minuteCount} min in total`],
    end: ['Clocked out', formatTimestamp],
  });
  return {
    title: 'Shift',
    icon: 'clock-outline',
    activity: entries.at(-1)?.title ?? 'Changed',
    entries,
  };
}

function describeTechRequest(state, { recordId, writes }) {
  const request = selectTechRequest(state, recordId);
  const entries = listFieldEntries(writes, {
    title: ['Title'],
    location: ['Location'],
    description: ['Description'],
    priority: ['Priority', priority => PRIORITIES[priority].label],
    status: ['Status', status => TECH_REQUEST_STATUSES[status].label],
  });
  const notes = writes.flatMap(write => write.body.notes ?? []);
  const isFixable = request && canEditTechRequest(selectCurrentUser(state), request);
  return {
    title: request?.title ?? 'Request',
    icon: 'wrench-outline',
    activity: 'Saved',
    errorMessages: {
      forbidden: 'Someone has started, closed or reassigned this request in the meantime.',
    },
    fixRoute: isFixable ? ['TechRequestDetail', { requestId: recordId }] : null,
    entries: [...entries, ...notes.map((note, index) => ({ ...note, title: `Note ${index + 1}` }))],
  };
}

const DESCRIBERS = { task: describeTask, shift: describeShift, techRequest: describeTechRequest };

/** @returns {{title, icon, activity, items?, errorMessages?, fixRoute, entries: {title, text}[]}} */
export function describePendingRecord(state, pendingRecord) {
  return DESCRIBERS[pendingRecord.type](state, pendingRecord);
}
