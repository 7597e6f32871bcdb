// Screens read a task with its queued writes applied, and only if its template version is stored.
import { createSelector } from '@reduxjs/toolkit';

import { EMPTY_ANSWER, indexAnswers } from '../../domain/answers';
import { hasCertificate } from '../../domain/examinations';
import { buildOnDemandTask, buildSurveyResponse } from '../../domain/newTasks';
import { applyTaskWrite, findReturnReview, getVersionKey } from '../../domain/tasks';
import { listVisibleItems, pairVisibleAnswers } from '../../domain/visibility';
import { selectCurrentUser } from '../account/accountSlice';
import { selectBlankForm } from '../device/deviceSlice';
import { selectPendingRecords } from '../queue/queueSelectors';

/** @import { Answer, Task, TemplateVersion } from '../../domain/types' */

function findVersion(versions, task) {
  return task && versions[getVersionKey(task.templateId, task.templateVersion)];
}

const selectEditedTasks = createSelector(
  [
    state => state.records.tasks,
    state => state.records.templateVersions,
    selectPendingRecords,
    selectBlankForm,
    selectCurrentUser,
  ],
  (tasks, versions, pendingRecords, blankForm, user) => {
    const editedTasks = {};
    function buildNewTask({ recordId, queuedAt, body }) {
      const parent = tasks[body.parentTaskId] ?? editedTasks[body.parentTaskId];
      const version = findVersion(versions, body);
      return parent
        ? buildSurveyResponse(parent, recordId)
        : version &&
            buildOnDemandTask({ ...body, id: recordId, createdAt: queuedAt }, version, user);
    }

    if (blankForm && !tasks[blankForm.recordId]) {
      editedTasks[blankForm.recordId] = buildNewTask(blankForm);
    }
    for (const { recordId, writes } of pendingRecords.values()) {
      const record = tasks[recordId] ?? (writes[0] && buildNewTask(writes[0]));
      const template = findVersion(versions, record);
      if (template) {
        editedTasks[recordId] = writes.reduce(
          (task, write) => applyTaskWrite(task, template, write, user),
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

const FORM_INPUT_SELECTORS = [
  (state, taskId) => selectTaskTemplate(state, taskId)?.items,
  (state, taskId) => selectTask(state, taskId)?.answers,
];

/** Maps the id of each visible item to its {item, answer, number}. */
export const selectVisiblePairs = createSelector(
  FORM_INPUT_SELECTORS,
  (items = [], answers = []) =>
    new Map(pairVisibleAnswers(items, answers).map(pair => [pair.item.id, pair])),
);

export const selectVisibleItems = createSelector(FORM_INPUT_SELECTORS, (items = [], answers = []) =>
  listVisibleItems(items, answers),
);

/** Counts a submitted survey task's own response and the further ones. */
export function selectResponseCount(state, taskId) {
  return 1 + selectTasks(state).filter(task => task.parentTaskId === taskId).length;
}

const selectReturnedIds = createSelector([state => state.records.tasks], tasks =>
  Object.keys(tasks).filter(id => findReturnReview(tasks[id])),
);

/** It runs after every answer, so it avoids selectTasks. */
export function selectReturnedCount(state) {
  return selectReturnedIds(state)
    .map(id => selectTask(state, id))
    .filter(task => task && !task.cancelledAt && findReturnReview(task)).length;
}

export const selectCertificates = createSelector([selectTasks], tasks =>
  tasks
    .filter(hasCertificate)
    .sort((first, second) => Date.parse(second.submittedAt) - Date.parse(first.submittedAt)),
);

/** The user's own attempt that was assigned after their submitted `task`. */
export function selectRetake(state, { id, templateId, assigneeId, receivedAt }) {
  return selectTasks(state).find(
    other =>
      other.id !== id &&
      other.templateId === templateId &&
      other.assigneeId === assigneeId &&
      !other.cancelledAt &&
      !other.recurrenceRuleId &&
      Date.parse(other.createdAt) >= Date.parse(receivedAt),
  );
}
