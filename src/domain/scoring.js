// The server applies the same rules. Both test suites run server/tests/scoring_cases.json.
import Big from 'big.js';

import { getAnsweredItems, hasValidValue, isNotApplicable, pairAnswers } from './answers';

const DEFAULT_PASS_THRESHOLD = 80;
export const MAX_RATING = 5;
export const GRADED_KINDS = ['text', 'photo', 'datetime'];
const MAX_FAILING_RATING = 2;

export function getPassThreshold({ passThreshold }) {
  return passThreshold ?? DEFAULT_PASS_THRESHOLD;
}

export function isGradable(item, answer) {
  return GRADED_KINDS.includes(item.kind) && item.points > 0 && !isNotApplicable(item, answer);
}

function isCorrect(item, value) {
  if (item.kind === 'yesno') {
    return value === (item.correctOption === 1 ? 'no' : 'yes');
  }
  if (item.kind === 'choice') {
    return Number(value) === item.correctOption;
  }
  const number = new Big(value);
  return (item.min === null || number.gte(item.min)) && (item.max === null || number.lte(item.max));
}

/** @returns {{earned: Big | null, failed: boolean}} null excludes the item from both sums */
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
  const isUnscoredChoice = item.kind === 'choice' && item.correctOption === null;
  if (isNotApplicable(item, answer) || GRADED_KINDS.includes(item.kind) || isUnscoredChoice) {
    return { earned: null, failed: false };
  }
  if (!hasValidValue(item, answer)) {
    return { earned: new Big(0), failed: false };
  }
  if (item.kind === 'score5') {
    const rating = Number(answer.value);
    const earned = new Big(item.points).times(rating).div(MAX_RATING);
    return { earned, failed: rating <= MAX_FAILING_RATING };
  }
  const failed = !isCorrect(item, answer.value);
  return { earned: new Big(failed ? 0 : item.points), failed };
}

/**
 * In an examination, a missing answer fails like a wrong one, so skipping gains nothing.
 *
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

/** The running score covers the answered items only. */
export function computeProgress(items, answers) {
  const answeredItems = getAnsweredItems(items, answers);
  return {
    answeredCount: answeredItems.length,
    runningScorePct: computeScorePct(scoreItems(answeredItems, answers)),
  };
}
