import Big from 'big.js';

export const BLANK_ITEM = Object.freeze({
  kind: 'yesno',
  text: '',
  points: 0,
  required: false,
  options: [],
  correctOption: null,
  min: null,
  max: null,
  section: '',
  instructions: '',
  unit: '',
  allowNotApplicable: false,
  critical: false,
  evidenceOnFail: 'none',
});

export function isNumericKind(kind) {
  return kind === 'number' || kind === 'money';
}

export function isEmptyRange(min, max) {
  return min !== null && max !== null && new Big(min).gt(max);
}

/** Whether an answer can fail the item without a reviewer's grade. */
export function canFailOnAnswer(item) {
  if (item.keyHidden) {
    return false;
  }
  if (isNumericKind(item.kind)) {
    return Boolean(item.min || item.max);
  }
  if (item.kind === 'choice') {
    return item.correctOption !== null;
  }
  return item.kind === 'yesno' || item.kind === 'score5';
}

/** Resets the fields that the item's kind does not use. */
export function clearUnusedFields(item) {
  const hasCorrectOption = item.kind === 'choice' || item.kind === 'yesno';
  return {
    ...item,
    options: item.kind === 'choice' ? item.options : [],
    correctOption: hasCorrectOption ? item.correctOption : null,
    evidenceOnFail: canFailOnAnswer(item) ? item.evidenceOnFail : 'none',
    ...(!isNumericKind(item.kind) && { min: null, max: null, unit: '' }),
  };
}

/** The item as the person taking a test receives it. */
export function hideAnswerKey(item) {
  return { ...item, correctOption: null, min: null, max: null, keyHidden: true };
}
