import * as Sentry from '@sentry/react-native';

import { type CrashReporter } from './CrashReporter';

export function createSentryCrashReporter(dsn: string | undefined): CrashReporter {
  if (dsn) Sentry.init({ dsn, sendDefaultPii: false });
  return { reportError: (error) => Sentry.captureException(error) };
}
