import { FUNCTIONS_REGION } from '@rigwright/domain';
import { getApps, initializeApp } from 'firebase-admin/app';
import { getAuth } from 'firebase-admin/auth';
import { getFirestore } from 'firebase-admin/firestore';

import { catalogModel } from '../../functions/src/adapters/catalogModel/catalogModel';
import { createSmtpMailer } from '../../functions/src/adapters/smtpMailer';
import { type FunctionDependencies } from '../../functions/src/dependencies';
import { fakePurchaseVerifier } from '../billing/fakePurchaseVerifier';
import { DEMO_PROJECT_ID, getDevPorts } from '../ports';
import { retryClosedTransactions } from './retryClosedTransactions';

/** Requires the emulator variables, so that the Admin SDK never reaches a real project. */
export function createDevFunctionDependencies(): FunctionDependencies {
  if (!process.env.FIRESTORE_EMULATOR_HOST || !process.env.FIREBASE_AUTH_EMULATOR_HOST) {
    throw new Error('FIRESTORE_EMULATOR_HOST and FIREBASE_AUTH_EMULATOR_HOST must be set');
  }
  const app = getApps()[0] ?? initializeApp({ projectId: DEMO_PROJECT_ID });
  const ports = getDevPorts(Number(process.env.RIGWRIGHT_PORT_OFFSET ?? 0));
  const publicHost = process.env.RIGWRIGHT_PUBLIC_HOST ?? '127.0.0.1';

  return {
    firestore: retryClosedTransactions(getFirestore(app)),
    auth: getAuth(app),
    mailer: createSmtpMailer(() => ({
      url: `smtp://127.0.0.1:${ports.smtp}`,
      from: 'Rigwright <no-reply@rigwright.example>',
    })),
    purchaseVerifier: fakePurchaseVerifier,
    getModel: () => catalogModel,
    getTime: Date.now,
    getFunctionsUrl: () => `http://${publicHost}:${ports.functions}/${DEMO_PROJECT_ID}/${FUNCTIONS_REGION}`,
    secrets: { model: [], mailer: [] },
  };
}
