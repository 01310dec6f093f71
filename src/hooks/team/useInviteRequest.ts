import { type AppError, type CallableContract, type InviteRequest } from '@rigwright/domain';
import { useMutation, type UseMutationResult } from '@tanstack/react-query';

import { useDependencies } from '../../context/DependenciesContext';
import { callFunction } from '../../services/common/callFunction';
import { useRequestId } from '../common/useRequestId';

/** Calls `contract` for an email address. A retry after a failure repeats the `requestId`. */
export function useInviteRequest<Response>(
  contract: CallableContract<InviteRequest, Response>,
): UseMutationResult<Response, AppError, string> {
  const { firebase } = useDependencies();
  const { getRequestId, resetRequestId } = useRequestId();

  return useMutation({
    async mutationFn(email) {
      const response = await callFunction(firebase, contract, { requestId: getRequestId({ email }), email });
      resetRequestId();
      return response;
    },
  });
}
