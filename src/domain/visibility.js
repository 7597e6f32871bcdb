// Evaluates conditions and calculations. Both refer only to earlier items.
import Big from 'big.js';

import { hasValidValue, isNotApplicable, pairAnswers } from './answers';
import { getItemKind } from './itemKinds';
import { scoreItem } from './itemScoring';

/** @import { Answer, TemplateItem } from './types' */

const LETTERS = 'abcdefghijklmnopqrstuvwxyz';

function isConditionMet({ itemId, values, failed }, pairs) {
  const { item, answer } = pairs.get(itemId) ?? {};
  if (!item || isNotApplicable(item, answer) || !hasValidValue(item, answer)) {
    return false;
  }
  return failed
    ? scoreItem(item, answer).failed
    : answer.value.split(',').some(value => values.includes(value));
}

/** Returns null while a visible term lacks a value and is required or is itself a calculation. */
function computeSum(terms, pairs) {
  let total = new Big(0);
  let decimalCount = 0;
  for (const { itemId, sign } of terms) {
    const { item, answer } = pairs.get(itemId) ?? {};
    const isApplicable = item && !isNotApplicable(item, answer);
    if (isApplicable && hasValidValue(item, answer)) {
      total = total.plus(new Big(answer.value).times(sign));
      decimalCount = Math.max(decimalCount, answer.value.split('.')[1]?.length ?? 0);
    } else if (isApplicable && (item.required || getItemKind(item).isCalculated)) {
      return null;
    }
  }
  return total.toFixed(decimalCount);
}

/**
 * Pairs each visible item with its answer and its number. A calculation's answer holds its current
 * value. Follow-ups are lettered, as in "7a", so that showing one renumbers no other question.
 *
 * @param {TemplateItem[]} items
 * @param {Answer[]} answers
 * @returns {{item: TemplateItem, answer: Answer, number: string}[]}
 */
export function pairVisibleAnswers(items, answers) {
  const pairs = new Map();
  let questionCount = 0;
  let followUpCount = 0;
  for (const { item, answer } of pairAnswers(items, answers)) {
    if (!item.visibleIf || isConditionMet(item.visibleIf, pairs)) {
      questionCount += item.visibleIf ? 0 : 1;
      followUpCount = item.visibleIf ? followUpCount + 1 : 0;
      const letters = LETTERS.at((followUpCount - 1) % 26).repeat(Math.ceil(followUpCount / 26));
      pairs.set(item.id, {
        item,
        answer: getItemKind(item).isCalculated
          ? { ...answer, value: computeSum(item.terms, pairs), notApplicable: false }
          : answer,
        number: `${questionCount}${letters}`,
      });
    }
  }
  return [...pairs.values()];
}

/**
 * @param {TemplateItem[]} items
 * @param {Answer[]} answers
 */
export function listVisibleItems(items, answers) {
  return pairVisibleAnswers(items, answers).map(({ item }) => item);
}
