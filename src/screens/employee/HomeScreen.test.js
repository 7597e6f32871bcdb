import { screen } from '@testing-library/react-native';

import { pressControl, renderApp } from '../../../dev/testing/renderApp';
import { Scenario } from '../../../dev/testing/Scenario';

test('the type filter hides the other types', async () => {
  const scenario = new Scenario();
  scenario.addTask({ type: 'audit', templateName: 'Hygiene' });
  await renderApp(await scenario.signIn());

  await pressControl('button', 'Filter by form type');
  await pressControl('radio', 'Audits');

  expect(screen.getByRole('button', { name: /Opening|Hygiene/ })).toHaveTextContent(/Hygiene/);
});

test('a first sync without a connection is not shown as an empty list', async () => {
  const scenario = new Scenario();
  scenario.api.overrides['GET /sync'] = () => Promise.reject(new Error('Network Error'));

  await renderApp(await scenario.signIn());

  expect(screen.getByRole('heading', { name: 'No connection' })).toBeOnTheScreen();
});

test('submitting a daily task from Upcoming asks first', async () => {
  await renderApp(
    await new Scenario({}, { freq: 'daily', dueAt: '2027-03-12T12:00:00Z' }).signIn(),
  );
  await pressControl('tab', /Upcoming/);
  await pressControl('button', /Opening/);

  await pressControl('button', 'Submit');

  expect(screen.getByText('Submit it early?')).toBeOnTheScreen();
});
