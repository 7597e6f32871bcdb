// Generates and runs histories of two phones and a reviewer.
import { setTimeout as sleep } from 'node:timers/promises';

import fc from 'fast-check';

import { isTaskOpen } from '../../src/domain/tasks';
import { retryFailedWork } from '../../src/store/failures/failureThunks';
import { pickPhotos } from '../../src/store/photos/photoThunks';
import { selectOpenShift } from '../../src/store/shifts/shiftSelectors';
import { clockIn, clockOut } from '../../src/store/shifts/shiftThunks';
import { selectAnswer, selectTask } from '../../src/store/tasks/taskSelectors';
import { changeAnswer, submitTask } from '../../src/store/tasks/taskThunks';
import { selectTechRequest } from '../../src/store/techRequests/techRequestSelectors';
import { updateTechRequest } from '../../src/store/techRequests/techRequestThunks';
import { buildItem } from '../support/ApiUser';
import { SimulatedPhone } from './SimulatedPhone';

// Longer than the 1 ms resolution of timestamps, so that edits have a definite order.
const EDIT_INTERVAL_MS = 3;
const ACTION_WEIGHTS = {
  editAnswer: 5,
  editAnswerPhotos: 2,
  submit: 2,
  editTechRequest: 1,
  editTechRequestPhotos: 1,
  pressTimeClock: 1,
  sync: 6,
  review: 2,
  restart: 1,
  retry: 1,
};

export const histories = fc.array(
  fc.record({
    action: fc.constantFrom(
      ...Object.entries(ACTION_WEIGHTS).flatMap(([name, weight]) => Array(weight).fill(name)),
    ),
    phoneIndex: fc.nat(1),
    taskIndex: fc.nat(1),
    itemIndex: fc.nat(1),
    field: fc.constantFrom('value', 'comment'),
    isRemoval: fc.constantFrom(false, false, true),
    decision: fc.constantFrom('return', 'return', 'accept'),
    faults: fc.array(fc.constantFrom('none', 'drop', 'loseResponse', 'duplicate'), {
      maxLength: 2,
    }),
  }),
  { minLength: 35, maxLength: 55 },
);

/** Returns `photoIds` with a new photo, or without its first one. */
async function editPhotoIds({ attachedPhotos }, { phone, isRemoval }, recordId, photoIds) {
  if (isRemoval) {
    attachedPhotos.delete(photoIds[0]);
    return photoIds.slice(1);
  }
  const [text] = (await phone.dispatch(pickPhotos('camera', 1))).photoIds;
  attachedPhotos.set(text, { phone, recordId, text });
  return [...photoIds, text];
}

const ACTIONS = {
  editAnswer({ edits }, { phone, task, itemId, field, text }) {
    if (isTaskOpen(task)) {
      phone.dispatch(changeAnswer(task.id, itemId, { [field]: text }));
      edits.push({ phone, recordId: task.id, itemId, field, text });
    }
  },
  async editAnswerPhotos(history, step) {
    const { phone, task, itemId } = step;
    if (isTaskOpen(task)) {
      const answer = selectAnswer(phone.getState(), task.id, itemId);
      const photoIds = await editPhotoIds(history, step, task.id, answer.photoIds);
      phone.dispatch(changeAnswer(task.id, itemId, { photoIds }));
    }
  },
  submit({ submittedTexts }, { phone, task }) {
    if (isTaskOpen(task)) {
      phone.dispatch(submitTask(task.id));
      const texts = task.answers.flatMap(({ value, comment, photoIds }) => [
        value,
        comment,
        ...photoIds,
      ]);
      submittedTexts.push(
        ...texts.filter(Boolean).map(text => ({ phone, recordId: task.id, text })),
      );
    }
  },
  editTechRequest({ edits }, { phone, request, text }) {
    phone.dispatch(updateTechRequest(request, { description: text }));
    edits.push({ phone, recordId: request.id, field: 'description', text });
  },
  async editTechRequestPhotos(history, step) {
    const { phone, request } = step;
    const photoIds = await editPhotoIds(history, step, request.id, request.photoIds);
    phone.dispatch(updateTechRequest(request, { photoIds }));
  },
  pressTimeClock({ shiftIds }, { phone }) {
    phone.dispatch(selectOpenShift(phone.getState()) ? clockOut() : clockIn());
    shiftIds.push(...[selectOpenShift(phone.getState())?.id].filter(Boolean));
  },
  retry: (_, { phone, task }) => phone.dispatch(retryFailedWork(task.id)),
  sync(_, { phone, faults }) {
    phone.faults = [...faults];
    return phone.getRuntime().requestSync();
  },
  restart(_, { phone }) {
    phone.getRuntime().requestSync();
    return phone.restartApp();
  },
  async review({ manager, acceptedTasks }, { task, decision }) {
    try {
      await manager.reviewTask(task, decision);
    } catch (error) {
      // The server refuses the review of a task that is not submitted, or that has just changed.
      if (error.status === 409) {
        return;
      }
      throw error;
    }
    if (decision === 'accept') {
      const { pendingPhotoIds, ...acceptedTask } = await manager.readTask(task);
      acceptedTasks.push(acceptedTask);
    }
  },
};

/** Returns what the users did, and the server's final `records` by id. */
export async function runHistory(manager, steps, isShared) {
  const employee = await manager.createUser('Eli Employee');
  const coworker = await manager.createUser('Cal Coworker', { role: 'manager' });
  const users = [employee, isShared ? coworker : employee];
  const assignment = isShared
    ? { assigneeIds: [employee.id, coworker.id], completionMode: 'any' }
    : {};
  const buildItems = () =>
    ['First', 'Second'].map(text => buildItem(text, { kind: 'text', required: false }));
  const tasks = [
    await manager.assignTask(employee, { items: buildItems() }, assignment),
    await manager.assignTask(employee, { items: buildItems() }, assignment),
  ];
  const request = await employee.createRecord('/requests', { title: 'Leak' });
  const phones = await Promise.all(
    users.map(user => new SimulatedPhone(manager.server.url).signIn(user)),
  );
  const history = {
    manager,
    phones,
    edits: [],
    submittedTexts: [],
    attachedPhotos: new Map(),
    shiftIds: [],
    acceptedTasks: [],
  };

  for (const [stepIndex, step] of steps.entries()) {
    const phone = phones[step.phoneIndex];
    await ACTIONS[step.action](history, {
      ...step,
      phone,
      text: `Edit ${stepIndex}.`,
      task: selectTask(phone.getState(), tasks[step.taskIndex].id),
      itemId: tasks[step.taskIndex].items[step.itemIndex].id,
      request: selectTechRequest(phone.getState(), request.id),
    });
    await sleep(EDIT_INTERVAL_MS);
  }
  for (const phone of [...phones, ...phones]) {
    await phone.drainQueue();
  }

  const records = await Promise.all([
    ...tasks.map(task => manager.readTask(task)),
    manager.sendRequest('GET', `/requests/${request.id}`),
  ]);
  const pages = await Promise.all(
    [employee, coworker].map(user => user.sendRequest('GET', '/sync')),
  );
  const shifts = pages.flatMap(page => page.shifts);
  return {
    ...history,
    records: Object.fromEntries([...records, ...shifts].map(record => [record.id, record])),
  };
}
