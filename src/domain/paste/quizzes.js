import { convertToPlainText } from './cleaning';

// A question, its options as "A." and "B.", and then "ANSWER: A".
const QUIZ_PATTERN =
  /^(.+)\n+((?: *\(?[a-z][.)][ \t].+\n+){2,}) *(?:correct )?answers?: *([a-z](?: *, *[a-z])*) *$/gim;
const OPTION_PATTERN = /^ *\(?([a-z])[.)][ \t]+(.+)$/gim;

/** Reduces each quiz question to its first line. `choices` maps that line's index to its options. */
export function extractQuizzes(pastedText) {
  const choices = new Map();
  const text = pastedText.replace(QUIZ_PATTERN, (block, question, optionLines, key, offset) => {
    const matches = [...optionLines.matchAll(OPTION_PATTERN)];
    choices.set(pastedText.slice(0, offset).split('\n').length - 1, {
      options: matches.map(match => convertToPlainText(match[2])),
      correctIndexes: matches.flatMap((match, index) =>
        key.toLowerCase().includes(match[1].toLowerCase()) ? [index] : [],
      ),
    });
    return question + block.replace(/[^\n]/g, '');
  });
  return { text, choices };
}
