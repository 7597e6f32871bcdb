// A manager and two employees of one department share a daily checklist, due at 17:00.
const { buildItem } = require('../support/ApiUser');
const { expect, test: baseTest } = require('../support/fixtures');
const { TaskForm } = require('../support/TaskForm');

const test = baseTest.extend({
  manager: async ({ admin }, use) => {
    const { id } = await admin.createRecord('/departments', { name: 'Station' });
    await use(await admin.createUser('Mara Manager', { role: 'manager', departmentId: id }));
  },
  employee: async ({ manager }, use) =>
    use(await manager.createUser('Eli Employee', { departmentId: manager.departmentId })),
  coworker: async ({ manager }, use) =>
    use(await manager.createUser('Cal Coworker', { departmentId: manager.departmentId })),
  task: [
    async ({ manager }, use) => {
      const { departmentId } = manager;
      const settings = { assigneeIds: [], departmentId, freq: 'daily', completionMode: 'any' };
      await use(await manager.assignTask(manager, {}, settings));
    },
    { auto: true },
  ],
  offlinePhone: async ({ employee, launchPhone }, use) => {
    const phone = await launchPhone(employee);
    await phone.setOffline(true);
    await use(phone);
  },
});

test('the manager returns it from the Review queue, and it reopens for a colleague', async ({
  manager,
  employee,
  coworker,
  task,
  launchPhone,
}) => {
  await coworker.submitTask(task);
  const phone = await launchPhone(employee);
  const managerPhone = await launchPhone(manager);

  await managerPhone.openManageScreen('Review queue');
  await managerPhone.pressButtons(/^Opening/, 'Return');
  await managerPhone.fillInputs({ Comment: 'Look again' });
  await managerPhone.pressButtons('Return');

  await expect(phone.getButton(/Look again.*Returned/)).toBeVisible();
});

test('an offline submission that arrives after a colleague’s is one history entry', async ({
  manager,
  coworker,
  task,
  offlinePhone,
}) => {
  await (await TaskForm.open(offlinePhone)).answerDefaultItems('No');
  await offlinePhone.restartApp();
  await offlinePhone.pressButtons(/^Opening/, 'Submit');
  await coworker.submitTask(task);

  await offlinePhone.setOffline(false);
  await offlinePhone.getByRole('heading', 'Answers differ').waitFor();

  const { snapshots } = await manager.readTask(task);
  expect(snapshots.map(({ kind }) => kind)).toEqual(['submission', 'submission']);
});

test('a request raised offline keeps its finding, although a colleague overruled it', async ({
  clock,
  manager,
  coworker,
  task,
  offlinePhone,
  launchPhone,
}) => {
  await (await TaskForm.open(offlinePhone)).answerDefaultItems('No');
  await offlinePhone.pressButtons('Raise a request');
  await offlinePhone.fillInputs({ Title: 'Pallets in the exit' });
  await offlinePhone.pressButtons('Send request');
  await clock.setTime('10:00');
  await coworker.submitTask(task);

  await offlinePhone.setOffline(false);

  const managerPhone = await launchPhone(manager);
  await managerPhone.openManageScreen('Pallets');
  await expect(managerPhone.getText('Exits are clear: No')).toBeVisible();
});

test('tomorrow’s task counts once, done offline after a new version and a move', async ({
  server,
  clock,
  admin,
  manager,
  employee,
  task,
  offlinePhone,
}) => {
  const templatePath = `/templates/${task.templateId}`;
  const { name, type, status, items, revision } = await manager.sendRequest('GET', templatePath);
  const content = { name, type, status, items: [...items, buildItem('Till is on')] };
  await manager.sendRequest('PUT', templatePath, { ...content, baseRevision: revision });
  await admin.sendRequest('PATCH', `/users/${employee.id}`, { departmentId: null });
  await clock.setTime('08:00', '2027-03-11');
  await server.post('/test/recurrence-job');
  await offlinePhone.restartApp();

  await (await TaskForm.open(offlinePhone)).answerDefaultItems();
  await offlinePhone.pressButtons('Submit');
  await offlinePhone.setOffline(false);

  await expect
    .poll(() => manager.sendRequest('GET', '/reports/team-day'))
    .toMatchObject({ doneCount: 1, todayCount: 1 });
});
