const { buildItem } = require('../support/ApiUser');
const { expect, test } = require('../support/fixtures');

test('several team tasks are cancelled with one reason', async ({
  manager,
  employee,
  launchPhone,
}) => {
  const tasks = [await manager.assignTask(employee), await manager.assignTask(employee)];
  const phone = await launchPhone(manager);
  await phone.openManageScreen('Team tasks');

  await phone.pressButtons('Select', 'Select all shown', 'Cancel 2 tasks');
  await phone.fillInputs({ Reason: 'Day off' });
  await phone.pressButtons('Cancel tasks');

  await expect(phone.getText('No open tasks')).toBeVisible();
  expect((await manager.readTask(tasks[1])).cancellationReason).toBe('Day off');
});

test('a deadline is moved from Team tasks', async ({ manager, employee, launchPhone }) => {
  await manager.assignTask(employee);
  const phone = await launchPhone(manager);
  await phone.openManageScreen('Team tasks');

  await phone.pressButtons(/^Opening/, 'Move deadline');
  await phone.pickDateOrTime(/^Deadline/, '2027-03-11');
  await phone.pressButtons('Save');

  await expect(phone.getText('Due tomorrow, 17:00')).toBeVisible();
});

test('a paused schedule is resumed', async ({ manager, employee, launchPhone }) => {
  await manager.assignTask(employee, {}, { freq: 'daily' });
  const phone = await launchPhone(manager);
  await phone.openManageScreen('Schedules');

  await phone.pressButtons(/^Opening/, 'Pause', 'Pause', /Paused$/, 'Resume');

  await expect(phone.getText('Next due today, 17:00')).toBeVisible();
});

test('editing a schedule changes its next deadline', async ({ manager, employee, launchPhone }) => {
  await manager.assignTask(employee, {}, { freq: 'daily' });
  const phone = await launchPhone(manager);
  await phone.openManageScreen('Schedules');

  await phone.pressButtons(/^Opening/, 'Edit');
  await phone.getByRole('checkbox', 'Wed').click();
  await phone.pressButtons('Save schedule');

  await expect(phone.getText('Next due tomorrow, 17:00')).toBeVisible();
});

test('a grade given in review changes the score', async ({ manager, employee, launchPhone }) => {
  const task = await manager.assignTask(employee, {
    items: [buildItem('Describe it', { kind: 'text', points: 10 })],
  });
  await employee.submitTask(task, ['Spotless']);
  const phone = await launchPhone(manager);
  await phone.openManageScreen('Review queue');
  await phone.pressButtons(/^Opening/);

  await phone.fillInputs({ 'Points out of 10': '7' });
  await phone.pressButtons('Accept');

  await expect.poll(async () => (await manager.readTask(task)).scorePct).toBe('70.0');
});

test('the Review queue opens the next submission after a decision', async ({
  manager,
  employee,
  launchPhone,
}) => {
  await employee.submitTask(await manager.assignTask(employee));
  await employee.submitTask(await manager.assignTask(employee, { name: 'Closing' }));
  const phone = await launchPhone(manager);
  await phone.openManageScreen('Review queue');

  await phone.pressButtons(/^Opening/, 'Accept');

  await expect(phone.getByRole('heading', 'Closing')).toBeVisible();
});

test('one confirmation accepts the submissions with no problems', async ({
  manager,
  employee,
  launchPhone,
}) => {
  await employee.submitTask(await manager.assignTask(employee));
  await employee.submitTask(await manager.assignTask(employee, { name: 'Closing' }), [
    'no',
    'yes',
    'yes',
    'yes',
  ]);
  const phone = await launchPhone(manager);
  await phone.openManageScreen('Review queue');

  await phone.pressButtons('Accept 1 with no problems', 'Accept');

  await expect(phone.getText('1 waiting')).toBeVisible();
  await expect(phone.getButton(/^Closing/)).toBeVisible();
});

test('a deadline in the past blocks the assignment with a visible message', async ({
  manager,
  employee,
  launchPhone,
}) => {
  await manager.assignTask(employee, {}, { freq: 'weekly' });
  const phone = await launchPhone(manager);
  await phone.openManageScreen('Schedules');
  await phone.pressButtons(/^Opening/, 'Edit');
  await phone.pickDateOrTime(/^Time/, '08:00');

  await phone.pressButtons('Save schedule');

  await expect(phone.page.getByRole('status').last()).toContainText(
    'This time has already passed.',
  );
});

test('leaving a review with unsaved grades asks first', async ({
  manager,
  employee,
  launchPhone,
}) => {
  await employee.submitTask(
    await manager.assignTask(employee, { items: [buildItem('Describe it', { kind: 'text' })] }),
  );
  const phone = await launchPhone(manager);
  await phone.openManageScreen('Review queue');

  await phone.pressButtons(/^Opening/, 'Increase Points out of 5', 'Back');

  await expect(phone.getText('Discard your changes?')).toBeVisible();
});

test('an assignment edited after a lost response is not created twice', async ({
  manager,
  employee,
  launchPhone,
}) => {
  await manager.createTemplate();
  const phone = await launchPhone(manager);
  await phone.openManageScreen('Templates');
  await phone.pressButtons(/^Opening/, 'Assign this template', 'Choose people');
  await phone.getByRole('checkbox', /^Eli/).click();
  await phone.dropNextResponse('/tasks');
  await phone.pressButtons(/^Done/, 'Assign to 1 person');
  await expect(phone.getText(/^No connection/)).toBeVisible();

  await phone.pickDateOrTime(/^Time/, '19:00');
  await phone.pressButtons('Assign to 1 person');

  await expect(phone.getText(/^Your first attempt was saved/)).toBeVisible();
  expect((await employee.sendRequest('GET', '/tasks')).items).toHaveLength(1);
});

test('an open review closes when its reviewer loses access', async ({
  admin,
  manager,
  employee,
  launchPhone,
}) => {
  await employee.submitTask(await manager.assignTask(employee));
  const phone = await launchPhone(manager);
  await phone.openManageScreen('Review queue');
  await phone.pressButtons(/^Opening/);
  await expect(phone.getButton('Accept')).toBeVisible();

  await admin.sendRequest('PATCH', `/users/${employee.id}`, { managerId: admin.id });

  await expect(phone.getText(/you no longer have access/)).toBeVisible();
});
