import { groupHomeTasks } from './homeTabs';

// Without a zone these are local times, as Home uses.
const MORNING = new Date('2027-03-10T08:00');
const NIGHT = new Date('2027-03-10T23:57');
const OPEN_TASK = {
  type: 'checklist',
  status: 'assigned',
  reviews: [],
  submissions: [],
  dueAt: '2027-03-10T07:00',
};
const SUBMISSION = { status: 'submitted', submittedAt: '2027-03-09T08:00' };
const RETURN = { dueAt: '2027-03-09T09:00', reviews: [{ decision: 'return' }] };
const RESUBMISSION = {
  ...SUBMISSION,
  ...RETURN,
  submissions: [{ submittedAt: '2027-03-10T07:30' }],
};

function listGroupNames(fields, now) {
  const groups = groupHomeTasks([{ ...OPEN_TASK, ...fields }], now);
  return Object.keys(groups).filter(name => groups[name].length > 0);
}

test.each([
  ['overdue since this morning', {}, MORNING, ['doNow', 'overdue']],
  ['overdue since yesterday', { dueAt: '2027-03-09T07:00' }, MORNING, ['overdue']],
  [
    'overdue since just before midnight',
    { dueAt: '2027-03-09T23:30' },
    new Date('2027-03-10T00:10'),
    ['beforeMidnight', 'overdue'],
  ],
  ['due late this evening', { dueAt: '2027-03-10T23:30' }, MORNING, ['doNow']],
  ['due after midnight, in the morning', { dueAt: '2027-03-11T06:00' }, MORNING, ['upcoming']],
  ['due after midnight, at night', { dueAt: '2027-03-11T06:00' }, NIGHT, ['afterMidnight']],
  [
    'done ahead at night',
    { ...SUBMISSION, dueAt: '2027-03-11T06:00' },
    NIGHT,
    ['done', 'doneToday'],
  ],
  ['being edited after a return', { ...RETURN, status: 'draft' }, MORNING, ['doNow']],
  ['resubmitted today', RESUBMISSION, MORNING, ['done', 'doneToday']],
  [
    'not open yet',
    { dueAt: '2027-03-10T13:00', opensAt: '2027-03-10T11:00' },
    MORNING,
    ['laterToday'],
  ],
  ['missed', { closesAt: '2027-03-10T07:30' }, MORNING, ['done', 'missedToday']],
  ['a cancelled draft', { status: 'draft', cancelledAt: '2027-03-09T08:00' }, MORNING, ['done']],
  ['cancelled', { cancelledAt: '2027-03-09T08:00' }, MORNING, []],
])('a task that is %s is grouped correctly', (_, fields, now, expectedNames) => {
  expect(listGroupNames(fields, now)).toEqual(expectedNames);
});

test('the most recently due task leads Overdue', () => {
  const olderTask = { ...OPEN_TASK, dueAt: '2027-03-01T07:00' };

  expect(groupHomeTasks([olderTask, OPEN_TASK], MORNING).overdue).toEqual([OPEN_TASK, olderTask]);
});

test('Upcoming has only the next task of a rule', () => {
  const tasks = [12, 11].map(day => ({
    ...OPEN_TASK,
    recurrenceRuleId: 'rule',
    dueAt: `2027-03-${day}T12:00`,
  }));

  expect(groupHomeTasks(tasks, MORNING).upcoming).toEqual([tasks[1]]);
});

test('Done is ordered by the latest submission', () => {
  const resubmittedTask = { ...OPEN_TASK, ...RESUBMISSION };
  const otherTask = { ...OPEN_TASK, ...SUBMISSION, submittedAt: '2027-03-09T12:00' };

  expect(groupHomeTasks([otherTask, resubmittedTask], MORNING).done).toEqual([
    resubmittedTask,
    otherTask,
  ]);
});
