// Reads text that is not a table, and suggests a role for each line.
import { convertToPlainText, hasContent, removeBullets } from './cleaning';
import { isQuestionHeader } from './headers';
import { removeNumbering } from './numbering';
import { extractQuizzes } from './quizzes';

const TAB_WIDTH = 4;
const MAX_HEADING_WORD_COUNT = 5;
const FRONT_MATTER_PATTERN = /^\n*---\n(?:[\w-]+:.*\n(?:[ -].*\n)*?)+---$/m;
const REMARK_PATTERN = /^(?:>(?!=? ?-?\d)|```|<!--|!\[)/;
const HEADING_PATTERN = /^#+\s+/;
const BOLD_LINE_PATTERN = /^(\*\*|__)[^*_]+\1:?$/;
const QUOTED_CELL_PATTERN = /^"((?:[^"]|"")*)"$/;

function removeCellQuotes(text) {
  return QUOTED_CELL_PATTERN.exec(text)?.[1].replaceAll('""', '"') ?? text;
}

/** Splits text into its non-empty lines, each without its bullet and number. */
export function splitLines(pastedText) {
  const { text, choices } = extractQuizzes(pastedText);
  const frontMatter = FRONT_MATTER_PATTERN.exec(text);
  const frontMatterCount = frontMatter?.index === 0 ? frontMatter[0].split('\n').length : 0;
  const rawLines = text.split('\n');
  const sources = rawLines.map(line => removeCellQuotes(line.trim()).trim());
  return removeNumbering(sources.map(source => removeBullets(source.replace(HEADING_PATTERN, ''))))
    .map(({ text: unnumberedText, path }, index) => ({
      source: sources[index],
      body: removeBullets(unnumberedText),
      path,
      choice: choices.get(index),
      indent: /^\s*/.exec(rawLines[index])[0].replaceAll('\t', ' '.repeat(TAB_WIDTH)).length,
      isMarked: Boolean(path) || removeBullets(sources[index]) !== sources[index],
      isHeading: HEADING_PATTERN.test(sources[index]) || BOLD_LINE_PATTERN.test(sources[index]),
      isRemark: index < frontMatterCount || REMARK_PATTERN.test(sources[index]),
      startsParagraph: !sources[index - 1],
    }))
    .filter(({ source }) => source !== '');
}

function isContinuation(line, previous) {
  const startsInLowerCase = line.text[0] !== line.text[0].toUpperCase();
  const followsListItem =
    previous?.role === 'join' || (previous?.role === 'item' && previous.isMarked);
  return (
    followsListItem &&
    !line.isMarked &&
    !line.startsParagraph &&
    (startsInLowerCase || line.indent > previous.indent)
  );
}

function isParentOf(line, next) {
  const isOutlineParent = line.path && next.path?.join('.').startsWith(`${line.path.join('.')}.`);
  return isOutlineParent || (next.indent > line.indent + 1 && (next.isMarked || !line.isMarked));
}

function isCaptionOf(line, next) {
  const isShort = line.text.split(' ').length <= MAX_HEADING_WORD_COUNT && !/[.?]$/.test(line.text);
  const isUpperCase =
    line.text === line.text.toUpperCase() && line.text !== line.text.toLowerCase();
  return !line.isMarked && next.isMarked && (isUpperCase || (isShort && line.startsParagraph));
}

function suggestRole(line, previous, next) {
  if (line.isHeading) {
    return 'section';
  }
  if (!previous && next && isQuestionHeader(line.text)) {
    return 'skip';
  }
  if (isContinuation(line, previous)) {
    return 'join';
  }
  // "Fridge temperature:" with no item below it is a prompt, not a heading.
  const hasItemBelow = next && !next.isHeading && !line.choice;
  const isLabel = line.text.endsWith(':') && !next?.text.endsWith(':') && !line.isMarked;
  return hasItemBelow && (isLabel || isParentOf(line, next) || isCaptionOf(line, next))
    ? 'section'
    : 'item';
}

/** The only label under a heading, directly below it, introduces the list: "Check these:". */
function isLeadIn(line, index, lines) {
  if (line.role !== 'section' || line.isHeading || line.isMarked || !lines[index - 1]?.isHeading) {
    return false;
  }
  return lines.slice(index + 1).find(({ role }) => role === 'section')?.isHeading ?? true;
}

/** @returns {import('../pastedList').PastedLine[]} */
export function classifyLines(textLines) {
  const lines = textLines.map(line => ({
    ...line,
    text: convertToPlainText(line.body),
    role: 'skip',
  }));
  const contentLines = lines.filter(line => !line.isRemark && hasContent(line.text));
  contentLines.forEach((line, index) => {
    const next = contentLines[index + 1];
    line.role = suggestRole(line, contentLines[index - 1], next);
    line.endsAtOutdent = !line.isHeading && next?.indent > line.indent;
  });
  const leadIns = contentLines.filter(isLeadIn);
  return lines.map(line => ({
    text: line.text || line.source,
    role: leadIns.includes(line) ? 'skip' : line.role,
    indent: line.indent,
    endsAtOutdent: line.endsAtOutdent,
    choice: line.choice,
  }));
}
