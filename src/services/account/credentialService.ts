import { AppError, hasErrorCode, type ErrorCode, type Language } from '@rigwright/domain';
import { FirebaseError } from 'firebase/app';
import {
  createUserWithEmailAndPassword,
  EmailAuthProvider,
  reauthenticateWithCredential,
  sendPasswordResetEmail,
  signInWithEmailAndPassword,
  updatePassword,
  type User,
} from 'firebase/auth';

import { type FirebaseClient } from '../../adapters/firebaseClient';
import { convertToAppError } from '../common/appError';

export interface Credentials {
  email: string;
  password: string;
}

// A project with email enumeration protection reports `invalid-credential` in place of the next two codes.
const ERROR_CODE_BY_AUTH_CODE: Partial<Record<string, ErrorCode>> = {
  'auth/invalid-credential': 'wrong-credentials',
  'auth/user-not-found': 'wrong-credentials',
  'auth/wrong-password': 'wrong-credentials',
  'auth/invalid-email': 'invalid-request',
  'auth/email-already-in-use': 'email-in-use',
  'auth/weak-password': 'weak-password',
  'auth/password-does-not-meet-requirements': 'weak-password',
  'auth/too-many-requests': 'too-many-attempts',
  'auth/user-disabled': 'user-disabled',
  'auth/requires-recent-login': 'recent-sign-in-required',
};

function throwAuthError(error: unknown): never {
  const errorCode = error instanceof FirebaseError ? ERROR_CODE_BY_AUTH_CODE[error.code] : undefined;
  throw errorCode === undefined ? convertToAppError(error) : new AppError(errorCode, String(error));
}

/** Returns a rejection handler that reports `wrong-credentials` as `errorCode`. */
function replaceWrongCredentials(errorCode: ErrorCode): (error: unknown) => never {
  return (error) => {
    throw hasErrorCode(error, 'wrong-credentials') ? new AppError(errorCode, error.message) : error;
  };
}

/** Resolves with the uid. */
export async function signIn({ auth }: FirebaseClient, { email, password }: Credentials): Promise<string> {
  const { user } = await signInWithEmailAndPassword(auth, email, password).catch(throwAuthError);
  return user.uid;
}

/** Resolves with the uid. Signs in if the user exists with `credentials`, as after a lost response. */
export async function createOrSignInUser(
  firebase: FirebaseClient,
  credentials: Credentials,
): Promise<string> {
  try {
    const { email, password } = credentials;
    const { user } = await createUserWithEmailAndPassword(firebase.auth, email, password).catch(
      throwAuthError,
    );
    return user.uid;
  } catch (error) {
    if (!hasErrorCode(error, 'email-in-use')) throw error;
    return signIn(firebase, credentials).catch(replaceWrongCredentials('email-in-use'));
  }
}

/** Also resolves for an unknown `email`, so that the result does not disclose which addresses have a user. */
export async function sendPasswordReset(
  { auth }: FirebaseClient,
  email: string,
  language: Language,
): Promise<void> {
  auth.languageCode = language;
  try {
    await sendPasswordResetEmail(auth, email).catch(throwAuthError);
  } catch (error) {
    if (!hasErrorCode(error, 'wrong-credentials')) throw error;
  }
}

/** Renews the ID token's `auth_time`. Rejects with `wrong-password`. */
export async function reauthenticateUser({ auth }: FirebaseClient, password: string): Promise<User> {
  await auth.authStateReady();
  const user = auth.currentUser;
  if (!user?.email) throw new AppError('unauthenticated', 'auth.currentUser is null');
  await reauthenticateWithCredential(user, EmailAuthProvider.credential(user.email, password))
    .catch(throwAuthError)
    .catch(replaceWrongCredentials('wrong-password'));
  return user;
}

export interface PasswordChange {
  currentPassword: string;
  newPassword: string;
}

export async function changePassword(
  firebase: FirebaseClient,
  { currentPassword, newPassword }: PasswordChange,
): Promise<void> {
  const user = await reauthenticateUser(firebase, currentPassword);
  await updatePassword(user, newPassword).catch(throwAuthError);
}
