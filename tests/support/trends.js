import { buildCustomerUser, buildEquipment, buildReport } from './builders';
import { buildPage } from './fakeNetwork';
import { pressButton, renderApp } from './renderApp';

/** Has one reading per value, on the 15th of consecutive months from January 2026. */
export function buildTrend({ values = [78, 81, 80], outOfRange = false, ...overrides } = {}) {
  return {
    key: 'outlet_temperature',
    label: 'Outlet temperature',
    unit: '°C',
    min: 70,
    max: 95,
    drift: null,
    hasUnitChanged: false,
    readings: values.map((value, index) => ({
      reportId: `report-${index + 1}`,
      submittedAt: new Date(Date.UTC(2026, index, 15)).toISOString(),
      value,
      outOfRange,
    })),
    ...overrides,
  };
}

export function buildForecast(overrides) {
  return {
    estimatedOn: '2027-01-11',
    hoursPerDay: 10.5,
    hoursToday: 5326,
    hoursAtNextService: 6019,
    isLatestReadingIgnored: false,
    ...overrides,
  };
}

export function buildPreviousReport(overrides) {
  return {
    id: 'report-0',
    submittedAt: '2026-10-15T12:00:00+05:30',
    parameters: [],
    checklist: [],
    drifts: [],
    ...overrides,
  };
}

export function buildEquipmentRoutes({ trends = [buildTrend()], forecast = buildForecast() } = {}) {
  return {
    'GET /equipment': buildPage([buildEquipment()]),
    'GET /equipment/equipment-1': buildEquipment(),
    'GET /equipment/equipment-1/hours-corrections': [],
    'GET /equipment/equipment-1/trends': trends,
    'GET /equipment/equipment-1/hours-forecast': forecast,
    'GET /reports': buildPage([]),
    'GET /reports/*': ({ pathSegments: [, id] }) => buildReport({ id, workDone: `Work in ${id}` }),
  };
}

export async function openEquipment({ user = buildCustomerUser(), ...responses } = {}) {
  const app = await renderApp({ user, routes: buildEquipmentRoutes(responses) });
  await pressButton(/VS22-10482/);
  return app;
}
