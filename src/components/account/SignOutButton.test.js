import { screen } from '@testing-library/react-native';

import { advanceTime, pressControl, renderApp } from '../../../dev/testing/renderApp';
import { Scenario } from '../../../dev/testing/Scenario';

let scenario;

beforeEach(async () => {
  scenario = await new Scenario().signIn();
  await renderApp(scenario);
  await pressControl('button', /Profile/);
});

test('on a connection that hangs, it asks within 3 seconds', async () => {
  scenario.api.delayMs = Infinity;

  await pressControl('button', 'Sign out');
  await advanceTime(1_999);

  expect(screen.getByText('Sign out?')).toBeOnTheScreen();
});

test('going back while it syncs cancels the sign-out', async () => {
  scenario.api.delayMs = 2_200;

  await pressControl('button', 'Sign out');
  await pressControl('button', 'Back');
  await advanceTime(5_000);

  expect(screen.getByRole('button', { name: /Opening/ })).toBeOnTheScreen();
});
