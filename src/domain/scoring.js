// The server applies the same rules. Both test suites run the files in server/tests/cases/.
import Big from 'big.js';

import { getAnsweredItems, hasValidValue, isNotApplicable, pairAnswers } from './answers';
import { getItemKind } from './itemKinds';

/** @import { Answer, TemplateItem } from './types' */

const DEFAULT_PASS_THRESHOLD = 80;

export function getPassThreshold({ passThreshold }) {
  return passThreshold ?? DEFAULT_PASS_THRESHOLD;
}

/**
 * @param {TemplateItem} item
 * @param {Answer} answer
 */
export function isGradable(item, answer) {
  return getItemKind(item).isGraded && item.points > 0 && !isNotApplicable(item, answer);
}

/**
 * @param {TemplateItem} item
 * @param {Answer} answer
 * @returns {{earned: Big | null, failed: boolean}} null excludes the item from both sums
 */
export function scoreItem(item, answer) {
  if (isGradable(item, answer) && answer.grade !== null) {
    return { earned: new Big(answer.grade), failed: answer.grade === 0 };
  }
  if (item.keyHidden) {
    // Only the server can score it, and it does so on submission.
    return {
      earned: answer.earned === null ? null : new Big(answer.earned),
      failed: answer.failed,
    };
  }
  const { isGraded, needsKeyToScore, hasKey, scoreValue } = getItemKind(item);
  if (isGraded || (needsKeyToScore && !hasKey(item)) || isNotApplicable(item, answer)) {
    return { earned: null, failed: false };
  }
  if (!hasValidValue(item, answer)) {
    return { earned: new Big(0), failed: false };
  }
  const { fraction, failed } = scoreValue(item, answer.value);
  return { earned: fraction.times(item.points), failed };
}

/**
 * In an examination, a missing answer fails like a wrong one, so skipping gains nothing.
 *
 * @param {TemplateItem[]} items
 * @param {Answer[]} answers
 * @returns {{item, answer, earned, failed}[]} one entry per item
 */
export function scoreItems(items, answers, { isExamination = false } = {}) {
  return pairAnswers(items, answers).map(({ item, answer }) => {
    const { earned, failed } = scoreItem(item, answer);
    const isSkipped = earned !== null && earned.eq(0) && !hasValidValue(item, answer);
    return { item, answer, earned, failed: failed || (isExamination && isSkipped) };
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
  const answeredItems = getAnsweredItems(items, answers);
  return {
    answeredCount: answeredItems.length,
    runningScorePct: computeScorePct(scoreItems(answeredItems, answers)),
  };
}
