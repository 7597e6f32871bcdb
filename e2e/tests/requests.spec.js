const { expect, test } = require('../support/fixtures');
const { TaskForm } = require('../support/TaskForm');

async function readRequest(user) {
  return (await user.sendRequest('GET', '/requests')).items[0];
}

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
  await managerPhone.pressButtons(/^Leaking tap/, /^Assigned to/);
  await managerPhone.selectOption('Eli Employee');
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

  await phone.pressButtons('Request repair', 'Send request', 'Submit', 'View');
  await phone.setOffline(false);

  await expect(phone.getText('Everything is sent')).toBeVisible();
  const { answers, requests } = await manager.readTask(task);
  expect(requests).toMatchObject([
    {
      title: 'Exits are clear',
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

  await phone.pressButtons('Request repair', 'Send request');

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
