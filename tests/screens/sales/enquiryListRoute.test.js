import { NavigationContainer } from '@react-navigation/native';
import { QueryClient, QueryClientProvider } from '@tanstack/react-query';
import { render, screen } from '@testing-library/react-native';

import { DeviceContext } from '../../../src/context/DeviceContext';
import { UserContext } from '../../../src/context/UserContext';
import { MainStack } from '../../../src/navigation/MainStack';
import { salesRoutes } from '../../../src/navigation/routes/sales';
import { buildCoordinator } from '../../support/builders';
import { createFakeDevice } from '../../support/fakeDevice';
import { buildPage, installFakeNetwork } from '../../support/fakeNetwork';
import { advanceTime } from '../../support/renderApp';
import { buildEnquiry } from '../../support/sales';

async function openAsCoordinator(params) {
  const network = installFakeNetwork({ 'GET /enquiries': buildPage([buildEnquiry()]) });
  render(
    <DeviceContext value={createFakeDevice()}>
      <UserContext value={{ user: buildCoordinator() }}>
        <QueryClientProvider client={new QueryClient()}>
          <NavigationContainer initialState={{ routes: [{ name: 'EnquiryList', params }] }}>
            <MainStack.Navigator>{salesRoutes}</MainStack.Navigator>
          </NavigationContainer>
        </QueryClientProvider>
      </UserContext>
    </DeviceContext>,
  );
  await advanceTime();
  return network;
}

test('the route parameters filter the list on the server', async () => {
  const params = { status: 'won', isRecentlyClosed: true };

  const network = await openAsCoordinator(params);

  expect(network.getRequests('GET /enquiries')).toMatchObject([{ params }]);
});

test("a coordinator sees each enquiry's sales engineer", async () => {
  await openAsCoordinator();

  expect(screen.getByText('Vikram Rao')).toBeOnTheScreen();
});
