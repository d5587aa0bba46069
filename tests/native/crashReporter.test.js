import * as Sentry from '@sentry/react-native';

import { crashReporter, initializeCrashReporter } from '../../src/native/crashReporter';

jest.mock('@sentry/react-native', () => ({
  init: jest.fn(),
  setUser: jest.fn(),
  captureException: jest.fn(),
}));

beforeEach(() => jest.clearAllMocks());

test('Sentry stays off without a DSN', () => {
  process.env.EXPO_PUBLIC_SENTRY_DSN = '';

  initializeCrashReporter();

  expect(Sentry.init).not.toHaveBeenCalled();
});

test('Sentry starts without personal data or breadcrumbs', () => {
  process.env.EXPO_PUBLIC_SENTRY_DSN = 'https://key@sentry.test/1';

  initializeCrashReporter();

  expect(Sentry.init).toHaveBeenCalledWith({
    dsn: 'https://key@sentry.test/1',
    sendDefaultPii: false,
    maxBreadcrumbs: 0,
  });
});

test.each([
  ['user-1', { id: 'user-1' }],
  [null, null],
])('user id %j is reported as %j', (userId, expectedUser) => {
  crashReporter.setUserId(userId);

  expect(Sentry.setUser).toHaveBeenCalledWith(expectedUser);
});
