import { getDefaultSchedule } from '../../src/utils/jobs';

test.each([
  ['2027-01-11T02:00:00+05:30', { day: '2027-01-11', time: '10:00' }],
  ['2027-01-11T14:20:00+05:30', { day: '2027-01-11', time: '15:00' }],
  ['2027-01-11T23:30:00+05:30', { day: '2027-01-12', time: '10:00' }],
])('the default schedule at %s is the next visiting hour', (now, expectedSchedule) => {
  jest.setSystemTime(new Date(now));

  expect(getDefaultSchedule()).toEqual(expectedSchedule);
});
