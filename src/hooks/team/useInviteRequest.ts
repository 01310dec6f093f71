import { type AppError, type CallableContract, type InviteRequest } from '@rigwright/domain';
import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import { randomUUID } from 'expo-crypto';
import { useRef } from 'react';

import { useDependencies } from '../../context/DependenciesContext';
import { callFunction } from '../../services/common/callFunction';

/** Calls `contract` for an email address. A retry after a failure repeats the `requestId`. */
export function useInviteRequest<Response>(
  contract: CallableContract<InviteRequest, Response>,
): UseMutationResult<Response, AppError, string> {
  const { firebase } = useDependencies();
  const requestIdRef = useRef<string | null>(null);

  return useMutation({
    async mutationFn(email) {
      requestIdRef.current ??= randomUUID();
      const response = await callFunction(firebase, contract, { requestId: requestIdRef.current, email });
      requestIdRef.current = null;
      return response;
    },
  });
}
