import { Scenario } from '../../../dev/testing/Scenario';
import { groupWeekShifts, sumWorkedMinutes } from '../../domain/shifts';
import { MAX_DELAY_MS } from '../../sync/backoff';
import { selectShifts } from './shiftSelectors';
import { clockIn, clockOut, endBreak, startBreak } from './shiftThunks';

/** Runs each thunk offline at its time, and returns the shifts. */
async function recordShifts(thunksByTime) {
  const scenario = await new Scenario().signIn();
  scenario.api.isOffline = true;
  for (const [time, createThunk] of Object.entries(thunksByTime)) {
    jest.setSystemTime(new Date(time));
    scenario.dispatch(createThunk());
    await scenario.runSync();
  }
  return scenario.select(selectShifts);
}

test('a double tap on Clock in opens one shift', async () => {
  expect(
    await recordShifts({ '2027-03-11T08:00:00.0': clockIn, '2027-03-11T08:00:00.1': clockIn }),
  ).toHaveLength(1);
});

test('18:30 to 07:10 is one shift of 12:40, on the day on which it starts', async () => {
  const shifts = await recordShifts({
    '2027-03-11T18:30Z': clockIn,
    '2027-03-12T07:10Z': clockOut,
  });

  const days = groupWeekShifts(shifts, new Date());

  expect(days.map(day => sumWorkedMinutes(day.shifts))).toEqual([0, 0, 0, 12 * 60 + 40, 0, 0, 0]);
});

test('a shift across a daylight-saving change counts the elapsed time', async () => {
  const shifts = await recordShifts({
    '2027-03-27T22:00+01:00': clockIn,
    '2027-03-28T06:00+02:00': clockOut,
  });

  expect(sumWorkedMinutes(shifts)).toBe(7 * 60);
});

test('an ended break and one that is open at clock-out are both deducted', async () => {
  const shifts = await recordShifts({
    '2027-03-11T08:00': clockIn,
    '2027-03-11T12:00': startBreak,
    '2027-03-11T12:30': endBreak,
    '2027-03-11T15:45': startBreak,
    '2027-03-11T16:00': clockOut,
  });

  expect(sumWorkedMinutes(shifts)).toBe(8 * 60 - 45);
});

test('a clock-in made offline is sent once the phone is back online', async () => {
  const scenario = await new Scenario().signIn();
  scenario.api.isOffline = true;
  const start = new Date().toISOString();
  scenario.dispatch(clockIn());
  await scenario.advanceTime(60_000);

  scenario.api.isOffline = false;
  await scenario.advanceTime(MAX_DELAY_MS);

  expect(scenario.api.shifts).toMatchObject([{ start }]);
});

test('a shift that starts on Sunday for the phone belongs to the organisation’s Monday', async () => {
  const shifts = await recordShifts({
    '2027-03-14T23:30Z': clockIn,
    '2027-03-15T07:00Z': clockOut,
  });

  const [monday] = groupWeekShifts(shifts, new Date(), 60);

  expect(sumWorkedMinutes(monday.shifts)).toBe(7 * 60 + 30);
});

test('09:00 to 17:00 is 8:00, whatever the seconds', async () => {
  const shifts = await recordShifts({
    '2027-03-11T09:00:50': clockIn,
    '2027-03-11T17:00:10': clockOut,
  });

  expect(sumWorkedMinutes(shifts)).toBe(8 * 60);
});
