const { captureScreen, test } = require('./fixtures');

test('requests and shifts as a manager', async ({ launchPhone }) => {
  const phone = await launchPhone('marta');
  await phone.selectTab('Requests');
  await phone.pressButtons(/^Replace freezer/);
  await captureScreen(phone, 'requests-detail');
  await phone.pressButtons('Back');
  await phone.openManageScreen('Team shifts');
  await captureScreen(phone, 'shifts-team');
  await phone.pressButtons(/Over 16 h/);
  await captureScreen(phone, 'shifts-correction');
  await phone.pressButtons('Back', /^Ana Ruiz \d+ shifts/);
  await captureScreen(phone, 'shifts-person');
});

test('efficiency and form reports', async ({ launchPhone }) => {
  const phone = await launchPhone('olivia');
  await phone.openManageScreen('Efficiency');
  await captureScreen(phone, 'efficiency');
  await phone.pressButtons(/Tom Becker/);
  await captureScreen(phone, 'efficiency-person-one-point');
  await phone.pressButtons('Back', /Sam Kowalski/);
  await phone.selectTab('Month');
  await phone.pressButtons('Previous month');
  await captureScreen(phone, 'efficiency-person-gaps');
  await phone.pressButtons('Back');
  await phone.selectTab('Quarter');
  await phone.selectTab('Departments');
  await captureScreen(phone, 'efficiency-departments');
  await phone.selectTab('Forms');
  for (const name of ['Daily', 'Fridge', 'Guest', 'Kitchen']) {
    await phone.scrollTo(phone.getButton(new RegExp(`^${name}`)));
    await phone.pressButtons(new RegExp(`^${name}`));
    await captureScreen(phone, `report-${name.toLowerCase()}`);
    await phone.pressButtons('Back');
  }
});
