import { type AppDependencies } from '../../adapters/AppDependencies';
import { createDeviceCache, type DeviceCache } from '../common/deviceCache';
import { signOutUser, subscribeToAuthUser, type AuthUser } from './authUserService';

/** `session-ended` is a sign-out by the SDK, after a revoked token or a password change on another device. */
export type SignOutReason = 'removed' | 'company-deleted' | 'account-deleted' | 'session-ended';

export interface AccountState {
  /** `undefined` until the stored user is known. */
  user: AuthUser | null | undefined;
  deviceCache: DeviceCache | null;
  /** Why the app signed the last user out; `null` if the user chose to. */
  signOutReason: SignOutReason | null;
}

export const INITIAL_ACCOUNT_STATE: AccountState = {
  user: undefined,
  deviceCache: null,
  signOutReason: null,
};

export interface AccountTracker {
  /** Follows the auth state until the returned function is called. */
  start: () => () => void;
  /** Clears the account's cache and signs out. */
  signOut: (reason?: SignOutReason) => Promise<void>;
}

/** Reports each change of user to `onChange`, and clears a user's cache however its sign-in ends. */
export function createAccountTracker(
  dependencies: AppDependencies,
  onChange: (state: AccountState) => void,
): AccountTracker {
  let state = INITIAL_ACCOUNT_STATE;
  let isSigningOut = false;

  function setState(newState: AccountState): void {
    state = newState;
    onChange(newState);
  }

  async function clearCachedData({ user, deviceCache }: AccountState): Promise<void> {
    await deviceCache?.clear();
    if (user) dependencies.mediaStore.clearCache(user.uid);
  }

  function handleUser(user: AuthUser | null): void {
    // While it initializes, the SDK can still report the user who is signing out.
    if (isSigningOut || (state.user !== undefined && user?.uid === state.user?.uid)) return;
    clearCachedData(state).catch(dependencies.crashReporter.reportError);
    setState({
      user,
      deviceCache: user && createDeviceCache(dependencies.storage, user.uid),
      signOutReason: user === null && state.user ? 'session-ended' : null,
    });
  }

  return {
    start: () => subscribeToAuthUser(dependencies, handleUser),

    async signOut(reason) {
      isSigningOut = true;
      try {
        await clearCachedData(state).catch(dependencies.crashReporter.reportError);
        setState({ user: null, deviceCache: null, signOutReason: reason ?? null });
        await signOutUser(dependencies);
      } finally {
        isSigningOut = false;
      }
    },
  };
}
