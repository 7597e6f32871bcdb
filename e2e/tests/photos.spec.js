const { buildItem } = require('../support/ApiUser');
const { expect, test } = require('../support/fixtures');
const { CAMERA_DENIED } = require('../support/Phone');
const { TaskForm } = require('../support/TaskForm');

test('acceptance 10: with the camera denied, a message appears and the form still submits', async ({
  manager,
  employee,
  launchPhone,
}) => {
  const items = [
    buildItem('Floor is dry'),
    buildItem('Entrance', { kind: 'photo', required: false }),
  ];
  const task = await manager.assignTask(employee, { items });
  const phone = await launchPhone(employee, CAMERA_DENIED);
  const form = await TaskForm.open(phone);

  await phone.pressButtons('Add a photo', 'Take a photo');
  await expect(phone.getText('Camera access is off')).toBeVisible();
  await phone.pressButtons('Not now');
  await form.selectAnswers({ 'Floor is dry': 'Yes' });
  await form.submit();

  await expect.poll(async () => (await manager.readTask(task)).status).toBe('submitted');
});

test('a connection that drops at photo 5 of 10 leaves exactly 10 photos', async ({
  manager,
  employee,
  launchPhone,
}) => {
  const task = await manager.assignTask(employee);
  const phone = await launchPhone(employee);
  let uploadCount = 0;
  await phone.page.route('**/photos', route => {
    uploadCount += 1;
    return uploadCount === 5 ? route.abort() : route.fallback();
  });

  await (await TaskForm.open(phone)).addPhotos('Floor is dry', 10);

  await expect(async () => {
    const { answers, pendingPhotoIds } = await manager.readTask(task);
    expect(answers[0].photoIds).toHaveLength(10);
    expect(pendingPhotoIds).toEqual([]);
  }).toPass();
  expect(uploadCount).toBe(11);
});

test('a reviewer sees that a photo is still uploading, and then the photo', async ({
  manager,
  employee,
  launchPhone,
}) => {
  await manager.assignTask(employee);
  const phone = await launchPhone(employee);
  await phone.page.route('**/photos', route => route.abort());
  const form = await TaskForm.open(phone);
  await form.answerDefaultItems('No');
  await form.addPhotos('Exits are clear', 1);
  await form.submit();
  const managerPhone = await launchPhone(manager);
  await managerPhone.openManageScreen('Review queue');
  await managerPhone.pressButtons(/^Opening/, 'Photo 1, still uploading');

  await phone.page.unroute('**/photos');
  await phone.setOffline(false);

  await expect(managerPhone.getByRole('img', 'Photo 1 of 1')).toBeAttached();
});
