const { randomUUID } = require('node:crypto');

const { generateLogin } = require('../support/ApiUser');
const { expect, test } = require('../support/fixtures');
const { TaskForm } = require('../support/TaskForm');

const INACTIVE_MESSAGE = 'Account inactive — contact your manager';

test('acceptance 1: an admin adds a department and an employee, who signs in on another phone', async ({
  admin,
  launchPhone,
}) => {
  const credentials = { login: generateLogin('nia'), password: randomUUID() };
  const adminPhone = await launchPhone(admin);
  await adminPhone.openManageScreen('Departments');
  await adminPhone.pressButtons('New department');
  await adminPhone.fillInputs({ 'Department name': 'Kitchen' });
  await adminPhone.pressButtons('Create', 'Back', 'People', 'Add a person');
  await adminPhone.fillInputs({
    Name: 'Nia New',
    Login: credentials.login,
    'Temporary password': credentials.password,
  });
  await adminPhone.pressButtons(/^Department/);
  await adminPhone.selectOption('Kitchen');
  await adminPhone.pressButtons('Add person', 'Done');
  await expect(adminPhone.getButton(/^Nia New/)).toBeVisible();

  const phone = await launchPhone();
  const newPassword = randomUUID();
  await phone.submitSignIn(credentials);
  await phone.fillInputs({ 'New password': newPassword, 'Repeat new password': newPassword });
  await phone.pressButtons('Save password');

  await expect(phone.getText('No tasks assigned')).toBeVisible();
  await phone.pressButtons('Profile');
  await expect(phone.getText('Kitchen')).toBeVisible();
});

test('acceptance 12: a deactivated user is signed out at the next sync', async ({
  manager,
  employee,
  launchPhone,
}) => {
  const phone = await launchPhone(employee);
  const managerPhone = await launchPhone(manager);

  await managerPhone.openManageScreen('People');
  await managerPhone.pressButtons(/^Eli Employee/, 'Deactivate', 'Deactivate');

  await expect(phone.getText(INACTIVE_MESSAGE)).toBeVisible();
});

test('acceptance 12: a user of a deactivated organisation is signed out at the next sync', async ({
  server,
  employee,
  launchPhone,
}) => {
  const phone = await launchPhone(employee);

  await server.post(`/test/organisations/${employee.orgId}/deactivate`);

  await expect(phone.getText(INACTIVE_MESSAGE)).toBeVisible();
});

test('work queued before a forced sign-out is sent after reactivation', async ({
  manager,
  employee,
  launchPhone,
}) => {
  const task = await manager.assignTask(employee);
  const phone = await launchPhone(employee);
  await phone.setOffline(true);
  await (await TaskForm.open(phone)).selectAnswers({ 'Floor is dry': 'No' });
  await manager.sendRequest('PATCH', `/users/${employee.id}`, { active: false });
  await phone.setOffline(false);
  await expect(phone.getText(/^1 unsent change is kept on this phone/)).toBeVisible();

  await manager.sendRequest('PATCH', `/users/${employee.id}`, { active: true });
  await phone.submitSignIn(employee);

  await expect.poll(async () => (await manager.readTask(task)).answers[0]?.value).toBe('no');
});

test('a taken login is reported beside its field, and the form keeps its text', async ({
  manager,
  launchPhone,
}) => {
  const phone = await launchPhone(manager);
  await phone.openManageScreen('People');
  await phone.pressButtons('Add a person', 'Generate');
  await phone.fillInputs({ Name: 'Nia New', Login: manager.login });

  await phone.pressButtons('Add person');

  await expect(phone.getText('This login is already in use.')).toBeVisible();
  await expect(phone.getInput('Name')).toHaveValue('Nia New');
});

test('a reset password must be replaced at the next sign-in', async ({
  manager,
  employee,
  launchPhone,
}) => {
  const managerPhone = await launchPhone(manager);
  await managerPhone.openManageScreen('People');
  await managerPhone.pressButtons(/^Eli Employee/, 'Reset password');
  const password = await managerPhone.getInput('Temporary password').inputValue();
  await managerPhone.pressButtons('Reset');
  await expect(managerPhone.getText(password)).toBeVisible();

  const phone = await launchPhone();
  await phone.submitSignIn({ login: employee.login, password });

  await expect(phone.getText('Set your password')).toBeVisible();
});

