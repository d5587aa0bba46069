import { parseLabelLink } from '../../src/utils/labelLink';

const ID = '3f2b8c1e-7a45-4d09-9c3e-5b6a1d2e4f70';

test.each([
  `plenum://equipment/${ID}`,
  `plenum://equipment/${ID}/`,
  ` plenum://equipment/${ID}\n`,
  `PLENUM://EQUIPMENT/${ID.toUpperCase()}`,
])('returns the equipment id in %j', (text) => {
  expect(parseLabelLink(text)).toBe(ID);
});

test.each([
  '',
  ID,
  'plenum://equipment/',
  'plenum://equipment/../me',
  `plenum://equipment/${ID}/trends`,
  `plenum://reports/${ID}`,
  `https://shop.example/plenum://equipment/${ID}`,
])('returns null for %j', (text) => {
  expect(parseLabelLink(text)).toBeNull();
});
