import { type Language } from '@rigwright/domain';

import { type Billing } from './billing/Billing';
import { type Connectivity } from './connectivity';
import { type CrashReporter } from './crashReporter/CrashReporter';
import { type DeviceDependencies } from './device/DeviceDependencies';
import { type FirebaseClient } from './firebaseClient';
import { type KeyValueStorage } from './KeyValueStorage';

/** What an entry point hands to `App`. */
export interface AppDependencies extends DeviceDependencies {
  firebase: FirebaseClient;
  storage: KeyValueStorage;
  connectivity: Connectivity;
  crashReporter: CrashReporter;
  billing: Billing;
  deviceLocale: { language: Language; timeZone: string };
}
