const { CAMERA_DENIED } = require('../support/Phone');
const { TaskForm } = require('../support/TaskForm');
const { captureScreen, test } = require('./fixtures');

const convertToFileName = title => title.toLowerCase().replaceAll(' ', '-');
const buildErrorResponse = (status, code) => ({
  status,
  json: { code, message: code, fields: [] },
});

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
    'Records',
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
  await phone.page.route('**/recurrence-rules*', () => {});
  await phone.page.route('**/departments*', route =>
    route.fulfill(buildErrorResponse(500, 'internal_error')),
  );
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

test('a form’s report without records, with an error and offline', async ({
  manager,
  launchPhone,
}) => {
  await manager.createTemplate({ type: 'test', validMonths: 12 });
  const phone = await launchPhone(manager);
  await phone.openManageScreen('Records');
  await phone.pressButtons(/^Opening/);
  for (const tab of ['Records', 'People', 'Summary']) {
    await phone.selectTab(tab);
    await captureScreen(phone, `empty-report-${convertToFileName(tab)}`);
  }
  await phone.page.route('**/reports/templates/**', route =>
    route.fulfill(buildErrorResponse(500, 'internal_error')),
  );
  await phone.pressButtons('Previous month');
  await captureScreen(phone, 'state-report-error');
  await phone.page.unrouteAll();
  await phone.setOffline(true);
  await phone.selectTab('Records');
  await captureScreen(phone, 'state-report-offline');
});

test('an app that is too old', async ({ employee, launchPhone }) => {
  const phone = await launchPhone(employee);
  await phone.selectTab('Time clock');
  await phone.page.route('**/sync*', route =>
    route.fulfill(buildErrorResponse(426, 'update_required')),
  );
  await phone.pressButtons('Clock in');
  await phone.getText('Update Tickwell').waitFor();
  await captureScreen(phone, 'state-update-required');
});

test('an app that was killed while the picker was open', async ({
  manager,
  employee,
  launchPhone,
}) => {
  await manager.assignTask(employee);
  const phone = await launchPhone(employee);
  await TaskForm.open(phone);
  const chooserPromise = phone.page.waitForEvent('filechooser');
  await phone.pressButtons('Photo', 'Choose from gallery');
  await chooserPromise;
  await phone.restartApp();
  await phone.getText(/Add the photo again/).waitFor();
  await captureScreen(phone, 'state-picker-interrupted');
});

test('a request that is given to someone else', async ({ manager, employee, launchPhone }) => {
  await manager.assignTask(employee);
  const fields = { title: 'Tap leaks', location: 'Bar', assigneeId: employee.id };
  const { id } = await manager.createRecord('/requests', fields);
  const phone = await launchPhone(employee);
  await phone.setOffline(true);
  await phone.pressButtons(/^Tap leaks/, 'Mark done');
  await captureScreen(phone, 'requests-note');
  await phone.pressButtons('Mark done');
  await manager.sendRequest('PATCH', `/requests/${id}`, { assigneeId: manager.id });
  await phone.setOffline(false);
  await phone.getText('This request is no longer yours').waitFor();
  await captureScreen(phone, 'state-request-withdrawn');
  await phone.pressButtons('Back');
  await captureScreen(phone, 'state-request-notice');
});

test('a task overdue across midnight, then missed', async ({
  clock,
  manager,
  employee,
  launchPhone,
}) => {
  await manager.assignTask(employee, {}, { closesAfterMin: 480 });
  await clock.setTime('00:10', '2027-03-11');
  const phone = await launchPhone(employee);
  await captureScreen(phone, 'tasks-home-night');
  await TaskForm.open(phone);
  await clock.setTime('02:00', '2027-03-11');
  await captureScreen(phone, 'tasks-missed');
});
