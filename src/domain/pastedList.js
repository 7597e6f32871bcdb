// Turns text from a document or a spreadsheet into lines with roles, and those into entries.
import { normaliseText } from './paste/cleaning';
import { classifyLines, splitLines } from './paste/lines';
import { convertTableToLines, detectColumns, findTable } from './paste/tables';

/**
 * With `endsAtOutdent`, a section covers only the lines that are indented below it.
 *
 * @typedef {{text: string, role: 'item' | 'section' | 'join' | 'skip', indent?: number, endsAtOutdent?: boolean, choice?: {options: string[], correctIndexes: number[]}}} PastedLine
 */

/** A key stays with its line when other lines of the text are edited. */
function addKeys(lines) {
  const counts = new Map();
  return lines.map(line => {
    counts.set(line.text, (counts.get(line.text) ?? 0) + 1);
    return { ...line, key: `${counts.get(line.text)}:${line.text}` };
  });
}

/** Returns [key of its first line, entry] for each item. */
function collectEntries(lines, defaultSection) {
  const entries = [];
  let sections = [];
  for (const line of lines.filter(({ role }) => role !== 'skip')) {
    if (line.role === 'join' && entries.length > 0) {
      entries.at(-1)[1].text += ` ${line.text}`;
      continue;
    }
    sections = sections.filter(section => !section.endsAtOutdent || section.indent < line.indent);
    if (line.role === 'section') {
      sections.push(line);
    } else {
      const section = sections.at(-1)?.text.replace(/\s*:$/, '') ?? defaultSection;
      entries.push([line.key, { section, text: line.text, ...line.choice }]);
    }
  }
  return entries;
}

/**
 * `columns` and `roles` are the user's corrections: a table's columns, and roles by line key.
 *
 * @returns {{entries: {section, text, options?, correctIndexes?}[], entryKeys: string[], lines: PastedLine[], table?, columns?, error?: 'ambiguous_columns'}}
 */
export function parsePastedList(
  pastedText,
  defaultSection = '',
  { columns: chosenColumns, roles = {} } = {},
) {
  const text = normaliseText(pastedText);
  const textLines = splitLines(text);
  // A tab after a bullet or a number, or before the text, separates no columns.
  const table = findTable(
    text,
    textLines.some(({ body }) => body.includes('\t')) ? ['\t'] : ['|', ';', ','],
  );
  const columns = table && (chosenColumns ?? detectColumns(table));
  if (table && !columns) {
    return { entries: [], entryKeys: [], lines: [], table, error: 'ambiguous_columns' };
  }
  const lines = addKeys(table ? convertTableToLines(table, columns) : classifyLines(textLines)).map(
    line => ({ ...line, role: roles[line.key] ?? line.role }),
  );
  const entries = new Map(collectEntries(lines, defaultSection));
  return { entries: [...entries.values()], entryKeys: [...entries.keys()], lines, table, columns };
}
