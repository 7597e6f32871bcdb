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

const POINT_SOURCE = '-?\\d{1,4}(?:\\.\\d{1,2})?[ ,]-?\\d{1,4}(?:\\.\\d{1,2})?';
const SIGNATURE_PATTERN = new RegExp(`^M ?${POINT_SOURCE}(?: ?[ML] ?${POINT_SOURCE})+$`);

/** The value of a multichoice answer: ascending option indexes, as in "0,2". */
export function formatIndexes(indexes) {
  return [...new Set(indexes)].sort((first, second) => first - second).join();
}

export function parseIndexes(value) {
  return value ? value.split(',').map(Number) : [];
}

function listOptionValues(item) {
  return item.options.map((_, index) => String(index));
}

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
  // The values that a follow-up's condition can name.
  listValues: () => [],
  canHavePoints: true,
  // A calculation can use it as a term.
  isNumeric: false,
  // Its value is the sum of its terms, and nobody answers it.
  isCalculated: false,
  allowsSeveralOptions: false,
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
  itemFields: ['min', 'max', 'unit', 'totalled'],
  hasNarrowControl: true,
  isTyped: true,
  isNumeric: true,
};

export const ITEM_KINDS = {
  yesno: {
    ...BASE_KIND,
    label: 'Yes / No',
    icon: 'check-circle-outline',
    valueType: 'yesNo',
    isValidValue: (item, value) => YES_NO_VALUES.includes(value),
    scoreValue: (item, value) => convertToOutcome(value === YES_NO_VALUES[item.correctOption ?? 0]),
    hasKey: item => !item.neutral,
    needsKeyToScore: true,
    listValues: () => YES_NO_VALUES,
    itemFields: ['correctOption', 'neutral'],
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
    listValues: () => ['1', '2', '3', '4', '5'],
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
    isValidValue: (item, value) => listOptionValues(item).includes(value),
    listValues: listOptionValues,
    scoreValue: (item, value) => convertToOutcome(Number(value) === item.correctOption),
    hasKey: item => item.correctOption !== null,
    needsKeyToScore: true,
    itemFields: ['options', 'correctOption'],
    hasLongValue: true,
  },
  multichoice: {
    ...BASE_KIND,
    label: 'Several',
    icon: 'checkbox-multiple-marked-outline',
    valueType: 'option',
    isValidValue: (item, value) =>
      value !== '' &&
      value === formatIndexes(parseIndexes(value).filter(index => index in item.options)),
    listValues: listOptionValues,
    scoreValue: (item, value) => convertToOutcome(value === formatIndexes(item.correctOptions)),
    hasKey: item => item.correctOptions?.length > 0,
    needsKeyToScore: true,
    itemFields: ['options', 'correctOptions'],
    hasLongValue: true,
    allowsSeveralOptions: true,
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
  signature: {
    ...BASE_KIND,
    label: 'Signature',
    icon: 'draw',
    valueType: 'signature',
    isValidValue: (item, value) => SIGNATURE_PATTERN.test(value),
    isGraded: true,
    canHavePoints: false,
  },
  calculation: {
    ...DECIMAL_KIND,
    label: 'Sum',
    icon: 'calculator-variant-outline',
    valueType: 'sum',
    isValidValue: (item, value) => /^-?\d+(\.\d+)?$/.test(value),
    itemFields: [...DECIMAL_KIND.itemFields, 'terms'],
    isCalculated: true,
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
