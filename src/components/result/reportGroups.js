// The rows of the standard report, as groups for GroupedList.
import { computeScorePct, isGradable } from '../../domain/scoring';
import { groupBySection } from '../../domain/sections';

function buildAnswerRows(entries, fields) {
  return entries.map(entry => ({ id: entry.item.id, type: 'answer', entry, ...fields }));
}

export function groupEntriesBySection(entries) {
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

function buildHistoryRows({ submissions, reviews }) {
  return submissions.flatMap(submission => [
    { id: submission.submissionNumber, type: 'history', submission },
    ...reviews
      .filter(review => review.submissionNumber === submission.submissionNumber)
      .map(review => ({ id: review.id, type: 'history', review })),
  ]);
}

export function buildReportGroups({ task, entries, expandedNames, isGrading }) {
  const gradableEntries = isGrading
    ? entries.filter(({ item, answer }) => isGradable(item, answer))
    : [];
  // An item being graded stays in its own group, so that rows do not move under the finger.
  const failedEntries = entries.filter(entry => entry.failed && !gradableEntries.includes(entry));
  return [
    { title: 'Failed items', items: buildAnswerRows(failedEntries, { isFinding: true }) },
    { title: 'To grade', items: buildAnswerRows(gradableEntries, { type: 'grade' }) },
    { title: 'All answers', items: buildSectionRows(entries, expandedNames) },
    { title: 'History', items: buildHistoryRows(task) },
  ];
}
