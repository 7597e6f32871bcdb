import fc from 'fast-check';

import { convertToAnswerFields, NUMBER_PATTERN, parseDecimal } from './numbers';

const POINT = { decimalSeparator: '.' };
const COMMA = { decimalSeparator: ',' };
const MONEY = { ...POINT, isMoney: true };

test.each([
  ['3,5', POINT, '3.5'],
  ['3.5', COMMA, '3.5'],
  [' -18 ', POINT, '-18'],
  ['−18', POINT, '-18'],
  ['+007', POINT, '7'],
  ['.5', POINT, '0.5'],
  ['-0', POINT, '0'],
  ['1.234', POINT, '1.234'],
  ['1,234', COMMA, '1.234'],
  ['0,125', POINT, '0.125'],
  ['12,5', MONEY, '12.50'],
  ['999999999999.999999', POINT, '999999999999.999999'],
])('%j with %j parses as %s', (text, options, value) => {
  expect(parseDecimal(text, options)).toEqual({ value });
});

test.each([
  ['12abc', POINT, 'not_a_number'],
  ['1e3', POINT, 'not_a_number'],
  ['-', POINT, 'not_a_number'],
  ['12.212,12', POINT, 'group_separator'],
  ['1 234', POINT, 'group_separator'],
  ['1,234', POINT, 'ambiguous_separator'],
  ['-1.234', COMMA, 'ambiguous_separator'],
  ['1.234', MONEY, 'too_many_money_decimals'],
  ['0.1234567', POINT, 'too_many_decimals'],
  ['1000000000000', POINT, 'too_many_digits'],
])('%j with %j is rejected as %s', (text, options, error) => {
  expect(parseDecimal(text, options)).toEqual({ error });
});

test('an answer value is canonical exactly when its text parses', () => {
  const texts = fc.string({ unit: fc.constantFrom(...'0123456789.,- e'), maxLength: 8 });
  const property = fc.property(texts, fc.constantFrom(POINT, COMMA), (text, options) => {
    expect(NUMBER_PATTERN.test(convertToAnswerFields(text, options).value)).toBe(
      'value' in parseDecimal(text, options),
    );
  });

  fc.assert(property, { seed: 1, numRuns: 5_000 });
});

test('any amount of money survives typing with either separator', () => {
  const amounts = fc.stringMatching(/^-?[1-9]\d{0,11}\.\d{2}$/);
  const property = fc.property(amounts, fc.constantFrom('.', ','), (amount, separator) => {
    expect(parseDecimal(amount.replace('.', separator), MONEY).value).toBe(amount);
  });

  fc.assert(property, { seed: 1 });
});

test.each([
  ['٣٫٥', '3.5'],
  ['١٫٢٣٤', '1.234'],
  ['３．５', '3.5'],
  ['४', '4'],
  ['–18', '-18'],
  ['\u200E-18', '-18'],
])('%j from another keyboard is %s', (text, value) => {
  expect(parseDecimal(text, { decimalSeparator: ',' })).toEqual({ value });
});

test('a superscript is not a digit', () => {
  expect(parseDecimal('3²', { decimalSeparator: '.' })).toEqual({ error: 'not_a_number' });
});
