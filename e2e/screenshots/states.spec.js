const { captureScreen, test } = require('./fixtures');

const convertToFileName = title => title.toLowerCase().replaceAll(' ', '-');

test('empty states', async ({ manager, launchPhone }) => {
  const phone = await launchPhone(manager);
  for (const tab of ['Tasks', 'Time clock', 'Requests', 'My results']) {
    await phone.selectTab(tab);
    await captureScreen(phone, `empty-${convertToFileName(tab)}`);
  }
  for (const screen of [
    'Assign',
    'Review queue',
    'Team shifts',
    'Team tasks',
    'Templates',
    'Schedules',
    'Efficiency',
    'People',
    'Departments',
  ]) {
    await phone.openManageScreen(screen);
    await captureScreen(phone, `empty-${convertToFileName(screen)}`);
    await phone.pressButtons('Back');
  }
});

test('loading, error and offline states', async ({ launchPhone }) => {
  const phone = await launchPhone('marta');
  const failure = { code: 'internal_error', message: 'Internal server error', fields: [] };
  await phone.page.route('**/recurrence-rules*', () => {});
  await phone.page.route('**/departments*', route => route.fulfill({ status: 500, json: failure }));
  await phone.openManageScreen('Schedules');
  await captureScreen(phone, 'state-loading');
  await phone.pressButtons('Back', 'Departments');
  await captureScreen(phone, 'state-error');
  await phone.setOffline(true);
  await phone.pressButtons('Back', 'People');
  await captureScreen(phone, 'state-offline');
  await phone.pressButtons('Back');
  await phone.getText('You are offline').scrollIntoViewIfNeeded();
  await captureScreen(phone, 'state-offline-cached');
});
