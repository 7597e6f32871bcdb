import {
  formatAssignee,
  formatTaskTime,
  formatTaskTitle,
  joinDetails,
} from '../../utils/formatText';
import { ListRow, SelectableRow } from '../ui';
import { FormTypeTile } from './FormTypeTile';
import { TaskBadges } from './TaskBadges';
import { TaskScore } from './TaskScore';
import { useTaskStatus } from './taskStatus';

/** A task in a manager's list. With a boolean `isSelected` the row is a checkbox. */
export function TeamTaskRow({
  task,
  now,
  isTimeOnly,
  showsStatus = true,
  isSelected,
  onPress,
  children,
}) {
  const status = useTaskStatus(task, now);
  const isSelectable = isSelected !== undefined;
  const RowComponent = isSelectable ? SelectableRow : ListRow;
  return (
    <RowComponent
      {...(isSelectable && { role: 'checkbox', isSelected })}
      title={formatTaskTitle(task)}
      subtitle={joinDetails(formatAssignee(task), formatTaskTime(task, now, isTimeOnly))}
      leading={<FormTypeTile type={task.type} />}
      trailing={<TaskScore task={task} status={showsStatus ? status : undefined} />}
      hasChevron={false}
      onPress={onPress}>
      <TaskBadges task={task}>{children}</TaskBadges>
    </RowComponent>
  );
}
