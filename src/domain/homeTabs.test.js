import { getHomeGroup, groupHomeTasks } from './homeTabs';

// Without a zone these are local times, as Home uses.
const MORNING = new Date('2027-03-10T08:00');
const NIGHT = new Date('2027-03-10T22:00');
const OPEN_TASK = { status: 'assigned', reviews: [], dueAt: '2027-03-10T07:00' };

test.each([
  ['past its deadline', {}, MORNING, 'overdue'],
  ['due late this evening', { dueAt: '2027-03-10T23:30' }, MORNING, 'today'],
  ['due after midnight, seen in the morning', { dueAt: '2027-03-11T05:00' }, MORNING, 'upcoming'],
  ['due after midnight, seen on a night shift', { dueAt: '2027-03-11T05:00' }, NIGHT, 'today'],
  ['being edited after a return', { status: 'draft', reviews: [{}] }, MORNING, 'returned'],
  ['submitted', { status: 'submitted' }, MORNING, 'done'],
])('a task that is %s is grouped correctly', (_, fields, now, expectedGroup) => {
  expect(getHomeGroup({ ...OPEN_TASK, ...fields }, now)).toBe(expectedGroup);
});

test('a cancelled task is in no group', () => {
  const groups = groupHomeTasks([{ ...OPEN_TASK, cancelledAt: '2027-03-09T08:00' }], MORNING);

  expect(Object.values(groups).flat()).toEqual([]);
});

test('the most recently missed task leads Overdue', () => {
  const olderTask = { ...OPEN_TASK, dueAt: '2027-03-01T07:00' };

  expect(groupHomeTasks([olderTask, OPEN_TASK], MORNING).overdue).toEqual([OPEN_TASK, olderTask]);
});
