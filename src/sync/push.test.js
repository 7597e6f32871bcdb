import { buildAnswer, buildItem } from '../../dev/testing/records';
import { Scenario } from '../../dev/testing/Scenario';
import { buildErrorResponse } from '../../dev/testing/standInRoutes';
import { REQUEST_TIMEOUT_MS } from '../services/httpClient';
import { retryFailedWork } from '../store/failures/failureThunks';
import { selectFailedCount } from '../store/queue/queueSelectors';
import { selectIsOffline } from '../store/sync/syncSlice';
import { startForm } from '../store/tasks/onDemandThunks';
import { selectTask } from '../store/tasks/taskSelectors';
import { submitTask } from '../store/tasks/taskThunks';
import { createTechRequest } from '../store/techRequests/techRequestThunks';
import { MAX_DELAY_MS } from './backoff';
import { DRAFT_DELAY_MS } from './startSync';

const HOUR_MS = 60 * 60 * 1000;

const listAppliedRecordIds = ({ api }) => api.appliedWrites.map(write => write.recordId);

async function submitThreeTasks() {
  const scenario = new Scenario();
  const taskIds = [scenario.task, scenario.addTask(), scenario.addTask()].map(task => task.id);
  await scenario.signIn();
  taskIds.forEach(taskId => scenario.dispatch(submitTask(taskId)));
  return { scenario, taskIds };
}

async function failSubmission() {
  const scenario = await new Scenario().signIn();
  scenario.api.writeErrors.set(scenario.task.id, buildErrorResponse(422, 'validation_failed'));
  scenario.editAnswer({ value: 'no' });
  scenario.dispatch(submitTask(scenario.task.id));
  await scenario.runSync();
  scenario.api.writeErrors.clear();
  return scenario;
}

test('edits to one field merge into one change', async () => {
  const scenario = await new Scenario().signIn();

  ['T', 'To', 'Torn'].forEach(comment => scenario.editAnswer({ comment }));
  await scenario.advanceTime(1_000);

  expect(scenario.api.appliedWrites).toMatchObject([{ changes: [{ comment: 'Torn' }] }]);
});

test('an edit after a send attempt forms the next write', async () => {
  const scenario = await new Scenario().signIn();
  scenario.api.isOffline = true;
  scenario.editAnswer({ value: 'no' });
  await scenario.runSync();

  scenario.editAnswer({ value: 'yes' });
  scenario.api.isOffline = false;
  await scenario.runSync();

  expect(scenario.api.appliedWrites.map(write => write.changes[0].value)).toEqual(['no', 'yes']);
});

test('a submission takes along the drafts that could not be sent', async () => {
  const scenario = await new Scenario().signIn();
  scenario.api.isOffline = true;
  scenario.editAnswer({ value: 'no' });
  await scenario.runSync();

  scenario.dispatch(submitTask(scenario.task.id));
  scenario.api.isOffline = false;
  await scenario.runSync();

  expect(scenario.api.appliedWrites).toMatchObject([
    { changes: [{ value: 'no' }], submission: { submissionNumber: 1 } },
  ]);
});

test('a submission survives the refusal of a draft that it took along in flight', async () => {
  const scenario = await new Scenario().signIn();
  scenario.api.writeErrors.set(scenario.task.id, buildErrorResponse(422, 'validation_failed'));
  scenario.api.delayMs = 2_000;
  scenario.editAnswer({ value: 'no' });
  await scenario.advanceTime(1_000);

  scenario.dispatch(submitTask(scenario.task.id));
  await scenario.advanceTime(2_000);
  scenario.api.writeErrors.clear();
  await scenario.advanceTime(REQUEST_TIMEOUT_MS);

  expect(scenario.task.status).toBe('submitted');
});

test('a request waits until the server has the form from which it was raised', async () => {
  const scenario = await new Scenario({ onDemand: 'everyone' }).signIn();
  const taskId = scenario.dispatch(startForm(scenario.api.templates[0]));
  scenario.editAnswer({ value: 'no' }, { id: taskId });
  scenario.dispatch(createTechRequest({ title: 'Leak', taskId }));
  scenario.api.overrides['POST /sync'] = ({ body }, respond) =>
    body.writes[0].type === 'task' ? Promise.reject(new Error('Network Error')) : respond();

  await scenario.runSync();

  expect(scenario.api.appliedWrites).toEqual([]);
});

test('an edit wins over a value whose timestamp is in the future', async () => {
  const item = buildItem();
  const answer = buildAnswer(item, {
    value: 'no',
    changedAt: {
      value: '2030-01-01T00:00:00Z',
    },
  });
  const scenario = await new Scenario({ items: [item] }, { answers: [answer] }).signIn();

  scenario.editAnswer({ value: 'yes' });

  expect(scenario.getAnswer()).toMatchObject({
    value: 'yes',
    changedAt: { value: '2030-01-01T00:00:00.001Z' },
  });
});

