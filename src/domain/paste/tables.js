import Papa from 'papaparse';

import { convertToPlainText, hasContent, removeBullets } from './cleaning';
import { readHeader } from './headers';
import { removeNumbering } from './numbering';

const MAX_TITLE_ROW_COUNT = 8;

function parseRows(text, delimiter) {
  // Papa would take a quote after a space as text.
  const tidyText = text.replace(new RegExp(`(^|[${delimiter}]) +"`, 'gm'), '$1"');
  const { data, errors } = Papa.parse(tidyText, { delimiter, newline: '\n' });
  // Quotes that are not valid spreadsheet quoting are part of the text.
  const rows = errors.length === 0 ? data : text.split('\n').map(line => line.split(delimiter));
  return rows.filter(cells => cells.some(hasContent));
}

function countCells(cells) {
  return cells.filter(cell => cell.trim()).length;
}

/** In a sentence, a space follows the comma or semicolon; in a number, digits surround it. */
function isProse(cells) {
  return cells
    .slice(1)
    .every((cell, index) => /^ \S/.test(cell) || (/\d$/.test(cells[index]) && /^\d/.test(cell)));
}

function hasTableShape(rows, delimiter) {
  const header = readHeader(rows[0]);
  if (delimiter === '\t' || (header && (header.sectionIndex !== null || !isProse(rows[0])))) {
    return true;
  }
  const regularRows = rows.filter(
    cells => cells.length === rows[0].length && (delimiter === '|' || !isProse(cells)),
  );
  return regularRows.length > Math.max(1, rows.length / 2);
}

function readTable(text, delimiter) {
  const rows = parseRows(delimiter === '|' ? text.replace(/^ *\||\| *$/gm, '') : text, delimiter);
  const topRows = rows.slice(0, MAX_TITLE_ROW_COUNT + 1);
  const start = [
    topRows.findIndex(cells => countCells(cells) > 1 && readHeader(cells)),
    delimiter === '\t' ? 0 : topRows.findIndex(cells => cells.length > 1),
  ].find(index => index >= 0);
  return start !== undefined && hasTableShape(rows.slice(start), delimiter)
    ? { delimiter, titleRows: rows.slice(0, start), rows: rows.slice(start) }
    : null;
}

/** Returns {delimiter, titleRows, rows}, or undefined if no delimiter gives the text a table's shape. */
export function findTable(text, delimiters) {
  return delimiters.map(delimiter => readTable(text, delimiter)).find(Boolean);
}

/** Two columns, of which the first repeats or is merged, beside distinct texts. */
function isSectionsBesideQuestions(rows) {
  const [sections, questions] = [0, 1].map(index => rows.map(cells => cells[index]?.trim()));
  const countNames = cells => new Set(cells.filter(cell => /[^\d\s.,:/-]/.test(cell ?? ''))).size;
  const hasTwoColumns = rows.every(cells => cells.length === 2);
  return (
    hasTwoColumns &&
    countNames(sections) > 0 &&
    new Set(sections.filter(Boolean)).size < rows.length &&
    countNames(questions) === rows.length
  );
}

/** Returns {questionIndex, sectionIndex, hasHeader}, or null if the user must choose. */
export function detectColumns({ rows }) {
  const header = readHeader(rows[0]);
  if (!header) {
    return isSectionsBesideQuestions(rows)
      ? { questionIndex: 1, sectionIndex: 0, hasHeader: false }
      : null;
  }
  // An unquoted delimiter shifts the cells after it, unless it is in the last column.
  const hasShiftedCells = rows.some(cells => countCells(cells.slice(rows[0].length)) > 0);
  return hasShiftedCells && header.questionIndex < rows[0].length - 1 ? null : header;
}

/** @returns {import('../pastedList').PastedLine[]} */
export function convertTableToLines(
  { delimiter, titleRows, rows },
  { questionIndex, sectionIndex, hasHeader },
) {
  const isLastColumn = questionIndex === rows[0].length - 1 && delimiter !== '\t';
  const getQuestion = cells =>
    convertToPlainText(
      cells
        .slice(questionIndex, isLastColumn ? undefined : questionIndex + 1)
        .filter(hasContent)
        .join(delimiter),
    );
  const buildSkippedLine = cells => ({
    role: 'skip',
    text: convertToPlainText(cells.filter(hasContent).join(' · ')),
  });
  const questions = removeNumbering(rows.map(cells => removeBullets(getQuestion(cells))));

  const lines = titleRows.map(buildSkippedLine);
  let currentSection = '';
  rows.forEach((cells, index) => {
    const section = convertToPlainText(cells[sectionIndex] ?? '');
    const { text } = questions[index];
    if ((hasHeader && getQuestion(cells) === getQuestion(rows[0])) || !(section || text)) {
      lines.push(buildSkippedLine(cells));
      return;
    }
    if (section && section !== currentSection) {
      lines.push({ role: 'section', text: section });
      currentSection = section;
    }
    if (text) {
      lines.push({ role: 'item', text });
    }
  });
  return lines;
}
