// Turns text pasted from a document or a spreadsheet into {section, text} entries.
import Papa from 'papaparse';

// U+E000 to U+F8FF covers the Symbol and Wingdings bullets that Word puts on the clipboard.
const BULLET = /[•◦▪▫■□●○·‣⁃➢➤►☐☑☒✓✔✅❑\uE000-\uF8FF]\uFE0F?|\[[ xX]?\]|[-*–—](?!\d)|[o+](?=\s|$)/;
const NUMBERING =
  /\(?\d{1,3}(?:\.\d{1,3})*(?:\)|\.(?!\d))|\(?(?:[a-zA-Z]|[ivxIVX]{2,4})\)|(?:[a-z]|[ivxIVX]{2,4})\.(?=\s|$)/;
// "1.2 Doors" and "A. Doors" are numbered; "2.5 kg bags" and "E. coli" are not.
const OUTLINE_NUMBERING = /(?:\d{1,2}(?:\.\d{1,2})+|[A-Z]\.|\d{1,3} ?[-–:])(?=\s+[A-Z][a-z]|$)/;
const MARKER_PATTERN = new RegExp(
  `^(?:(?:${BULLET.source}|${NUMBERING.source}|${OUTLINE_NUMBERING.source})\\s*)+`,
);
const ROW_NUMBER_PATTERN = /^[\d.]+$/;
// Markdown's bold markers, and its lines without content: code fences and rules.
const MARKDOWN_PATTERN = /\*\*|^```.*$|^[ |:]*-{3}[- |:]*$/gm;
const HEADING_PATTERN = /^#+\s+(.+)$|^(.+):$/;
const SECTION_HEADER_PATTERN = /^(section|category|area|group)s?$/i;
const QUESTION_HEADER_PATTERN = /^(question|item|check|task|text)s?$/i;

function cleanCell(cell) {
  const text = cell
    .replace(/[\0\u200B]/g, '')
    .replace(/\s+/g, ' ')
    .trim()
    .replace(MARKER_PATTERN, '');
  return ROW_NUMBER_PATTERN.test(text) ? '' : text;
}

function parseRows(text, delimiter) {
  const { data, errors } = Papa.parse(text, { delimiter, newline: '\n' });
  // Quotes that are not valid spreadsheet quoting are part of the text.
  const rows = errors.length === 0 ? data : text.split('\n').map(line => line.split(delimiter));
  return rows.map(cells => cells.map(cleanCell)).filter(cells => cells.some(Boolean));
}

function isTableWithHeader([header = [], ...rows]) {
  return (
    header.some(cell => SECTION_HEADER_PATTERN.test(cell)) &&
    header.some(cell => QUESTION_HEADER_PATTERN.test(cell)) &&
    rows.every(cells => cells.length <= header.length)
  );
}

function splitRows(pastedText) {
  const text = pastedText.replace(/\r\n?|[\v\u2028\u2029]/g, '\n').replace(MARKDOWN_PATTERN, '');
  // Sentences contain these delimiters too, so they separate columns only below a header.
  const table = [',', ';', '|']
    .map(delimiter => parseRows(text, delimiter))
    .find(isTableWithHeader);
  return table ?? parseRows(text, '\t');
}

/** Reduces the rows below a header to their section and question cells. */
function selectColumns(rows) {
  const headerIndex = Math.max(
    0,
    rows.findIndex(cells => cells.filter(Boolean).length > 1),
  );
  const header = rows[headerIndex] ?? [];
  const sectionIndex = header.findIndex(cell => SECTION_HEADER_PATTERN.test(cell));
  const questionIndex = header.findIndex(cell => QUESTION_HEADER_PATTERN.test(cell));
  if (questionIndex === -1) {
    return null;
  }
  return rows
    .slice(headerIndex + 1)
    .filter(cells => cells[questionIndex] !== header[questionIndex])
    .map(cells => ({ section: cells[sectionIndex], text: cells[questionIndex] }));
}

function interpretRow(cells, isTwoColumnTable) {
  const [firstText, secondText] = cells.filter(Boolean);
  if (secondText) {
    return { section: firstText, text: secondText };
  }
  const heading = HEADING_PATTERN.exec(firstText);
  if (heading) {
    return { section: (heading[1] ?? heading[2]).trim(), promptText: heading[2] && firstText };
  }
  const isSectionCell = isTwoColumnTable && cells.length > 1 && cells[0] !== '';
  return isSectionCell ? { section: firstText } : { text: firstText };
}

function interpretRows(rows) {
  const isTwoColumnTable = rows.every(cells => cells.length > 1) && rows.some(cells => cells[1]);
  const entries = rows.map(cells => interpretRow(cells, isTwoColumnTable));
  // "Fridge temperature:" with no item below it is a prompt, not a heading.
  return entries.map((entry, index) =>
    entry.promptText && !entries[index + 1]?.text ? { text: entry.promptText } : entry,
  );
}

/**
 * A line that ends with ":" or starts with "#" names the section of the lines below it. In a
 * spreadsheet, an empty section cell continues the section above.
 *
 * @returns {{entries: {section: string, text: string}[], error?: 'ambiguous_columns'}}
 */
export function parsePastedList(pastedText, defaultSection = '') {
  const rows = splitRows(pastedText);
  const columnCount = rows.reduce(
    (count, cells) => Math.max(count, cells.filter(Boolean).length),
    0,
  );
  const selectedRows = selectColumns(rows);
  if (!selectedRows && columnCount > 2) {
    return { entries: [], error: 'ambiguous_columns' };
  }
  const entries = [];
  let section = defaultSection;
  for (const row of selectedRows ?? interpretRows(rows)) {
    section = row.section || section;
    if (row.text) {
      entries.push({ section, text: row.text });
    }
  }
  return { entries };
}
