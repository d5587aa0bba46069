import { positionSegments } from '../../src/utils/chartSegments';

test('segments are positioned end to end in proportion to their values', () => {
  expect(positionSegments([{ value: 1 }, { value: 0 }, { value: 3 }])).toEqual([
    { value: 1, start: 0, length: 0.25 },
    { value: 3, start: 0.25, length: 0.75 },
  ]);
});

test('a very small share stays visible', () => {
  const [smallSegment] = positionSegments([{ value: 1 }, { value: 50_000 }]);

  expect(smallSegment.length).toBeGreaterThan(0.02);
});

test('a total of zero has no segments', () => {
  expect(positionSegments([{ value: 0 }, { value: 0 }])).toEqual([]);
});
