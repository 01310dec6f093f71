import { initializeApp } from 'firebase-admin/app';
import { getFirestore } from 'firebase-admin/firestore';

import { parseSubscriptionCommand, runSubscriptionCommand } from './subscriptionCommand';

/** Grants or ends Pro with Application Default Credentials. */
async function setSubscription(): Promise<void> {
  const command = parseSubscriptionCommand(process.argv.slice(2));
  const firestore = getFirestore(initializeApp({ projectId: command.projectId }));
  console.log(await runSubscriptionCommand(firestore, command, Date.now()));
}

setSubscription().catch((error: unknown) => {
  console.error(error instanceof Error ? error.message : error);
  process.exitCode = 1;
});
