const { buildItem } = require('../support/ApiUser');
const { TaskForm } = require('../support/TaskForm');
const { captureScreen, test } = require('./fixtures');

test('home and task fill', async ({ launchPhone }) => {
  const phone = await launchPhone('ana');
  for (const tab of ['Overdue', 'Upcoming', 'Done', 'Today']) {
    await phone.selectTab(tab);
    await captureScreen(phone, `tasks-home-${tab.toLowerCase()}`);
  }
  await TaskForm.open(phone, 'Delivery intake');
  await captureScreen(phone, 'tasks-fill-returned');
  await phone.pressButtons('Back');

  const form = await TaskForm.open(phone, 'Kitchen opening');
  await phone.setOffline(true);
  await phone.pressButtons('Go to section');
  await captureScreen(phone, 'tasks-fill-sections');
  await phone.pressButtons(/^Cold storage/);
  await captureScreen(phone, 'tasks-fill-shared');
  await form.selectAnswers({ 'Door seals are clean and intact': 'No' });
  await form.addPhotos('Door seals are clean and intact', 2);
  await form.typeAnswer('Walk-in fridge temperature', '1.234,5');
  await form.submit();
  await captureScreen(phone, 'tasks-fill-blocked');
  await phone.pressButtons(/^Photo 1/);
  await captureScreen(phone, 'tasks-photo-viewer');
  await phone.pressButtons('Close', 'Go to section', /^Equipment/);
  await form.selectAnswers({
    'Cleanliness of the cook line': '4, Good',
    'State of the fryer oil': 'Clear',
  });
  await captureScreen(phone, 'tasks-fill-kinds');
  await phone.pressButtons('Back');
  await captureScreen(phone, 'tasks-home-offline');
});

test('unsent changes', async ({ manager, employee, launchPhone }) => {
  const task = await manager.assignTask(employee);
  await manager.assignTask(employee, { name: 'Closing' });
  const phone = await launchPhone(employee);
  const submitOffline = async name => {
    await phone.setOffline(true);
    await (await TaskForm.open(phone, name)).answerDefaultItems('No');
    await phone.pressButtons('Submit');
  };
  await submitOffline('Opening');
  await captureScreen(phone, 'tasks-result-offline');
  await manager.reviewTask(await employee.submitTask(task), 'accept');
  await phone.setOffline(false);
  await phone.getText('1 change could not be sent').waitFor();
  await phone.pressButtons('Back');
  await submitOffline('Closing');
  await phone.pressButtons('View');
  await captureScreen(phone, 'tasks-unsent-changes');
});

test('two phones disagree', async ({ clock, manager, employee, launchPhone }) => {
  const task = await manager.assignTask(employee);
  const phone = await launchPhone(employee);
  await phone.setOffline(true);
  const form = await TaskForm.open(phone);
  await form.answerDefaultItems('No');
  await form.addPhotos('Exits are clear', 1);
  await captureScreen(phone, 'tasks-fill');
  await clock.setTime('10:00');
  await employee.submitTask(task);
  await phone.setOffline(false);
  await phone.getByRole('heading', 'Answers differ').waitFor();
  await captureScreen(phone, 'tasks-result-differs');
});

test('long names, units and amounts', async ({ manager, employee, launchPhone }) => {
  const name = 'Weekly reconciliation of the takings, floats and petty cash of all tills';
  const items = [
    buildItem('Takings', { kind: 'money', unit: 'EUR', points: 0 }),
    buildItem('Chlorine', {
      kind: 'number',
      unit: 'milligrams per litre',
      min: '1',
      max: '3',
      points: 0,
    }),
  ];
  await manager.assignTask(employee, { name, type: 'financial', items }, { label: 'Station' });
  const phone = await launchPhone(employee);
  const form = await TaskForm.open(phone, 'Weekly');
  await form.typeAnswer('Takings', '-123456789012.34');
  await form.typeAnswer('Chlorine', '4.5');
  await captureScreen(phone, 'tasks-fill-long');
  await form.submit();
  await captureScreen(phone, 'tasks-result-long');
});
