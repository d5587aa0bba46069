import { buildFollowUpParams, listReasons } from '../../src/utils/findings';
import { buildFindings, buildFlaggedReading } from '../support/planning';

const DOWN_SINCE = '2027-01-10T12:00:00Z';

test.each([
  [{ value: 12 }, 'Pressure out of range', '12 bar is above the maximum of 10 bar.'],
  [{ value: -1, min: 0 }, 'Pressure out of range', '−1 bar is below the minimum of 0 bar.'],
  [{ value: 5, max: null }, 'Pressure out of range', '5 bar is below the minimum of 6 bar.'],
  [
    { value: 11, drift: 'rising' },
    'Pressure out of range and rising',
    '11 bar is above the maximum of 10 bar.',
  ],
  [
    { value: 9.5, outOfRange: false, drift: 'rising' },
    'Pressure rising',
    'Now 9.5 bar. At this rate it passes the maximum of 10 bar within two visits.',
  ],
  [
    { value: 6.5, outOfRange: false, drift: 'falling' },
    'Pressure falling',
    'Now 6.5 bar. At this rate it passes the minimum of 6 bar within two visits.',
  ],
])('the reading %j is explained as "%s"', (reading, title, detail) => {
  const flaggedReadings = [buildFlaggedReading(reading)];

  const reasons = listReasons(buildFindings({ failedItems: [], flaggedReadings }));

  expect(reasons).toMatchObject([{ title, detail }]);
});

test.each([
  [{}, 'breakdown'],
  [{ failedItems: [], downSince: DOWN_SINCE }, 'breakdown'],
  [{ failedItems: [], flaggedReadings: [buildFlaggedReading()] }, 'audit'],
])('the follow-up of %j has the type %s', (overrides, expectedType) => {
  expect(buildFollowUpParams(buildFindings(overrides)).type).toBe(expectedType);
});

test('a follow-up does not link a report that found nothing', () => {
  const findings = buildFindings({ failedItems: [], downSince: DOWN_SINCE });

  expect(buildFollowUpParams(findings).followUpReportId).toBeUndefined();
});

test('a follow-up description is limited to 2,000 characters', () => {
  const failedItems = [{ key: 'belt', label: 'Belt', comment: 'x'.repeat(2000) }];

  expect(buildFollowUpParams(buildFindings({ failedItems })).description).toHaveLength(2000);
});
