import { screen } from '@testing-library/react-native';

import { pressControl, renderApp, typeText } from '../../../dev/testing/renderApp';
import { Scenario } from '../../../dev/testing/Scenario';

async function submitCredentials(scenario) {
  await renderApp(scenario);
  typeText('Login', scenario.user.login);
  typeText('Password', scenario.user.id);
  await pressControl('button', 'Sign in');
}

test('empty fields are reported beside them', async () => {
  await renderApp(new Scenario());

  await pressControl('button', 'Sign in');

  expect(screen.getAllByText(/^Enter your (login|password)\.$/)).toHaveLength(2);
});

test.each([
  [401, 'invalid_credentials', 'Wrong login or password'],
  [403, 'account_inactive', 'Account inactive — contact your manager'],
  [429, 'too_many_attempts', /^Too many attempts/],
])('%i %s is explained in the user’s words', async (status, code, expectedText) => {
  const scenario = new Scenario();
  scenario.api.failRoute('POST /auth/login', status, code);

  await submitCredentials(scenario);

  expect(screen.getByText(expectedText)).toBeOnTheScreen();
});

test('a failed sign-in keeps what was typed', async () => {
  const scenario = new Scenario();
  scenario.api.isOffline = true;

  await submitCredentials(scenario);

  expect(screen.getByLabelText('Login')).toHaveDisplayValue(scenario.user.login);
});

test('a temporary password leads to Set your password', async () => {
  const scenario = new Scenario();
  scenario.user.passwordChangeRequired = true;

  await submitCredentials(scenario);

  expect(screen.getByRole('heading', { name: 'Set your password' })).toBeOnTheScreen();
});
