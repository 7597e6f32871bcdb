// Starts today's app on the storage of a 1.0.0 phone, against that release's upgraded database.
import path from 'node:path';

import releasedPhone from '../../dev/releases/1.0.0/phone.json';
import {
  selectRunningExaminations,
  selectTechRequestDrafts,
} from '../../src/store/device/deviceSlice';
import { selectPendingRecords } from '../../src/store/queue/queueSelectors';
import { selectTasks } from '../../src/store/tasks/taskSelectors';
import { submitTask } from '../../src/store/tasks/taskThunks';
import { selectTemplateDrafts } from '../../src/store/templates/templateDraftsSlice';
import { ApiUser } from '../support/ApiUser';
import { TestServer } from '../support/TestServer';
import { SimulatedPhone } from './SimulatedPhone';

const RELEASE_DIRECTORY = path.join(__dirname, '../../dev/releases/1.0.0');
const MANAGER_CREDENTIALS = { login: 'mara', password: 'release-fixture' };
const UPGRADE_TIME = new Date('2027-03-10T08:30:00Z');

let server;

async function startUpgradedPhone() {
  const phone = new SimulatedPhone(server.url);
  phone.device.files = new Set(releasedPhone.files);
  for (const [name, entries] of Object.entries(releasedPhone.storages)) {
    phone.device.storages.set(name, new Map(Object.entries(entries)));
  }
  phone.faults = Array(100).fill('drop');
  await phone.startApp();
  return phone;
}

function findTask(phone, label) {
  return selectTasks(phone.getState()).find(task => task.label === label && !task.parentTaskId);
}

beforeAll(async () => {
  server = await new TestServer().start(RELEASE_DIRECTORY);
  await server.post('/test/clock', { now: UPGRADE_TIME });
  jest.useFakeTimers({ now: UPGRADE_TIME, doNotFake: ['nextTick', 'queueMicrotask'] });
});

afterAll(() => server.stop());

describe('before its first sync', () => {
  let phone;

  beforeEach(async () => {
    phone = await startUpgradedPhone();
  });

  test('a draft has its answers', () => {
    expect(findTask(phone, 'phone: draft').answers[0]).toMatchObject({
      value: 'yes',
      comment: 'Mopped',
    });
  });

  test('an ambiguous number still blocks the submission', () => {
    const task = findTask(phone, 'phone: draft');

    const invalidItemIds = phone.getRuntime().store.dispatch(submitTask(task.id));

    expect(invalidItemIds).toEqual([task.answers[1].itemId]);
  });

  test('a test is still running', () => {
    expect(selectRunningExaminations(phone.getState())).toHaveProperty(
      findTask(phone, 'phone: running').id,
    );
  });

  test('a half-typed request keeps the file of its photo', () => {
    const [{ photoIds }] = Object.values(selectTechRequestDrafts(phone.getState()));

    expect([...phone.device.files]).toContainEqual(expect.stringContaining(photoIds[0]));
  });

  test('a signed-out manager gets their template drafts back', async () => {
    await phone.sessionManager.signOut();
    phone.faults = [];

    await phone.signIn(MANAGER_CREDENTIALS);

    const drafts = Object.values(selectTemplateDrafts(phone.getState()));
    expect(drafts.map(draft => draft.settings.name).sort()).toEqual(['Closing', 'Opening round']);
  });
});

describe('once online', () => {
  let phone;
  let manager;
  const readTask = label => manager.readTask(findTask(phone, label));
  const listRecords = async url => (await manager.sendRequest('GET', url)).items;

  beforeAll(async () => {
    manager = await ApiUser.signIn(server, MANAGER_CREDENTIALS);
    phone = await startUpgradedPhone();
    await phone.drainQueue();
  });

  test('only the writes that 1.0.0 had refused are left', () => {
    const pendingRecords = [...selectPendingRecords(phone.getState()).values()];

    expect(pendingRecords.map(({ writes }) => writes[0]?.error.code)).toEqual([
      'task_accepted',
      'forbidden',
    ]);
  });

  test('a queued submission arrives with its answers and its photo', async () => {
    expect(await readTask('phone: submission')).toMatchObject({
      status: 'submitted',
      answers: [
        { value: 'no', comment: 'Wet by the sink', photoIds: [expect.any(String)] },
        { value: '4' },
      ],
      pendingPhotoIds: [],
    });
  });

  test('a submission whose response was lost counts once', async () => {
    expect((await readTask('phone: unanswered')).submissions).toHaveLength(1);
  });

  test('a photo that was replaced offline is replaced on the server', async () => {
    expect(await readTask('phone: photo replaced')).toMatchObject({
      answers: [{ photoIds: [expect.any(String)] }],
      pendingPhotoIds: [],
    });
  });

  test('a submission to an "Any one of them" copy counts', async () => {
    expect(await readTask('any: queued')).toMatchObject({ status: 'submitted', cancelledAt: null });
  });

  test('a test finished offline is scored with all of its answers', async () => {
    expect((await readTask('phone: finished')).scorePct).toBe('100.0');
  });

  test('both survey responses arrive', () => {
    const responses = selectTasks(phone.getState()).filter(task => task.label === 'phone: survey');

    expect(responses.map(task => task.answers[0].value).sort()).toEqual(['2', '5']);
  });

  test('a clock-out with its break and the next clock-in arrive', async () => {
    const shifts = await listRecords(
      `/shifts?period=day&userId=${phone.getState().account.user.id}`,
    );

    expect(shifts).toMatchObject([
      { end: expect.any(String), breakMinutes: 15 },
      { end: null, overlapping: false },
    ]);
  });

  test('a new request and an edit to another arrive', async () => {
    expect(await listRecords('/requests?status=new')).toMatchObject([
      { title: 'Sink leaks', photoIds: [expect.any(String)] },
      { title: 'Tap drips', description: 'Worse today' },
    ]);
  });
});
