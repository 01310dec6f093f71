import { QueryClient, QueryClientProvider } from '@tanstack/react-query';
import {
  createContext,
  useEffect,
  useMemo,
  useState,
  type PropsWithChildren,
  type ReactElement,
} from 'react';

import {
  createAccountTracker,
  INITIAL_ACCOUNT_STATE,
  type AccountState,
  type AccountTracker,
} from '../services/account/accountTracker';
import { useDependencies } from './DependenciesContext';
import { PendingInviteProvider } from './PendingInviteContext';
import { useRequiredContext } from './useRequiredContext';

interface Auth extends AccountState, Pick<AccountTracker, 'signOut'> {
  /** Reports no user until `operation` settles, so that a screen that signs in stays until its last step. */
  deferSignIn: (operation: () => Promise<void>) => Promise<void>;
}

const AuthContext = createContext<Auth | null>(null);

const DEFERRED_ACCOUNT_STATE: AccountState = { ...INITIAL_ACCOUNT_STATE, user: null };

function createQueryClient(): QueryClient {
  // `networkMode: 'always'` makes an offline request fail with its error instead of pausing.
  return new QueryClient({
    defaultOptions: {
      queries: { networkMode: 'always', retry: false },
      mutations: { networkMode: 'always' },
    },
  });
}

function UserQueryClientProvider({ children }: PropsWithChildren): ReactElement {
  const [queryClient] = useState(createQueryClient);
  useEffect(() => () => queryClient.clear(), [queryClient]);
  return <QueryClientProvider client={queryClient}>{children}</QueryClientProvider>;
}

/** Tracks the signed-in user. Each user gets its own query client, device cache and mount of `children`. */
export function AuthProvider({ children }: PropsWithChildren): ReactElement {
  const dependencies = useDependencies();
  const [accountState, setAccountState] = useState(INITIAL_ACCOUNT_STATE);
  const [isSignInDeferred, setIsSignInDeferred] = useState(false);
  const tracker = useMemo(() => createAccountTracker(dependencies, setAccountState), [dependencies]);
  useEffect(() => tracker.start(), [tracker]);

  const auth = useMemo<Auth>(
    () => ({
      ...(isSignInDeferred ? DEFERRED_ACCOUNT_STATE : accountState),
      signOut: tracker.signOut,
      deferSignIn(operation) {
        setIsSignInDeferred(true);
        return operation().finally(() => setIsSignInDeferred(false));
      },
    }),
    [accountState, isSignInDeferred, tracker],
  );

  return (
    <AuthContext value={auth}>
      <PendingInviteProvider>
        <UserQueryClientProvider key={auth.user?.uid}>{children}</UserQueryClientProvider>
      </PendingInviteProvider>
    </AuthContext>
  );
}

export function useAuth(): Auth {
  return useRequiredContext(AuthContext, 'AuthProvider');
}
