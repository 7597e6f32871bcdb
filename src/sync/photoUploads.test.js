import { buildAnswer } from '../../dev/testing/records';
import { Scenario } from '../../dev/testing/Scenario';
import { discardFailedWork, retryFailedWork } from '../store/failures/failureThunks';
import { attachAnswerPhotos, pickPhotos } from '../store/photos/photoThunks';
import { selectFailedCount } from '../store/queue/queueSelectors';
import { submitTask } from '../store/tasks/taskThunks';

let scenario;
let photoIds;

async function attachPhoto() {
  ({ photoIds } = await scenario.dispatch(pickPhotos('camera', 1)));
  scenario.dispatch(attachAnswerPhotos(scenario.task.id, scenario.template.items[0].id, photoIds));
  await scenario.advanceTime(1_000);
}

beforeEach(async () => {
  scenario = await new Scenario().signIn();
  scenario.api.isOffline = true;
  await attachPhoto();
});

async function restartOnline() {
  scenario.api.isOffline = false;
  await scenario.restartApp();
}

test('the picker’s temporary file is deleted', () => {
  expect(scenario.device.listFiles('temporary')).toEqual([]);
});

test('a photo uploads after a restart', async () => {
  await restartOnline();

  expect(scenario.api.uploadedPhotoIds).toEqual(photoIds);
});

test('a photo waits until its record on the server names it', async () => {
  scenario.api.failRoute('POST /sync', 503, 'service_unavailable');

  await restartOnline();

  expect(scenario.api.uploadedPhotoIds).toEqual([]);
});

test('an uploaded photo leaves the queue', async () => {
  await restartOnline();

  expect(scenario.getPendingCount()).toBe(0);
});

test('an uploaded photo leaves the documents directory', async () => {
  await restartOnline();

  expect(scenario.device.listFiles('documents')).toEqual([]);
});

test('a refused photo is marked failed', async () => {
  scenario.api.failRoute('POST /photos', 413, 'payload_too_large');

  await restartOnline();

  expect(scenario.select(selectFailedCount)).toBe(1);
});

test('a refused photo keeps its file', async () => {
  scenario.api.failRoute('POST /photos', 413, 'payload_too_large');

  await restartOnline();

  expect(scenario.device.listFiles('documents')).toHaveLength(1);
});

test('a removed photo is not uploaded', async () => {
  scenario.editAnswer({ photoIds: [] });
  await scenario.advanceTime(1_000);

  await restartOnline();

  expect(scenario.api.uploadedPhotoIds).toEqual([]);
});

test('the file of a removed photo is deleted', async () => {
  scenario.editAnswer({ photoIds: [] });
  await scenario.advanceTime(1_000);

  await restartOnline();

  expect(scenario.device.listFiles('documents')).toEqual([]);
});

test('a photo whose upload keeps timing out does not hold up the next one', async () => {
  const [stalledId] = photoIds;
  await attachPhoto();
  scenario.api.overrides['POST /photos'] = ({ body }, respond) =>
    body.id === stalledId ? Promise.reject(new Error('Timeout')) : respond();

  await restartOnline();

  expect(scenario.api.uploadedPhotoIds).toEqual(photoIds);
});

test('discarding a refused photo removes it from its answer', async () => {
  scenario.api.failRoute('POST /photos', 413, 'payload_too_large');
  await restartOnline();

  scenario.dispatch(discardFailedWork(scenario.task.id));

  expect(scenario.getAnswer().photoIds).toEqual([]);
});

test('a photo that loses to another phone’s edit is kept, and a retry adds it back', async () => {
  scenario.task.answers = [
    buildAnswer(scenario.template.items[0], {
      photoIds: ['other'],
      changedAt: { photoIds: new Date().toISOString() },
    }),
  ];
  await restartOnline();

  scenario.dispatch(retryFailedWork(scenario.task.id));
  await scenario.advanceTime(1_000);

  expect(scenario.task.answers[0].photoIds).toEqual(['other', ...photoIds]);
});

test('a photo that returns from the camera after the submission does not cancel it', async () => {
  scenario.dispatch(submitTask(scenario.task.id));
  await attachPhoto();

  await restartOnline();

  expect(scenario.task.status).toBe('submitted');
});
