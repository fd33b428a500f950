import { captureException, init } from '@sentry/react-native';

import { scrubCrashEvent } from './scrubCrashEvent';

/** Starts Sentry, which then also reports uncaught errors, and returns the crash reporter. */
export function createSentryCrashReporter({ dsn }) {
  init({
    dsn,
    sendDefaultPii: false,
    enableAutoSessionTracking: false,
    // Breadcrumbs hold URLs and console output, and a native crash bypasses `beforeSend`.
    maxBreadcrumbs: 0,
    beforeSend: scrubCrashEvent,
  });

  return { captureException: (error) => captureException(error) };
}
