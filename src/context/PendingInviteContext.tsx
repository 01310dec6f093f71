import {
  createContext,
  useEffect,
  useMemo,
  useState,
  type PropsWithChildren,
  type ReactElement,
} from 'react';

import { subscribeToInviteLinks } from '../services/team/inviteLinkService';
import { useRequiredContext } from './useRequiredContext';

interface PendingInvite {
  /** The token that Join is to show. It outlasts a change of user, which remounts the navigator. */
  pendingToken: string | null;
  setPendingToken: (token: string | null) => void;
  /** Clears `pendingToken` unless a newer link has replaced `token`. */
  dismissToken: (token: string) => void;
}

const PendingInviteContext = createContext<PendingInvite | null>(null);

export function PendingInviteProvider({ children }: PropsWithChildren): ReactElement {
  const [pendingToken, setPendingToken] = useState<string | null>(null);
  useEffect(() => subscribeToInviteLinks(setPendingToken), []);

  const value = useMemo<PendingInvite>(
    () => ({
      pendingToken,
      setPendingToken,
      dismissToken: (token) =>
        setPendingToken((currentToken) => (currentToken === token ? null : currentToken)),
    }),
    [pendingToken],
  );
  return <PendingInviteContext value={value}>{children}</PendingInviteContext>;
}

export function usePendingInvite(): PendingInvite {
  return useRequiredContext(PendingInviteContext, 'PendingInviteProvider');
}
