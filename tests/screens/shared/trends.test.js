import { screen } from '@testing-library/react-native';

import { buildCustomerUser } from '../../support/builders';
import { buildResponse, NETWORK_FAILURE, NO_RESPONSE } from '../../support/fakeNetwork';
import { pressButton, pressRadio } from '../../support/renderApp';
import { buildForecast, buildTrend, openEquipment } from '../../support/trends';

const PRESSURE = {
  key: 'pressure',
  label: 'Pressure',
  unit: 'bar',
  min: 6,
  max: 10,
  values: [7.5],
};

function getPointLabels() {
  return screen.getAllByHintText('Opens the report').map((point) => point.props.accessibilityLabel);
}

test('each point has a text equivalent', async () => {
  await openEquipment({ trends: [buildTrend({ values: [-16, 97], outOfRange: true })] });

  expect(getPointLabels()).toEqual([
    '−16 °C on 15 Jan 2026, out of range',
    '97 °C on 15 Feb 2026, out of range',
  ]);
});

test('a point opens its report', async () => {
  await openEquipment();

  await pressButton('81 °C on 15 Feb 2026');

  expect(screen.getByText('Work in report-2')).toBeOnTheScreen();
});

test.each([
  ['Rising', { drift: 'rising' }],
  ['Falling', { drift: 'falling' }],
  ['Out of range', { outOfRange: true }],
])('the chart opens on the parameter labelled %s', async (expectedLabel, overrides) => {
  await openEquipment({ trends: [buildTrend(PRESSURE), buildTrend(overrides)] });

  expect(screen.getByText(expectedLabel)).toBeOnTheScreen();
});

test('choosing a parameter shows its readings', async () => {
  await openEquipment({ trends: [buildTrend(), buildTrend(PRESSURE)] });

  await pressButton(/Outlet temperature/);
  await pressRadio(/Pressure/);

  expect(getPointLabels()).toEqual(['7.5 bar on 15 Jan 2026']);
});

test.each([
  [{ drift: 'rising' }, /It rose three times in a row and, at this rate, leaves its range/],
  [{ drift: 'falling', outOfRange: true }, /It fell three times in a row and is outside its range/],
  [{ min: -70, max: -20 }, /allowed range, −70 to −20 °C/],
  [{ min: null }, /allowed range, up to 95 °C/],
  [{ max: null }, /allowed range, at least 70 °C/],
  [{ min: null, max: null }, /no set range/],
  [{ values: [80] }, /One reading so far/],
  [{ hasUnitChanged: true }, /another unit of measurement/],
])('explains a trend with %j', async (overrides, expectedText) => {
  await openEquipment({ trends: [buildTrend(overrides)] });

  expect(screen.getByText(expectedText)).toBeOnTheScreen();
});

test.each([
  [[], [76, 77, 78, 79]],
  [['Earlier readings'], [72, 73, 74, 75]],
  [
    ['Earlier readings', 'Earlier readings'],
    [71, 72, 73, 74],
  ],
  [
    ['Earlier readings', 'Later readings'],
    [76, 77, 78, 79],
  ],
])('pressing %j on a long history shows %j', async (buttonNames, expectedValues) => {
  await openEquipment({ trends: [buildTrend({ values: [71, 72, 73, 74, 75, 76, 77, 78, 79] })] });

  for (const name of buttonNames) await pressButton(name);

  expect(getPointLabels().map(parseFloat)).toEqual(expectedValues);
});

test('a unit without readings shows guidance', async () => {
  await openEquipment({ trends: [] });

  expect(screen.getByText('No readings yet')).toBeOnTheScreen();
});

test('a skeleton shows while trends load', async () => {
  await openEquipment({ trends: NO_RESPONSE });

  expect(screen.getByRole('progressbar', { name: 'Loading trends' })).toBeOnTheScreen();
});

test('trends that were never loaded say so offline', async () => {
  await openEquipment({ trends: NETWORK_FAILURE });

  expect(screen.getByText(/Not saved on this phone yet/)).toBeOnTheScreen();
});

test('a tap loads trends after a server error', async () => {
  const { network } = await openEquipment({ trends: buildResponse(500, '') });
  network.routes['GET /equipment/equipment-1/trends'] = [buildTrend()];

  await pressButton(/Couldn't be loaded/);

  expect(screen.getByText('Outlet temperature')).toBeOnTheScreen();
});

test('an unconfirmed customer is not told that the unit has no readings', async () => {
  await openEquipment({ user: buildCustomerUser({ isLinkConfirmed: false }), trends: [] });

  expect(screen.getByText('Waiting for confirmation')).toBeOnTheScreen();
  expect(screen.queryByText('No readings yet')).toBeNull();
});

test('the forecast is marked as estimates', async () => {
  await openEquipment();

  for (const text of ['Estimates', '10.5 h', '5,326 h', '6,019 h'])
    expect(screen.getByText(text)).toBeOnTheScreen();
});

test.each([
  [{ hoursPerDay: null }, 'No hours forecast yet'],
  [{ hoursPerDay: 0 }, '0 h'],
  [{ hoursToday: null }, /while the unit isn't running/],
  [{ isLatestReadingIgnored: true }, /looks mistyped/],
  [{ estimatedOn: '2027-01-11' }, 'Today'],
  [{ estimatedOn: '2027-01-05' }, '5 Jan'],
])('a forecast with %j shows %s', async (overrides, expectedText) => {
  await openEquipment({ forecast: buildForecast(overrides) });

  expect(screen.getByText(expectedText)).toBeOnTheScreen();
});
