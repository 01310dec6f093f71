import { deleteAccountContract, memberCollection, type Member } from '@rigwright/domain';
import { type User } from 'firebase/auth';
import { doc, updateDoc } from 'firebase/firestore';

import { type FirebaseClient } from '../../adapters/firebaseClient';
import { convertToAppError } from '../common/appError';
import { callFunction } from '../common/callFunction';
import { rejectAfterTimeout } from '../common/rejectAfterTimeout';
import { reauthenticateUser } from './credentialService';

export type Profile = Pick<Member, 'displayName' | 'language'>;

const PROFILE_TIMEOUT_MS = 15_000;

/** Rejects with `timeout` on a dead connection, where Firestore would leave the write pending. */
export async function updateProfile(
  { firestore }: FirebaseClient,
  uid: string,
  profile: Profile,
): Promise<void> {
  try {
    const write = updateDoc(doc(firestore, memberCollection.name, uid), profile);
    await rejectAfterTimeout(write, PROFILE_TIMEOUT_MS, `the update of member ${uid}`);
  } catch (error) {
    throw convertToAppError(error);
  }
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
