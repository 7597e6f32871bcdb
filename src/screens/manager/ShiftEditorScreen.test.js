import { buildShift } from '../../../dev/testing/records';
import { openManagerScreen, pressControl, typeText } from '../../../dev/testing/renderApp';
import { Scenario } from '../../../dev/testing/Scenario';

let scenario;

beforeEach(async () => {
  scenario = new Scenario();
  scenario.api.shifts.push(buildShift(scenario.user));
  await openManagerScreen(scenario, /Team shifts/);
  await pressControl('button', /Eli Employee/);
  typeText('Reason', 'Checked');
});

test('a correction names the revision that the manager saw', async () => {
  await pressControl('button', 'Save shift');

  expect(scenario.api.listRequests('PUT /shifts/{shift_id}')).toMatchObject([
    { body: { baseRevision: 1 } },
  ]);
});

test('voiding sends only the reason', async () => {
  await pressControl('radio', 'Void');

  await pressControl('button', 'Void shift');

  expect(scenario.api.listRequests('POST /shifts/{shift_id}/void')[0].body).toEqual({
    reason: 'Checked',
  });
});
