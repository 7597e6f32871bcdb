import Big from 'big.js';

import limits from './limits.json';

const { MAX_INTEGER_DIGITS, MAX_NUMBER_DECIMALS, MONEY_DECIMALS } = limits;
const INTEGER_SOURCE = `-?\\d{1,${MAX_INTEGER_DIGITS}}`;
const TYPED_PATTERN = /^([-+−]?)(\d*)(?:([.,])(\d*))?$/;
const THOUSANDS_GROUP_PATTERN = /^\D?[1-9]\d{0,2}[.,]\d{3}$/;
const GROUPED_PATTERN = /^[-+−]?\d[\d.,'’\s]+$/;

export const NUMBER_PATTERN = new RegExp(`^${INTEGER_SOURCE}(\\.\\d{1,${MAX_NUMBER_DECIMALS}})?$`);
export const MONEY_PATTERN = new RegExp(`^${INTEGER_SOURCE}\\.\\d{${MONEY_DECIMALS}}$`);

/**
 * Parses typed text strictly. Either "." or "," is the decimal separator, except that text such as
 * "1,234" could be a thousands group and must use `decimalSeparator`, the phone's own.
 *
 * @returns {{value: string} | {error: string}} the canonical decimal string, or an error code
 */
export function parseDecimal(text, { decimalSeparator, isMoney = false }) {
  const trimmedText = text.trim();
  const match = TYPED_PATTERN.exec(trimmedText);
  if (!match || !/\d/.test(trimmedText)) {
    return { error: GROUPED_PATTERN.test(trimmedText) ? 'group_separator' : 'not_a_number' };
  }
  const [, sign, integerDigits, separator, decimalDigits = ''] = match;
  if (THOUSANDS_GROUP_PATTERN.test(trimmedText) && separator !== decimalSeparator) {
    return { error: 'ambiguous_separator' };
  }
  if (decimalDigits.length > (isMoney ? MONEY_DECIMALS : MAX_NUMBER_DECIMALS)) {
    return { error: isMoney ? 'too_many_money_decimals' : 'too_many_decimals' };
  }
  if (integerDigits.replace(/^0+/, '').length > MAX_INTEGER_DIGITS) {
    return { error: 'too_many_digits' };
  }
  const magnitude = new Big(`0${integerDigits}.${decimalDigits}0`);
  const number = sign === '' || sign === '+' ? magnitude : magnitude.neg();
  return { value: number.toFixed(isMoney ? MONEY_DECIMALS : decimalDigits.length) };
}

/** Converts typed text to an answer's fields: the canonical value if it parses, otherwise the text. */
export function convertToAnswerFields(text, options) {
  const { value = null } = parseDecimal(text, options);
  return { value, unparsedText: value === null ? text.trim() || null : null };
}
