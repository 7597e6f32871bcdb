import { addMinutes } from 'date-fns';

import { ANSWER_FIELD_NAMES, EMPTY_ANSWER, indexAnswers, pairAnswers } from './answers';
import { applyChange, buildRepeatedChanges, hasEqualFields } from './changes';
import { isAttemptCancelled } from './examinations';
import { FORM_TYPES } from './formTypes';
import { scoreForm } from './scoring';

/** @import { Answer, QueuedWrite, Task, TemplateVersion } from './types' */

const OPEN_STATUSES = ['assigned', 'draft', 'returned'];
const GRADED_FIELDS = ['value', 'unparsedText', 'notApplicable', 'photoIds'];

/** @param {Task} task */
export function isTaskOpen(task) {
  return OPEN_STATUSES.includes(task.status);
}

/**
 * Returns the review that sent the task back, for as long as the task awaits resubmission.
 *
 * @param {Task} task
 */
export function findReturnReview(task) {
  return isTaskOpen(task) ? task.reviews.at(-1) : undefined;
}

/** @param {Task} task */
export function getLatestSubmissionTime(task) {
  return task.submissions.at(-1)?.submittedAt ?? task.submittedAt;
}

/**
 * Whether the task's score describes its current answers. A returned task loses it once edited.
 *
 * @param {Task} task
 */
export function isScoreCurrent(task) {
  return task.submittedAt !== null && task.status !== 'draft';
}

/**
 * Returns who gave the earliest of the task's answers that the server holds.
 *
 * @param {Task} task
 */
export function findFirstAuthor(task) {
  const getTime = answer => Math.min(...Object.values(answer.changedAt).map(Date.parse));
  return task.answers
    .filter(answer => answer.givenBy)
    .sort((first, second) => getTime(first) - getTime(second))[0]?.givenBy;
}

/**
 * A submission's score can still change while it has answers to grade.
 *
 * @param {Task} task
 */
export function isScoreProvisional(task) {
  return task.status === 'submitted' && task.ungradedCount > 0;
}

/**
 * An archived survey takes only the response that was assigned.
 *
 * @param {Task} task
 */
export function acceptsResponse(task) {
  return isTaskOpen(task) || !task.surveyEnded;
}

export function getVersionKey(templateId, version) {
  return `${templateId}:${version}`;
}

/** A grade and an author belong to the content that they were given for. */
function applyAnswerChange(answer, change) {
  const newAnswer = applyChange(answer, change);
  return hasEqualFields(answer, newAnswer, GRADED_FIELDS)
    ? newAnswer
    : { ...newAnswer, grade: null, givenBy: null };
}

/** @param {Answer[]} answers */
export function applyAnswerChanges(answers, changes) {
  const answersByItemId = indexAnswers(answers);
  for (const { itemId, ...change } of changes) {
    const answer = answersByItemId.get(itemId) ?? { ...EMPTY_ANSWER, itemId };
    answersByItemId.set(itemId, applyAnswerChange(answer, change));
  }
  return [...answersByItemId.values()];
}

/** @param {Answer[]} answers */
export function repeatAnswers(answers, now) {
  return answers.flatMap(answer =>
    buildRepeatedChanges(answer, ANSWER_FIELD_NAMES, now).map(change => ({
      itemId: answer.itemId,
      ...change,
    })),
  );
}

/**
 * The body of a write that submits `task`. It carries every answer that the user sees.
 *
 * @param {Task} task
 */
export function buildSubmissionBody(task, submittedAt) {
  return {
    repeatedChanges: repeatAnswers(task.answers, submittedAt),
    submission: {
      submissionNumber: task.submissions.length + 1,
      submittedAt: submittedAt.toISOString(),
      isComplete: true,
    },
  };
}

/**
 * Whether the server's `task` lacks an edit that it had before, which only a restore can cause.
 *
 * @param {Task} previousTask
 * @param {Task} task
 */
export function hasLostAnswers(previousTask, task) {
  const answersByItemId = indexAnswers(task.answers);
  return previousTask.answers.some(({ itemId, changedAt }) =>
    Object.entries(changedAt).some(([name, previousTime]) => {
      const time = answersByItemId.get(itemId)?.changedAt[name];
      return time !== previousTime && (!time || Date.parse(time) < Date.parse(previousTime));
    }),
  );
}

function getAttemptEnd({ timeLimitMin }, startedAt) {
  return startedAt && timeLimitMin ? addMinutes(startedAt, timeLimitMin).toISOString() : null;
}

function applySubmission(task, template, submission, user) {
  const score = scoreForm(
    template.items,
    task.answers,
    template.passThreshold,
    FORM_TYPES[task.type],
  );
  const submittedAt = task.submittedAt ?? submission.submittedAt;
  const earlierSubmissions = task.submissions.slice(0, submission.submissionNumber - 1);
  return {
    ...task,
    ...score,
    status: 'submitted',
    assigneeId: task.assigneeId ?? user.id,
    assigneeName: task.assigneeName ?? user.displayName,
    submittedAt,
    late: task.dueAt && Date.parse(submittedAt) > Date.parse(task.dueAt),
    cancelledAt: null,
    cancellationCause: null,
    submissions: [...earlierSubmissions, { ...submission, scorePct: score.scorePct }],
    isSubmissionPending: true,
  };
}

/**
 * Predicts the task that the server will hold after `user`'s write. A failed one keeps the status.
 *
 * @param {Task} task
 * @param {TemplateVersion} template
 * @param {QueuedWrite} write
 */
export function applyTaskWrite(task, template, write, user) {
  const {
    changes,
    submission,
    startedAt = null,
    anonymous = task.anonymous,
    respondentName,
    label = task.label,
    subjectDepartmentId = task.subjectDepartmentId,
    cancelled,
  } = write.body;
  const isSubmitting =
    write.state !== 'failed' &&
    task.status !== 'accepted' &&
    !isAttemptCancelled(task) &&
    submission?.submissionNumber > (task.reviews.at(-1)?.submissionNumber ?? 0);
  if (!isTaskOpen(task) && !isSubmitting) {
    return task;
  }
  const draft = {
    ...task,
    status: 'draft',
    startedAt: task.startedAt ?? startedAt,
    attemptEndsAt: task.attemptEndsAt ?? getAttemptEnd(template, startedAt),
    anonymous,
    respondentName: respondentName || task.respondentName,
    label,
    subjectDepartmentId,
    answers: applyAnswerChanges(task.answers, changes),
    ...(cancelled && { cancelledAt: write.queuedAt, cancellationCause: 'author' }),
  };
  return isSubmitting ? applySubmission(draft, template, submission, user) : draft;
}

/**
 * Predicts the task after a review with `grades`, which maps item ids to points.
 *
 * @param {Task} task
 * @param {TemplateVersion} template
 */
export function applyGrades(task, template, grades) {
  if (Object.keys(grades).length === 0) {
    return task;
  }
  const answers = pairAnswers(template.items, task.answers).map(({ item, answer }) => ({
    ...answer,
    itemId: item.id,
    grade: grades[item.id] ?? answer.grade,
  }));
  const score = scoreForm(template.items, answers, template.passThreshold, FORM_TYPES[task.type]);
  return { ...task, ...score, answers, hasUnsavedGrades: true };
}
