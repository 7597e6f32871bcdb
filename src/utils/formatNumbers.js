// Decimals arrive as strings and are formatted as strings, so that no digit passes through a float.
const SAMPLE_SEPARATORS = (1234567.5).toLocaleString().match(/[.,'’\s]/g) ?? ['.'];
const GROUP_SEPARATOR = SAMPLE_SEPARATORS.length > 1 ? SAMPLE_SEPARATORS[0] : '';

export const DECIMAL_SEPARATOR = SAMPLE_SEPARATORS.at(-1);
export const NULL_VALUE_TEXT = '—';

export function formatDecimal(decimal) {
  if (decimal === null) {
    return NULL_VALUE_TEXT;
  }
  const [integerPart, ...decimalParts] = decimal.replace('-', '−').split('.');
  const groupedInteger = integerPart.replace(/\d(?=(\d{3})+$)/g, `$&${GROUP_SEPARATOR}`);
  return [groupedInteger, ...decimalParts].join(DECIMAL_SEPARATOR);
}

export function formatEditableDecimal(decimal) {
  return decimal?.replace('.', DECIMAL_SEPARATOR) ?? '';
}

export function formatPercent(decimal) {
  return decimal === null ? NULL_VALUE_TEXT : `${formatDecimal(decimal)}%`;
}

export function formatCount(count, singular, plural = `${singular}s`) {
  return `${formatDecimal(String(count))} ${count === 1 ? singular : plural}`;
}

export function formatPeopleCount(count) {
  return formatCount(count, 'person', 'people');
}
