import { calculateValueAxis } from '../../src/utils/trends';

test.each([
  ['readings inside the range', [78, 91], 70, 95, { bottom: 70, top: 95 }],
  ['readings beyond both limits', [60, 120], 70, 95, { bottom: 60, top: 120 }],
  ['a negative range', [-40, -16], -70, -20, { bottom: -70, top: -16 }],
  ['a limit of zero', [0.5], 0, 1, { bottom: 0, top: 1 }],
  ['no minimum', [30, 40], null, 50, { bottom: 25, top: 50 }],
  ['no maximum', [7, 9], 5, null, { bottom: 5, top: 10 }],
  ['no range', [10, 30], null, null, { bottom: 5, top: 35 }],
  ['equal readings and no range', [0, 0], null, null, { bottom: -1, top: 1 }],
  ['one reading on its only limit', [50], null, 50, { bottom: 49, top: 51 }],
])('the value axis for %s', (_name, values, min, max, expectedAxis) => {
  expect(calculateValueAxis(values, { min, max })).toEqual(expectedAxis);
});
