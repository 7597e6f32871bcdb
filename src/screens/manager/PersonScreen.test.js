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
