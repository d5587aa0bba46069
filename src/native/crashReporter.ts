import * as Sentry from '@sentry/react-native';

import type { CrashReporter } from '../types/device';

/** Without EXPO_PUBLIC_SENTRY_DSN, Sentry stays off and its calls do nothing. */
export function initializeCrashReporter(): void {
  const dsn = process.env.EXPO_PUBLIC_SENTRY_DSN;
  // Breadcrumbs are off because request URLs contain search terms.
  if (dsn) Sentry.init({ dsn, sendDefaultPii: false, maxBreadcrumbs: 0 });
}

export const crashReporter: CrashReporter = {
  setUserId: (userId) => Sentry.setUser(userId ? { id: userId } : null),
  captureException: (error) => void Sentry.captureException(error),
};
