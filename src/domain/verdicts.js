import { hasValidValue, isNotApplicable } from './answers';
import { canFailOnAnswer } from './items';
import { isScoreProvisional } from './tasks';

/** @import { Task } from './types' */

/**
 * Green needs a pass with no failed item; a pass with findings is amber.
 *
 * @param {Task} task
 */
export function getVerdictColor(task) {
  if (task.passed === false || task.hasCriticalSnapshot) {
    return 'error';
  }
  if (task.failedCount > 0 || task.answersDiffer) {
    return 'warning';
  }
  return isScoreProvisional(task) ? 'primary' : 'success';
}

/**
 * The Review queue lists these first, and never accepts them in bulk.
 *
 * @param {Task} task
 */
export function hasProblems(task) {
  return (
    getVerdictColor(task) !== 'success' ||
    task.wasReturned ||
    task.receivedAfterLimit ||
    task.outsideWindow
  );
}

/**
 * Classifies one of scoreItems' entries. "recorded" is an answer that neither passes nor fails.
 *
 * @returns {'failed' | 'notApplicable' | 'skipped' | 'passed' | 'recorded'}
 */
export function getEntryOutcome({ item, answer, earned, failed }) {
  if (failed) {
    return 'failed';
  }
  if (isNotApplicable(item, answer)) {
    return 'notApplicable';
  }
  if (!hasValidValue(item, answer)) {
    return 'skipped';
  }
  return earned !== null && (item.points > 0 || canFailOnAnswer(item)) ? 'passed' : 'recorded';
}
