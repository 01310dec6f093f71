import { FUNCTIONS_REGION } from '@rigwright/domain';
import { initializeApp } from 'firebase/app';
import { connectAuthEmulator, type Persistence } from 'firebase/auth';
import { connectFirestoreEmulator } from 'firebase/firestore';
import { connectFunctionsEmulator } from 'firebase/functions';

import { createFirebaseClient, type FirebaseClient } from '../src/adapters/firebaseClient';
import { DEMO_PROJECT_ID, type DevPorts } from './ports';

interface EmulatorClientOptions {
  host: string;
  ports: Pick<DevPorts, 'auth' | 'firestore' | 'functions'>;
  persistence: Persistence;
  /** Distinguishes clients in one process. The persisted auth user is stored under it. */
  appName?: string;
}

export function createEmulatorClient({
  host,
  ports,
  persistence,
  appName,
}: EmulatorClientOptions): FirebaseClient {
  const app = initializeApp({ projectId: DEMO_PROJECT_ID, apiKey: 'demo-api-key' }, appName);
  const client = createFirebaseClient(app, persistence);
  connectAuthEmulator(client.auth, `http://${host}:${ports.auth}`, { disableWarnings: true });
  connectFirestoreEmulator(client.firestore, host, ports.firestore);
  connectFunctionsEmulator(client.functions, host, ports.functions);
  return {
    ...client,
    functionsUrl: `http://${host}:${ports.functions}/${DEMO_PROJECT_ID}/${FUNCTIONS_REGION}`,
  };
}
