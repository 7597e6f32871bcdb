const { buildItem } = require('../support/ApiUser');
const { expect, test } = require('../support/fixtures');
const { TaskForm } = require('../support/TaskForm');

test('an accident is reported offline, with a follow-up and a signature, and reviewed', async ({
  manager,
  employee,
  launchPhone,
}) => {
  const items = [
    buildItem('Nobody was hurt'),
    buildItem('Signature', { kind: 'signature', points: 0 }),
  ];
  await manager.createTemplate({ name: 'Accident report', items });
  const managerPhone = await launchPhone(manager);
  await managerPhone.openManageScreen('Templates');
  await managerPhone.pressButtons(/^Accident/, /^Start at any time/);
  await managerPhone.selectOption(/^Everyone/);
  await managerPhone.pressButtons('Actions for Nobody was hurt', 'Add a follow-up question');
  await managerPhone.fillInputs({ Question: 'Who was hurt' });
  await managerPhone.pressButtons('Save item', 'Publish version 2');
  const phone = await launchPhone(employee);
  await phone.getButton('Start a form').waitFor();
  await phone.setOffline(true);

  await phone.pressButtons('Start a form');
  const form = await TaskForm.open(phone, 'Accident report');
  await form.selectAnswers({ 'Nobody was hurt': 'No' });
  await phone.fillInputs({ 'Who was hurt': 'Sam' });
  await form.drawSignature('Signature');
  await form.submit();
  await phone.setOffline(false);

  await managerPhone.pressButtons('Back', /^Review queue/, /^Accident/);
  await expect(managerPhone.getText('1a. Who was hurt')).toBeVisible();
  await expect(managerPhone.getText('Signed')).toBeVisible();
  await managerPhone.pressButtons('Accept');
  await expect(phone.getText('Accepted')).toBeVisible();
});

test('a short till fails by its calculation', async ({ manager, launchPhone }) => {
  const items = ['Counted', 'Expected'].map(text => buildItem(text, { kind: 'money', points: 0 }));
  await manager.createTemplate({ name: 'Cash-up', type: 'financial', onDemand: 'managers', items });
  const phone = await launchPhone(manager);
  await phone.openManageScreen('Templates');
  await phone.pressButtons(/^Cash-up/, 'Add item');
  await phone.selectOption('Sum');
  await phone.fillInputs({ Question: 'Difference', Minimum: '-5', Maximum: '5' });
  for (const [action, text] of [
    ['Add', 'Counted'],
    ['Subtract', 'Expected'],
  ]) {
    await phone.pressButtons(action);
    await phone.selectOption(text);
  }
  await phone.pressButtons('Save item', 'Publish version 2');
  await phone.getText('Version 2 published').waitFor();
  await phone.pressButtons('Back');
  await phone.selectTab('Tasks');

  await phone.pressButtons('Start a form', /^Cash-up/);
  await phone.fillInputs({ Counted: '692.40', Expected: '812.40', Comment: 'Counted twice' });
  await phone.pressButtons('Submit');

  await expect(phone.getByRole('heading', '1 finding')).toBeVisible();
  await expect(phone.getText('−120.00')).toBeVisible();
});
