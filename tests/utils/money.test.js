import { formatCompactMoney, formatMoney, parseMoneyInput } from '../../src/utils/money';

test.each([
  ['1250000', 1250000],
  ['12,50,000', 1250000],
  ['₹ 12,50,000', 1250000],
  ['Rs. 1,250,000/-', 1250000],
  ['१२५००००', 1250000],
  ['12.5 lakh', 1250000],
  ['1.1L', 110000],
  ['1.25 Cr', 12500000],
  ['99.999', 100],
  ['0', 0],
  [' ', null],
  ['₹', NaN],
  ['10-12 lakh', NaN],
  ['$500', NaN],
])('parseMoneyInput(%j) is %d', (text, expected) => {
  expect(parseMoneyInput(text)).toBe(expected);
});

test.each([
  [1250000, '₹12,50,000'],
  [99.5, '₹99.50'],
])('formatMoney(%d) is %s', (rupees, expected) => {
  expect(formatMoney(rupees)).toBe(expected);
});

test.each([
  [0, '₹0'],
  [99999, '₹99,999'],
  [1250000, '₹12.5 lakh'],
  [9999999, '₹1 crore'],
  [12500000, '₹1.25 crore'],
])('formatCompactMoney(%d) is %s', (rupees, expected) => {
  expect(formatCompactMoney(rupees)).toBe(expected);
});
