import { useNow } from '../../hooks/useNow';
import { formatDayAndTime } from '../../utils/formatDates';
import { InlineAlert } from '../ui';
import { CancellationAlert } from './CancellationAlert';

/** Says why a task cannot be answered. `lock` comes from getTaskLock. */
export function TaskLockAlert({ task, lock }) {
  const now = useNow();
  if (lock === 'notOpen') {
    return (
      <InlineAlert
        color="info"
        icon="lock-clock"
        title={`Opens ${formatDayAndTime(task.opensAt, now)}`}
        message="You can answer it from then on."
      />
    );
  }
  if (lock === 'missed') {
    return (
      <InlineAlert
        color="warning"
        icon="clock-remove-outline"
        title="Missed"
        message={`It closed ${formatDayAndTime(task.closesAt, now)}. A manager can reopen it by moving its deadline.`}
      />
    );
  }
  return <CancellationAlert task={task} />;
}
