import { useSelector } from 'react-redux';

import { isTaskOverdue } from '../../domain/taskWindows';
import { useNow } from '../../hooks/useNow';
import { selectHasStorageError } from '../../store/sync/syncSlice';
import { selectTask } from '../../store/tasks/taskSelectors';
import { formatInstant } from '../../utils/formatDates';
import { formatTaskLabel, joinDetails } from '../../utils/formatText';
import { StackHeader } from '../ui';

export function TaskFormHeader({ task, action }) {
  const now = useNow();
  const isDraft = useSelector(state => selectTask(state, task.id)?.status === 'draft');
  const saveStatus = useSelector(selectHasStorageError) ? 'Not saved' : 'Saved';
  const isOverdue = isTaskOverdue(task, now);
  const deadline =
    task.dueAt && `${isOverdue ? 'Overdue since' : 'Due'} ${formatInstant(task.dueAt, now)}`;
  return (
    <StackHeader
      title={task.templateName}
      subtitle={joinDetails(formatTaskLabel(task), deadline, isDraft && saveStatus)}
      subtitleColor={isOverdue ? 'error' : undefined}
      action={action}
    />
  );
}
