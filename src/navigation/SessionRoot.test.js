import { screen } from '@testing-library/react-native';

import { openTask, pressControl, renderApp } from '../../dev/testing/renderApp';
import { Scenario } from '../../dev/testing/Scenario';
import { FormProgress } from '../components/taskForm/FormProgress';

jest.mock('../components/taskForm/FormProgress', () => ({ FormProgress: jest.fn() }));

async function crashForm() {
  jest.spyOn(console, 'error').mockImplementation(() => {});
  const { device } = await openTask();
  FormProgress.mockImplementation(() => {
    throw new Error('Rendering failed');
  });
  await pressControl('radio', 'No');

  FormProgress.mockReset();
  return device.takeLoggedMessages();
}

test('an exception in a screen is logged', async () => {
  expect(await crashForm()).toEqual(['Rendering failed']);
});

test('after an exception, the recovery screen leads back to the intact draft', async () => {
  await crashForm();

  await pressControl('button', 'Try again');
  await pressControl('button', /Opening/);

  expect(screen.getByRole('radio', { name: 'No' })).toBeChecked();
});

test('a session whose storage cannot be opened can be signed out of', async () => {
  const scenario = await new Scenario().signIn();
  scenario.device.storages.get(`user-${scenario.user.id}`).set('formatVersion', '99');
  await renderApp(scenario);
  scenario.device.takeLoggedMessages();

  await pressControl('button', 'Sign out');

  expect(screen.getByText('Sign in to Tickwell')).toBeOnTheScreen();
});
