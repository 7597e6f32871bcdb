const { buildItem } = require('../support/ApiUser');
const { expect, test } = require('../support/fixtures');
const { TaskForm } = require('../support/TaskForm');

const buildItems = (itemCount, fields) =>
  Array.from({ length: itemCount }, (_, index) => buildItem(`Check ${index + 1}`, fields));

test('the second tap on a task row answers nothing', async ({ manager, employee, launchPhone }) => {
  await manager.assignTask(employee);
  const phone = await launchPhone(employee);
  await TaskForm.open(phone);
  const { x, y } = await phone.getByRole('radio', 'Yes').first().boundingBox();
  await phone.pressButtons('Back');

  await phone.getButton(/^Opening/).evaluate(
    async (row, position) => {
      row.click();
      await new Promise(resolve => setTimeout(resolve, 150));
      document.elementFromPoint(position.x + 10, position.y + 10).click();
    },
    { x, y },
  );

  await expect(phone.getText('0 of 4 answered')).toBeVisible();
});

test('six yes/no items fit on a screen', async ({ manager, employee, launchPhone }) => {
  await manager.assignTask(employee, { items: buildItems(8) });
  // 844 points, less an iPhone's status bar and home bar.
  const phone = await launchPhone(employee, {
    contextOptions: { viewport: { width: 390, height: 763 } },
  });

  const form = await TaskForm.open(phone);

  await expect(form.getItem('Check 6')).toBeInViewport({ ratio: 1 });
});

test('Next moves to a reading that is not rendered yet', async ({
  manager,
  employee,
  launchPhone,
}) => {
  const [first, last] = ['Fridge', 'Freezer'].map(text => buildItem(text, { kind: 'number' }));
  await manager.assignTask(employee, { items: [first, ...buildItems(40), last] });
  const phone = await launchPhone(employee);
  await TaskForm.open(phone);

  await phone.getInput('Fridge').press('Enter');

  await expect(phone.getInput('Freezer')).toBeFocused();
});
