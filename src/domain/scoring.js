// The server applies the same rules. Both test suites run the files in server/tests/cases/.
import Big from 'big.js';

import { hasValidValue, isAnswered } from './answers';
import { isGradable, scoreItem } from './itemScoring';
import { pairVisibleAnswers } from './visibility';

/** @import { Answer, TemplateItem } from './types' */

const DEFAULT_PASS_THRESHOLD = 80;

export function getPassThreshold({ passThreshold }) {
  return passThreshold ?? DEFAULT_PASS_THRESHOLD;
}

/**
 * In an examination, a missing answer fails like a wrong one, so skipping gains nothing.
 *
 * @param {TemplateItem[]} items
 * @param {Answer[]} answers
 * @returns {{item, answer, number, earned, failed}[]} one entry per visible item
 */
export function scoreItems(items, answers, { isExamination = false } = {}) {
  return pairVisibleAnswers(items, answers).map(({ item, answer, number }) => {
    const { earned, failed } = scoreItem(item, answer);
    const isSkipped = earned !== null && earned.eq(0) && !hasValidValue(item, answer);
    return { item, answer, number, earned, failed: failed || (isExamination && isSkipped) };
  });
}

export function computeScorePct(entries) {
  const scoredEntries = entries.filter(({ earned }) => earned !== null);
  const possiblePoints = scoredEntries.reduce((sum, { item }) => sum + item.points, 0);
  if (possiblePoints === 0) {
    return null;
  }
  const earnedPoints = scoredEntries.reduce((sum, { earned }) => sum.plus(earned), new Big(0));
  return earnedPoints.times(100).div(possiblePoints).toFixed(1, Big.roundHalfUp);
}

/**
 * @param {TemplateItem[]} items
 * @param {Answer[]} answers
 */
export function scoreForm(items, answers, passThreshold, { isExamination = false } = {}) {
  const entries = scoreItems(items, answers, { isExamination });
  const scorePct = computeScorePct(entries);
  const failedEntries = entries.filter(({ failed }) => failed);
  const criticalFailure = failedEntries.some(({ item }) => item.critical);
  const threshold = getPassThreshold({ passThreshold });
  const meetsThreshold = scorePct === null ? null : Number(scorePct) >= threshold;
  const passed = criticalFailure ? false : meetsThreshold;
  const ungradedCount = entries.filter(
    ({ item, answer, earned }) => earned === null && isGradable(item, answer),
  ).length;
  return {
    scorePct,
    passed: isExamination && ungradedCount > 0 ? null : passed,
    criticalFailure,
    failedCount: failedEntries.length,
    ungradedCount,
  };
}

/**
 * The running score covers the answered items only.
 *
 * @param {TemplateItem[]} items
 * @param {Answer[]} answers
 */
export function computeProgress(items, answers) {
  const entries = scoreItems(items, answers);
  const answeredEntries = entries.filter(({ item, answer }) => isAnswered(item, answer));
  return {
    itemCount: entries.length,
    answeredCount: answeredEntries.length,
    runningScorePct: computeScorePct(answeredEntries),
  };
}
