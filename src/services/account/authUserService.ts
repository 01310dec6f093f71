import { onAuthStateChanged, signOut } from 'firebase/auth';

import { type AppDependencies } from '../../adapters/AppDependencies';

export interface AuthUser {
  uid: string;
  email: string;
}

const LAST_USER_KEY = 'lastUser:v1';

/**
 * Reports the last signed-in user first, then each auth state. The SDK reloads its persisted user over the
 * network before it reports anything, which takes up to a minute on a weak signal.
 */
export function subscribeToAuthUser(
  { firebase, storage }: Pick<AppDependencies, 'firebase' | 'storage'>,
  listener: (user: AuthUser | null) => void,
): () => void {
  let hasAuthState = false;

  // A storage failure only removes the early start; the SDK still reports the user.
  storage
    .getItem(LAST_USER_KEY)
    .then((json) => {
      const lastUser = JSON.parse(json ?? 'null') as AuthUser | null;
      if (!hasAuthState && typeof lastUser?.uid === 'string') listener(lastUser);
    })
    .catch(() => undefined);

  return onAuthStateChanged(firebase.auth, (firebaseUser) => {
    hasAuthState = true;
    const user = firebaseUser && { uid: firebaseUser.uid, email: firebaseUser.email ?? '' };
    const operation = user
      ? storage.setItem(LAST_USER_KEY, JSON.stringify(user))
      : storage.removeItem(LAST_USER_KEY);
    operation.catch(() => undefined);
    listener(user);
  });
}

export function signOutUser({ firebase }: Pick<AppDependencies, 'firebase'>): Promise<void> {
  return signOut(firebase.auth);
}
