module.exports = {
  arrowParens: 'avoid',
  bracketSameLine: true,
  printWidth: 100,
  singleQuote: true,
};
