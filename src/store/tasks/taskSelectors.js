// Screens read a task with its queued writes applied, and only if its template version is stored.
import { createSelector } from '@reduxjs/toolkit';

import { EMPTY_ANSWER, indexAnswers } from '../../domain/answers';
import { applyTaskWrite, buildSurveyResponse, getVersionKey } from '../../domain/tasks';
import { selectPendingRecords } from '../queue/queueSelectors';

/** @import { Answer, Task, TemplateVersion } from '../../domain/types' */

function findVersion(versions, task) {
  return task && versions[getVersionKey(task.templateId, task.templateVersion)];
}

const selectEditedTasks = createSelector(
  [state => state.records.tasks, state => state.records.templateVersions, selectPendingRecords],
  (tasks, versions, pendingRecords) => {
    const editedTasks = {};
    for (const { recordId, writes } of pendingRecords.values()) {
      const parent = tasks[writes[0]?.body.parentTaskId];
      const record = tasks[recordId] ?? (parent && buildSurveyResponse(parent, recordId));
      const template = findVersion(versions, record);
      if (template) {
        editedTasks[recordId] = writes.reduce(
          (task, write) => applyTaskWrite(task, template, write),
          record,
        );
      }
    }
    return editedTasks;
  },
);

/** @type {(state: object) => Task[]} */
export const selectTasks = createSelector(
  [state => state.records.tasks, state => state.records.templateVersions, selectEditedTasks],
  (tasks, versions, editedTasks) =>
    Object.values({ ...tasks, ...editedTasks }).filter(task => findVersion(versions, task)),
);

/** @returns {Task | undefined} */
export function selectTask(state, taskId) {
  const task = selectEditedTasks(state)[taskId] ?? state.records.tasks[taskId];
  return findVersion(state.records.templateVersions, task) && task;
}

/** @returns {TemplateVersion | undefined} */
export function selectTaskTemplate(state, taskId) {
  return findVersion(state.records.templateVersions, selectTask(state, taskId));
}

const selectAnswersByItemId = createSelector(
  [(state, taskId) => selectTask(state, taskId)?.answers],
  answers => indexAnswers(answers ?? []),
);

/** @returns {Answer} */
export function selectAnswer(state, taskId, itemId) {
  return selectAnswersByItemId(state, taskId).get(itemId) ?? EMPTY_ANSWER;
}

/** Counts a submitted survey task's own response and the further ones. */
export function selectResponseCount(state, taskId) {
  return 1 + selectTasks(state).filter(task => task.parentTaskId === taskId).length;
}
