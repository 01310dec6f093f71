import { AppError } from '@rigwright/domain';

import { type UserContext } from '../common/defineCallable';

/** A rejection handler for the Admin SDK that resolves with `null` if the auth user does not exist. */
export function ignoreMissingUser(error: { code?: string }): null {
  if (error.code === 'auth/user-not-found') return null;
  throw error;
}

/** Throws `unauthenticated` for a deleted user, whose ID token stays valid for up to an hour. */
export async function requireExistingUser({ auth, user }: UserContext): Promise<void> {
  if ((await auth.getUser(user.uid).catch(ignoreMissingUser)) === null) {
    throw new AppError('unauthenticated', `user ${user.uid} has been deleted`);
  }
}
