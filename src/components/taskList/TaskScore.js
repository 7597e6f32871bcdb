import { isScoreProvisional, isTaskOpen } from '../../domain/tasks';
import { getVerdictColor } from '../../domain/verdicts';
import { formatPercent } from '../../utils/formatNumbers';
import { RowFigure } from './RowFigure';

/** A submitted task's score, in the colour of its verdict. */
export function TaskScore({ task, status }) {
  const hasScore = !isTaskOpen(task) && task.scorePct !== null;
  const isProvisional = hasScore && isScoreProvisional(task) && !task.isSubmissionPending;
  return (
    <RowFigure
      value={hasScore && formatPercent(task.scorePct)}
      valueColor={getVerdictColor(task)}
      status={isProvisional ? 'Provisional' : status?.label}
      statusColor={isProvisional ? undefined : status?.color}
    />
  );
}
