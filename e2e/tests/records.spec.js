const { buildItem } = require('../support/ApiUser');
const { expect, test } = require('../support/fixtures');

/** Submits one task of a new template for each of `values`. */
async function submitValues({ manager, employee }, templateFields, values) {
  const { id: templateId, items } = await manager.createTemplate(templateFields);
  for (const value of values) {
    const assignment = await manager.createRecord('/tasks', {
      templateId,
      assigneeIds: [employee.id],
      dueAt: '2027-03-10T17:00:00Z',
    });
    await employee.submitTask({ ...assignment.items[0], items }, [value]);
  }
}

test('last month’s reading out of range opens from its item in Summary', async ({
  clock,
  manager,
  employee,
  launchPhone,
}) => {
  const items = [buildItem('Milk fridge', { kind: 'number', min: '1', max: '5', unit: '°C' })];
  await submitValues({ manager, employee }, { type: 'log', items }, ['3', '14']);
  await clock.setTime('09:00', '2027-04-02');
  const phone = await launchPhone(manager);
  await phone.openManageScreen('Records');
  await phone.pressButtons('Previous month', /^Opening/);
  await phone.getByRole('img', 'Milk fridge: 3 to 14 °C, 1 out of range').waitFor();

  await phone.selectTab('Summary');
  await phone.pressButtons(/^Milk fridge/);

  await expect(phone.getButton(/Eli Employee/)).toHaveText([/14/]);
  await phone.pressButtons(/Eli Employee/);
  await expect(phone.getText('14 °C')).toBeVisible();
});

test('a financial report’s records have an exact total', async ({
  manager,
  employee,
  launchPhone,
}) => {
  const items = [buildItem('Takings', { kind: 'money' })];
  await submitValues({ manager, employee }, { type: 'financial', items }, ['1000.10', '0.20']);
  const phone = await launchPhone(manager);

  await phone.openManageScreen('Records');
  await phone.pressButtons(/^Opening/);

  await expect(phone.getText('1,000.30')).toBeVisible();
});

test('a test is assigned to those who lack its certificate', async ({
  admin,
  manager,
  employee,
  launchPhone,
}) => {
  await employee.submitTask(await admin.assignTask(employee, { type: 'test', validMonths: 12 }));
  await manager.createUser('Cal Coworker');
  const phone = await launchPhone(manager);
  await phone.openManageScreen('Records');
  await phone.pressButtons(/^Opening/);
  await phone.selectTab('People');

  await phone.pressButtons('Assign to the 1 who needs it', 'Assign to 1 person');

  await expect(phone.getText('Until 10 Mar 2028')).toBeVisible();
  await expect(phone.getText('Test due today')).toBeVisible();
});
