import { NOW } from '../../../dev/testing/records';
import { openManagerScreen, pressControl, renderApp } from '../../../dev/testing/renderApp';
import { Scenario } from '../../../dev/testing/Scenario';

describe('a manager who shares a task with its submitter', () => {
  let scenario;

  beforeEach(() => {
    scenario = new Scenario({}, { status: 'submitted', submittedAt: NOW, completionMode: 'any' });
    scenario.task.memberIds = [scenario.user.id, scenario.manager.id];
  });

  test('reviews it from the Review queue', async () => {
    await openManagerScreen(scenario, /Review queue/);

    await pressControl('button', /Opening/);
    await pressControl('button', 'Accept');

    expect(scenario.task.status).toBe('accepted');
  });

  test('reviews it from their own tasks', async () => {
    await renderApp(await scenario.signIn(scenario.manager));
    await pressControl('tab', 'Done');

    await pressControl('button', /Opening/);
    await pressControl('button', 'Accept');

    expect(scenario.task.status).toBe('accepted');
  });
});
