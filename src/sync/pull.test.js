import { buildTask, buildTemplateVersion } from '../../dev/testing/records';
import { Scenario } from '../../dev/testing/Scenario';
import { selectTasks, selectTaskTemplate } from '../store/tasks/taskSelectors';
import { DRAFT_DELAY_MS } from './startSync';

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

test('a new task’s template version is fetched if the phone lacks it', async () => {
  const scenario = await new Scenario().signIn();
  const template = buildTemplateVersion({ name: 'Closing' });
  const task = scenario.api.updateRecord(buildTask(scenario.user, template));
  scenario.api.templateVersions.push(template);
  scenario.api.tasks.push(task);

  await scenario.runSync();

  expect(scenario.select(selectTaskTemplate, task.id)).toEqual(template);
});

test('answers that a restore took from the server are sent again', async () => {
  const scenario = await new Scenario().signIn();
  scenario.editAnswer({ value: 'no' });
  await scenario.runSync();
  scenario.api.updateRecord(scenario.task, { status: 'assigned', answers: [] });

  await scenario.runSync();
  await scenario.advanceTime(DRAFT_DELAY_MS);

  expect(scenario.task.answers).toMatchObject([{ value: 'no' }]);
});
