import { useState } from 'react';

import { FORM_TYPES } from '../../domain/formTypes';
import { getPassThreshold, scoreItems } from '../../domain/scoring';
import { useNow } from '../../hooks/useNow';
import { toggleElement } from '../../utils/collections';
import { formatCount } from '../../utils/formatNumbers';
import { PercentBar } from '../charts/PercentBar';
import { FORM_FLOWS } from '../formFlows';
import { CancellationAlert } from '../taskForm/CancellationAlert';
import { ReviewAlert } from '../taskForm/ReviewAlert';
import { TechRequestLink } from '../techRequests/TechRequestLink';
import { GroupedList, InlineAlert, LinkRow, ListRow, NumberStepper, PaddedRow } from '../ui';
import { AnswerRow } from './AnswerRow';
import { DifferenceRow } from './DifferenceRow';
import { HistoryRow } from './HistoryRow';
import { buildReportGroups } from './reportGroups';
import { ResultSummary } from './ResultSummary';
import { SectionScoreRow } from './SectionScoreRow';

/** The standard report of a task. With `onGrade(itemId, points)` it lets the reviewer grade. */
export function ResultReport({ task, template, header, onGrade, onRefresh }) {
  const now = useNow();
  const [expandedNames, setExpandedNames] = useState([]);
  const formType = FORM_TYPES[task.type];
  const entries = scoreItems(template.items, task.answers, formType);
  const { Outcome } = FORM_FLOWS[formType.flow];
  const pendingPhotoCount = task.pendingPhotoIds?.length ?? 0;

  const rowRenderers = {
    answer: ({ entry, isFinding }) => (
      <AnswerRow entry={entry} showsSection={isFinding} showsAuthor={!formType.collectsResponses}>
        {isFinding && formType.offersTechRequests && (
          <LinkRow>
            <TechRequestLink
              taskId={task.id}
              item={entry.item}
              answer={entry.answer}
              serverRequests={task.requests}
            />
          </LinkRow>
        )}
      </AnswerRow>
    ),
    sectionScore: ({ section: { name, scorePct } }) => (
      <PaddedRow>
        <PercentBar
          label={name}
          percent={scorePct}
          color={Number(scorePct) >= getPassThreshold(template) ? 'success' : 'error'}
        />
      </PaddedRow>
    ),
    grade: ({ entry }) => (
      <AnswerRow entry={entry} showsSection>
        <NumberStepper
          key={entry.item.id}
          label={`Points out of ${entry.item.points}`}
          value={entry.answer.grade}
          max={entry.item.points}
          onChange={points => onGrade(entry.item.id, points)}
        />
      </AnswerRow>
    ),
    section: ({ section, isExpanded }) => (
      <SectionScoreRow
        section={section}
        isScored={task.submittedAt !== null}
        isExpanded={isExpanded}
        onToggle={() => setExpandedNames(toggleElement(expandedNames, section.name))}
      />
    ),
    difference: ({ entry, snapshot }) => <DifferenceRow entry={entry} snapshot={snapshot} />,
    unchanged: () => (
      <ListRow icon="alert-outline" title="Nothing was changed" titleColor="warning" />
    ),
    history: row => <HistoryRow row={row} entries={entries} now={now} />,
  };

  return (
    <GroupedList
      groups={buildReportGroups({ task, entries, expandedNames, isGrading: Boolean(onGrade) })}
      renderRow={row => rowRenderers[row.type](row)}
      header={
        <>
          {header}
          <CancellationAlert task={task} />
          {task.status !== 'submitted' && <ReviewAlert review={task.reviews.at(-1)} />}
          {Outcome && <Outcome task={task} template={template} />}
          <ResultSummary task={task} entries={entries} now={now} />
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
