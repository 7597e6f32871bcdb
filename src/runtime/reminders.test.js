import {
  buildShift,
  buildTask,
  buildTemplateVersion,
  buildUser,
  NOW,
} from '../../dev/testing/records';
import { listReminders } from './reminders';

const user = buildUser();
const buildOwnTask = fields => buildTask(user, buildTemplateVersion(), fields);

function listTimes(state) {
  return listReminders({
    tasks: [],
    shifts: [],
    pendingCount: 0,
    leftAt: null,
    now: new Date(NOW),
    ...state,
  }).map(({ time }) => new Date(time).toISOString().slice(11, 16));
}

test('an open task reminds 30 minutes before its deadline', () => {
  expect(listTimes({ tasks: [buildOwnTask()] })).toEqual(['16:30']);
});

test.each([
  { status: 'submitted' },
  { cancelledAt: NOW },
  { dueAt: null },
  { dueAt: '2027-03-10T12:10:00Z' },
])('a task with %j has no reminder', fields => {
  expect(listTimes({ tasks: [buildOwnTask(fields)] })).toEqual([]);
});

test.each([
  ['never uses the clock', [], ['16:30']],
  ['is clocked in', [buildShift(user, { end: null })], ['16:30']],
  ['is clocked out', [buildShift(user)], []],
])('a shared task, for someone who %s', (_, shifts, expected) => {
  expect(listTimes({ tasks: [buildOwnTask({ completionMode: 'any' })], shifts })).toEqual(expected);
});

test('an open shift reminds after 12 hours', () => {
  expect(
    listTimes({ shifts: [buildShift(user, { start: '2027-03-10T08:00:00Z', end: null })] }),
  ).toEqual(['20:00']);
});

test('unsent work reminds an hour after the app was left', () => {
  expect(listTimes({ pendingCount: 1, leftAt: new Date(NOW) })).toEqual(['13:00']);
});

test('at most 50 are returned', () => {
  expect(listTimes({ tasks: Array.from({ length: 70 }, () => buildOwnTask()) })).toHaveLength(50);
});
