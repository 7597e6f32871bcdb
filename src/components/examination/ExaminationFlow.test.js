import { screen } from '@testing-library/react-native';

import { buildItem } from '../../../dev/testing/records';
import { advanceTime, openTask, pressControl, renderApp } from '../../../dev/testing/renderApp';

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
