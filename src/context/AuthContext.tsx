import { QueryClient, QueryClientProvider } from '@tanstack/react-query';
import {
  createContext,
  useEffect,
  useMemo,
  useState,
  type PropsWithChildren,
  type ReactElement,
} from 'react';

import { signOutUser, subscribeToAuthUser, type AuthUser } from '../services/account/authUserService';
import { createDeviceCache, type DeviceCache } from '../services/common/deviceCache';
import { useDependencies } from './DependenciesContext';
import { useRequiredContext } from './useRequiredContext';

export type SignOutReason = 'removed' | 'company-deleted';

interface Auth {
  /** `undefined` until the stored user is known. */
  user: AuthUser | null | undefined;
  deviceCache: DeviceCache | null;
  /** Why the app signed the last user out; `null` if the user chose to. */
  signOutReason: SignOutReason | null;
  /** Clears the account's cache and signs out. */
  signOut: (reason?: SignOutReason) => Promise<void>;
}

const AuthContext = createContext<Auth | null>(null);

function createQueryClient(): QueryClient {
  // `networkMode: 'always'` makes an offline request fail with its error instead of pausing.
  return new QueryClient({
    defaultOptions: {
      queries: { networkMode: 'always', retry: false },
      mutations: { networkMode: 'always' },
    },
  });
}

/** Tracks the signed-in user and gives each one its own query client and device cache. */
export function AuthProvider({ children }: PropsWithChildren): ReactElement {
  const dependencies = useDependencies();
  const [user, setUser] = useState<Auth['user']>(undefined);
  const [signOutReason, setSignOutReason] = useState<SignOutReason | null>(null);
  useEffect(() => subscribeToAuthUser(dependencies, setUser), [dependencies]);

  const uid = user?.uid;
  const { queryClient, deviceCache } = useMemo(
    () => ({
      queryClient: createQueryClient(),
      deviceCache: uid === undefined ? null : createDeviceCache(dependencies.storage, uid),
    }),
    [dependencies, uid],
  );
  useEffect(() => () => queryClient.clear(), [queryClient]);

  const auth = useMemo<Auth>(
    () => ({
      user,
      deviceCache,
      signOutReason,
      async signOut(reason) {
        setSignOutReason(reason ?? null);
        await deviceCache?.clear();
        await signOutUser(dependencies);
      },
    }),
    [dependencies, deviceCache, signOutReason, user],
  );

  return (
    <AuthContext value={auth}>
      <QueryClientProvider key={uid} client={queryClient}>
        {children}
      </QueryClientProvider>
    </AuthContext>
  );
}

export function useAuth(): Auth {
  return useRequiredContext(AuthContext, 'AuthProvider');
}
