import { screen } from '@testing-library/react-native';

import { buildItem, NOW } from '../../../dev/testing/records';
import {
  advanceTime,
  openManagerScreen,
  openTask,
  pressControl,
  renderApp,
} from '../../../dev/testing/renderApp';
import { Scenario } from '../../../dev/testing/Scenario';

const TEMPLATE = {
  type: 'test',
  timeLimitMin: 1,
  items: [buildItem({ points: 1, keyHidden: true })],
};

async function answerOffline() {
  const scenario = await openTask(TEMPLATE);
  scenario.api.isOffline = true;
  await pressControl('button', 'Start test');
  await pressControl('radio', 'No');
  return scenario;
}

test('a 60-second test that is killed and reopened at 70 seconds is submitted with its answers', async () => {
  const scenario = await answerOffline();
  scenario.startProcess();
  jest.setSystemTime(Date.now() + 68_000);

  scenario.api.isOffline = false;
  await scenario.restartApp();

  const { startedAt } = scenario.api.appliedWrites[0];
  expect(scenario.task).toMatchObject({ status: 'submitted', answers: [{ value: 'no' }] });
  expect(Date.parse(scenario.task.submittedAt) - Date.parse(startedAt)).toBe(60_000);
});

test('the timer continues after a restart', async () => {
  const scenario = await answerOffline();

  await renderApp(scenario);
  await pressControl('button', /Opening/);

  expect(screen.getByText('0:56')).toBeOnTheScreen();
});

test('a warning appears near the end', async () => {
  await answerOffline();

  await advanceTime(44_000);

  expect(screen.getByText(/^Time is nearly up/)).toBeOnTheScreen();
});

test('there is no running score', async () => {
  await answerOffline();

  expect(screen.queryByText(/Score so far/)).not.toBeOnTheScreen();
});

test('a test finished offline says that its result comes after sync', async () => {
  await answerOffline();

  await pressControl('button', 'Finish test');
  await pressControl('button', 'Finish');

  expect(screen.getByText('Your result will come after the next sync.')).toBeOnTheScreen();
});

test('an expired test that was started on another phone is left to that phone', async () => {
  const scenario = await openTask(TEMPLATE, { status: 'draft', startedAt: '2027-03-10T11:00:00Z' });

  expect(scenario.api.appliedWrites).toEqual([]);
});

test('setting the clock back does not extend the test', async () => {
  await answerOffline();

  jest.setSystemTime(Date.now() - 3_600_000);
  await advanceTime(60_000);

  expect(screen.queryByRole('button', { name: 'Finish test' })).not.toBeOnTheScreen();
});

test('the start page shows the study text', async () => {
  await openTask({ ...TEMPLATE, studyText: 'Wash your hands.' });

  expect(screen.getByText('Wash your hands.')).toBeOnTheScreen();
});

test('a test that is cancelled during the attempt says so and never submits itself', async () => {
  const scenario = await openTask(TEMPLATE);
  await pressControl('button', 'Start test');
  scenario.api.updateRecord(scenario.task, {
    cancelledAt: NOW,
    cancellationCause: 'manager',
    cancellationReason: 'Wrong test',
  });

  await pressControl('radio', 'No');
  await advanceTime(70_000);

  expect(screen.getByText('Wrong test')).toBeOnTheScreen();
  expect(scenario.api.appliedWrites.filter(write => write.submission)).toEqual([]);
});

async function openTeamTask(templateFields, taskFields) {
  await openManagerScreen(new Scenario(templateFields, taskFields), /Team tasks/);
  await pressControl('button', /Opening/);
}

test('the result of an unstarted test hides its questions from someone without the key', async () => {
  await openTeamTask(TEMPLATE);

  expect(screen.getByText('Not submitted')).toBeOnTheScreen();
  expect(screen.queryByText(/Question/)).toBeNull();
});

test('an unstarted test shows its author no missed question', async () => {
  await openTeamTask({ ...TEMPLATE, items: [buildItem({ points: 1 })] });

  expect(screen.getByText('1. Question')).toBeOnTheScreen();
  expect(screen.queryByText('Missed questions')).toBeNull();
});

test('an abandoned attempt shows the manager that its time ran out', async () => {
  await openTeamTask(TEMPLATE, { status: 'draft', attemptEndsAt: NOW });

  expect(screen.getByText('Time ran out')).toBeOnTheScreen();
});

test('an old certificate is listed offline, with its status', async () => {
  const submittedAt = '2026-03-20T12:00:00Z';
  const scenario = await new Scenario(TEMPLATE, {
    status: 'accepted',
    passed: true,
    submittedAt,
    updatedAt: submittedAt,
    validUntil: '2027-03-20T12:00:00Z',
  }).signIn();
  scenario.api.isOffline = true;
  await renderApp(scenario);

  await pressControl('tab', 'My results');

  expect(screen.getByText('Expiring')).toBeOnTheScreen();
});
