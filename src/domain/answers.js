import { isValid, parseISO } from 'date-fns';

import { MONEY_PATTERN, NUMBER_PATTERN } from './numbers';

const INSTANT_PATTERN = /^\d{4}(-\d{2}){2}T([01]\d|2[0-3])(:[0-5]\d){2}(\.\d{1,6})?Z$/;

export const EMPTY_ANSWER = Object.freeze({
  value: null,
  notApplicable: false,
  comment: null,
  photoIds: [],
  grade: null,
  earned: null,
  answered: false,
  failed: false,
  changedAt: {},
});

export function hasText(text) {
  return Boolean(text?.trim());
}

const VALUE_VALIDATORS = {
  yesno: value => value === 'yes' || value === 'no',
  score5: value => /^[1-5]$/.test(value),
  number: value => NUMBER_PATTERN.test(value),
  money: value => MONEY_PATTERN.test(value),
  text: value => hasText(value),
  choice: (value, item) => item.options.some((_, index) => String(index) === value),
  datetime: value => INSTANT_PATTERN.test(value) && isValid(parseISO(value)),
};

export function hasValidValue(item, answer) {
  if (item.kind === 'photo') {
    return answer.photoIds.length > 0;
  }
  return VALUE_VALIDATORS[item.kind](answer.value ?? '', item);
}

export function isNotApplicable(item, answer) {
  return item.allowNotApplicable && answer.notApplicable;
}

export function isAnswered(item, answer) {
  return isNotApplicable(item, answer) || hasValidValue(item, answer);
}

export function indexAnswers(answers) {
  return new Map(answers.map(answer => [answer.itemId, answer]));
}

/** Pairs each item with its answer, or with an empty one. */
export function pairAnswers(items, answers) {
  const answersByItemId = indexAnswers(answers);
  return items.map(item => ({ item, answer: answersByItemId.get(item.id) ?? EMPTY_ANSWER }));
}

export function getAnsweredItems(items, answers) {
  return pairAnswers(items, answers)
    .filter(({ item, answer }) => isAnswered(item, answer))
    .map(({ item }) => item);
}
