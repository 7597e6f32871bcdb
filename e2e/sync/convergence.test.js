// SYNC_RUN_COUNT sets the number of generated histories, and SYNC_SEED their seed.
import { setTimeout as sleep } from 'node:timers/promises';

import fc from 'fast-check';

import { isTaskOpen } from '../../src/domain/tasks';
import { retryFailedWork } from '../../src/store/failures/failureThunks';
import { selectFailedWrite } from '../../src/store/queue/queueSelectors';
import { selectTask } from '../../src/store/tasks/taskSelectors';
import { changeAnswer, submitTask } from '../../src/store/tasks/taskThunks';
import { ApiUser, buildItem } from '../support/ApiUser';
import { TestServer } from '../support/TestServer';
import { SimulatedPhone } from './SimulatedPhone';

const RUN_OPTIONS = {
  seed: Number(process.env.SYNC_SEED ?? 1),
  numRuns: Number(process.env.SYNC_RUN_COUNT ?? 25),
  endOnFailure: true,
};
// Longer than the 1 ms resolution of timestamps, so that edits have a definite order.
const EDIT_INTERVAL_MS = 3;

const histories = fc.array(
  fc.record({
    action: fc.constantFrom(
      'edit',
      'edit',
      'edit',
      'submit',
      'sync',
      'sync',
      'sync',
      'review',
      'restart',
      'retry',
    ),
    phoneIndex: fc.nat(1),
    taskIndex: fc.nat(1),
    itemIndex: fc.nat(1),
    field: fc.constantFrom('value', 'comment'),
    decision: fc.constantFrom('return', 'return', 'accept'),
    faults: fc.array(fc.constantFrom('none', 'drop', 'loseResponse', 'duplicate'), {
      maxLength: 2,
    }),
  }),
  { minLength: 30, maxLength: 50 },
);

const ACTIONS = {
  async edit({ latestEdits }, { phone, task, itemIndex, field, stepIndex }) {
    if (isTaskOpen(selectTask(phone.getState(), task.id))) {
      const edit = {
        phone,
        taskId: task.id,
        itemId: task.items[itemIndex].id,
        field,
        text: `Edit ${stepIndex}`,
      };
      phone.getRuntime().store.dispatch(changeAnswer(task.id, edit.itemId, { [field]: edit.text }));
      latestEdits.set(`${edit.itemId}:${field}`, edit);
      await sleep(EDIT_INTERVAL_MS);
    }
  },
  submit: (_, { phone, task }) => phone.getRuntime().store.dispatch(submitTask(task.id)),
  retry: (_, { phone, task }) => phone.getRuntime().store.dispatch(retryFailedWork(task.id)),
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
      acceptedTasks.push(await manager.readTask(task));
    }
  },
};

async function runHistory(manager, steps) {
  const employee = await manager.createUser('Eli Employee');
  const buildItems = () =>
    ['First', 'Second'].map(text => buildItem(text, { kind: 'text', required: false }));
  const tasks = [
    await manager.assignTask(employee, { items: buildItems() }),
    await manager.assignTask(employee, { items: buildItems() }),
  ];
  const phones = await Promise.all(
    tasks.map(() => new SimulatedPhone(manager.server.url).signIn(employee)),
  );
  const outcome = { manager, phones, latestEdits: new Map(), acceptedTasks: [], serverTasks: {} };

  for (const [stepIndex, step] of steps.entries()) {
    await ACTIONS[step.action](outcome, {
      ...step,
      stepIndex,
      phone: phones[step.phoneIndex],
      task: tasks[step.taskIndex],
    });
  }
  for (const phone of [...phones, ...phones]) {
    await phone.drainQueue();
  }
  for (const task of tasks) {
    outcome.serverTasks[task.id] = await manager.readTask(task);
  }
  return outcome;
}

function expectPhonesToAgreeWithServer({ phones, serverTasks }) {
  for (const phone of phones) {
    Object.values(serverTasks).forEach(task =>
      expect(task).toMatchObject(phone.getState().records.tasks[task.id]),
    );
  }
}

function expectLatestEditsToBeStoredOrFailed({ latestEdits, serverTasks }) {
  for (const { phone, taskId, itemId, field, text } of latestEdits.values()) {
    const failedChanges = selectFailedWrite(phone.getState(), taskId)?.body.changes ?? [];
    expect([...serverTasks[taskId].answers, ...failedChanges]).toContainEqual(
      expect.objectContaining({ itemId, [field]: text }),
    );
  }
}

function expectNoAppliedWriteToBeFailed({ phones }) {
  for (const phone of phones) {
    expect(
      Object.keys(phone.getState().queue.writes).filter(writeId =>
        phone.appliedWrites.has(writeId),
      ),
    ).toEqual([]);
  }
}

function expectEachSubmissionToCountOnce({ phones, serverTasks }) {
  const appliedWrites = phones.flatMap(phone => [...phone.appliedWrites.values()]);
  for (const task of Object.values(serverTasks)) {
    const numbers = appliedWrites
      .filter(write => write.recordId === task.id && write.submission)
      .map(write => write.submission.submissionNumber);
    expect(task.submissions).toHaveLength(new Set(numbers).size);
  }
}

let server;

beforeAll(async () => {
  server = await new TestServer().start();
  // The app's timers never fire, so the history alone decides when a phone syncs.
  jest.useFakeTimers({ doNotFake: ['Date', 'nextTick', 'queueMicrotask'] });
});

afterAll(() => server.stop());

test('two phones and a reviewer converge without losing an edit, whatever the network does', async () => {
  const manager = await ApiUser.createOrganisation(server);
  const property = fc.asyncProperty(histories, async steps => {
    const outcome = await runHistory(manager, steps);

    expect(outcome.phones.flatMap(phone => phone.device.loggedErrors)).toEqual([]);
    expectPhonesToAgreeWithServer(outcome);
    expectLatestEditsToBeStoredOrFailed(outcome);
    expectNoAppliedWriteToBeFailed(outcome);
    expectEachSubmissionToCountOnce(outcome);
    expect(outcome.acceptedTasks.map(task => outcome.serverTasks[task.id])).toEqual(
      outcome.acceptedTasks,
    );
  });

  await fc.assert(property, RUN_OPTIONS);
});
