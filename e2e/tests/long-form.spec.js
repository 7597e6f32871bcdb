const { expect, test } = require('../support/fixtures');
const { TaskForm } = require('../support/TaskForm');

const QUESTIONS = Array.from({ length: 57 }, (_, index) => `Check ${index + 1}`);

async function pasteTemplate(phone) {
  await phone.openManageScreen('Templates');
  await phone.pressButtons('New template', 'Start from blank', /^Checklist/);
  await phone.fillInputs({ Name: 'Food inspection' });
  await phone.pressButtons('Paste a list');
  await phone.fillInputs({
    'Your list': QUESTIONS.map((text, index) => `${index + 1}.\t${text}\r\n`).join('\r\n'),
  });
  await phone.pressButtons('Item settings');
  await phone.getByRole('switch', 'Allow N/A').click();
  await phone.pressButtons(
    'Close',
    'Add 57 items',
    'Actions for Check 4',
    'Start a new section here',
  );
  await phone.fillInputs({ 'Section name': 'Storage' });
  await phone.pressButtons('Save', 'Publish');
}

async function scheduleDaily(phone) {
  await phone.pressButtons('Assign now');
  await phone.selectOption('Departments');
  await phone.pressButtons('Choose departments');
  await phone.getByRole('checkbox', /^Kitchen/).click();
  await phone.pressButtons(/^Done/);
  await phone.selectOption('Each person');
  await phone.selectOption('Daily');
  await expect(phone.getText('One person gets this every day at 17:00, from today.')).toBeVisible();
  await phone.pressButtons('Create schedule');
}

test('a pasted 57-item form goes from its daily schedule to accepted', async ({
  manager,
  launchPhone,
}) => {
  test.slow();
  const department = await manager.createRecord('/departments', { name: 'Kitchen' });
  const phone = await launchPhone(
    await manager.createUser('Eli Employee', { departmentId: department.id }),
  );
  const managerPhone = await launchPhone(manager);
  await pasteTemplate(managerPhone);
  await scheduleDaily(managerPhone);

  const form = await TaskForm.open(phone, 'Food inspection');
  const answers = [...Array(3).fill('No'), ...Array(17).fill('N/A'), ...Array(37).fill('Yes')];
  await form.addPhotos('Check 1', 2);
  await form.selectAnswers(
    Object.fromEntries(QUESTIONS.map((text, index) => [text, answers[index]])),
  );
  await form.submit();

  await managerPhone.pressButtons('Back', /^Review queue/, /^Food inspection.*92\.5%$/, 'Return');
  await managerPhone.fillInputs({ Comment: 'Fix the first finding' });
  await managerPhone.pressButtons('Return');
  await phone.pressButtons('Edit answers');
  await form.selectAnswers({ 'Check 1': 'Yes' });
  await form.submit();
  await managerPhone.pressButtons(/^Food inspection.*95\.0%$/, 'Accept');

  await expect(phone.getText('Accepted')).toBeVisible();
});
