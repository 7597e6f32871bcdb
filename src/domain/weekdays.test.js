import { convertWeekdays } from './weekdays';

test.each([
  ['the same day', '2027-01-10T12:00Z', 'Europe/Berlin', [1, 5, 7]],
  ['the next day', '2027-01-11T01:00Z', 'America/Los_Angeles', [1, 2, 6]],
  ['the previous day', '2027-01-10T20:00Z', 'Pacific/Auckland', [4, 6, 7]],
])('weekdays follow a deadline that is on %s in UTC', (_, dueAt, fromZone, expectedWeekdays) => {
  expect(convertWeekdays([1, 5, 7], dueAt, { fromZone, toZone: 'UTC' })).toEqual(expectedWeekdays);
});
