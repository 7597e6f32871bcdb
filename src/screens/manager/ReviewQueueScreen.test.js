import { screen } from '@testing-library/react-native';

import { NOW } from '../../../dev/testing/records';
import { openManagerScreen, pressControl, typeText } from '../../../dev/testing/renderApp';
import { Scenario } from '../../../dev/testing/Scenario';

let scenario;

beforeEach(async () => {
  const submission = { status: 'submitted', submittedAt: NOW };
  scenario = new Scenario({}, submission);
  scenario.addTask({ ...submission, templateName: 'Closing' });
  await openManagerScreen(scenario, /Review queue/);
  await pressControl('button', /Opening/);
});

test('accepting opens the next submission', async () => {
  await pressControl('button', 'Accept');

  expect(screen.getByRole('heading', { name: 'Closing' })).toBeOnTheScreen();
});

test('a return sends its comment', async () => {
  await pressControl('button', 'Return');
  typeText('Comment', 'Add a photo');

  await pressControl('button', 'Return');

  expect(scenario.task.reviews).toMatchObject([{ decision: 'return', comment: 'Add a photo' }]);
});

test('a decision on a submission that has changed says so', async () => {
  scenario.api.failRoute('POST /reviews', 409, 'stale_revision');

  await pressControl('button', 'Accept');

  expect(screen.getByText(/^Someone changed this in the meantime/)).toBeOnTheScreen();
});
