const { buildItem } = require('../support/ApiUser');
const { expect, test, TODAY } = require('../support/fixtures');
const { TaskForm } = require('../support/TaskForm');

/** Builds a template named "Form" with one item, "Question", and opens it on the employee's phone. */
async function buildAndOpenForm({ manager, employee, launchPhone }, typeLabel, completeItem) {
  const managerPhone = await launchPhone(manager);
  await managerPhone.openManageScreen('Templates');
  await managerPhone.pressButtons(
    'New template',
    'Start from blank',
    new RegExp(`^${typeLabel}`),
    'Add section',
  );
  await managerPhone.fillInputs({ 'Section name': 'Storage' });
  await managerPhone.pressButtons('Save', 'Add item');
  await managerPhone.fillInputs({ Question: 'Question' });
  await completeItem?.(managerPhone);
  await managerPhone.pressButtons('Save item');
  await managerPhone.fillInputs({ Name: 'Form' });
  await managerPhone.pressButtons('Publish');
  await expect(managerPhone.getText('Version 1 published')).toBeVisible();

  const [template] = (await manager.sendRequest('GET', '/templates')).items;
  await manager.createRecord('/tasks', {
    templateId: template.id,
    assigneeIds: [employee.id],
    dueAt: `${TODAY}T17:00Z`,
  });
  const phone = await launchPhone(employee);
  return { managerPhone, phone, form: await TaskForm.open(phone, 'Form') };
}

async function enterChoices(phone) {
  await phone.fillInputs({ 'Option 1': 'Wrong', 'Option 2': 'Right' });
  await phone.getByRole('checkbox', 'Option 2 is correct').click();
}

test('acceptance 5: a test with a 1-minute limit submits itself and shows pass or fail', async ({
  manager,
  employee,
  launchPhone,
}) => {
  test.slow();
  await manager.assignTask(employee, { type: 'test', passThreshold: 80, timeLimitMin: 1 });
  const phone = await launchPhone(employee);
  const form = await TaskForm.open(phone);
  await phone.pressButtons('Start test');

  await form.answerDefaultItems('No');

  await expect(phone.getText('Test failed')).toBeVisible({ timeout: 80_000 });
  await expect(phone.getText('75.0%')).toBeVisible();
});

test('a test goes from the editor to a certificate', async ({ manager, employee, launchPhone }) => {
  const { phone, form } = await buildAndOpenForm(
    { manager, employee, launchPhone },
    'Test',
    enterChoices,
  );
  await phone.pressButtons('Start test');
  await form.selectAnswers({ Question: 'Right' });

  await phone.pressButtons('Finish test', 'Finish', /^Certificate/);

  for (const text of ['Eli Employee', 'Form', '100.0%', '10 Mar 2027', 'Test Company']) {
    await expect(phone.getText(text)).toBeVisible();
  }
});

test('a test without a correct answer is not published', async ({ manager, launchPhone }) => {
  await manager.createTemplate({
    type: 'test',
    status: 'draft',
    items: [buildItem('Colour', { kind: 'choice', options: ['A', 'B'] })],
  });
  const phone = await launchPhone(manager);
  await phone.openManageScreen('Templates');
  await phone.selectTab('Drafts');

  await phone.pressButtons(/^Opening/, 'Publish');

  await expect(phone.getText('Colour · Needs a correct answer')).toBeVisible();
});

test('a manager assigns a retake from the result', async ({ manager, employee, launchPhone }) => {
  await employee.submitTask(await manager.assignTask(employee, { type: 'test' }), ['no']);
  const phone = await launchPhone(employee);
  const managerPhone = await launchPhone(manager);
  await managerPhone.openManageScreen('Review queue');

  await managerPhone.pressButtons(/^Opening/, 'Assign a retake', 'Assign to 1 person');

  await expect(phone.getButton(/^Opening.*Retake/)).toBeVisible();
});

test('a survey goes from the editor to a report of two offline responses', async ({
  manager,
  employee,
  launchPhone,
}) => {
  const { managerPhone, phone } = await buildAndOpenForm(
    { manager, employee, launchPhone },
    'Survey',
  );
  await phone.setOffline(true);
  for (const rating of ['5, Excellent', '3, Fair']) {
    await phone.pressButtons('Start survey');
    await phone.selectOption(rating);
    await phone.pressButtons('Finish', 'Next customer');
  }
  await phone.getButton('Hold to leave the survey').click({ delay: 2_000 });
  await expect(phone.getText('You are offline · 2 pending')).toBeVisible();

  await phone.setOffline(false);

  await managerPhone.pressButtons(/^Form/, 'Template actions', 'Records');
  await managerPhone.selectTab('Summary');
  await expect(managerPhone.getText('2 responses')).toBeVisible();
});

test('an audit goes from the editor to section scores and findings', async ({
  manager,
  employee,
  launchPhone,
}) => {
  const { phone, form } = await buildAndOpenForm({ manager, employee, launchPhone }, 'Audit');
  await form.selectAnswers({ Question: 'No' });
  await phone.fillInputs({ Comment: 'Shelf is broken' });

  await form.submit();

  await expect(phone.getText('Section scores')).toBeVisible();
  await expect(phone.getText('“Shelf is broken”')).toBeVisible();
});

test('an inspection goes from the editor to a finding with its photo', async ({
  manager,
  employee,
  launchPhone,
}) => {
  const { phone, form } = await buildAndOpenForm({ manager, employee, launchPhone }, 'Inspection');
  await form.selectAnswers({ Question: 'No' });
  await form.addPhotos('Question', 1);

  await form.submit();

  await expect(phone.getText('Findings')).toBeVisible();
  await expect(phone.getButton('Photo 1').first()).toBeVisible();
});

test('a production log goes from the editor to a flagged reading', async ({
  manager,
  employee,
  launchPhone,
}) => {
  const enterRange = editorPhone =>
    editorPhone.fillInputs({ Minimum: '1', Maximum: '5,5', Unit: '°C' });
  const { phone, form } = await buildAndOpenForm(
    { manager, employee, launchPhone },
    'Log',
    enterRange,
  );
  await form.typeAnswer('Question', '7');
  await form.submit();
  await phone.fillInputs({ Comment: 'Door was ajar' });

  await form.submit();

  await expect(phone.getText('Storage · Allowed: 1 to 5.5 °C')).toBeVisible();
});

test('a financial report goes from the editor to an exact amount', async ({
  manager,
  employee,
  launchPhone,
}) => {
  const enterCurrency = editorPhone => editorPhone.fillInputs({ Currency: 'EUR' });
  const { phone, form } = await buildAndOpenForm(
    { manager, employee, launchPhone },
    'Financial report',
    enterCurrency,
  );
  await form.typeAnswer('Question', '123456789012,1');

  await form.submit();

  await expect(phone.getText('123,456,789,012.10 EUR')).toBeVisible();
});

test('a double tap on Finish test does not pass through its confirmation', async ({
  manager,
  employee,
  launchPhone,
}) => {
  await manager.assignTask(employee, { type: 'test' });
  const phone = await launchPhone(employee);
  await phone.pressButtons(/^Opening/, 'Start test');
  const { x, y, width } = await phone.getButton('Finish test').boundingBox();

  await phone.page.mouse.dblclick(x + width - 20, y + 20, { delay: 60 });

  await phone.pressButtons('Keep going');
  await expect(phone.getButton('Finish test')).toBeVisible();
});
