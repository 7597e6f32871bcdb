const { TaskForm } = require('../support/TaskForm');
const { captureScreen, test } = require('./fixtures');

test('the first run and a daily schedule', async ({ admin, manager, employee, launchPhone }) => {
  const phone = await launchPhone(admin);
  await phone.selectTab('Manage');
  await captureScreen(phone, 'setup');
  await phone.pressButtons(
    /^Create a checklist/,
    /^Fridge log/,
    'Publish',
    'Assign now',
    'Choose people',
  );
  for (const { displayName } of [manager, employee]) {
    await phone.getByRole('checkbox', new RegExp(`^${displayName}`)).click();
  }
  await phone.pressButtons(/^Done/);
  await phone.selectOption(/^The team, once/);
  await phone.selectOption('Daily');
  await captureScreen(phone, 'assign-daily');
});

test('a task before its window', async ({ manager, employee, launchPhone }) => {
  await manager.assignTask(employee, {}, { opensBeforeMin: 60 });
  const phone = await launchPhone(employee);
  await TaskForm.open(phone);
  await captureScreen(phone, 'tasks-not-open');
});

test('a form started on demand, with a sum and a signature', async ({
  manager,
  employee,
  launchPhone,
}) => {
  await manager.createTemplate({
    ...require('../../src/config/examples/dailyCashUp.json'),
    onDemand: 'everyone',
  });
  const phone = await launchPhone(employee);
  await phone.pressButtons('Start a form');
  await captureScreen(phone, 'tasks-start');
  await phone.getText('Daily cash-up').click();
  const form = new TaskForm(phone);
  await form.typeAnswer('Cash counted', '412.50');
  await form.typeAnswer('Cash sales on the till report', '430');
  await form.drawSignature('Signature');
  await captureScreen(phone, 'tasks-fill-signature');
});
