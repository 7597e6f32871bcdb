// The rows of the standard report, as groups for GroupedList.
import { FORM_TYPES } from '../../domain/formTypes';
import { computeScorePct, isGradable } from '../../domain/scoring';
import { groupBySection } from '../../domain/sections';
import { buildDifferenceGroups, buildHistoryRows } from './historyGroups';

function buildAnswerRows(entries, fields) {
  return entries.map(entry => ({ id: entry.item.id, type: 'answer', entry, ...fields }));
}

function groupEntriesBySection(entries) {
  return groupBySection(entries.map(entry => ({ ...entry, section: entry.item.section }))).map(
    ({ name, items }) => ({
      name,
      entries: items,
      scorePct: computeScorePct(items),
    }),
  );
}

function buildSectionRows(entries, expandedNames) {
  const sections = groupEntriesBySection(entries);
  if (sections.length === 1) {
    return buildAnswerRows(entries);
  }
  return sections.flatMap(section => {
    const isExpanded = expandedNames.includes(section.name);
    const sectionRow = { id: `section:${section.name}`, type: 'section', section, isExpanded };
    return [sectionRow, ...(isExpanded ? buildAnswerRows(section.entries) : [])];
  });
}

export function buildReportGroups({ task, entries, expandedNames, isGrading }) {
  const formType = FORM_TYPES[task.type];
  const gradableEntries = isGrading
    ? entries.filter(({ item, answer }) => isGradable(item, answer))
    : [];
  // An item being graded stays in its own group, so that a grade of 0 does not move its row.
  const failedEntries = entries.filter(entry => entry.failed && !gradableEntries.includes(entry));
  const scoredSections =
    formType.showsSectionScores && task.submittedAt
      ? groupEntriesBySection(entries).filter(({ name }) => name !== '')
      : [];
  return [
    ...buildDifferenceGroups(task, entries),
    {
      title: 'Section scores',
      items: scoredSections.map(section => ({ id: section.name, type: 'sectionScore', section })),
    },
    { title: formType.findingsTitle, items: buildAnswerRows(failedEntries, { isFinding: true }) },
    { title: 'To grade', items: buildAnswerRows(gradableEntries, { type: 'grade' }) },
    { title: formType.answersTitle, items: buildSectionRows(entries, expandedNames) },
    { title: 'History', items: buildHistoryRows(task) },
  ];
}
