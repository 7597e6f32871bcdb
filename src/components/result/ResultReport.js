import { useState } from 'react';

import { pairAnswers } from '../../domain/answers';
import { FORM_TYPES } from '../../domain/formTypes';
import { getPassThreshold, scoreItems } from '../../domain/scoring';
import { isScoreCurrent } from '../../domain/tasks';
import { useNow } from '../../hooks/useNow';
import { toggleElement } from '../../utils/collections';
import { formatCount } from '../../utils/formatNumbers';
import { FORM_FLOWS } from '../formFlows';
import { CancellationAlert } from '../taskForm/CancellationAlert';
import { ReviewAlert } from '../taskForm/ReviewAlert';
import { TechRequestLink, useItemRequest } from '../techRequests/TechRequestLink';
import { GroupedList, InlineAlert, LinkRow, ListRow, NumberStepper } from '../ui';
import { AmountsCard } from './AmountsCard';
import { AnswerRow } from './AnswerRow';
import { DifferenceRow } from './DifferenceRow';
import { HistoryRow } from './HistoryRow';
import { buildReportGroups, listLeadingAmounts } from './reportGroups';
import { ResultSummary } from './ResultSummary';
import { SectionScoreRow } from './SectionScoreRow';

function FindingRequestLink({ task, entry: { item, answer } }) {
  const request = useItemRequest(task, item.id);
  return (
    <LinkRow>
      <TechRequestLink request={request} task={task} item={item} answer={answer} />
    </LinkRow>
  );
}

/** The standard report of a task. With `onGrade(itemId, points)` it lets the reviewer grade. */
export function ResultReport({ task, template, header, onGrade, onRefresh }) {
  const now = useNow();
  const [expandedNames, setExpandedNames] = useState([]);
  const formType = FORM_TYPES[task.type];
  // A test's questions appear only in a running attempt, and to those who may see its key.
  const shownItems = task.submittedAt
    ? template.items
    : template.items.filter(item => !item.keyHidden);
  const entries = scoreItems(shownItems, task.answers, task.submittedAt ? formType : {});
  // An earlier submission can have answers to items that are now hidden.
  const allPairs = pairAnswers(template.items, task.answers);
  const { Outcome } = FORM_FLOWS[formType.flow];
  const pendingPhotoCount = task.pendingPhotoIds?.length ?? 0;

  const rowRenderers = {
    answer: ({ entry, isFinding }) => (
      <AnswerRow entry={entry} showsSection={isFinding} submitterId={task.assigneeId}>
        {isFinding && formType.offersTechRequests && (
          <FindingRequestLink task={task} entry={entry} />
        )}
      </AnswerRow>
    ),
    grade: ({ entry }) => (
      <AnswerRow entry={entry} showsSection submitterId={task.assigneeId}>
        <NumberStepper
          key={entry.item.id}
          label={`Points out of ${entry.item.points}`}
          value={entry.answer.grade}
          max={entry.item.points}
          isClearable
          onChange={points => onGrade(entry.item.id, points)}
        />
      </AnswerRow>
    ),
    section: ({ section, isExpanded }) => (
      <SectionScoreRow
        section={section}
        isScored={isScoreCurrent(task)}
        passThreshold={formType.showsSectionScores ? getPassThreshold(template) : undefined}
        isExpanded={isExpanded}
        onToggle={() => setExpandedNames(toggleElement(expandedNames, section.name))}
      />
    ),
    difference: row => <DifferenceRow row={row} />,
    unchanged: () => (
      <ListRow icon="alert-outline" title="Nothing was changed" titleColor="warning" />
    ),
    history: row => <HistoryRow row={row} entries={allPairs} now={now} />,
  };

  return (
    <GroupedList
      groups={buildReportGroups({
        task,
        entries,
        allPairs,
        expandedNames,
        isGrading: Boolean(onGrade),
      })}
      renderRow={row => rowRenderers[row.type](row)}
      header={
        <>
          {header}
          <CancellationAlert task={task} />
          {task.status !== 'submitted' && <ReviewAlert review={task.reviews.at(-1)} />}
          <AmountsCard entries={listLeadingAmounts(task, entries)} />
          <ResultSummary task={task} template={template} entries={entries} now={now} />
          {Outcome && <Outcome task={task} />}
          {pendingPhotoCount > 0 && (
            <InlineAlert
              color="warning"
              icon="cloud-upload-outline"
              message={`${formatCount(pendingPhotoCount, 'photo is', 'photos are')} still uploading`}
            />
          )}
        </>
      }
      onRefresh={onRefresh}
    />
  );
}
