const { CAMERA_DENIED } = require('../support/Phone');
const { TaskForm } = require('../support/TaskForm');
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

test('denied camera and full disk', async ({ manager, employee, launchPhone }) => {
  await manager.assignTask(employee);
  const phone = await launchPhone(employee, CAMERA_DENIED);
  const form = await TaskForm.open(phone);
  await phone.pressButtons('Photo', 'Take a photo');
  await captureScreen(phone, 'state-camera-denied');
  await phone.pressButtons('Not now');
  await phone.page.evaluate(() => {
    IDBObjectStore.prototype.put = () => {
      throw new DOMException('The disk is full', 'QuotaExceededError');
    };
  });
  await form.selectAnswers({ 'Floor is dry': 'Yes' });
  await captureScreen(phone, 'state-disk-full');
  await phone.page.close();
  phone.pageErrors = phone.pageErrors.filter(error => !error.includes('The disk is full'));
});

test('forced sign-out with unsent work', async ({ manager, employee, launchPhone }) => {
  const phone = await launchPhone(employee);
  await phone.setOffline(true);
  await phone.selectTab('Time clock');
  await phone.pressButtons('Clock in');
  await manager.sendRequest('PATCH', `/users/${employee.id}`, { active: false });
  await phone.setOffline(false);
  await phone.getButton('Sign in').waitFor();
  await captureScreen(phone, 'state-account-inactive');
});

test('recovery from a render error', async ({ manager, launchPhone }) => {
  const phone = await launchPhone(manager);
  await phone.page.route('**/recurrence-rules*', route => route.fulfill({ json: { items: [{}] } }));
  await phone.openManageScreen('Schedules');
  await phone.getText('Something went wrong').waitFor();
  // React has logged the error that the malformed rule caused.
  phone.pageErrors.length = 0;
  await captureScreen(phone, 'state-recovery');
});
