const { captureScreen, test } = require('./fixtures');

test('requests and shifts as a manager', async ({ launchPhone }) => {
  const phone = await launchPhone('marta');
  await phone.selectTab('Requests');
  await phone.pressButtons(/^Replace freezer/);
  await captureScreen(phone, 'requests-detail');
  await phone.pressButtons('Back');
  await phone.openManageScreen('3 requests');
  await captureScreen(phone, 'requests-waiting');
  await phone.pressButtons('Back');
  await phone.openManageScreen('Team shifts');
  await captureScreen(phone, 'shifts-team');
  await phone.pressButtons(/Over 16 h/);
  await captureScreen(phone, 'shifts-correction');
  await phone.pressButtons('Back', /^Ana Ruiz \d+ shifts/);
  await captureScreen(phone, 'shifts-person');
});

test('efficiency', async ({ launchPhone }) => {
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
});

test('records', async ({ launchPhone }) => {
  const phone = await launchPhone('olivia');
  await phone.selectTab('Manage');
  await phone.getText('Behind').scrollIntoViewIfNeeded();
  await captureScreen(phone, 'manage-today');
  await phone.pressButtons('Records');
  await captureScreen(phone, 'records');
  const otherTabs = { Allergen: 'People', Daily: 'Summary', Fridge: 'Summary', Guest: 'Summary' };
  for (const [name, tab] of Object.entries(otherTabs)) {
    await phone.scrollTo(phone.getButton(new RegExp(`^${name}`)));
    await phone.pressButtons(new RegExp(`^${name}`));
    await captureScreen(phone, `records-${name.toLowerCase()}`);
    await phone.selectTab(tab);
    await captureScreen(phone, `records-${name}-${tab}`.toLowerCase());
    await phone.pressButtons('Back');
  }
});
