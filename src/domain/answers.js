import { getItemKind } from './itemKinds';

/** @import { Answer, TemplateItem } from './types' */

export const EMPTY_ANSWER = Object.freeze({
  value: null,
  unparsedText: null,
  notApplicable: false,
  comment: null,
  photoIds: [],
  grade: null,
  earned: null,
  answered: false,
  failed: false,
  changedAt: {},
  givenBy: null,
  commentedBy: null,
  conflicts: [],
});

export const ANSWER_FIELD_NAMES = ['value', 'unparsedText', 'notApplicable', 'comment', 'photoIds'];

export function hasText(text) {
  return Boolean(text?.trim());
}

/**
 * @param {TemplateItem} item
 * @param {Answer} answer
 */
export function hasValidValue(item, answer) {
  const { isAnsweredByPhotos, isValidValue } = getItemKind(item);
  return isAnsweredByPhotos ? answer.photoIds.length > 0 : isValidValue(item, answer.value ?? '');
}

/**
 * The text of an answer that has no valid value.
 *
 * @param {Answer} answer
 */
export function getInvalidText(answer) {
  return (answer.unparsedText ?? answer.value ?? '').trim();
}

/**
 * @param {TemplateItem} item
 * @param {Answer} answer
 */
export function isNotApplicable(item, answer) {
  return item.allowNotApplicable && answer.notApplicable;
}

/**
 * @param {TemplateItem} item
 * @param {Answer} answer
 */
export function isAnswered(item, answer) {
  return isNotApplicable(item, answer) || hasValidValue(item, answer);
}

/** @param {Answer[]} answers */
export function indexAnswers(answers) {
  return new Map(answers.map(answer => [answer.itemId, answer]));
}

/**
 * Pairs each item with its answer, or with an empty one.
 *
 * @param {TemplateItem[]} items
 * @param {Answer[]} answers
 */
export function pairAnswers(items, answers) {
  const answersByItemId = indexAnswers(answers);
  return items.map(item => ({ item, answer: answersByItemId.get(item.id) ?? EMPTY_ANSWER }));
}
