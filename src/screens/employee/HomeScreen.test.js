import { screen } from '@testing-library/react-native';
import { v4 as generateId } from 'uuid';

import { buildAnswer, buildItem, NOW } from '../../../dev/testing/records';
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

test('a shared draft names who started it', async () => {
  const item = buildItem();
  const givenBy = { id: generateId(), name: 'Cal', loginSessionId: null };
  const answers = [buildAnswer(item, { value: 'no', givenBy, changedAt: { value: NOW } })];
  const scenario = new Scenario({ items: [item] }, { status: 'draft', answers });
  Object.assign(scenario.task, {
    completionMode: 'any',
    assigneeId: null,
    memberIds: [scenario.user.id],
  });

  await renderApp(await scenario.signIn());

  expect(screen.getByText(/Started by Cal/)).toBeOnTheScreen();
});
