import { isTaskOpen } from '../../domain/tasks';
import { formatPercent } from '../../utils/formatNumbers';
import { AppText } from '../ui';

export function TaskScore({ task }) {
  if (isTaskOpen(task) || task.scorePct === null) {
    return null;
  }
  return (
    <AppText variant="button" color={task.passed === false ? 'error' : 'text'}>
      {formatPercent(task.scorePct)}
    </AppText>
  );
}
