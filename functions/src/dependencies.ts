import { type Auth } from 'firebase-admin/auth';
import { type Firestore } from 'firebase-admin/firestore';
import { type GlobalOptions } from 'firebase-functions/options';

import { type DiagnosticModel } from './adapters/DiagnosticModel';
import { type Mailer } from './adapters/Mailer';
import { type PurchaseVerifier } from './adapters/PurchaseVerifier';

type Secrets = NonNullable<GlobalOptions['secrets']>;

/** What an entry point hands to `createFunctions`. Parameters are read in getters, at request time. */
export interface FunctionDependencies {
  firestore: Firestore;
  auth: Auth;
  mailer: Mailer;
  purchaseVerifier: PurchaseVerifier;
  getModel: () => DiagnosticModel;
  /** Returns the server time in epoch milliseconds. */
  getTime: () => number;
  /** Returns the public base URL of the HTTP functions, without a trailing slash. */
  getFunctionsUrl: () => string;
  /** The secrets that a function binds to use the model or the mailer. */
  secrets: Record<'model' | 'mailer', Secrets>;
}
