import { formatNumber, parseDecimalInput } from '../../src/utils/numbers';

test.each([
  ['7,5', 7.5],
  ['7,25', 7.25],
  ['0,125', 0.125],
  ['5,200', 5200],
  ['5 200', 5200],
  ['5,200.5', 5200.5],
  ['1,25,000', 125000],
  [' 7. ', 7],
  ['.5', 0.5],
  ['-40', -40],
  ['−40', -40],
  ['0', 0],
  ['५२००', 5200],
  ['٧.٥', 7.5],
])('parses %j as %d', (text, expected) => {
  expect(parseDecimalInput(text)).toBe(expected);
});

test.each(['7.5.1', 'abc', '7 5', '1,2,3', '1e3', 'Infinity', '-', '.'])(
  'parses %j as NaN',
  (text) => {
    expect(parseDecimalInput(text)).toBeNaN();
  },
);

test.each(['', '  '])('parses %j as missing', (text) => {
  expect(parseDecimalInput(text)).toBeNull();
});

test('formats with Indian grouping', () => {
  expect(formatNumber(1250000)).toBe('12,50,000');
});
