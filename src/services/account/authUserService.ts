import { onAuthStateChanged, signOut } from 'firebase/auth';

import { type AppDependencies } from '../../adapters/AppDependencies';
import { type FirebaseClient } from '../../adapters/firebaseClient';
import { type KeyValueStorage } from '../../adapters/KeyValueStorage';
import { readStoredJson } from '../common/storage';

export interface AuthUser {
  uid: string;
  email: string;
}

const LAST_USER_KEY = 'lastUser:v1';

/** A storage failure only removes the early start; the SDK still reports the user. */
async function readLastUser(storage: KeyValueStorage): Promise<AuthUser | null> {
  const lastUser = await readStoredJson<AuthUser | null>(storage, LAST_USER_KEY);
  return typeof lastUser?.uid === 'string' ? lastUser : null;
}

function writeLastUser(storage: KeyValueStorage, user: AuthUser | null): Promise<void> {
  const operation = user
    ? storage.setItem(LAST_USER_KEY, JSON.stringify(user))
    : storage.removeItem(LAST_USER_KEY);
  return operation.catch(() => undefined);
}

/**
 * Reports the last signed-in user first, then each auth state. The SDK reloads its persisted user over the
 * network before it reports anything, which takes up to a minute on a weak signal.
 */
export function subscribeToAuthUser(
  { firebase, storage }: Pick<AppDependencies, 'firebase' | 'storage'>,
  listener: (user: AuthUser | null) => void,
): () => void {
  const subscription = readLastUser(storage).then((lastUser) => {
    if (lastUser !== null) listener(lastUser);
    return onAuthStateChanged(firebase.auth, (firebaseUser) => {
      const user = firebaseUser && { uid: firebaseUser.uid, email: firebaseUser.email ?? '' };
      void writeLastUser(storage, user);
      listener(user);
    });
  });
  return () => void subscription.then((unsubscribe) => unsubscribe());
}

export function signOutUser({ firebase }: Pick<AppDependencies, 'firebase'>): Promise<void> {
  return signOut(firebase.auth);
}

export function hasSignedInUser({ auth }: FirebaseClient): boolean {
  return auth.currentUser !== null;
}
