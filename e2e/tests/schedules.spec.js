const { expect, test } = require('../support/fixtures');
const { TaskForm } = require('../support/TaskForm');

const SITES = ['High Street', 'Park', 'Station'];

test('three checks a day at three sites take one pass through Assign', async ({
  admin,
  launchPhone,
}) => {
  for (const name of SITES) {
    const department = await admin.createRecord('/departments', { name });
    await admin.createUser(`${name} Cook`, { departmentId: department.id });
  }
  await admin.createTemplate();
  const phone = await launchPhone(admin);
  await phone.openManageScreen('Templates');
  await phone.pressButtons(/^Opening/, 'Assign this template');

  await phone.selectOption('Departments');
  await phone.pressButtons('Choose departments');
  for (const name of SITES) {
    await phone.getByRole('checkbox', new RegExp(`^${name}`)).click();
  }
  await phone.pressButtons(/^Done/);
  await phone.selectOption('The team, once');
  await phone.selectOption('Daily');
  await phone.pickDateOrTime('Add a time', '10:30');
  await phone.pickDateOrTime('Add a time', '13:00');
  await expect(phone.getText(/9 tasks a day in all\.$/)).toBeVisible();
  await phone.pressButtons('Create schedule');

  await expect(phone.getText('3 schedules created')).toBeVisible();
  expect((await admin.sendRequest('GET', '/reports/team-day')).todayCount).toBe(9);
});

test('a colleague finishes a shared draft', async ({ manager, employee, launchPhone }) => {
  const coworker = await manager.createUser('Cal Coworker');
  await manager.assignTask(
    employee,
    {},
    { assigneeIds: [employee.id, coworker.id], completionMode: 'any' },
  );
  const phone = await launchPhone(employee);
  await (await TaskForm.open(phone)).answerDefaultItems();
  await phone.pressButtons('Back');

  const coworkerPhone = await launchPhone(coworker);
  await coworkerPhone.pressButtons(/Started by Eli Employee 4 of 4/, 'Submit');

  await phone.selectTab('Done');
  await expect(phone.getButton(/Done by Cal Coworker/)).toBeVisible();
});

test('an absence set on the person’s page cancels their task', async ({
  manager,
  employee,
  launchPhone,
}) => {
  const task = await manager.assignTask(employee);
  const phone = await launchPhone(manager);
  await phone.openManageScreen('People');

  await phone.pressButtons(/^Eli/, 'Add days away', 'Save');

  await expect(phone.getButton('Delete Wed 10 Mar')).toBeVisible();
  expect((await manager.readTask(task)).cancellationCause).toBe('away');
});
