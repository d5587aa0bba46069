import { buildCoordinator, buildEquipment, buildProduct, buildSite } from './builders';
import { buildPage } from './fakeNetwork';
import { pressTab, renderApp } from './renderApp';

/** Launches the app as a coordinator and opens `tabName`. */
export async function renderCoordinatorTab(tabName, routes) {
  const app = await renderApp({
    user: buildCoordinator(),
    routes: {
      'GET /customer-names': buildPage([
        { id: 'customer-1', companyName: 'Kaveri Textiles' },
        { id: 'customer-2', companyName: 'Mula Pharma' },
      ]),
      'GET /engineers': ({ params }) =>
        buildPage([
          { id: 'engineer-2', name: 'Imran Shaikh', jobCount: params.day === '2027-01-11' ? 2 : 0 },
        ]),
      'GET /equipment': buildPage([buildEquipment()]),
      'GET /equipment/status-counts': [],
      'GET /equipment/*/hours-corrections': [],
      'GET /jobs': buildPage([]),
      'GET /jobs/group-counts': [
        { jobGroup: 'open', count: 2 },
        { jobGroup: 'unassigned', count: 1 },
      ],
      'GET /products': buildPage([buildProduct()]),
      'GET /reports': buildPage([]),
      'GET /sites': buildPage([buildSite()]),
      ...routes,
    },
  });
  await pressTab(tabName);
  return app;
}
