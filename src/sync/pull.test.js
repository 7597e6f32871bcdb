import { Scenario } from '../../dev/testing/Scenario';
import { selectTasks } from '../store/tasks/taskSelectors';

test('an interrupted first sync continues from its last page', async () => {
  const scenario = new Scenario();
  const cursors = [];
  scenario.api.overrides['GET /sync'] = ({ params }, respond) => {
    cursors.push(params.since);
    return params.since
      ? Promise.reject(new Error('Timeout'))
      : { status: 200, data: { ...respond().data, hasMore: true } };
  };

  await scenario.signIn();

  expect(cursors.slice(0, 3)).toEqual(['', '1', '1']);
});

test('a role change pulls from the start and drops the records that no page holds', async () => {
  const scenario = new Scenario();
  scenario.addTask();
  await scenario.signIn();

  scenario.api.tasks.pop();
  scenario.user.role = 'manager';
  await scenario.runSync();

  expect(scenario.select(selectTasks)).toEqual([scenario.task]);
});

test('an exception during a sync is logged', async () => {
  const scenario = await new Scenario().signIn();
  scenario.api.overrides['GET /sync'] = () => ({ status: 200, data: { cursor: '2' } });

  await scenario.runSync();

  expect(scenario.device.takeLoggedMessages()).toEqual([expect.stringContaining('undefined')]);
});
