import { randomUUID } from 'node:crypto';

import { deleteApp } from 'firebase/app';
import { inMemoryPersistence, signInWithEmailAndPassword } from 'firebase/auth';
import { setLogLevel, terminate } from 'firebase/firestore';

import { createEmulatorClient } from '../../dev/emulatorClient';
import { TEST_PASSWORD } from './backend';
import { emulatorPorts } from './ports';

// The SDK logs every reconnection attempt of a client that a test has taken offline.
setLogLevel('silent');

const openClients = new Set();

export function openClient(options = {}) {
  const firebase = createEmulatorClient({
    host: '127.0.0.1',
    ports: emulatorPorts,
    persistence: inMemoryPersistence,
    appName: randomUUID(),
    ...options,
  });
  openClients.add(firebase);
  return firebase;
}

export async function closeClient(firebase) {
  if (!openClients.delete(firebase)) return;
  await terminate(firebase.firestore);
  await deleteApp(firebase.auth.app);
}

export function signIn(firebase, member) {
  return signInWithEmailAndPassword(firebase.auth, member.email, TEST_PASSWORD);
}

/** Returns a `CompanyScope` for the app's services, signed in as `member`. It is closed after the test. */
export async function createClient(member, options = {}) {
  const firebase = openClient(options);
  await signIn(firebase, member);
  return { firebase, companyId: member.companyId };
}

afterEach(() => Promise.all([...openClients].map(closeClient)));
