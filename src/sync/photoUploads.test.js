import { Scenario } from '../../dev/testing/Scenario';
import { attachAnswerPhotos, pickPhotos } from '../store/photoThunks';
import { selectFailedCount } from '../store/queueSelectors';

let scenario;
let photoIds;

beforeEach(async () => {
  scenario = await new Scenario().signIn();
  scenario.api.isOffline = true;
  ({ photoIds } = await scenario.dispatch(pickPhotos('camera', 1)));
  scenario.dispatch(attachAnswerPhotos(scenario.task.id, scenario.template.items[0].id, photoIds));
  await scenario.advanceTime(1_000);
});

async function restartOnline() {
  scenario.api.isOffline = false;
  await scenario.restartApp();
}

test('a photo uploads after its temporary file is cleared', async () => {
  scenario.device.files.delete(scenario.device.pickedUris[0]);

  await restartOnline();

  expect(scenario.api.uploadedPhotoIds).toEqual(photoIds);
});

test('a photo waits until its record on the server names it', async () => {
  scenario.api.failRoute('POST /sync', 503, 'service_unavailable');

  await restartOnline();

  expect(scenario.api.uploadedPhotoIds).toEqual([]);
});

test('an uploaded photo leaves the queue and the documents directory', async () => {
  await restartOnline();

  expect([scenario.getPendingCount(), scenario.device.listFiles('documents')]).toEqual([0, []]);
});

test('a refused photo is marked failed and keeps its file', async () => {
  scenario.api.failRoute('POST /photos', 413, 'payload_too_large');

  await restartOnline();

  expect([
    scenario.select(selectFailedCount),
    scenario.device.listFiles('documents').length,
  ]).toEqual([1, 1]);
});

test('a removed photo is deleted without being uploaded', async () => {
  scenario.editAnswer({ photoIds: [] });
  await scenario.advanceTime(1_000);

  await restartOnline();

  expect([scenario.api.uploadedPhotoIds, scenario.device.listFiles('documents')]).toEqual([[], []]);
});
