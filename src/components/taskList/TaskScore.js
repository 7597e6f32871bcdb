import { isTaskOpen } from '../../domain/tasks';
import { formatPercent } from '../../utils/formatNumbers';
import { AppIcon, AppText } from '../ui';

/** The end of a task's row: its score or, while it has none, a chevron. */
export function TaskScore({ task }) {
  if (isTaskOpen(task) || task.scorePct === null) {
    return <AppIcon name="chevron-right" color="textMuted" size={20} />;
  }
  return (
    <AppText variant="button" color={task.passed === false ? 'error' : 'text'}>
      {formatPercent(task.scorePct)}
    </AppText>
  );
}
