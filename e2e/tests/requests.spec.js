const { buildItem } = require('../support/ApiUser');
const { expect, test } = require('../support/fixtures');
const { TaskForm } = require('../support/TaskForm');

async function readRequest(user) {
  return (await user.sendRequest('GET', '/requests')).items[0];
}

async function raiseRequest(phone, title) {
  await phone.pressButtons('Raise a request');
  await phone.fillInputs({ Title: title });
  await phone.pressButtons('Send request');
}

test('a brake failure goes from the driver to Manage, the technician, the next check and Done', async ({
  admin,
  manager,
  launchPhone,
}) => {
  test.slow();
  const { id: departmentId } = await admin.createRecord('/departments', { name: 'Warehouse' });
  const driver = await manager.createUser('Jun Li', { departmentId });
  const nextDriver = await manager.createUser('Ana Ruiz', { departmentId });
  const technician = await manager.createUser('Tom Becker');
  const { templateId, dueAt, label } = await manager.assignTask(
    driver,
    { name: 'Forklift check', items: [buildItem('Brakes work', { critical: true })] },
    { label: 'Truck 2' },
  );
  await manager.createRecord('/tasks', { templateId, dueAt, label, assigneeIds: [nextDriver.id] });

  const driverPhone = await launchPhone(driver);
  const form = await TaskForm.open(driverPhone, 'Forklift check');
  await form.selectAnswers({ 'Brakes work': 'No' });
  await raiseRequest(driverPhone, 'Truck 2 does not brake');
  await form.submit();

  const managerPhone = await launchPhone(manager);
  await managerPhone.getByRole('tab', 'Manage 2').click();
  await expect(managerPhone.getButton(/^Brakes work: No Truck 2 · Jun Li/)).toBeVisible();
  await managerPhone.pressButtons(/^Truck 2 does not brake/, 'Assign to someone');
  await managerPhone.selectOption('Tom Becker');

  const technicianPhone = await launchPhone();
  await technicianPhone.submitSignIn(technician);
  await technicianPhone.pressButtons(
    /^Truck 2 does not brake.*High priority/,
    'Start',
    'Add a note',
  );
  await technicianPhone.fillInputs({ Note: 'The line was leaking.' });
  await technicianPhone.pressButtons('Add a photo');
  await technicianPhone.choosePhotos(1);
  await technicianPhone.getButton(/^Photo 1/).waitFor();
  await technicianPhone.pressButtons('Add note');

  const nextPhone = await launchPhone(nextDriver);
  await nextPhone.pressButtons(/^Forklift check/, 'Already reported: Truck 2 does not brake');
  await expect(nextPhone.getText('The line was leaking.')).toBeVisible();
  await expect(nextPhone.getButton(/^Photo 1/).locator('img')).toBeAttached();
  await nextPhone.pressButtons('Back');

  await technicianPhone.pressButtons('Mark done');
  await technicianPhone.fillInputs({ 'What was done': 'New line fitted.' });
  await technicianPhone.pressButtons('Mark done');

  await expect(managerPhone.getText('Tom Becker marked it done')).toBeVisible();
  await expect(nextPhone.getButton(/^Already reported/)).toBeHidden();
});

test('a request that is reassigned while it is open says so', async ({
  manager,
  employee,
  launchPhone,
}) => {
  const phone = await launchPhone(employee);
  const { id } = await manager.createRecord('/requests', {
    title: 'Leaking tap',
    assigneeId: employee.id,
  });
  await phone.pressButtons(/^Leaking tap/);

  await manager.sendRequest('PATCH', `/requests/${id}`, { assigneeId: manager.id });

  await expect(phone.getText('This request is no longer yours')).toBeVisible();
});

