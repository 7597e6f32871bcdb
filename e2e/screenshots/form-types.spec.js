const { TaskForm } = require('../support/TaskForm');
const { captureScreen, test } = require('./fixtures');

test('test and survey', async ({ launchPhone }) => {
  const phone = await launchPhone('ana');
  await phone.pressButtons('Filter by form type');
  await phone.selectOption('Tests');
  await captureScreen(phone, 'tasks-home-filtered');
  const form = await TaskForm.open(phone, 'Allergen awareness');
  await captureScreen(phone, 'test-start');
  await phone.pressButtons('Start test');
  await form.selectAnswers({ 'A guest.*': 'Check the allergen chart' });
  await captureScreen(phone, 'test-fill');
  await form.selectAnswers({ 'Does frying.*': 'No', 'Which of.*': 'Hummus' });
  await form.typeAnswer('For how many.*', '20');
  await phone.pressButtons('Finish test', 'Finish');
  await phone.getText('Test passed').waitFor();
  await captureScreen(phone, 'test-result');
  await phone.pressButtons(/^Certificate/);
  await captureScreen(phone, 'test-certificate');

  await phone.pressButtons('Back', 'Back');
  await phone.pressButtons('Tests only');
  await phone.selectOption('Surveys');
  await phone.pressButtons(/^Guest feedback/);
  await captureScreen(phone, 'survey-hand-over');
  await phone.pressButtons('Start survey');
  await phone.selectOption('4, Good');
  await captureScreen(phone, 'survey-question');
  for (const option of ['4, Good', '5, Excellent', 'Online', 'Yes']) {
    await phone.selectOption(option);
    await phone.pressButtons('Next');
  }
  await phone.pressButtons('Finish');
  await captureScreen(phone, 'survey-thanks');
  await phone.getButton('Hold to leave the survey').click({ delay: 2_000 });
  await phone.selectTab('Done');
  await phone.pressButtons(/^Guest feedback/);
  await captureScreen(phone, 'survey-result');
});

test('audit result', async ({ launchPhone }) => {
  const phone = await launchPhone('marta');
  await phone.selectTab('Done');
  await phone.pressButtons(/^Food hygiene audit.* [1-8]\d\.\d%/);
  await captureScreen(phone, 'audit-result');
});

test('a test taken offline and failed', async ({ manager, employee, launchPhone }) => {
  await manager.assignTask(employee, { type: 'test' });
  const phone = await launchPhone(employee);
  await phone.setOffline(true);
  const form = await TaskForm.open(phone);
  await phone.pressButtons('Start test');
  await form.answerDefaultItems('No');
  await phone.pressButtons('Finish test', 'Finish');
  await captureScreen(phone, 'test-result-offline');
  await phone.setOffline(false);
  await phone.getText('Test failed').waitFor();
  await captureScreen(phone, 'test-result-failed');
});