test('a changed password signs in after signing out', async ({ employee, launchPhone }) => {
  const password = randomUUID();
  const phone = await launchPhone(employee);
  await phone.pressButtons('Profile', 'Change password');
  await phone.fillInputs({
    'Current password': employee.password,
    'New password': password,
    'Repeat new password': password,
  });
  await phone.pressButtons('Save password', 'Sign out');

  await phone.submitSignIn({ login: employee.login, password });

  await expect(phone.getText('No tasks assigned')).toBeVisible();
});

test('deactivating a manager asks who takes over their staff', async ({
  admin,
  employee,
  launchPhone,
}) => {
  const phone = await launchPhone(admin);
  await phone.openManageScreen('People');
  await phone.pressButtons(/^Mara Manager/, 'Deactivate', /^New manager/);
  await phone.selectOption(/^Ada Admin/);

  await phone.pressButtons('Deactivate');

  await expect(phone.getButton('Reactivate')).toBeVisible();
  expect((await admin.sendRequest('GET', `/users/${employee.id}`)).managerId).toBe(admin.id);
});

test('a manager gives an address for the morning mail', async ({ manager, launchPhone }) => {
  const phone = await launchPhone(manager);
  await phone.pressButtons('Profile', 'Mail Off');

  await phone.fillInputs({ 'Email address': ' mara@example.com ' });
  await phone.pressButtons('Save');

  await expect(phone.getButton('Mail mara@example.com')).toBeVisible();
});

test('a person edited after a lost response is reported as saved', async ({
  manager,
  launchPhone,
}) => {
  const phone = await launchPhone(manager);
  await phone.openManageScreen('People');
  await phone.pressButtons('Add a person', 'Generate');
  await phone.fillInputs({ Name: 'Nia New', Login: generateLogin('nia') });
  await phone.dropNextResponse('/users');
  await phone.pressButtons('Add person');
  await expect(phone.getText(/^No connection/)).toBeVisible();

  await phone.pressButtons('Generate', 'Add person');

  await expect(phone.getText(/^Your first attempt was saved/)).toBeVisible();
});

test('a person is added once their taken login is corrected', async ({ manager, launchPhone }) => {
  const phone = await launchPhone(manager);
  await phone.openManageScreen('People');
  await phone.pressButtons('Add a person', 'Generate');
  await phone.fillInputs({ Name: 'Nia New', Login: manager.login });
  await phone.pressButtons('Add person');
  await expect(phone.getText('This login is already in use.')).toBeVisible();

  await phone.fillInputs({ Login: generateLogin('nia') });
  await phone.pressButtons('Add person');

  await expect(phone.getText('Give these to Nia New')).toBeVisible();
});

test('another password can be set after the response to the first was lost', async ({
  server,
  manager,
  launchPhone,
}) => {
  const login = generateLogin('Kim');
  await manager.createRecord('/users', {
    displayName: 'Kim',
    login,
    temporaryPassword: 'temporary',
  });
  const phone = await launchPhone();
  await phone.submitSignIn({ login, password: 'temporary' });
  await phone.page.route(/\/sync/, route => route.abort());
  await phone.dropNextResponse('/auth/password');
  await phone.fillInputs({ 'New password': 'first choice', 'Repeat new password': 'first choice' });
  await phone.pressButtons('Save password');
  await phone.getText(/^No connection/).waitFor();

  await phone.fillInputs({
    'New password': 'second choice',
    'Repeat new password': 'second choice',
  });
  await phone.pressButtons('Save password');
  await phone.getByRole('tab', 'Tasks').waitFor();

  expect(await server.post('/auth/login', { login, password: 'second choice' })).toMatchObject({
    user: { login },
  });
});

test('a department that was deleted meanwhile is named beside its field', async ({
  admin,
  launchPhone,
}) => {
  const { id } = await admin.createRecord('/departments', { name: 'Bar' });
  const phone = await launchPhone(admin);
  await phone.openManageScreen('People');
  await phone.pressButtons('Add a person', 'Generate', /^Department/);
  await phone.selectOption('Bar');
  await phone.fillInputs({ Name: 'Kim', Login: generateLogin('Kim') });
  await admin.sendRequest('DELETE', `/departments/${id}`);

  await phone.pressButtons('Add person');

  await expect(phone.getButton(/^Department/)).toContainText('This department has been deleted.');
});

test('the only admin’s own task needs no review', async ({ admin, launchPhone }) => {
  await admin.submitTask(await admin.assignTask(admin));
  const phone = await launchPhone(admin);

  await phone.selectTab('Done');

  await expect(phone.getText('No review needed')).toBeVisible();
});
