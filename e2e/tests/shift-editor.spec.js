const { expect, test } = require('../support/fixtures');

function addShift(manager, user, fields) {
  return manager.createRecord('/shifts', {
    userId: user.id,
    start: '2027-03-10T08:00:00Z',
    end: null,
    reason: 'Phone was flat',
    ...fields,
  });
}

async function openEditor(phone, ...rowNames) {
  await phone.openManageScreen('Team shifts');
  await phone.pressButtons(...rowNames);
  await phone.fillInputs({ Reason: 'Checked' });
  return phone;
}

test('a new start date takes the end along', async ({ manager, employee, launchPhone }) => {
  const phone = await openEditor(
    await launchPhone(manager),
    new RegExp(employee.displayName),
    'Add a shift',
  );

  await phone.pickDateOrTime('Date Tue 9 Mar', '2027-03-06');
  await phone.pressButtons('Save shift');
  await phone.selectTab('Month');

  await expect(phone.getButton(/Sat 6 Mar.*8:00.h 8\.00/)).toBeVisible();
});

test('a shift of over 16 hours is saved only after a question', async ({
  manager,
  employee,
  launchPhone,
}) => {
  const phone = await openEditor(
    await launchPhone(manager),
    new RegExp(employee.displayName),
    'Add a shift',
  );
  await phone.pickDateOrTime('Time 17:00', '03:00');

  await phone.pressButtons('Save shift', 'Check', 'Save shift', 'Save anyway');

  await expect(phone.getButton(/Ended today.*18:00.h/)).toHaveCount(1);
});

test('a forgotten break is replaced by the manager’s minutes', async ({
  clock,
  manager,
  employee,
  launchPhone,
}) => {
  const phone = await launchPhone(employee);
  await phone.selectTab('Time clock');
  await phone.pressButtons('Clock in');
  await clock.setTime('12:00');
  await phone.pressButtons('Start break');
  await clock.setTime('15:00');
  const managerPhone = await openEditor(await launchPhone(manager), /On a break/);
  await expect(managerPhone.getInput('Breaks, minutes')).toHaveValue('180');

  await managerPhone.fillInputs({ 'Breaks, minutes': '30' });
  await managerPhone.pressButtons('Save shift');
  await phone.getButton('Start break').waitFor();
  await clock.setTime('17:00');
  await phone.pressButtons('Clock out', 'End shift');

  await expect(managerPhone.getButton(/^Eli Employee 1 shift 7:30.h 7\.50/)).toBeVisible();
});

test('a shift that changes while its editor is open can still be saved', async ({
  admin,
  manager,
  employee,
  launchPhone,
}) => {
  const { id, start, revision } = await addShift(manager, employee);
  const phone = await openEditor(await launchPhone(manager), /to.now/);
  await admin.sendRequest('PUT', `/shifts/${id}`, {
    start,
    end: '2027-03-10T08:45:00Z',
    reason: 'Left',
    baseRevision: revision,
  });
  await phone.getText(/has changed since you opened it/).waitFor();

  await phone.fillInputs({ 'Breaks, minutes': '15' });
  await phone.pressButtons('Save shift');

  await expect(phone.getButton(/^Eli Employee 1 shift 0:30/)).toBeVisible();
});

test('the only admin voids their own shift, and its history says so', async ({
  admin,
  launchPhone,
}) => {
  await addShift(admin, admin);
  const phone = await openEditor(await launchPhone(admin), /to.now/);

  await phone.selectOption('Void');
  await phone.pressButtons('Void shift', /^Ada Admin 0 shifts/, /Voided by/);

  await expect(phone.getText(/Their own shift, as the only admin/)).toBeVisible();
});

test('Team shifts says when its flagged shifts cannot be loaded', async ({
  manager,
  launchPhone,
}) => {
  const phone = await launchPhone(manager);
  await phone.page.route(/state=flagged/, route => route.abort());

  await phone.openManageScreen('Team shifts');

  await expect(phone.getText('Could not load these')).toBeVisible();
});
