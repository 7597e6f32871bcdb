import Big from 'big.js';

import { hasValidValue, isNotApplicable } from './answers';
import { getItemKind } from './itemKinds';

/** @import { Answer, TemplateItem } from './types' */

/**
 * @param {TemplateItem} item
 * @param {Answer} answer
 */
export function isGradable(item, answer) {
  const hasPoints = getItemKind(item).isGraded && item.points > 0 && !isNotApplicable(item, answer);
  return hasPoints && (answer.grade !== null || hasValidValue(item, answer));
}

/**
 * @param {TemplateItem} item
 * @param {Answer} answer
 * @returns {{earned: Big | null, failed: boolean}} null excludes the item from both sums
 */
export function scoreItem(item, answer) {
  if (answer.grade !== null && isGradable(item, answer)) {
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
  const isUnscored = isGraded ? item.points === 0 : needsKeyToScore && !hasKey(item);
  if (isUnscored || isNotApplicable(item, answer) || isGradable(item, answer)) {
    return { earned: null, failed: false };
  }
  if (!hasValidValue(item, answer)) {
    return { earned: new Big(0), failed: false };
  }
  const { fraction, failed } = scoreValue(item, answer.value);
  return { earned: fraction.times(item.points), failed };
}
