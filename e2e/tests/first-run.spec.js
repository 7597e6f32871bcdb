const { generateLogin } = require('../support/ApiUser');
const { expect, test } = require('../support/fixtures');

test('an empty organisation gets a scheduled example in three steps', async ({
  admin,
  launchPhone,
}) => {
  const phone = await launchPhone();
  await phone.submitSignIn(admin);

  await phone.pressButtons(/^Add your team/, 'Add a person');
  await phone.fillInputs({ Name: 'Eli Employee', Login: generateLogin('Eli') });
  await phone.pressButtons('Generate', 'Add person', 'Done', 'Back');
  await phone.pressButtons(
    /^Create a checklist/,
    /^Opening checks/,
    'Publish',
    'Assign now',
    'Choose people',
  );
  await phone.getByRole('checkbox', /^Eli/).click();
  await phone.pressButtons(/^Done/);
  await phone.selectOption('Daily');
  await phone.pressButtons('Create schedule');
  await phone.getText('1 schedule created').waitFor();
  await phone.pressButtons('Back');

  await expect(phone.getText('0 of 1 done')).toBeVisible();
  await expect(phone.getText('Set up in three steps')).toBeHidden();
});
