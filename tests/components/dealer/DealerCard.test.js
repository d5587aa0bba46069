import { QueryClient, QueryClientProvider } from '@tanstack/react-query';
import { render, screen } from '@testing-library/react-native';

import { DealerCard } from '../../../src/components/dealer/DealerCard';
import { DeviceContext } from '../../../src/context/DeviceContext';
import { createFakeDevice } from '../../support/fakeDevice';
import { installFakeNetwork, NETWORK_FAILURE } from '../../support/fakeNetwork';
import { advanceTime, pressButton } from '../../support/renderApp';

const DEALER = {
  name: 'Western Air',
  logoUrl: '/dealer/logo?version=1',
  address: 'MIDC Chinchwad, Pune',
  helpline: '+91 (20) 5550-0142',
};

async function renderDealerCard(response) {
  const device = createFakeDevice();
  installFakeNetwork({ 'GET /dealer': response });
  const queryClient = new QueryClient({ defaultOptions: { queries: { retry: false } } });
  render(
    <DeviceContext value={device}>
      <QueryClientProvider client={queryClient}>
        <DealerCard />
      </QueryClientProvider>
    </DeviceContext>,
  );
  await advanceTime();
  return device;
}

test('shows the name and address', async () => {
  await renderDealerCard(DEALER);

  expect(screen.getByText('Western Air')).toBeOnTheScreen();
  expect(screen.getByText('MIDC Chinchwad, Pune')).toBeOnTheScreen();
});

test('dials the helpline without its punctuation', async () => {
  const device = await renderDealerCard(DEALER);

  await pressButton('Call +91 (20) 5550-0142');

  expect(device.externalApps.openUrl).toHaveBeenCalledWith('tel:+912055500142');
});

test('has no call button without a helpline', async () => {
  await renderDealerCard({ ...DEALER, helpline: '' });

  expect(screen.queryByRole('button')).toBeNull();
});

test.each([
  ['no contact details are entered', { ...DEALER, address: '', helpline: '' }],
  ['the first request fails', NETWORK_FAILURE],
])('renders nothing if %s', async (_description, response) => {
  await renderDealerCard(response);

  expect(screen.toJSON()).toBeNull();
});
