import { type Member } from '@rigwright/domain';
import { useIsMutating } from '@tanstack/react-query';
import { useEffect, useState } from 'react';

import { useAuth } from '../../context/AuthContext';
import { useDependencies } from '../../context/DependenciesContext';
import { ACCOUNT_DELETION_KEY } from './useAccountDeletion';

const WAS_ACTIVE_KEY = 'wasActiveMember';

/**
 * Signs out when `member` is not active but has been since the sign-in, also in an earlier run of the app.
 * Returns `true` for the other inactive case: a user who signed in without an active member.
 */
export function useMembershipEnd(member: Member | null | undefined): boolean {
  const { crashReporter } = useDependencies();
  const { deviceCache, signOut } = useAuth();
  const isDeletingAccount = useIsMutating({ mutationKey: ACCOUNT_DELETION_KEY }) > 0;
  const isActive = member?.status === 'active';
  const isInactive = member !== undefined && !isActive;

  const [wasActive, setWasActive] = useState<boolean>();
  if (isActive && wasActive !== true) setWasActive(true);
  useEffect(() => {
    void deviceCache
      ?.read<boolean>(WAS_ACTIVE_KEY)
      .then((storedValue) => setWasActive((value) => value ?? storedValue === true));
  }, [deviceCache]);
  useEffect(() => {
    if (isActive) void deviceCache?.write(WAS_ACTIVE_KEY, true, true);
  }, [deviceCache, isActive]);

  // A running account deletion signs out by itself, with its own reason.
  const hasEnded = isInactive && wasActive === true && !isDeletingAccount;
  const reason = member === null ? 'company-deleted' : 'removed';
  useEffect(() => {
    if (hasEnded) signOut(reason).catch(crashReporter.reportError);
  }, [crashReporter, hasEnded, reason, signOut]);

  return isInactive && wasActive === false;
}
