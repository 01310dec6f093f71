import { type AppError } from '@rigwright/domain';
import { useMutation, type UseMutationResult } from '@tanstack/react-query';

import { useSession } from '../../context/SessionContext';
import { updateProfile, type Profile } from '../../services/account/accountService';

export function useProfileUpdate(): UseMutationResult<void, AppError, Profile> {
  const { scope, member } = useSession();
  return useMutation({ mutationFn: (profile) => updateProfile(scope.firebase, member.id, profile) });
}
