import { AppError, deleteAccountContract, memberCollection, type Member } from '@rigwright/domain';
import { type User } from 'firebase/auth';
import { doc, updateDoc } from 'firebase/firestore';

import { type FirebaseClient } from '../../adapters/firebaseClient';
import { type KeyValueStorage } from '../../adapters/KeyValueStorage';
import { convertToAppError } from '../common/appError';
import { callFunction } from '../common/callFunction';
import { reauthenticateUser } from './credentialService';

export type Profile = Pick<Member, 'displayName' | 'language'>;

const PROFILE_TIMEOUT_MS = 15_000;

/** Rejects with `timeout` on a dead connection, where Firestore would leave the write pending. */
export function updateProfile({ firestore }: FirebaseClient, uid: string, profile: Profile): Promise<void> {
  return new Promise((resolve, reject) => {
    const timer = setTimeout(
      () => reject(new AppError('timeout', `member ${uid} was not written within ${PROFILE_TIMEOUT_MS} ms`)),
      PROFILE_TIMEOUT_MS,
    );
    updateDoc(doc(firestore, memberCollection.name, uid), profile)
      .then(resolve, (error: unknown) => reject(convertToAppError(error)))
      .finally(() => clearTimeout(timer));
  });
}

export interface AccountDeletion {
  password: string;
  deletesCompany: boolean;
}

function isUserDeleted(user: User): Promise<boolean> {
  return user.reload().then(
    () => false,
    (error: unknown) => convertToAppError(error).errorCode === 'unauthenticated',
  );
}

/** Resolves with the deleted uid. */
export async function deleteAccount(
  firebase: FirebaseClient,
  { password, deletesCompany }: AccountDeletion,
): Promise<string> {
  const user = await reauthenticateUser(firebase, password);
  try {
    await callFunction(firebase, deleteAccountContract, { deletesCompany });
  } catch (error) {
    // The response can be lost, and a large company's data can take longer to delete than the timeout.
    if (!(await isUserDeleted(user))) throw error;
  }
  return user.uid;
}

/** Removes every entry whose key has the form `<name>:<version>:<uid>:…`, drafts and queues included. */
export async function removeUserStorage(storage: KeyValueStorage, uid: string): Promise<void> {
  const keys = await storage.getAllKeys();
  await storage.multiRemove(keys.filter((key) => key.split(':')[2] === uid));
}
