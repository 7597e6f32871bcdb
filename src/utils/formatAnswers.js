import { EMPTY_ANSWER, getInvalidText, hasValidValue, isNotApplicable } from '../domain/answers';
import { getItemKind, MAX_RATING, parseIndexes } from '../domain/itemKinds';
import { formatTimestamp } from './formatDates';
import { formatCount, formatDecimal } from './formatNumbers';

/** @import { Answer, TemplateItem } from '../domain/types' */

export function formatQuantity(decimal, unit) {
  return `${formatDecimal(decimal)} ${unit}`.trim();
}

const VALUE_FORMATTERS = {
  yesNo: (item, { value }) => (value === 'yes' ? 'Yes' : 'No'),
  rating: (item, { value }) => `${value} of ${MAX_RATING}`,
  decimal: (item, { value }) => formatQuantity(value, item.unit),
  text: (item, { value }) => value.trim(),
  sum: (item, { value }) => formatQuantity(value, item.unit),
  option: (item, { value }) =>
    parseIndexes(value)
      .map(index => item.options[index])
      .join(', '),
  signature: () => 'Signed',
  photos: (item, { photoIds }) => formatCount(photoIds.length, 'photo'),
  instant: (item, { value }) => formatTimestamp(value),
};

/**
 * @param {TemplateItem} item
 * @param {Answer} answer
 */
export function formatAnswer(item, answer) {
  if (isNotApplicable(item, answer)) {
    return 'N/A';
  }
  if (!hasValidValue(item, answer)) {
    return getInvalidText(answer) || 'Not answered';
  }
  return VALUE_FORMATTERS[getItemKind(item).valueType](item, answer);
}

/** Returns null for an item without bounds. */
export function formatRange({ min, max, unit }) {
  if (min !== null && max !== null) {
    return `${formatDecimal(min)} to ${formatQuantity(max, unit)}`;
  }
  if (min !== null) {
    return `${formatQuantity(min, unit)} or more`;
  }
  return max === null ? null : `${formatQuantity(max, unit)} or less`;
}

/** @param {TemplateItem} item */
export function formatItemTitle(item, number) {
  return number ? `${number}. ${item.text}` : item.text;
}

export function formatSectionName(name) {
  return name || 'Items';
}

/** As in "is No" or "fails", for use after the name of the condition's `source` item. */
export function formatCondition({ values, failed }, source) {
  return failed
    ? 'fails'
    : `is ${values.map(value => formatAnswer(source, { ...EMPTY_ANSWER, value })).join(' or ')}`;
}

export function formatFinding({ item, answer }) {
  const separator = /[.:!?]$/.test(item.text) ? ' ' : ': ';
  return item.text + separator + formatAnswer(item, answer);
}
