import { render, screen } from '@testing-library/react-native';
import { registerRootComponent } from 'expo';
import { getItemAsync } from 'expo-secure-store';
import { openDatabaseAsync } from 'expo-sqlite';

import '../../index';
import { buildAssignment, buildUser } from '../support/builders';
import { createFakeDevice } from '../support/fakeDevice';
import { buildPage, installFakeNetwork } from '../support/fakeNetwork';
import { advanceTime } from '../support/renderApp';

jest.mock('expo', () => ({ ...jest.requireActual('expo'), registerRootComponent: jest.fn() }));
jest.mock('expo-intent-launcher', () => ({ startActivityAsync: jest.fn() }));
jest.mock('expo-secure-store');
jest.mock('expo-sqlite', () => ({ openDatabaseAsync: jest.fn() }));
jest.mock('expo-network', () => ({ addNetworkStateListener: () => ({ remove: jest.fn() }) }));
jest.mock('react-native-webview', () => ({ WebView: () => null }));
jest.mock('@sentry/react-native', () => ({ setUser: jest.fn(), captureException: jest.fn() }));
jest.mock(
  'react-native-safe-area-context',
  () => jest.requireActual('react-native-safe-area-context/jest/mock').default,
);

async function launchPhoneEntry() {
  const [PhoneApp] = registerRootComponent.mock.lastCall;
  render(<PhoneApp />);
  await advanceTime();
}

test('opens sign-in without a stored session', async () => {
  getItemAsync.mockResolvedValue(null);

  await launchPhoneEntry();

  expect(screen.getByRole('button', { name: 'Sign in' })).toBeOnTheScreen();
});

test("opens the stored session's jobs", async () => {
  getItemAsync.mockResolvedValue(JSON.stringify({ token: 'token-1', user: buildUser() }));
  openDatabaseAsync.mockImplementation(createFakeDevice().openDatabase);
  installFakeNetwork({
    'GET /me': buildUser(),
    'GET /assignments': buildPage([buildAssignment()]),
  });

  await launchPhoneEntry();

  expect(screen.getByRole('button', { name: 'Start report' })).toBeOnTheScreen();
});
