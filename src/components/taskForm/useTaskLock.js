import { useCallback, useSyncExternalStore } from 'react';
import { useStore } from 'react-redux';

import { getTaskLock } from '../../domain/taskWindows';
import { getCorrectedTime } from '../../store/sync/syncSlice';
import { selectTask } from '../../store/tasks/taskSelectors';

const CHECK_INTERVAL_MS = 1_000;

function selectTaskLock(state, taskId) {
  const task = selectTask(state, taskId);
  return task ? getTaskLock(task, getCorrectedTime(state)) : null;
}

/** The task's getTaskLock. It re-renders only when that changes, by an update or by the time. */
export function useTaskLock(taskId) {
  const store = useStore();
  const subscribe = useCallback(
    listener => {
      const timer = setInterval(listener, CHECK_INTERVAL_MS);
      const unsubscribe = store.subscribe(listener);
      return () => {
        clearInterval(timer);
        unsubscribe();
      };
    },
    [store],
  );
  return useSyncExternalStore(subscribe, () => selectTaskLock(store.getState(), taskId));
}
