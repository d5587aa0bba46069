import { screen } from '@testing-library/react-native';

import { renderCoordinatorTab } from '../../support/dispatch';
import { buildPage } from '../../support/fakeNetwork';
import { openRoute } from '../../support/renderApp';
import { buildEnquiry } from '../../support/sales';

async function openAsCoordinator(params) {
  const app = await renderCoordinatorTab('Jobs', { 'GET /enquiries': buildPage([buildEnquiry()]) });
  await openRoute('EnquiryList', params);
  return app;
}

test('the route parameters filter the list on the server', async () => {
  const params = { status: 'won', isRecentlyClosed: true };

  const { network } = await openAsCoordinator(params);

  expect(network.getRequests('GET /enquiries')).toMatchObject([{ params }]);
});

test("a coordinator sees each enquiry's sales engineer", async () => {
  await openAsCoordinator();

  expect(screen.getByText('Vikram Rao')).toBeOnTheScreen();
});
