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
  await manager.reviewTask(await employee.submitTask(task), 'return');
  await phone.setOffline(false);
  await phone.getText('1 change could not be sent').waitFor();
  await phone.pressButtons('Back');
  await submitOffline('Closing');
  await phone.pressButtons('View');
  await captureScreen(phone, 'tasks-unsent-changes');
});
