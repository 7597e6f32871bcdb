import { FORM_TYPES } from '../../domain/formTypes';
import { isTaskOpen } from '../../domain/tasks';
import { formatCount } from '../../utils/formatNumbers';
import { InfoBadge, InlineGroup } from '../ui';

function listBadges(task, showsFindings) {
  const awaitsReview = task.status === 'submitted';
  const findingsLabel = task.criticalFailure
    ? 'Failed: critical item'
    : formatCount(task.failedCount, FORM_TYPES[task.type].findingNoun);
  return [
    showsFindings &&
      task.failedCount > 0 && {
        label: findingsLabel,
        color: task.passed === false ? 'error' : 'warning',
      },
    task.answersDiffer && {
      label: 'Answers differ',
      color: task.hasCriticalSnapshot ? 'error' : 'warning',
    },
    awaitsReview &&
      task.ungradedCount > 0 && { label: `${task.ungradedCount} to grade`, color: 'primary' },
    awaitsReview && task.wasReturned && { label: 'Resubmitted' },
    task.receivedAfterLimit && { label: 'Received after the time limit', color: 'warning' },
    task.outsideWindow && { label: 'Outside its window', color: 'warning' },
    task.late && { label: 'Late', color: 'warning' },
  ].filter(Boolean);
}

/** What is worth knowing about a submitted task at a glance, after any `children`. */
export function TaskBadges({ task, showsFindings = true, children }) {
  const badges = isTaskOpen(task) ? [] : listBadges(task, showsFindings);
  return (
    (children || badges.length > 0) && (
      <InlineGroup>
        {children}
        {badges.map(badge => (
          <InfoBadge key={badge.label} {...badge} />
        ))}
      </InlineGroup>
    )
  );
}
