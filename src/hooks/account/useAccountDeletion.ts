import { type AppError } from '@rigwright/domain';
import { useMutation, type UseMutationResult } from '@tanstack/react-query';

import { useAuth } from '../../context/AuthContext';
import { useDependencies } from '../../context/DependenciesContext';
import { deleteAccount, type AccountDeletion } from '../../services/account/accountService';
import { removeUserStorage } from '../../services/common/storage';

export const ACCOUNT_DELETION_KEY = ['deleteAccount'];

/** Deletes the account, signs out and removes everything that the device holds for it. */
export function useAccountDeletion(): UseMutationResult<void, AppError, AccountDeletion> {
  const { firebase, storage, files } = useDependencies();
  const { signOut } = useAuth();

  return useMutation({
    mutationKey: ACCOUNT_DELETION_KEY,
    async mutationFn(deletion) {
      const uid = await deleteAccount(firebase, deletion);
      await signOut('account-deleted');
      files.deleteDocuments(uid);
      await removeUserStorage(storage, uid);
    },
  });
}
