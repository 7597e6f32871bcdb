import { screen } from '@testing-library/react-native';

import { buildShift } from '../../../dev/testing/records';
import { openManagerScreen, pressControl, typeText } from '../../../dev/testing/renderApp';
import { Scenario } from '../../../dev/testing/Scenario';

let scenario;

const listUpdates = () =>
  scenario.api.listRequests('PATCH /users/{user_id}').map(({ body }) => body);

beforeEach(async () => {
  scenario = new Scenario();
  await openManagerScreen(scenario, /People/);
  await pressControl('button', /Eli Employee/);
});

test('saving sends only the changed fields', async () => {
  typeText('Name', 'Eli Renamed');

  await pressControl('button', 'Save changes');

  expect(listUpdates()).toEqual([{ displayName: 'Eli Renamed' }]);
});

test('deactivating asks first, and then sends the change', async () => {
  await pressControl('button', /Deactivate/);

  await pressControl('button', 'Deactivate');

  expect(listUpdates()).toEqual([{ active: false }]);
});

test('deactivating someone who is clocked in says that it ends the shift', async () => {
  scenario.api.shifts.push(buildShift(scenario.user, { end: null }));

  await pressControl('button', /Deactivate/);

  expect(screen.getByText(/ends their shift/)).toBeOnTheScreen();
});

test('a reset shows the login that is stored now', async () => {
  scenario.user.login = 'renamed';
  await pressControl('button', /Reset password/);

  await pressControl('button', 'Reset');

  expect(screen.getByText('renamed')).toBeOnTheScreen();
});

test('a temporary password loses its trailing space', async () => {
  await pressControl('button', /Reset password/);
  typeText('Temporary password', 'green apple ');

  await pressControl('button', 'Reset');

  const [{ body }] = scenario.api.listRequests('POST /users/{user_id}/password-reset');
  expect(body).toEqual({ temporaryPassword: 'green apple' });
});
