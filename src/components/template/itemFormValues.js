// Converts between a template item and the values of the item sheet's form.
import { hasText } from '../../domain/answers';
import { getItemKind, usesItemField } from '../../domain/itemKinds';
import { canFailOnAnswer, clearUnusedFields } from '../../domain/items';
import { parseDecimal } from '../../domain/numbers';
import { DECIMAL_SEPARATOR, formatEditableDecimal } from '../../utils/formatNumbers';

export const BLANK_CHOICE = { text: '', isCorrect: false, previousIndex: null };
// The passingOption of a yes/no item that neither answer fails.
export const NEUTRAL_OPTION = -1;

export function parseBound(text) {
  return hasText(text)
    ? parseDecimal(text, { decimalSeparator: DECIMAL_SEPARATOR })
    : { value: null };
}

/** An item that is given a range asks for a comment when it fails, unless the user says otherwise. */
export function getDefaultEvidence(item, formType) {
  const rangeEvidence = getItemKind(item).isNumeric && formType.allowsEvidence ? 'comment' : 'none';
  return formType.itemDefaults.evidenceOnFail ?? rangeEvidence;
}

export function convertToFormValues(item, formType) {
  const { options, correctOption, correctOptions, neutral, ...fields } = item;
  const correctIndexes = correctOptions ?? [correctOption];
  const choices = options.map((text, index) => ({
    text,
    isCorrect: correctIndexes.includes(index),
    previousIndex: index,
  }));
  const passingOption = usesItemField(item, 'options') ? 0 : (correctOption ?? 0);
  return {
    ...fields,
    min: formatEditableDecimal(item.min),
    max: formatEditableDecimal(item.max),
    evidenceOnFail: canFailOnAnswer(item)
      ? item.evidenceOnFail
      : getDefaultEvidence(item, formType),
    passingOption: neutral ? NEUTRAL_OPTION : passingOption,
    choices: choices.length > 0 ? choices : [BLANK_CHOICE, BLANK_CHOICE],
  };
}

export function convertToItem({ passingOption, choices, ...values }) {
  const filledChoices = choices.filter(({ text }) => hasText(text));
  const correctIndexes = filledChoices.flatMap(({ isCorrect }, index) =>
    isCorrect ? [index] : [],
  );
  return clearUnusedFields({
    ...values,
    text: values.text.trim(),
    instructions: values.instructions.trim(),
    unit: values.unit.trim(),
    min: parseBound(values.min).value ?? null,
    max: parseBound(values.max).value ?? null,
    options: filledChoices.map(({ text }) => text.trim()),
    neutral: passingOption === NEUTRAL_OPTION,
    correctOption: usesItemField(values, 'options')
      ? (correctIndexes[0] ?? null)
      : Math.max(0, passingOption),
    correctOptions: correctIndexes.length > 0 ? correctIndexes : null,
  });
}

/** The current text of each of the item's stored options; undefined for one that was removed. */
export function listRenamedOptions(item, { choices }) {
  return item.options.map((_, index) =>
    choices.find(choice => choice.previousIndex === index)?.text.trim(),
  );
}
