const { buildItem } = require('../support/ApiUser');
const { captureScreen, test } = require('./fixtures');

test('review and team tasks', async ({ launchPhone }) => {
  const phone = await launchPhone('marta');
  await phone.selectTab('Manage');
  await captureScreen(phone, 'manage');
  await phone.pressButtons(/^Review queue/);
  await captureScreen(phone, 'manage-review-queue');
  await phone.pressButtons(/Cold room/);
  await captureScreen(phone, 'manage-result');
  await phone.pressButtons('Return', 'Return');
  await captureScreen(phone, 'manage-result-return');
  await phone.pressButtons('Cancel', 'Back', 'Back', 'Team tasks');
  await captureScreen(phone, 'manage-team-tasks');
  await phone.pressButtons(/Prep room/);
  await captureScreen(phone, 'manage-open-task');
  await phone.pressButtons('Back', 'Select', 'Select all shown', /^Cancel \d+/);
  await captureScreen(phone, 'manage-team-tasks-cancel');
  await phone.pressButtons('Keep', 'Back', /^Schedules/);
  await captureScreen(phone, 'manage-schedules');
});

test('templates and assignment', async ({ launchPhone }) => {
  const phone = await launchPhone('marta');
  await phone.openManageScreen('Templates');
  await captureScreen(phone, 'templates');
  await phone.pressButtons('New template');
  await captureScreen(phone, 'templates-type');
  await phone.pressButtons('Start from blank', /^Checklist/, 'Publish');
  await captureScreen(phone, 'templates-editor-new');
  await phone.pressButtons('Paste a list');
  await phone.fillInputs({ 'Your list': 'Storage:\n1. Shelves are clean\n2. Any signs of pests?' });
  await captureScreen(phone, 'templates-paste');
  await phone.pressButtons('Item settings');
  await captureScreen(phone, 'templates-paste-settings');
  await phone.pressButtons('Close', 'Add 2 items', 'Back', /^Kitchen opening/);
  await captureScreen(phone, 'templates-editor');
  await phone.pressButtons(/^Hand basins/);
  await captureScreen(phone, 'templates-item');
  for (const kind of ['Number', 'Choice']) {
    await phone.selectOption(kind);
    await captureScreen(phone, `templates-item-${kind.toLowerCase()}`);
  }
  await phone.pressButtons('Cancel', 'Discard', 'Preview');
  await captureScreen(phone, 'templates-preview');
  await phone.pressButtons('Back', 'Assign this template', 'Choose people');
  await phone.getByRole('checkbox', /^Ana/).click();
  await captureScreen(phone, 'templates-assign-people');
  await phone.pressButtons(/^Done/);
  await phone.selectOption('Daily');
  await phone.selectOption('Departments');
  await phone.pressButtons('Choose departments');
  await phone.getByRole('checkbox', /^Kitchen/).click();
  await phone.pressButtons(/^Done/);
  await phone.selectOption('The team, once');
  await phone.pickDateOrTime('Add a time', '13:00');
  await captureScreen(phone, 'templates-assign');
});

test('people and departments', async ({ launchPhone }) => {
  const phone = await launchPhone('olivia');
  await phone.openManageScreen('People');
  await captureScreen(phone, 'people');
  await phone.pressButtons('Add a person', 'Add person');
  await captureScreen(phone, 'people-new');
  await phone.pressButtons('Back', /^Marta/);
  await captureScreen(phone, 'people-person');
  await phone.pressButtons('Deactivate', 'Deactivate');
  await captureScreen(phone, 'people-deactivate');
  await phone.pressButtons('Cancel', 'Back');
  await phone.fillInputs({ Search: 'xyz' });
  await captureScreen(phone, 'people-no-match');
  await phone.pressButtons('Back', 'Departments');
  await captureScreen(phone, 'people-departments');
});

test('a critical failure with an answer to grade', async ({ manager, employee, launchPhone }) => {
  const items = [
    buildItem('Brakes hold', { critical: true }),
    buildItem('Describe the load', { kind: 'text' }),
  ];
  await employee.submitTask(await manager.assignTask(employee, { name: 'Forklift', items }), [
    { value: 'no', photoIds: [crypto.randomUUID()] },
    'Two pallets, strapped',
  ]);
  const phone = await launchPhone(manager);
  await phone.openManageScreen('Review queue');
  await phone.pressButtons(/^Forklift/);
  await captureScreen(phone, 'manage-result-critical');
});

test('a conflicting publish', async ({ manager, launchPhone }) => {
  const template = await manager.createTemplate();
  const phone = await launchPhone(manager);
  await phone.openManageScreen('Templates');
  await phone.pressButtons(/^Opening/);
  await phone.fillInputs({ Name: 'Morning round' });
  await manager.sendRequest('PUT', `/templates/${template.id}`, {
    type: template.type,
    status: template.status,
    items: template.items,
    name: 'Early check',
    baseRevision: template.revision,
  });
  await phone.pressButtons(/^Publish/);
  await captureScreen(phone, 'templates-conflict');
});

test('a password reset', async ({ manager, employee, launchPhone }) => {
  const phone = await launchPhone(manager);
  await phone.openManageScreen('People');
  await phone.pressButtons(new RegExp(`^${employee.displayName}`), 'Reset password');
  await captureScreen(phone, 'people-reset');
  await phone.pressButtons('Reset');
  await captureScreen(phone, 'people-credentials');
});
