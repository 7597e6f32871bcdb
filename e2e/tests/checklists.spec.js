const { buildItem } = require('../support/ApiUser');
const { expect, test } = require('../support/fixtures');
const { TaskForm } = require('../support/TaskForm');

test('acceptance 2: a first template is built, published and offered in Assign', async ({
  manager,
  launchPhone,
}) => {
  const phone = await launchPhone(manager);
  await phone.openManageScreen('Templates');
  await expect(phone.getText('Create your first template')).toBeVisible();

  await phone.pressButtons('New template', 'Start from blank', /^Checklist/);
  await phone.fillInputs({ Name: 'Closing' });
  for (const question of ['Ovens off', 'Doors locked', 'Alarm set', 'Lights off']) {
    await phone.pressButtons('Add item');
    await phone.fillInputs({ Question: question, Points: '5' });
    await phone.pressButtons('Save item');
  }
  await expect(phone.getText('20 points')).toBeVisible();
  await phone.pressButtons('Publish');
  await expect(phone.getButton(/^Closing/)).toBeVisible();

  await phone.pressButtons('Back', 'Assign', 'Choose a template');
  await expect(phone.getByRole('radio', 'Closing Checklist · 4 items')).toBeVisible();
});

test('acceptance 3: three yes and one no at 16:00 score 75.0% and are not late', async ({
  clock,
  manager,
  employee,
  launchPhone,
}) => {
  await manager.createTemplate();
  const managerPhone = await launchPhone(manager);
  await managerPhone.openManageScreen('Assign');
  await managerPhone.pressButtons('Choose a template');
  await managerPhone.selectOption(/^Opening/);
  await managerPhone.pressButtons('Choose people');
  await managerPhone.getByRole('checkbox', /^Eli Employee/).click();
  await managerPhone.pressButtons(/^Done/);
  await managerPhone.pickDateOrTime(/^Time/, '17:00');
  await managerPhone.pressButtons('Assign to 1 person');
  await expect(managerPhone.getText('Assigned to 1 person')).toBeVisible();

  await clock.setTime('16:00');
  const phone = await launchPhone(employee);
  const form = await TaskForm.open(phone);
  await form.answerDefaultItems('No');
  await form.submit();

  await expect(phone.getText('On time')).toBeVisible();
  await expect(phone.getText('75.0%')).toBeVisible();
  await expect(phone.getText('Eli Employee · Today, 16:00')).toBeVisible();
  await managerPhone.pressButtons(/^Review queue/);
  await expect(managerPhone.getButton(/^Opening/)).toContainText('75.0%');
});

test('acceptance 4: an unanswered required item blocks Submit and is highlighted', async ({
  manager,
  employee,
  launchPhone,
}) => {
  const task = await manager.assignTask(employee);
  const form = await TaskForm.open(await launchPhone(employee));
  await form.selectAnswers({
    'Floor is dry': 'Yes',
    'Bins are empty': 'Yes',
    'Lights work': 'Yes',
  });

  await form.submit();

  await expect(
    form.getItem('Exits are clear').getByText('Answer this item to submit'),
  ).toBeInViewport();
  expect((await manager.readTask(task)).submittedAt).toBeNull();
});

test('acceptance 8: a returned task shows its comment, and is edited and resubmitted', async ({
  manager,
  employee,
  launchPhone,
}) => {
  await employee.submitTask(await manager.assignTask(employee), ['no', 'yes', 'yes', 'yes']);
  const phone = await launchPhone(employee);
  const managerPhone = await launchPhone(manager);
  await managerPhone.openManageScreen('Review queue');
  await managerPhone.pressButtons(/^Opening/, 'Return');
  await managerPhone.fillInputs({ Comment: 'Mop the floor' });
  await managerPhone.pressButtons('Return');

  await expect(phone.getButton(/^Opening/)).toContainText('“Mop the floor”17:00Returned');
  const form = await TaskForm.open(phone);
  await expect(phone.getText('Mop the floor')).toBeVisible();
  await form.selectAnswers({ 'Floor is dry': 'Yes' });
  await form.submit();

  await expect(managerPhone.getButton(/^Opening/)).toContainText('100.0%');
  await managerPhone.pressButtons(/^Opening/, 'Accept');
  await expect(phone.getText('Accepted')).toBeVisible();
});

test('a blocked Submit scrolls a long form to the first item that needs attention', async ({
  manager,
  employee,
  launchPhone,
}) => {
  const items = Array.from({ length: 500 }, (_, index) =>
    buildItem(`Check ${index + 1}`, {
      required: index >= 399,
      instructions: 'Rows differ in height. '.repeat(index % 7),
    }),
  );
  await manager.assignTask(employee, { items });
  const form = await TaskForm.open(await launchPhone(employee));

  await form.submit();

  await expect(form.phone.getText('101 items need your attention')).toBeVisible();
  await expect(form.getItem('Check 400')).toBeInViewport({ ratio: 1 });
  await expect(form.getItem('Check 398')).not.toBeInViewport();
});

test('every kind of answer reaches the server in canonical form', async ({
  manager,
  employee,
  launchPhone,
}) => {
  const kinds = ['yesno', 'score5', 'choice', 'number', 'money', 'text', 'datetime', 'photo'];
  const task = await manager.assignTask(employee, {
    items: kinds.map(kind => buildItem(kind, { kind, options: ['Red', 'Blue'] })),
  });
  const form = await TaskForm.open(await launchPhone(employee));

  await form.selectAnswers({ yesno: 'No', score5: '4, Good', choice: 'Blue' });
  await form.typeAnswer('number', ' 18,5 ');
  await form.pressItemButton('number', 'Change sign');
  await form.typeAnswer('money', '999999999999.9');
  await form.typeAnswer('text', 'Fine');
  await form.pressItemButton('datetime', 'Now');
  await form.addPhotos('photo', 1);
  await form.submit();

  await expect.poll(async () => (await manager.readTask(task)).status).toBe('submitted');
  const values = (await manager.readTask(task)).answers.map(answer => answer.value);
  expect(values).toEqual([
    'no',
    '4',
    '1',
    '-18.5',
    '999999999999.90',
    'Fine',
    expect.stringMatching(/^2027-03-10T09:0/),
    null,
  ]);
});
