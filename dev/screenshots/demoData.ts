import { memberCollection, type Language } from '@rigwright/domain';
import { deleteApp, initializeApp } from 'firebase-admin/app';
import { getFirestore } from 'firebase-admin/firestore';

import { DEMO_PROJECT_ID } from '../ports';
import { LOOPBACK_HOST, seedBackend, type Backend } from '../scripts/backend';

async function deleteEmulatorData(port: number, resourcePath: string): Promise<void> {
  const url = `http://${LOOPBACK_HOST}:${port}/emulator/v1/projects/${DEMO_PROJECT_ID}/${resourcePath}`;
  const response = await fetch(url, { method: 'DELETE' });
  if (!response.ok) throw new Error(`DELETE ${url} returned status ${response.status}.`);
}

async function setMemberLanguages(backend: Backend, language: Language): Promise<void> {
  // The Admin SDK takes the emulator's address from the environment.
  Object.assign(process.env, backend.environment);
  const app = initializeApp({ projectId: DEMO_PROJECT_ID });
  const members = await getFirestore(app).collection(memberCollection.name).listDocuments();
  await Promise.all(members.map((member) => member.update({ language })));
  await deleteApp(app);
}

/** Replaces all data with the seed, so that no variant sees what the scenes of another one changed. */
export async function resetDemoData(backend: Backend, language: Language): Promise<void> {
  await deleteEmulatorData(backend.ports.firestore, 'databases/(default)/documents');
  await deleteEmulatorData(backend.ports.auth, 'accounts');
  await seedBackend(backend);
  await setMemberLanguages(backend, language);
}
