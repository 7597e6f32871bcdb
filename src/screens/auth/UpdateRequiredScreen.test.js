import { screen } from '@testing-library/react-native';

import { openTask, pressControl } from '../../../dev/testing/renderApp';
import { Scenario } from '../../../dev/testing/Scenario';
import { version } from '../../../package.json';

async function submitWithOutdatedApp() {
  const scenario = await openTask();
  scenario.api.failRoute('POST /sync', 426, 'update_required');
  await pressControl('button', 'Submit');
  return scenario;
}

test('every request names the version of the app', async () => {
  const { api } = await new Scenario().signIn();

  expect(new Set(api.requests.map(({ headers }) => headers['X-App-Version']))).toEqual(
    new Set([version]),
  );
});

test('an app that the server refuses asks for an update', async () => {
  await submitWithOutdatedApp();

  expect(screen.getByRole('heading', { name: 'Update Tickwell' })).toBeOnTheScreen();
});

test('the queue is sent after the update', async () => {
  const scenario = await submitWithOutdatedApp();

  scenario.api.overrides = {};
  await scenario.restartApp();

  expect(scenario.task.status).toBe('submitted');
});
