import { formatCount, formatDecimal, formatPercent } from '../../utils/formatNumbers';
import { AppButton, AppText, BottomSheet, DetailText, ListRow, ListSection } from '../ui';

function describeFormula({ averageScorePct, onTimePct }) {
  return averageScorePct === null
    ? 'With no scored task, it is the on-time rate'
    : `${formatDecimal('0.6')} × ${formatDecimal(averageScorePct)} + ${formatDecimal('0.4')} × ${formatDecimal(onTimePct)}`;
}

/** Explains one person's efficiency with their own numbers. */
export function EfficiencySheet({ summary, onShowTasks, onClose }) {
  function showTasks() {
    onClose();
    onShowTasks();
  }

  return (
    <BottomSheet
      title="How efficiency is worked out"
      onClose={onClose}
      footer={
        summary.taskCount > 0 && (
          <AppButton
            label={`See the ${formatCount(summary.taskCount, 'task')}`}
            onPress={showTasks}
          />
        )
      }>
      <AppText color="textSecondary">
        Quality makes up 60% of the figure, and being on time 40%.
      </AppText>
      {summary.taskCount > 0 && (
        <ListSection>
          <ListRow
            title="Average quality"
            subtitle={formatCount(summary.scoredCount, 'scored task')}
            value={formatPercent(summary.averageScorePct)}
          />
          <ListRow
            title="On time"
            subtitle={`${summary.onTimeCount} of ${formatCount(summary.taskCount, 'task')}`}
            value={formatPercent(summary.onTimePct)}
          />
          <ListRow
            title="Efficiency"
            subtitle={describeFormula(summary)}
            trailing={<AppText variant="figure">{formatDecimal(summary.efficiency)}</AppText>}
          />
        </ListSection>
      )}
      <DetailText>
        A task counts once it is submitted or its deadline has passed. A shared task counts only for
        the person who first submits it on time. Cancelled tasks do not count.
      </DetailText>
    </BottomSheet>
  );
}
