const { expect, test } = require('../support/fixtures');
const { TaskForm } = require('../support/TaskForm');

test('a task filled with photos and submitted offline survives restarts and arrives', async ({
  manager,
  employee,
  launchPhone,
}) => {
  const task = await manager.assignTask(employee);
  const phone = await launchPhone(employee);
  await phone.setOffline(true);
  await (await TaskForm.open(phone)).addPhotos('Floor is dry', 2);
  await phone.restartApp();
  const form = await TaskForm.open(phone);
  await form.answerDefaultItems();
  await form.submit();
  await phone.restartApp();
  await expect(phone.getText('You are offline · 1 pending')).toBeVisible();

  await phone.setOffline(false);

  await expect
    .poll(() => manager.readTask(task))
    .toMatchObject({ status: 'submitted', pendingPhotoIds: [] });
  expect((await manager.readTask(task)).answers[0].photoIds).toHaveLength(2);
});

test('a submission at 18:00 is late on an offline phone that runs two hours slow', async ({
  clock,
  manager,
  employee,
  launchPhone,
}) => {
  const task = await manager.assignTask(employee);
  await clock.setTime('18:00');
  const phone = await launchPhone(employee, { time: new Date('2027-03-10T16:00Z') });
  await phone.setOffline(true);
  await phone.selectTab('Overdue');
  const form = await TaskForm.open(phone);
  await form.answerDefaultItems();

  await form.submit();
  await phone.setOffline(false);

  await expect.poll(async () => (await manager.readTask(task)).late).toBe(true);
});

test('an offline edit of an accepted task stays readable until it is discarded', async ({
  manager,
  employee,
  launchPhone,
}) => {
  const task = await manager.assignTask(employee);
  const phone = await launchPhone(employee);
  await phone.setOffline(true);
  await (await TaskForm.open(phone)).selectAnswers({ 'Floor is dry': 'No' });
  await manager.reviewTask(await employee.submitTask(task), 'accept');

  await phone.setOffline(false);

  await expect(phone.getText('1 change could not be sent')).toBeVisible();
  await phone.pressButtons('View', /^Opening/);
  await expect(phone.getByRole('dialog', 'Opening')).toContainText('Floor is dryNo');
  await phone.pressButtons('Close', 'Discard', 'Discard');
  await expect(phone.getText('Everything is sent')).toBeVisible();
});

test('an assignment appears on an open Home without a refresh', async ({
  manager,
  employee,
  launchPhone,
}) => {
  const phone = await launchPhone(employee);

  await manager.assignTask(employee);

  await expect(phone.getButton(/^Opening/)).toBeVisible();
});

test('a submission appears in an open Review queue without a refresh', async ({
  manager,
  employee,
  launchPhone,
}) => {
  const task = await manager.assignTask(employee);
  const phone = await launchPhone(manager);
  await phone.openManageScreen('Review queue');
  await expect(phone.getText('Nothing to review')).toBeVisible();

  await employee.submitTask(task);

  await expect(phone.getButton(/^Opening/)).toBeVisible();
});

test('a promoted employee gets the templates that existed before', async ({
  admin,
  manager,
  employee,
  launchPhone,
}) => {
  await manager.createTemplate();
  const phone = await launchPhone(employee);

  await admin.sendRequest('PATCH', `/users/${employee.id}`, { role: 'manager' });

  await phone.openManageScreen('Templates');
  await expect(phone.getButton(/^Opening/)).toBeVisible();
});

test('an online screen keeps what it last loaded while offline', async ({
  manager,
  employee,
  launchPhone,
}) => {
  const phone = await launchPhone(manager);
  await phone.openManageScreen('People');
  await expect(phone.getText(employee.displayName)).toBeVisible();

  await phone.setOffline(true);
  await phone.pressButtons('Back', 'People');

  await expect(phone.getText(/^Last updated 09:0\d\. Changes need a connection\.$/)).toBeVisible();
  await expect(phone.getText(employee.displayName)).toBeVisible();
});
