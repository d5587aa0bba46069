import { formatDate, formatDateTime, setDealerTimeZone, toInstant } from '../../src/utils/dates';

test.each([
  ['2027-01-10T20:30:00Z', 'Today, 2:00\u00a0am'],
  ['2027-01-10T18:30:00Z', 'Today, 12:00\u00a0am'],
  ['2027-01-10T18:29:00Z', 'Yesterday, 11:59\u00a0pm'],
  ['2027-01-14T10:30:00+05:30', 'Thu 14 Jan, 10:30\u00a0am'],
  ['2026-09-14T10:30:00+05:30', 'Mon 14 Sep 2026, 10:30\u00a0am'],
])("formats %s in the dealer's time zone", (instant, expected) => {
  expect(formatDateTime(instant)).toBe(expected);
});

test('a calendar day does not shift with the time zone', () => {
  setDealerTimeZone('America/Los_Angeles');

  expect(formatDate('2027-01-11')).toBe('11 Jan 2027');
});

test.each([
  ['Asia/Kolkata', '2027-01-11', '02:00', '2027-01-10T20:30:00.000Z'],
  ['America/New_York', '2027-03-14', '04:00', '2027-03-14T08:00:00.000Z'],
])('converts a wall-clock time in %s to an instant', (timeZone, day, time, expected) => {
  setDealerTimeZone(timeZone);

  expect(toInstant(day, time)).toBe(expected);
});
