const { expect, test } = require('../support/fixtures');
const { TaskForm } = require('../support/TaskForm');

async function clockIn(phone) {
  await phone.selectTab('Time clock');
  await phone.pressButtons('Clock in');
}

test('acceptance 6: a task and a clock-in made offline are 2 pending, and then arrive', async ({
  manager,
  employee,
  launchPhone,
}) => {
  await manager.assignTask(employee);
  const phone = await launchPhone(employee);
  await phone.setOffline(true);
  await (await TaskForm.open(phone)).answerDefaultItems();
  await phone.pressButtons('Submit');
  await expect(phone.getText('Not sent yet')).toBeVisible();
  await phone.pressButtons('Back');
  await clockIn(phone);
  await expect(phone.getText('You are offline · 2 pending')).toBeVisible();
  await phone.pressButtons('View');

  await phone.setOffline(false);

  await expect(phone.getText('Everything is sent')).toBeVisible();
  const managerPhone = await launchPhone(manager);
  await managerPhone.openManageScreen('Review queue');
  await expect(managerPhone.getButton(/^Opening/)).toBeVisible();
});

test('acceptance 7: Clock out is disabled without a shift, and 8 hours add 8:00 to the week', async ({
  clock,
  employee,
  launchPhone,
}) => {
  const phone = await launchPhone(employee);
  await phone.selectTab('Time clock');
  await expect(phone.getButton('Clock out')).toBeDisabled();
  await expect(phone.getByRole('heading', 'Week total 0:00')).toBeVisible();

  await clock.setTime('10:00');
  await phone.pressButtons('Clock in');
  await clock.setTime('18:00');
  await phone.pressButtons('Clock out', 'End shift');

  await expect(phone.getByRole('heading', 'Week total 8:00')).toBeVisible();
});

test('two phones that clock in offline give one open shift and one flagged for the manager', async ({
  manager,
  employee,
  launchPhone,
}) => {
  const phones = [await launchPhone(employee), await launchPhone(employee)];
  for (const phone of phones) {
    await phone.setOffline(true);
    await clockIn(phone);
  }

  await Promise.all(phones.map(phone => phone.setOffline(false)));

  const managerPhone = await launchPhone(manager);
  await managerPhone.openManageScreen('Team shifts');
  await expect(managerPhone.getText('Overlap: not counted')).toBeVisible();
  await expect(managerPhone.getText('On shift now')).toBeVisible();
});

test('a shift left open for 24 hours is flagged and corrected, and the next day starts', async ({
  clock,
  manager,
  employee,
  launchPhone,
}) => {
  const phone = await launchPhone(employee);
  await clockIn(phone);
  await clock.setTime('09:05', '2027-03-11');
  await phone.pressButtons('Clock out', 'End shift', 'Clock in');

  const managerPhone = await launchPhone(manager);
  await managerPhone.openManageScreen('Team shifts');
  await managerPhone.pressButtons(/09:05.*Over 16 h/);
  await managerPhone.pickDateOrTime('Time 09:05', '17:00');
  await managerPhone.fillInputs({ Reason: 'Forgot' });
  await managerPhone.pressButtons('Save shift');

  await expect(phone.getText('Corrected by Mara Manager: Forgot')).toBeVisible();
  await expect(phone.getText(/^On shift since .*09:05$/)).toBeVisible();
  await phone.pressButtons(/Forgot 8:00/);
  await expect(phone.getText('End: yesterday, 17:00 (was today, 09:05)')).toBeVisible();
});

test('a manager adds a missing shift with a reason', async ({ manager, employee, launchPhone }) => {
  const phone = await launchPhone(manager);
  await phone.openManageScreen('Team shifts');
  await phone.pressButtons(new RegExp(`^${employee.displayName}`), 'Add a shift');

  await phone.fillInputs({ Reason: 'Phone was flat' });
  await phone.pressButtons('Save shift');

  await expect(phone.getText('Added by Mara Manager: Phone was flat')).toBeVisible();
});
