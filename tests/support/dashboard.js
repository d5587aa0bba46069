import { buildCustomerUser, buildEquipment, buildReport, buildUser } from './builders';
import { buildPage } from './fakeNetwork';
import { pressTab, renderApp } from './renderApp';

export const SALES_FIGURES = {
  role: 'sales_engineer',
  enquiriesByStatus: [
    { status: 'new', count: 2, value: 500_000 },
    { status: 'quoted', count: 1, value: 750_000 },
    { status: 'won', count: 5, value: 4_000_000 },
    { status: 'lost', count: 2, value: 3_500_000 },
  ],
  recentlyClosedByStatus: [
    { status: 'won', count: 3, value: 2_000_000 },
    { status: 'lost', count: 1, value: 3_000_000 },
  ],
};

export const COORDINATOR_FIGURES = {
  ...SALES_FIGURES,
  role: 'coordinator',
  openQueryCount: 7,
  jobsByGroup: [
    { jobGroup: 'open', count: 33 },
    { jobGroup: 'unassigned', count: 4 },
    { jobGroup: 'assigned', count: 23 },
    { jobGroup: 'in_progress', count: 6 },
    { jobGroup: 'submitted', count: 62 },
    { jobGroup: 'cancelled', count: 1 },
  ],
  reportsByWeek: [
    { weekStart: '2026-12-28', count: 38 },
    { weekStart: '2027-01-04', count: 0 },
    { weekStart: '2027-01-11', count: 1 },
  ],
  equipmentByStatus: [{ status: 'running', count: 49_000 }],
};

export const CUSTOMER_FIGURES = {
  role: 'customer',
  equipmentByStatus: [
    { status: 'down', count: 1 },
    { status: 'running', count: 5 },
  ],
  dueSoonCount: 1,
  nextDueEquipment: [buildEquipment({ nextServiceDate: '2027-01-13' })],
  latestReports: [buildReport()],
};

/** Opens the Dashboard tab as a user with the role of `figures`. */
export async function openDashboard(figures, { userOverrides, routes } = {}) {
  const build = figures.role === 'customer' ? buildCustomerUser : buildUser;
  const app = await renderApp({
    user: build({ role: figures.role, ...userOverrides }),
    routes: {
      'GET /dashboard': figures,
      'GET /reports': buildPage([buildReport()]),
      ...routes,
    },
  });
  await pressTab('Dashboard');
  return app;
}
