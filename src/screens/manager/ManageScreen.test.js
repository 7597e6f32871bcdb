import { screen } from '@testing-library/react-native';

import { buildShift, NOW } from '../../../dev/testing/records';
import { openManagerScreen } from '../../../dev/testing/renderApp';
import { Scenario } from '../../../dev/testing/Scenario';

test('the day’s progress opens the tasks that are done today', async () => {
  const scenario = new Scenario({}, { status: 'submitted', submittedAt: NOW });

  await openManagerScreen(scenario, /1 of 1 done/);

  expect(scenario.api.listRequests('GET /tasks')[0].params).toMatchObject({
    status: 'done',
    dueDate: '2027-03-10',
  });
});

test('the count of people on shift opens Team shifts', async () => {
  const scenario = new Scenario();
  scenario.api.shifts.push(buildShift(scenario.user, { end: null }));

  await openManagerScreen(scenario, '1 person on shift');

  expect(screen.getByText('On shift now')).toBeOnTheScreen();
});
