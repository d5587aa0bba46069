import { isValidMobile } from '../../src/utils/mobile';

test.each([
  ['98000 00001', true],
  ['098000-00001', true],
  ['919800000001', true],
  ['0091 9800000001', true],
  ['९८००० ००००१', true],
  ['\u202a+91\u00a098000\u00a000001\u202c', true],
  ['+971 50 123 4567', true],
  ['98000', false],
  ['9800000001/02', false],
  ['9800000001 x12', false],
  ['9800000001 (office)', false],
  ['', false],
])('isValidMobile(%p) is %p', (text, expected) => {
  expect(isValidMobile(text, 'IN')).toBe(expected);
});
