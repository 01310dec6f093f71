import { companyCollection } from '@rigwright/domain';

import { type FirebaseClient } from '../../src/adapters/firebaseClient';
import { DEMO_PROJECT_ID, getDevPorts } from '../ports';

/** Sets `planExpiresAt` to now through the emulator's admin access, since no function shortens paid time. */
export async function expirePlan({ functionsUrl }: FirebaseClient, companyId: string): Promise<void> {
  const { hostname } = new URL(functionsUrl);
  const { firestore: port } = getDevPorts(Number(process.env.EXPO_PUBLIC_PORT_OFFSET ?? 0));
  const documentPath = `projects/${DEMO_PROJECT_ID}/databases/(default)/documents/${companyCollection.name}/${companyId}`;
  const response = await fetch(
    `http://${hostname}:${port}/v1/${documentPath}?updateMask.fieldPaths=planExpiresAt`,
    {
      method: 'PATCH',
      headers: { Authorization: 'Bearer owner', 'Content-Type': 'application/json' },
      body: JSON.stringify({ fields: { planExpiresAt: { integerValue: Date.now() } } }),
    },
  );
  if (!response.ok) throw new Error(`PATCH ${documentPath} returned status ${response.status}`);
}
