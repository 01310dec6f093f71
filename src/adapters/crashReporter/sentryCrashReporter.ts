import { captureException, init } from '@sentry/react-native';

import { type CrashReporter } from './CrashReporter';
import { scrubEvent } from './scrubEvent';

/** Starts Sentry if `dsn` is set. Without it, nothing is reported. */
export function createSentryCrashReporter(dsn: string | undefined): CrashReporter {
  if (!dsn) return { reportError: () => undefined };

  init({
    dsn,
    sendDefaultPii: false,
    // Breadcrumbs hold URLs, labels and console output. A native crash bypasses `beforeSend`, so none is kept.
    maxBreadcrumbs: 0,
    beforeBreadcrumb: () => null,
    beforeSend: (event, { originalException }) => scrubEvent(event, originalException),
  });
  return { reportError: (error) => void captureException(error) };
}
