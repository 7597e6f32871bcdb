import { screen } from '@testing-library/react-native';
import { v4 as generateId } from 'uuid';

import { buildAnswer, buildItem, NOW } from '../../../dev/testing/records';
import { pressControl, renderApp } from '../../../dev/testing/renderApp';
import { Scenario } from '../../../dev/testing/Scenario';
import { startExamination } from '../../store/tasks/examinationThunks';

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

test('a running test shows its remaining time, offline too', async () => {
  const scenario = await new Scenario({ type: 'test', timeLimitMin: 10 }).signIn();
  scenario.api.isOffline = true;
  scenario.dispatch(startExamination(scenario.task.id));
  await scenario.advanceTime(150_000);

  await renderApp(scenario);

  expect(screen.getByText('8 min left')).toBeOnTheScreen();
});

test('a shared task submitted offline is done by its user', async () => {
  const scenario = new Scenario(
    {},
    { completionMode: 'any', assigneeId: null, assigneeName: null },
  );
  scenario.task.memberIds = [scenario.user.id];
  await renderApp(await scenario.signIn());
  scenario.api.isOffline = true;

  await pressControl('button', /Opening/);
  await pressControl('button', 'Submit');
  await pressControl('button', 'Back');
  await pressControl('tab', 'Done');

  expect(screen.getByText(/Done by you/)).toBeOnTheScreen();
});
