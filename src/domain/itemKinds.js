// Everything that differs between item kinds. The server's table is tickwell/forms/item_kinds.py.
import Big from 'big.js';
import { isValid, parseISO } from 'date-fns';

import { MONEY_PATTERN, NUMBER_PATTERN } from './numbers';

/** @import { TemplateItem } from './types' */

export const MAX_RATING = 5;
const MAX_FAILING_RATING = 2;
// In the order of correctOption.
const YES_NO_VALUES = ['yes', 'no'];
const INSTANT_PATTERN = /^\d{4}(-\d{2}){2}T([01]\d|2[0-3])(:[0-5]\d){2}(\.\d{1,6})?Z$/;

function convertToOutcome(isCorrect) {
  return { fraction: new Big(isCorrect ? 1 : 0), failed: !isCorrect };
}

function isInRange({ min, max }, number) {
  return (min === null || number.gte(min)) && (max === null || number.lte(max));
}

const BASE_KIND = {
  // Selects the answer's control, its text and the editor's fields. Kinds can share one.
  valueType: null,
  /** @type {(item: TemplateItem, value: string) => boolean} */
  isValidValue: () => false,
  /** @type {null | ((item: TemplateItem, value: string) => {fraction: Big, failed: boolean})} */
  scoreValue: null,
  // Only a reviewer's grade scores it.
  isGraded: false,
  // Whether the item says which values fail.
  hasKey: () => false,
  // Without a key it is left out of the score; otherwise any valid value earns the points.
  needsKeyToScore: false,
  // The optional fields of an item that it uses.
  itemFields: [],
  isAnsweredByPhotos: false,
  // Its control offers N/A beside the other answers.
  hasNotApplicableOption: false,
  // Its answer can take several lines.
  hasLongValue: false,
  // Its control leaves room for the comment and photo buttons on its line.
  hasNarrowControl: false,
  // It is answered on the keyboard.
  isTyped: false,
  isMoney: false,
};

const DECIMAL_KIND = {
  ...BASE_KIND,
  valueType: 'decimal',
  scoreValue: (item, value) => convertToOutcome(isInRange(item, new Big(value))),
  hasKey: item => item.min !== null || item.max !== null,
  itemFields: ['min', 'max', 'unit'],
  hasNarrowControl: true,
  isTyped: true,
};

export const ITEM_KINDS = {
  yesno: {
    ...BASE_KIND,
    label: 'Yes / No',
    icon: 'check-circle-outline',
    valueType: 'yesNo',
    isValidValue: (item, value) => YES_NO_VALUES.includes(value),
    scoreValue: (item, value) => convertToOutcome(value === YES_NO_VALUES[item.correctOption ?? 0]),
    hasKey: () => true,
    itemFields: ['correctOption'],
    hasNotApplicableOption: true,
    hasNarrowControl: true,
  },
  score5: {
    ...BASE_KIND,
    label: 'Rating',
    icon: 'star-outline',
    valueType: 'rating',
    isValidValue: (item, value) => /^[1-5]$/.test(value),
    scoreValue: (item, value) => ({
      fraction: new Big(value).div(MAX_RATING),
      failed: Number(value) <= MAX_FAILING_RATING,
    }),
    hasKey: () => true,
  },
  number: {
    ...DECIMAL_KIND,
    label: 'Number',
    icon: 'numeric',
    isValidValue: (item, value) => NUMBER_PATTERN.test(value),
  },
  money: {
    ...DECIMAL_KIND,
    label: 'Money',
    icon: 'cash',
    isValidValue: (item, value) => MONEY_PATTERN.test(value),
    isMoney: true,
  },
  text: {
    ...BASE_KIND,
    label: 'Text',
    icon: 'text',
    valueType: 'text',
    isValidValue: (item, value) => value.trim() !== '',
    isGraded: true,
    hasLongValue: true,
    isTyped: true,
  },
  choice: {
    ...BASE_KIND,
    label: 'Choice',
    icon: 'radiobox-marked',
    valueType: 'option',
    isValidValue: (item, value) => item.options.some((_, index) => String(index) === value),
    scoreValue: (item, value) => convertToOutcome(Number(value) === item.correctOption),
    hasKey: item => item.correctOption !== null,
    needsKeyToScore: true,
    itemFields: ['options', 'correctOption'],
    hasLongValue: true,
  },
  photo: {
    ...BASE_KIND,
    label: 'Photo',
    icon: 'camera-outline',
    valueType: 'photos',
    isGraded: true,
    isAnsweredByPhotos: true,
    hasNarrowControl: true,
  },
  datetime: {
    ...BASE_KIND,
    label: 'Date',
    icon: 'calendar-clock-outline',
    valueType: 'instant',
    isValidValue: (item, value) => INSTANT_PATTERN.test(value) && isValid(parseISO(value)),
    isGraded: true,
  },
};

/** @param {TemplateItem} item */
export function getItemKind(item) {
  return ITEM_KINDS[item.kind];
}

/** @param {TemplateItem} item */
export function usesItemField(item, fieldName) {
  return getItemKind(item).itemFields.includes(fieldName);
}
