import { act, screen } from '@testing-library/react-native';

import { buildCustomerUser } from '../../support/builders';
import { createFakeDevice } from '../../support/fakeDevice';
import { LABEL_LINK, renderLabelApp } from '../../support/labels';
import { advanceTime, pressButton, typeText } from '../../support/renderApp';

function createDeviceLaunchedByLink() {
  const device = createFakeDevice();
  device.incomingLinks.getLaunchUrl.mockResolvedValue(LABEL_LINK);
  return device;
}

test('a link that launches the app opens its equipment', async () => {
  await renderLabelApp({ device: createDeviceLaunchedByLink() });

  expect(await screen.findByText('Maintenance history')).toBeOnTheScreen();
});

test('a link that arrives while the app runs opens its equipment', async () => {
  const { device } = await renderLabelApp();

  act(() => device.incomingLinks.emit(LABEL_LINK));
  await advanceTime();

  expect(screen.getByText('Maintenance history')).toBeOnTheScreen();
});

test('a link that arrives while signed out opens after sign-in', async () => {
  await renderLabelApp({
    user: null,
    device: createDeviceLaunchedByLink(),
    routes: {
      'POST /auth/start': { challengeId: 'challenge-1' },
      'POST /auth/verify': { token: 'new-token' },
      'GET /me': buildCustomerUser(),
    },
  });

  await typeText('Email', 'meera@plenum.test');
  await pressButton('Sign in');
  await typeText('6-digit code', '123456');

  expect(await screen.findByText('Maintenance history')).toBeOnTheScreen();
});

test('a link that is not a label leaves the screen unchanged', async () => {
  const { device } = await renderLabelApp();

  act(() => device.incomingLinks.emit('plenum://reports/1'));
  await advanceTime();

  expect(screen.getByText('No equipment yet')).toBeOnTheScreen();
});
