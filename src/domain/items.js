import Big from 'big.js';

import { getItemKind, ITEM_KINDS, usesItemField } from './itemKinds';

/** @import { TemplateItem } from './types' */

export const BLANK_ITEM = Object.freeze({
  kind: 'yesno',
  text: '',
  points: 0,
  required: false,
  options: [],
  correctOption: null,
  correctOptions: null,
  neutral: false,
  terms: [],
  visibleIf: null,
  min: null,
  max: null,
  section: '',
  instructions: '',
  unit: '',
  totalled: null,
  allowNotApplicable: false,
  critical: false,
  evidenceOnFail: 'none',
});

const KIND_SPECIFIC_FIELDS = [
  ...new Set(Object.values(ITEM_KINDS).flatMap(kind => kind.itemFields)),
];

export function isEmptyRange(min, max) {
  return min !== null && max !== null && new Big(min).gt(max);
}

/**
 * Whether an answer can fail the item without a reviewer's grade.
 *
 * @param {TemplateItem} item
 */
export function canFailOnAnswer(item) {
  return !item.keyHidden && getItemKind(item).hasKey(item);
}

/**
 * An examination never offers N/A, even on an item that was published with it.
 *
 * @param {TemplateItem} item
 */
export function offersNotApplicable(item) {
  return item.allowNotApplicable && !item.keyHidden && !getItemKind(item).isCalculated;
}

/** @param {TemplateItem} item */
export function canHavePoints(item) {
  return getItemKind(item).canHavePoints && !(item.neutral && usesItemField(item, 'neutral'));
}

/**
 * Resets the fields that the item's kind does not use.
 *
 * @param {TemplateItem} item
 */
export function clearUnusedFields(item) {
  const unusedFields = KIND_SPECIFIC_FIELDS.filter(name => !usesItemField(item, name));
  return {
    ...item,
    ...Object.fromEntries(unusedFields.map(name => [name, BLANK_ITEM[name]])),
    ...(!canHavePoints(item) && { points: 0, critical: false }),
    evidenceOnFail: canFailOnAnswer(item) ? item.evidenceOnFail : 'none',
  };
}

/**
 * Resets the settings that the form type lacks, which remain if the type was changed.
 *
 * @param {TemplateItem} item
 */
export function clearForbiddenSettings(
  item,
  { allowsEvidence, allowsNotApplicable, isExamination },
) {
  return {
    ...item,
    visibleIf: isExamination ? null : item.visibleIf,
    evidenceOnFail: allowsEvidence ? item.evidenceOnFail : 'none',
    allowNotApplicable: allowsNotApplicable && item.allowNotApplicable,
  };
}

/**
 * The item as the person taking a test receives it.
 *
 * @param {TemplateItem} item
 */
export function hideAnswerKey(item) {
  return {
    ...item,
    correctOption: null,
    correctOptions: null,
    min: null,
    max: null,
    keyHidden: true,
  };
}
