const { expect, test } = require('../support/fixtures');

async function renameItem(phone, text, newText) {
  await phone.pressButtons(new RegExp(`^${text}`));
  await phone.fillInputs({ Question: newText });
  await phone.pressButtons('Save item');
}

async function openEditor(phone) {
  await phone.openManageScreen('Templates');
  await phone.pressButtons(/^Opening/);
}

async function readItemTexts(user, template) {
  const { items } = await user.sendRequest('GET', `/templates/${template.id}`);
  return items.map(item => item.text);
}

test('an offline edit survives a restart and is published later', async ({
  manager,
  launchPhone,
}) => {
  const template = await manager.createTemplate();
  const phone = await launchPhone(manager);
  await phone.setOffline(true);
  await openEditor(phone);
  await phone.pressButtons('Actions for Floor is dry', 'Move down');
  await phone.restartApp();
  await phone.setOffline(false);

  await openEditor(phone);
  await phone.pressButtons('Publish version 2');

  await expect
    .poll(() => readItemTexts(manager, template))
    .toEqual(['Bins are empty', 'Floor is dry', 'Lights work', 'Exits are clear']);
});

test('a conflicting publish keeps the edits of both people', async ({
  admin,
  manager,
  launchPhone,
}) => {
  const template = await manager.createTemplate();
  const phone = await launchPhone(manager);
  await openEditor(phone);
  await renameItem(phone, 'Floor is dry', 'Floor is mopped');
  template.items[3].text = 'Exits are unlocked';
  const { id, name, type, status, items, revision: baseRevision } = template;
  await admin.sendRequest('PUT', `/templates/${id}`, { name, type, status, items, baseRevision });

  await phone.pressButtons(/^Publish version/);
  await expect(phone.getText('Someone else changed this template')).toBeVisible();
  await phone.pressButtons('Publish version 3');

  await expect
    .poll(() => readItemTexts(manager, template))
    .toEqual(['Floor is mopped', 'Bins are empty', 'Lights work', 'Exits are unlocked']);
});

test('an archived template is restored from the Archived tab', async ({ manager, launchPhone }) => {
  await manager.createTemplate();
  const phone = await launchPhone(manager);
  await openEditor(phone);
  await phone.pressButtons('Template actions', 'Archive', 'Archive');

  await phone.selectTab('Archived');
  await phone.pressButtons(/^Opening/, 'Restore');

  await expect(phone.getText('Published · Version 1')).toBeVisible();
});

test('another author’s template is edited as a copy', async ({ admin, manager, launchPhone }) => {
  await admin.createTemplate();
  const phone = await launchPhone(manager);
  await openEditor(phone);
  await expect(phone.getText('Only Ada Admin or an admin can edit this template.')).toBeVisible();

  await phone.pressButtons('Template actions', 'Duplicate', 'Save draft');

  await expect(phone.getButton('Copy of Opening Checklist · 4 items')).toBeVisible();
});

test('a new date item in a log has no points to grade', async ({ manager, launchPhone }) => {
  const phone = await launchPhone(manager);
  await phone.openManageScreen('Templates');
  await phone.pressButtons('New template', 'Start from blank', /^Log/, 'Add item');

  await phone.selectOption('Date');

  await expect(phone.getInput('Points')).toHaveValue('0');
});

test('an item corrected after a lost publish response is there once', async ({
  manager,
  launchPhone,
}) => {
  const template = await manager.createTemplate();
  const phone = await launchPhone(manager);
  await openEditor(phone);
  await renameItem(phone, 'Floor is dry', 'Floor is moped');
  await phone.dropNextResponse(`/templates/${template.id}`);
  await phone.pressButtons(/^Publish/);
  await phone.getText(/^No connection/).waitFor();

  await renameItem(phone, 'Floor is moped', 'Floor is mopped');
  await phone.pressButtons(/^Publish/);

  await expect
    .poll(() => readItemTexts(manager, template))
    .toEqual(['Floor is mopped', 'Bins are empty', 'Lights work', 'Exits are clear']);
});

test('Save and add another keeps the range and the unit', async ({ manager, launchPhone }) => {
  const phone = await launchPhone(manager);
  await phone.openManageScreen('Templates');
  await phone.pressButtons('New template', 'Start from blank', /^Log/, 'Add item');
  await phone.fillInputs({ Question: 'Fridge 1', Minimum: '1', Maximum: '5', Unit: '°C' });

  await phone.pressButtons('Save and add another');
  await phone.getText('New item · 1 added').waitFor();
  await phone.fillInputs({ Question: 'Fridge 2' });
  await phone.pressButtons('Save item');

  await expect(phone.getButton(/^Fridge \d 1 to 5 °C.*Comment if it fails/)).toHaveCount(2);
});

test('a pasted table without a header asks for its question column', async ({
  manager,
  launchPhone,
}) => {
  const phone = await launchPhone(manager);
  await phone.openManageScreen('Templates');
  await phone.pressButtons('New template', 'Paste a list', /^Checklist/);
  await phone.fillInputs({ 'Your list': 'Gate is shut\tFALSE' });

  await phone.pressButtons(/^Questions/);
  await phone.selectOption(/^Column 1/);
  await phone.pressButtons('Add 1 item');

  await expect(phone.getButton('Actions for Gate is shut')).toBeVisible();
});
