const { captureScreen, test } = require('./fixtures');

test('time clock, requests and results', async ({ launchPhone }) => {
  const phone = await launchPhone('ana');
  await phone.selectTab('Time clock');
  await captureScreen(phone, 'time-clock');
  await phone.selectTab('Requests');
  await captureScreen(phone, 'requests');
  await phone.pressButtons('New request', 'Send request');
  await captureScreen(phone, 'requests-new');
  await phone.pressButtons('Back');
  await phone.selectTab('My results');
  for (const unit of ['Quarter', 'Month', 'Week']) {
    await phone.selectTab(unit);
    await captureScreen(phone, `results-${unit.toLowerCase()}`);
  }
  await phone.pressButtons(/Efficiency/);
  await captureScreen(phone, 'results-explanation');
  await phone.pressButtons(/^See the/);
  await captureScreen(phone, 'results-tasks');
});
