import { shallowEqual, useSelector } from 'react-redux';

import { isTaskOpen } from '../../domain/tasks';
import { selectTask } from '../../store/taskSelectors';

function selectTaskOutline(state, taskId) {
  const task = selectTask(state, taskId);
  if (!task) {
    return undefined;
  }
  const { answers, submissions, reviews, status, revision, updatedAt, ...outline } = task;
  return { ...outline, isOpen: isTaskOpen(task) };
}

/** The task without the fields that change with every answer, and with `isOpen`. */
export function useTaskOutline(taskId) {
  return useSelector(state => selectTaskOutline(state, taskId), shallowEqual);
}
