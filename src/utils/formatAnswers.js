import { hasValidValue, isNotApplicable } from '../domain/answers';
import { MAX_RATING } from '../domain/scoring';
import { formatCalendarDate, formatClockTime } from './formatDates';
import { formatCount, formatDecimal } from './formatNumbers';

export function formatQuantity(decimal, unit) {
  return `${formatDecimal(decimal)} ${unit}`.trim();
}

const VALUE_FORMATTERS = {
  yesno: (item, { value }) => (value === 'yes' ? 'Yes' : 'No'),
  score5: (item, { value }) => `${value} of ${MAX_RATING}`,
  number: (item, { value }) => formatQuantity(value, item.unit),
  money: (item, { value }) => formatQuantity(value, item.unit),
  text: (item, { value }) => value.trim(),
  choice: (item, { value }) => item.options[value],
  photo: (item, { photoIds }) => formatCount(photoIds.length, 'photo'),
  datetime: (item, { value }) => `${formatCalendarDate(value)}, ${formatClockTime(value)}`,
};

export function formatAnswer(item, answer) {
  if (isNotApplicable(item, answer)) {
    return 'N/A';
  }
  if (!hasValidValue(item, answer)) {
    return answer.value?.trim() || 'Not answered';
  }
  return VALUE_FORMATTERS[item.kind](item, answer);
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

export function formatItemTitle(item) {
  return `${item.order + 1}. ${item.text}`;
}

export function formatSectionName(name) {
  return name || 'Items';
}
