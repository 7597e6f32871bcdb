// The rows of the standard report, as groups for GroupedList.
import { hasText, isAnswered } from '../../domain/answers';
import { FORM_TYPES } from '../../domain/formTypes';
import { getItemKind } from '../../domain/itemKinds';
import { isGradable } from '../../domain/itemScoring';
import { computeScorePct } from '../../domain/scoring';
import { groupBySection } from '../../domain/sections';
import { isScoreCurrent } from '../../domain/tasks';
import { capitaliseText } from '../../utils/formatText';
import { buildDifferenceGroups, buildHistoryRows } from './historyGroups';

const MAX_LEADING_AMOUNT_COUNT = 5;

function buildAnswerRows(entries, fields) {
  return entries.map(entry => ({ id: entry.item.id, type: 'answer', entry, ...fields }));
}

function groupEntriesBySection(entries) {
  return groupBySection(entries.map(entry => ({ entry, section: entry.item.section }))).map(
    ({ name, items }) => {
      const sectionEntries = items.map(({ entry }) => entry);
      return { name, entries: sectionEntries, scorePct: computeScorePct(sectionEntries) };
    },
  );
}

function buildSectionRows(sections, expandedNames) {
  return sections.flatMap(section => {
    const isExpanded = expandedNames.includes(section.name);
    const sectionRow = { id: `section:${section.name}`, type: 'section', section, isExpanded };
    return [sectionRow, ...(isExpanded ? buildAnswerRows(section.entries) : [])];
  });
}

export function listLeadingAmounts(task, entries) {
  return FORM_TYPES[task.type].leadsWithAmounts
    ? entries
        .filter(
          ({ item, answer }) =>
            (getItemKind(item).isMoney || getItemKind(item).isCalculated) &&
            isAnswered(item, answer),
        )
        .slice(0, MAX_LEADING_AMOUNT_COUNT)
    : [];
}

function hasEvidence({ answer }) {
  return hasText(answer.comment) || answer.photoIds.length + answer.conflicts.length > 0;
}

export function buildReportGroups({ task, entries, allPairs, expandedNames, isGrading }) {
  const formType = FORM_TYPES[task.type];
  const gradableEntries = isGrading
    ? entries.filter(({ item, answer }) => isGradable(item, answer))
    : [];
  // An item being graded stays in its own group, so that a grade of 0 does not move its row.
  const failedEntries = entries.filter(entry => entry.failed && !gradableEntries.includes(entry));
  const bareAmounts = listLeadingAmounts(task, entries).filter(entry => !hasEvidence(entry));
  const shownEntries = new Set([...gradableEntries, ...failedEntries, ...bareAmounts]);
  const sections = groupEntriesBySection(entries);
  const showsSections = sections.length > 1 || (formType.showsSectionScores && sections[0]?.name);
  const answersTitle = shownEntries.size > 0 ? 'Other answers' : 'Answers';
  const sectionsTitle =
    formType.showsSectionScores && isScoreCurrent(task) ? 'Section scores' : 'All answers';

  return [
    ...buildDifferenceGroups(task, allPairs),
    {
      title: `${capitaliseText(formType.findingNoun)}s`,
      items: buildAnswerRows(failedEntries, { isFinding: true }),
    },
    { title: 'To grade', items: buildAnswerRows(gradableEntries, { type: 'grade' }) },
    showsSections
      ? { title: sectionsTitle, items: buildSectionRows(sections, expandedNames) }
      : {
          title: answersTitle,
          items: buildAnswerRows(entries.filter(entry => !shownEntries.has(entry))),
        },
    { title: 'History', detail: `Version ${task.templateVersion}`, items: buildHistoryRows(task) },
  ];
}