test('acceptance 11: a high-priority request is assigned, marked done and shown under Done', async ({
  manager,
  employee,
  launchPhone,
}) => {
  const phone = await launchPhone(employee);
  await phone.selectTab('Requests');
  await phone.pressButtons('New request');
  await phone.fillInputs({ Title: 'Leaking tap', Location: 'Bar' });
  await phone.selectOption('High');
  await phone.pressButtons('Send request');

  const managerPhone = await launchPhone(manager);
  await managerPhone.selectTab('Requests');
  await managerPhone.pressButtons(/^Leaking tap/, 'Assign to someone');
  await managerPhone.selectOption('Eli Employee');
  await managerPhone.pressButtons('Mark done');
  await managerPhone.getInput('What was done').waitFor();
  await managerPhone.pressButtons('Mark done');

  await phone.selectTab('Done');
  await expect(phone.getButton(/^Leaking tap/)).toBeVisible();
  expect(await readRequest(manager)).toMatchObject({
    priority: 'high',
    assigneeId: employee.id,
    closedAt: expect.stringMatching(/^2027-03-10T09/),
  });
});

test('a repair requested offline from a failed item carries its text, comment and a copy of its photo', async ({
  manager,
  employee,
  launchPhone,
}) => {
  const task = await manager.assignTask(employee);
  const phone = await launchPhone(employee);
  await phone.setOffline(true);
  const form = await TaskForm.open(phone);
  await form.answerDefaultItems('No');
  await form.addPhotos('Exits are clear', 1);
  await form.pressItemButton('Exits are clear', 'Add a comment');
  await phone.fillInputs({ Comment: 'Door is jammed' });

  await raiseRequest(phone, 'Free the door');
  await phone.pressButtons('Submit', 'View');
  await phone.setOffline(false);

  await expect(phone.getText('Everything is sent')).toBeVisible();
  const { answers, requests } = await manager.readTask(task);
  expect(requests).toMatchObject([
    {
      source: { item: { text: 'Exits are clear' } },
      description: 'Door is jammed',
      photoIds: [expect.not.stringMatching(answers[3].photoIds[0])],
    },
  ]);
});

test('an unsent request is linked to its item', async ({ manager, employee, launchPhone }) => {
  await manager.assignTask(employee);
  const phone = await launchPhone(employee);
  await phone.setOffline(true);
  const form = await TaskForm.open(phone);
  await form.selectAnswers({ 'Floor is dry': 'No' });

  await raiseRequest(phone, 'Leak');

  await expect(form.getItem('Floor is dry')).toContainText('New');
});

test('the result shows a linked request and its status', async ({
  manager,
  employee,
  launchPhone,
}) => {
  const task = await manager.assignTask(employee);
  await employee.submitTask(task, ['no', 'yes', 'yes', 'yes']);
  await manager.createRecord('/requests', {
    title: 'Fix the drain',
    status: 'in_progress',
    taskId: task.id,
    itemId: task.items[0].id,
  });
  const phone = await launchPhone(manager);

  await phone.openManageScreen('Review queue');
  await phone.pressButtons(/^Opening/);

  await expect(phone.getButton('Fix the drain')).toBeVisible();
  await expect(phone.getText('In progress')).toBeVisible();
});

test('a half-written request comes back after the app is killed', async ({
  employee,
  launchPhone,
}) => {
  const phone = await launchPhone(employee);
  await phone.selectTab('Requests');
  await phone.pressButtons('New request');
  await phone.fillInputs({ Title: 'Leaking tap' });

  await phone.restartApp();

  await phone.selectTab('Requests');
  await phone.pressButtons('New request');
  await expect(phone.getInput('Title')).toHaveValue('Leaking tap');
});

test('its author edits a new request', async ({ employee, launchPhone }) => {
  await employee.createRecord('/requests', { title: 'Leaking tap' });
  const phone = await launchPhone(employee);
  await phone.selectTab('Requests');

  await phone.pressButtons(/^Leaking tap/, 'Edit');
  await phone.fillInputs({ Location: 'Bar' });
  await phone.pressButtons('Save changes');

  await expect
    .poll(() => readRequest(employee))
    .toMatchObject({ title: 'Leaking tap', location: 'Bar' });
});
