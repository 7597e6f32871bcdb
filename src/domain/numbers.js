import Big from 'big.js';

import limits from './limits.json';

const { MAX_INTEGER_DIGITS, MAX_NUMBER_DECIMALS, MONEY_DECIMALS } = limits;
const INTEGER_SOURCE = `-?\\d{1,${MAX_INTEGER_DIGITS}}`;
const TYPED_PATTERN = /^([-+]?)(\d*)(?:([.,])(\d*))?$/;
const THOUSANDS_GROUP_PATTERN = /^\D?[1-9]\d{0,2}[.,]\d{3}$/;
const GROUPED_PATTERN = /^[-+]?\d[\d.,'’٬\s]+$/;
const INVISIBLE_MARK_PATTERN = /[\u061C\u200B-\u200F\u202A-\u202E\u2066-\u2069]/g;
const DASH_PATTERN = /[\u2010-\u2015\u2212\uFE63\uFF0D]/g;
// The digit zero of each script that phones print numbers in, from Arabic-Indic to full-width.
const ZERO_CODE_POINTS = [
  0x660, 0x6f0, 0x7c0, 0x966, 0x9e6, 0xa66, 0xae6, 0xb66, 0xbe6, 0xc66, 0xce6, 0xd66, 0xe50, 0xed0,
  0xf20, 0x1040, 0x17e0, 0x1810, 0x1c50, 0xff10,
];

export const NUMBER_PATTERN = new RegExp(`^${INTEGER_SOURCE}(\\.\\d{1,${MAX_NUMBER_DECIMALS}})?$`);
export const MONEY_PATTERN = new RegExp(`^${INTEGER_SOURCE}\\.\\d{${MONEY_DECIMALS}}$`);

function convertToAsciiDigit(character) {
  const codePoint = character.codePointAt(0);
  const zero = ZERO_CODE_POINTS.find(start => codePoint >= start && codePoint < start + 10);
  return zero ? String(codePoint - zero) : character;
}

/** Rewrites the digits, signs and separators of any keyboard in ASCII, without direction marks. */
export function normaliseNumberText(text, decimalSeparator = '.') {
  const symbols = { '٫': decimalSeparator, '．': '.', '，': ',', '＋': '+' };
  return text
    .replace(INVISIBLE_MARK_PATTERN, '')
    .replace(DASH_PATTERN, '-')
    .replace(/[^ -~]/g, character => symbols[character] ?? convertToAsciiDigit(character))
    .trim();
}

/**
 * Parses typed text strictly. Either "." or "," is the decimal separator, except that text such as
 * "1,234" could be a thousands group and must use `decimalSeparator`, the phone's own.
 *
 * @returns {{value: string} | {error: string}} the canonical decimal string, or an error code
 */
export function parseDecimal(text, { decimalSeparator, isMoney = false }) {
  const asciiText = normaliseNumberText(text, decimalSeparator);
  const match = TYPED_PATTERN.exec(asciiText);
  if (!match || !/\d/.test(asciiText)) {
    return { error: GROUPED_PATTERN.test(asciiText) ? 'group_separator' : 'not_a_number' };
  }
  const [, sign, integerDigits, separator, decimalDigits = ''] = match;
  if (THOUSANDS_GROUP_PATTERN.test(asciiText) && separator !== decimalSeparator) {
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
