import fc from 'fast-check';

import limits from '../../src/domain/limits.json';
import { selectCurrentUser } from '../../src/store/account/accountSlice';
import { selectFailedWrite } from '../../src/store/queue/queueSelectors';
import { ApiUser } from '../support/ApiUser';
import { TestServer } from '../support/TestServer';
import { histories, runHistory } from './histories';

// SYNC_RUN_COUNT sets the number of generated histories, and SYNC_SEED their seed.
const RUN_OPTIONS = {
  seed: Number(process.env.SYNC_SEED ?? 1),
  numRuns: Number(process.env.SYNC_RUN_COUNT ?? 25),
  endOnFailure: true,
};

/** The text is in `serverContent`, or in a write that the phone shows as failed. */
function expectToBeReadable({ phone, recordId, text }, serverContent) {
  expect(JSON.stringify([serverContent, selectFailedWrite(phone.getState(), recordId)])).toContain(
    text,
  );
}

function findOwner(records, { recordId, itemId }) {
  return itemId
    ? records[recordId].answers.find(answer => answer.itemId === itemId)
    : records[recordId];
}

function listLatestEdits(edits) {
  return [...new Map(edits.map(edit => [`${edit.itemId}:${edit.field}`, edit])).values()];
}

function expectPhonesToAgreeWithServer({ phones, records }) {
  for (const phone of phones) {
    const { tasks, shifts, requests } = phone.getState().records;
    const heldRecords = { ...tasks, ...shifts, ...requests };
    const { id } = selectCurrentUser(phone.getState());
    Object.values(records)
      .filter(({ userId = id }) => userId === id)
      .forEach(record => expect(record).toMatchObject(heldRecords[record.id]));
  }
}

function expectLatestEditsToWin({ edits, records }) {
  for (const edit of listLatestEdits(edits)) {
    const lateSnapshots = records[edit.recordId].snapshots?.filter(({ kind }) =>
      kind.startsWith('late'),
    );
    expectToBeReadable(edit, [findOwner(records, edit)?.[edit.field], lateSnapshots]);
  }
}

function expectOverruledEditsToBeKept({ phones, edits, records }) {
  const latestEdits = phones.flatMap(phone =>
    listLatestEdits(edits.filter(edit => edit.phone === phone)),
  );
  latestEdits
    .filter(edit => findOwner(records, edit)?.conflicts.length !== limits.MAX_CONFLICT_COUNT)
    .forEach(edit => expectToBeReadable(edit, records[edit.recordId]));
}

function expectSubmittedAnswersToBeKept({ submittedTexts, records }) {
  submittedTexts.forEach(entry => expectToBeReadable(entry, records[entry.recordId].snapshots));
}

function expectPhotosToArrive({ phones, attachedPhotos, records }) {
  attachedPhotos.forEach(photo => expectToBeReadable(photo, records[photo.recordId].photoIds));
  expect(Object.values(records).flatMap(record => record.pendingPhotoIds ?? [])).toEqual([]);
  for (const state of phones.map(phone => phone.getState())) {
    expect(
      Object.values(state.queue.photos).filter(photo => !selectFailedWrite(state, photo.recordId)),
    ).toEqual([]);
  }
}

function expectNoAppliedWriteToBeFailed({ phones }) {
  for (const phone of phones) {
    expect(
      Object.keys(phone.getState().queue.writes).filter(writeId =>
        phone.appliedWrites.has(writeId),
      ),
    ).toEqual([]);
  }
}

function expectEachSubmissionToBeStoredOnce({ phones, records }) {
  const writes = phones.flatMap(phone => [...phone.appliedWrites.values()]);
  const snapshots = Object.values(records).flatMap(record => record.snapshots ?? []);
  expect(snapshots.filter(({ kind }) => kind.endsWith('submission'))).toHaveLength(
    writes.filter(write => write.submission).length,
  );
}

let server;

beforeAll(async () => {
  server = await new TestServer().start();
  // The app's timers never fire, so the history alone decides when a phone syncs.
  jest.useFakeTimers({ doNotFake: ['Date', 'nextTick', 'queueMicrotask'] });
});

afterAll(() => server.stop());

test('two phones and a reviewer converge without losing an edit, whatever the network does', async () => {
  const property = fc.asyncProperty(histories, fc.boolean(), async (steps, isShared) => {
    const history = await runHistory(await ApiUser.createOrganisation(server), steps, isShared);

    expect(history.phones.flatMap(phone => phone.device.loggedErrors)).toEqual([]);
    expectPhonesToAgreeWithServer(history);
    expectLatestEditsToWin(history);
    expectOverruledEditsToBeKept(history);
    expectSubmittedAnswersToBeKept(history);
    expectPhotosToArrive(history);
    expectNoAppliedWriteToBeFailed(history);
    expectEachSubmissionToBeStoredOnce(history);
    expect(Object.keys(history.records)).toEqual(expect.arrayContaining(history.shiftIds));
    history.acceptedTasks.forEach(task => expect(history.records[task.id]).toMatchObject(task));
  });

  await fc.assert(property, RUN_OPTIONS);
});
