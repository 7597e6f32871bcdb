const { buildItem } = require('../support/ApiUser');
const { expect, test, TODAY } = require('../support/fixtures');

// At 09:00 the employee submits one task on time at 90%, and one late at 70%.
test.beforeEach(async ({ clock, manager, employee }) => {
  for (const [score, dueTime] of Object.entries({ 90: '10:00', 70: '08:00' })) {
    const items = [
      buildItem('Floor is dry', { points: Number(score) }),
      buildItem('Bins are empty', { points: 100 - score }),
    ];
    await employee.submitTask(
      await manager.assignTask(
        employee,
        { name: `Form ${score}`, items },
        { dueAt: `${TODAY}T${dueTime}Z` },
      ),
      ['yes', 'no'],
    );
  }
  await clock.setTime('11:00');
});

test('acceptance 9: one task on time at 90% and one late at 70% give an efficiency of 68.0', async ({
  employee,
  launchPhone,
}) => {
  const phone = await launchPhone(employee);

  await phone.selectTab('My results');

  await expect(
    phone.getButton('68.0 Efficiency Average quality 80.0% On time 50.0% 2 of 2 done'),
  ).toBeVisible();
});

test('a tap on the figure explains it with the person’s own numbers', async ({
  employee,
  launchPhone,
}) => {
  const phone = await launchPhone(employee);
  await phone.selectTab('My results');

  await phone.pressButtons(/^68\.0/);

  await expect(phone.getText('0.6 × 80.0 + 0.4 × 50.0')).toBeVisible();
});

test('an earlier week without tasks shows a dash', async ({ employee, launchPhone }) => {
  const phone = await launchPhone(employee);
  await phone.selectTab('My results');

  await phone.pressButtons('Previous week');

  await expect(phone.getButton(/^— Efficiency/)).toBeVisible();
});

test('the trend chart has a text alternative', async ({ employee, launchPhone }) => {
  const phone = await launchPhone(employee);

  await phone.selectTab('My results');

  await expect(phone.getByRole('img', 'Efficiency trend: Wed 68.0')).toBeVisible();
});

test('an admin drills down from department to person to task', async ({ admin, launchPhone }) => {
  const phone = await launchPhone(admin);
  await phone.openManageScreen('Efficiency');

  await phone.selectTab('Departments');
  await phone.pressButtons(
    /No department/,
    /Eli Employee/,
    /^68\.0/,
    'See the 2 tasks',
    /^Form 70/,
  );

  await expect(phone.getText('Below pass mark')).toBeVisible();
});

test('a form report shows the failure rate of an item', async ({ manager, launchPhone }) => {
  const phone = await launchPhone(manager);
  await phone.openManageScreen('Records');

  await phone.pressButtons(/^Form 90/);
  await phone.selectTab('Summary');

  await expect(phone.getText('100.0% failed')).toBeVisible();
});
