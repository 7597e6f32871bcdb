import { FORM_TYPES } from '../../domain/formTypes';
import { computeScorePct, getPassThreshold } from '../../domain/scoring';
import { isScoreCurrent, isScoreProvisional } from '../../domain/tasks';
import { getEntryOutcome } from '../../domain/verdicts';
import { formatCount } from '../../utils/formatNumbers';

/** @import { Task, TemplateVersion } from '../../domain/types' */

function describeExamination(task, passMarkText) {
  if (task.isSubmissionPending) {
    return { title: 'Test submitted', explanation: 'Your result will come after the next sync.' };
  }
  if (task.passed === null) {
    return {
      title: 'Waiting to be graded',
      explanation: 'The result comes once a manager has accepted the test.',
    };
  }
  const cause = task.criticalFailure ? 'A critical question was missed.' : passMarkText;
  return task.passed
    ? { title: 'Test passed', explanation: passMarkText }
    : { title: 'Test failed', explanation: cause };
}

function explainLowScore(entries, passThreshold) {
  const isSkipped = entry =>
    getEntryOutcome(entry) === 'skipped' && entry.item.points > 0 && entry.earned !== null;
  const answeredPct = computeScorePct(entries.filter(entry => !isSkipped(entry)));
  const skippedText = formatCount(entries.filter(isSkipped).length, 'skipped item');
  return Number(answeredPct ?? 100) >= passThreshold
    ? ` It was missed because ${skippedText} earned no points.`
    : '';
}

/**
 * The result in words, as {title, explanation?}. `entries` come from scoreItems.
 *
 * @param {Task} task
 * @param {TemplateVersion} template
 */
export function describeVerdict(task, template, entries) {
  const { isExamination, collectsResponses, findingNoun } = FORM_TYPES[task.type];
  const passThreshold = getPassThreshold(template);
  const passMarkText = `The pass mark is ${passThreshold}%.`;
  const findingsText = formatCount(task.failedCount, findingNoun);
  if (!isScoreCurrent(task)) {
    return { title: task.submittedAt ? 'Being corrected' : 'Not submitted' };
  }
  if (isExamination) {
    return describeExamination(task, passMarkText);
  }
  if (task.criticalFailure) {
    return { title: 'Failed: critical item' };
  }
  if (isScoreProvisional(task)) {
    return {
      title: 'Waiting to be graded',
      explanation: `The score leaves out ${formatCount(task.ungradedCount, 'answer')} that a manager has yet to grade.`,
    };
  }
  if (task.passed === false) {
    return {
      title: 'Below pass mark',
      explanation: passMarkText + explainLowScore(entries, passThreshold),
    };
  }
  if (task.failedCount > 0) {
    return { title: task.passed ? `Passed, with ${findingsText}` : findingsText };
  }
  const unscoredTitle = collectsResponses ? 'Response recorded' : 'No findings';
  return { title: task.passed ? 'Passed' : unscoredTitle };
}
