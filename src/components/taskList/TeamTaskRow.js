import { FORM_TYPES } from '../../domain/formTypes';
import { isTaskOpen } from '../../domain/tasks';
import { formatCount } from '../../utils/formatNumbers';
import { formatTaskTime, formatTaskTitle, joinDetails } from '../../utils/formatText';
import { InfoBadge, InlineGroup, ListRow, SelectableRow, UserAvatar } from '../ui';
import { TaskBadges } from './TaskBadges';
import { TaskScore } from './TaskScore';

/** A task in a manager's list. With a boolean `isSelected` the row is a checkbox. */
export function TeamTaskRow({ task, now, isTimeOnly, isSelected, onPress }) {
  const isSelectable = isSelected !== undefined;
  const RowComponent = isSelectable ? SelectableRow : ListRow;
  const awaitsReview = task.status === 'submitted';
  const isOverdue = isTaskOpen(task) && !task.cancelledAt && new Date(task.dueAt) < now;
  return (
    <RowComponent
      {...(isSelectable && { role: 'checkbox', isSelected })}
      title={formatTaskTitle(task)}
      subtitle={joinDetails(task.assigneeName, formatTaskTime(task, now, isTimeOnly))}
      leading={<UserAvatar name={task.assigneeName} />}
      trailing={<TaskScore task={task} />}
      hasChevron={false}
      onPress={onPress}>
      <InlineGroup>
        <TaskBadges task={task} />
        {isOverdue && <InfoBadge label="Overdue" color="error" />}
        {awaitsReview && !task.criticalFailure && task.failedCount > 0 && (
          <InfoBadge
            label={formatCount(task.failedCount, FORM_TYPES[task.type].findingNoun)}
            color="error"
          />
        )}
        {awaitsReview && task.ungradedCount > 0 && (
          <InfoBadge label={`${task.ungradedCount} to grade`} color="primary" />
        )}
      </InlineGroup>
    </RowComponent>
  );
}
