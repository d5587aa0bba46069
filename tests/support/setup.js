import { configure } from '@testing-library/react-native';

import { installFakeWebSocket } from './fakeWebSocket';
import { useConnectivityStore } from '../../src/context/connectivityStore';
import { useDialogStore } from '../../src/context/dialogStore';
import { useToastStore } from '../../src/context/toastStore';
import { setDealerTimeZone } from '../../src/utils/dates';

jest.mock('expo-crypto', () => ({ randomUUID: jest.requireActual('node:crypto').randomUUID }));
jest.mock('expo-font', () => ({ useFonts: () => [true, null], isLoaded: () => true }));

// With fake timers this is simulated time, so a slow machine cannot cause a timeout.
configure({ asyncUtilTimeout: 3000 });

// react-native-modal reads the deprecated InteractionManager. Every other warning is still logged.
const logWarning = console.warn;
console.warn = (message, ...details) => {
  if (!String(message).startsWith('InteractionManager has been deprecated'))
    logWarning(message, ...details);
};

beforeEach(() => {
  jest.useFakeTimers({ now: new Date('2027-01-11T09:00:00+05:30') });
  setDealerTimeZone('Asia/Kolkata');
  installFakeWebSocket();
  for (const store of [useConnectivityStore, useDialogStore, useToastStore])
    store.setState(store.getInitialState());
});

afterEach(() => jest.clearAllTimers());
