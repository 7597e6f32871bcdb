const { randomUUID } = require('node:crypto');

const { generateLogin } = require('../support/ApiUser');
const { captureScreen, test } = require('./fixtures');

test('account', async ({ manager, launchPhone }) => {
  const credentials = { login: generateLogin('nia'), password: randomUUID() };
  await manager.createRecord('/users', {
    displayName: 'Nia Okonkwo-Featherstonehaugh',
    login: credentials.login,
    temporaryPassword: credentials.password,
  });
  const phone = await launchPhone();
  await captureScreen(phone, 'account-sign-in');
  await phone.submitSignIn({ ...credentials, password: randomUUID() });
  await captureScreen(phone, 'account-sign-in-refused');
  await phone.submitSignIn(credentials);
  await phone.pressButtons('Save password');
  await captureScreen(phone, 'account-set-password');
  const password = randomUUID();
  await phone.fillInputs({ 'New password': password, 'Repeat new password': password });
  await phone.pressButtons('Save password', 'Profile');
  await captureScreen(phone, 'account-profile');
  await phone.pressButtons('Change password');
  await captureScreen(phone, 'account-change-password');
  await phone.setOffline(true);
  await phone.pressButtons('Back', 'Sign out');
  await captureScreen(phone, 'account-sign-out-offline');
});
