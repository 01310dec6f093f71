import {
  acceptInviteContract,
  getInviteContract,
  type AppError,
  type InviteSummary,
} from '@rigwright/domain';
import { useMutation, useQuery, type UseMutationResult, type UseQueryResult } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';

import { useDependencies } from '../../context/DependenciesContext';
import { usePendingInvite } from '../../context/PendingInviteContext';
import { useToast } from '../../context/ToastContext';
import { callFunction } from '../../services/common/callFunction';
import { useSignUpRunner } from '../account/useSignUp';
import { useLanguage } from '../common/useLanguage';

export function useInviteSummary(token: string): UseQueryResult<InviteSummary, AppError> {
  const { firebase } = useDependencies();
  return useQuery({
    queryKey: ['invite', token],
    queryFn: () => callFunction(firebase, getInviteContract, { token }),
    gcTime: 0,
  });
}

/** Accepts the invite, and first signs in or creates its user with `password` if none is signed in. */
export function useInviteAcceptance(
  token: string,
  { email, hasUser, companyName }: InviteSummary,
): UseMutationResult<void, AppError, { displayName: string; password?: string }> {
  const { t } = useTranslation();
  const { firebase } = useDependencies();
  const { setPendingToken } = usePendingInvite();
  const { showToast } = useToast();
  const language = useLanguage();
  const runSignUp = useSignUpRunner();

  async function acceptInvite(displayName: string): Promise<void> {
    // The member can become active before the response arrives, and a pending token would open Join again.
    setPendingToken(null);
    try {
      await callFunction(firebase, acceptInviteContract, { token, displayName, language });
    } catch (error) {
      setPendingToken(token);
      throw error;
    }
    showToast(t('team.join.welcome', { companyName }));
  }

  return useMutation({
    mutationFn: ({ displayName, password }) =>
      runSignUp({ email, password, hasUser }, { displayName }, () => acceptInvite(displayName)),
  });
}
