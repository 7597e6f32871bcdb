// Converts between a template item and the values of the item sheet's form.
import { hasText } from '../../domain/answers';
import { usesItemField } from '../../domain/itemKinds';
import { clearUnusedFields } from '../../domain/items';
import { parseDecimal } from '../../domain/numbers';
import { DECIMAL_SEPARATOR, formatEditableDecimal } from '../../utils/formatNumbers';

export const BLANK_CHOICE = { text: '', isCorrect: false };

export function parseBound(text) {
  return hasText(text)
    ? parseDecimal(text, { decimalSeparator: DECIMAL_SEPARATOR })
    : { value: null };
}

export function convertToFormValues({ options, correctOption, ...item }) {
  const choices = options.map((text, index) => ({ text, isCorrect: index === correctOption }));
  return {
    ...item,
    min: formatEditableDecimal(item.min),
    max: formatEditableDecimal(item.max),
    passingOption: usesItemField(item, 'options') ? 0 : (correctOption ?? 0),
    choices: choices.length > 0 ? choices : [BLANK_CHOICE, BLANK_CHOICE],
  };
}

export function convertToItem({ passingOption, choices, ...values }) {
  const filledChoices = choices.filter(({ text }) => hasText(text));
  const correctIndex = filledChoices.findIndex(({ isCorrect }) => isCorrect);
  const correctChoice = correctIndex === -1 ? null : correctIndex;
  return clearUnusedFields({
    ...values,
    text: values.text.trim(),
    instructions: values.instructions.trim(),
    unit: values.unit.trim(),
    min: parseBound(values.min).value ?? null,
    max: parseBound(values.max).value ?? null,
    options: filledChoices.map(({ text }) => text.trim()),
    correctOption: usesItemField(values, 'options') ? correctChoice : passingOption,
  });
}
