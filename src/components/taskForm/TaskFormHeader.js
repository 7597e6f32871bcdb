import { useSelector } from 'react-redux';

import { useNow } from '../../hooks/useNow';
import { selectHasStorageError } from '../../store/sync/syncSlice';
import { selectTask } from '../../store/tasks/taskSelectors';
import { formatInstant } from '../../utils/formatDates';
import { formatTaskTitle, joinDetails } from '../../utils/formatText';
import { StackHeader } from '../ui';

export function TaskFormHeader({ task, action }) {
  const now = useNow();
  const isDraft = useSelector(state => selectTask(state, task.id)?.status === 'draft');
  const saveStatus = useSelector(selectHasStorageError) ? 'Not saved' : 'Saved';
  return (
    <StackHeader
      title={formatTaskTitle(task)}
      subtitle={joinDetails(`Due ${formatInstant(task.dueAt, now)}`, isDraft && saveStatus)}
      action={action}
    />
  );
}
