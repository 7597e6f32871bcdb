import { act, screen } from '@testing-library/react-native';

import { advanceTime, pressControl, renderApp, setAppState } from '../../dev/testing/renderApp';
import { Scenario } from '../../dev/testing/Scenario';

let scenario;

beforeEach(async () => {
  scenario = await new Scenario().signIn();
  await renderApp(scenario);
});

async function enableReminders() {
  await pressControl('button', /Turn on reminders/);
  await advanceTime();
}

test('nothing is scheduled before the user agrees', () => {
  expect(scenario.device.reminders).toEqual([]);
});

test('a refused permission points to Settings', async () => {
  scenario.device.areNotificationsAllowed = false;

  await enableReminders();

  expect(screen.getByText('Notifications are off')).toBeOnTheScreen();
});

test('pressing a reminder opens its task', async () => {
  await enableReminders();

  act(() => scenario.device.pressReminder(scenario.device.reminders[0]));
  await advanceTime();

  expect(screen.getByRole('button', { name: 'Submit' })).toBeOnTheScreen();
});

test('leaving after an offline submission replaces its reminder with one about unsent work', async () => {
  await enableReminders();
  scenario.api.isOffline = true;
  await pressControl('button', /Opening/);
  await pressControl('radio', 'Yes');
  await pressControl('button', 'Submit');

  await setAppState('background');

  expect(scenario.device.reminders.map(({ id }) => id)).toEqual(['unsent']);
});

test('signing out clears the reminders', async () => {
  await enableReminders();

  await pressControl('button', 'Profile');
  await pressControl('button', 'Sign out');

  expect(scenario.device.reminders).toEqual([]);
});
