import { shallowEqual, useSelector } from 'react-redux';

import { isTaskOpen } from '../../domain/tasks';
import { selectTask } from '../../store/tasks/taskSelectors';

function selectTaskMetadata(state, taskId) {
  const task = selectTask(state, taskId);
  if (!task) {
    return undefined;
  }
  const { answers, submissions, reviews, status, revision, updatedAt, ...metadata } = task;
  return { ...metadata, isOpen: isTaskOpen(task) };
}

/** The task without the fields that change with every answer, and with `isOpen`. */
export function useTaskMetadata(taskId) {
  return useSelector(state => selectTaskMetadata(state, taskId), shallowEqual);
}