test('timestamps are corrected by the offset from the server’s clock', async () => {
  const scenario = new Scenario();
  scenario.api.clockOffsetMs = 2 * HOUR_MS;
  await scenario.signIn();

  scenario.dispatch(submitTask(scenario.task.id));

  expect(scenario.select(selectTask, scenario.task.id).submittedAt).toMatch('T14:00');
});

test('a rejected write stays failed while the others are sent', async () => {
  const { scenario, taskIds } = await submitThreeTasks();
  scenario.api.writeErrors.set(taskIds[1], buildErrorResponse(422, 'validation_failed'));

  await scenario.runSync();

  expect(listAppliedRecordIds(scenario)).toEqual([taskIds[0], taskIds[2]]);
  expect(scenario.select(selectFailedCount)).toBe(1);
});

test('a write that breaks its batch does not hold up the others', async () => {
  const { scenario, taskIds } = await submitThreeTasks();
  scenario.api.overrides['POST /sync'] = ({ body }, respond) =>
    body.writes.some(write => write.recordId === taskIds[0])
      ? buildErrorResponse(500, 'internal_error')
      : respond();

  await scenario.runSync();

  expect(listAppliedRecordIds(scenario)).toEqual(taskIds.slice(1));
});

test('a failed submission keeps its answers and not its status', async () => {
  const scenario = await failSubmission();

  expect(scenario.select(selectTask, scenario.task.id)).toMatchObject({
    status: 'draft',
    answers: [{ value: 'no' }],
  });
});

test('a retry sends the failed submission again', async () => {
  const scenario = await failSubmission();

  scenario.dispatch(retryFailedWork(scenario.task.id));
  await scenario.runSync();

  expect(scenario.task.status).toBe('submitted');
});

test('an edit sends the answers of a failed write along, as a draft', async () => {
  const scenario = await failSubmission();

  scenario.editAnswer({ comment: 'Fixed' });
  await scenario.runSync();

  expect(scenario.task).toMatchObject({
    status: 'draft',
    answers: [{ value: 'no', comment: 'Fixed' }],
  });
});

test.each([
  ['the server is down', () => Promise.reject(new Error('Network Error'))],
  ['the server answers 503', () => buildErrorResponse(503, 'service_unavailable')],
  ['a Wi-Fi portal answers 200 with HTML', () => ({ status: 200, data: '<html>' })],
  ['a Wi-Fi portal answers 200 with JSON', () => ({ status: 200, data: { login: true } })],
  ['a proxy answers 403 with HTML', () => ({ status: 403, data: '<html>' })],
])('the queue drains by itself after an hour in which %s', async (_, respond) => {
  const scenario = await new Scenario().signIn();
  scenario.api.overrides = { 'POST /sync': respond, 'GET /sync': respond };
  scenario.dispatch(submitTask(scenario.task.id));
  await scenario.advanceTime(HOUR_MS);

  scenario.api.overrides = {};
  await scenario.advanceTime(MAX_DELAY_MS);

  expect(scenario.task.status).toBe('submitted');
});

test('an acknowledged write leaves the queue', async () => {
  const { scenario } = await submitThreeTasks();

  await scenario.runSync();

  expect(scenario.getPendingCount()).toBe(0);
});

test('a server that takes more than 10 seconds counts as offline', async () => {
  const scenario = await new Scenario().signIn();
  scenario.api.delayMs = 11_000;

  scenario.runSync();
  await scenario.advanceTime(REQUEST_TIMEOUT_MS);

  expect(scenario.select(selectIsOffline)).toBe(true);
});

test('a removed task stays on the phone while a write for it is queued', async () => {
  const scenario = await failSubmission();
  scenario.api.overrides['GET /sync'] = (_, respond) => ({
    status: 200,
    data: { ...respond().data, removedIds: [scenario.task.id] },
  });

  await scenario.runSync();

  expect(scenario.getAnswer().value).toBe('no');
});

describe('a draft that the server knows', () => {
  let scenario;

  beforeEach(async () => {
    scenario = await new Scenario({}, { status: 'draft' }).signIn();
    scenario.editAnswer({ value: 'no' });
  });

  test.each([
    [DRAFT_DELAY_MS - 1, 0],
    [DRAFT_DELAY_MS, 1],
  ])('has, after %i ms, been pushed %i times', async (durationMs, expectedCount) => {
    await scenario.advanceTime(durationMs);

    expect(scenario.api.appliedWrites).toHaveLength(expectedCount);
  });

  test('is submitted with the answers that were already sent', async () => {
    await scenario.runSync();

    scenario.dispatch(submitTask(scenario.task.id));
    await scenario.advanceTime(1_000);

    const [draft, submission] = scenario.api.appliedWrites;
    expect(submission.changes).toEqual(draft.changes);
  });
});
