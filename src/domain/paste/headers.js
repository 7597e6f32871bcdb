import { convertToPlainText } from './cleaning';

// In each list, a table's column is taken from the first pattern that its header matches.
const QUESTION_PATTERNS = [
  /^questions?( text)?$/,
  /^(check ?point|check ?list item|item|check|task|text|description|requirement|step)s?$/,
];
const SECTION_PATTERNS = [
  /^sections?( name)?$/,
  /^(category|categories|(area|group|heading|zone)s?)$/,
];

function listMatches(cells, patterns) {
  const names = cells.map(cell =>
    convertToPlainText(cell)
      .toLowerCase()
      .replace(/[\s_*:.]+/g, ' ')
      .trim(),
  );
  const matchLists = patterns.map(pattern =>
    names.flatMap((name, index) => (pattern.test(name) ? [index] : [])),
  );
  return matchLists.find(indexes => indexes.length > 0) ?? [];
}

export function isQuestionHeader(text) {
  return !text.endsWith(':') && listMatches([text], QUESTION_PATTERNS).length > 0;
}

/** Returns the columns that `cells` name, or null unless they are a clear header. */
export function readHeader(cells) {
  const [questions, sections] = [QUESTION_PATTERNS, SECTION_PATTERNS].map(patterns =>
    listMatches(cells, patterns),
  );
  return questions.length === 1 && sections.length <= 1
    ? { questionIndex: questions[0], sectionIndex: sections[0] ?? null, hasHeader: true }
    : null;
}
