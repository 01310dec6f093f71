import { disableNetwork, enableNetwork } from 'firebase/firestore';

import { type FirebaseClient } from '../../adapters/firebaseClient';

/** Reconnects Firestore at once. The SDK does not see the network return and backs off for up to 60 s. */
export async function restartNetwork({ firestore }: FirebaseClient): Promise<void> {
  await disableNetwork(firestore);
  await enableNetwork(firestore);
}
