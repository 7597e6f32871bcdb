import { screen } from '@testing-library/react-native';
import { v4 as generateId } from 'uuid';

import { buildRecurrenceRule } from '../../../dev/testing/records';
import { openManagerScreen, pressControl } from '../../../dev/testing/renderApp';
import { Scenario } from '../../../dev/testing/Scenario';

async function openRules(ruleFields, scenario = new Scenario()) {
  scenario.api.recurrenceRules.push(
    buildRecurrenceRule(scenario.user, scenario.template, ruleFields),
  );
  await openManagerScreen(scenario, /Schedules/);
  return scenario;
}

test('saving a rule unchanged keeps its weekdays', async () => {
  const { api } = await openRules({ weekdays: [1, 3] });
  await pressControl('button', /Opening/);
  await pressControl('button', /Edit/);

  await pressControl('button', 'Save schedule');

  expect(api.listRequests('PUT /recurrence-rules/{rule_id}')).toMatchObject([
    { body: { weekdays: [1, 3] } },
  ]);
});

test('a rule is edited in the organisation’s time, even if the phone does not know that zone', async () => {
  const scenario = new Scenario();
  scenario.api.timeZone = 'Europe/Renamed';
  await openRules(
    { nextDate: '2027-03-11', dueTime: '05:00:00', dueTimes: ['05:00:00'] },
    scenario,
  );
  await pressControl('button', /Opening/);
  await pressControl('button', /Edit/);

  await pressControl('button', 'Save schedule');

  expect(scenario.api.listRequests('PUT /recurrence-rules/{rule_id}')).toMatchObject([
    { body: { dueAt: '2027-03-11T05:00:00' } },
  ]);
});

test('a monthly rule for the 31st says so in February', async () => {
  await openRules({ freq: 'monthly', startDate: '2027-01-31', nextDate: '2027-02-28' });

  expect(screen.getByText(/On day 31 of every month/)).toBeOnTheScreen();
});

test('saving keeps an assignee who is inactive', async () => {
  const scenario = new Scenario();
  const assigneeIds = [scenario.user.id, generateId()];
  await openRules({ assigneeIds }, scenario);
  await pressControl('button', /Opening/);
  await pressControl('button', /Edit/);

  await pressControl('button', 'Save schedule');

  expect(scenario.api.listRequests('PUT /recurrence-rules/{rule_id}')).toMatchObject([
    { body: { assigneeIds } },
  ]);
});
