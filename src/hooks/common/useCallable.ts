import { type AppError, type CallableContract } from '@rigwright/domain';
import { useMutation, type UseMutationResult } from '@tanstack/react-query';

import { useDependencies } from '../../context/DependenciesContext';
import { callFunction } from '../../services/common/callFunction';

export function useCallable<Request, Response>(
  contract: CallableContract<Request, Response>,
): UseMutationResult<Response, AppError, Request> {
  const { firebase } = useDependencies();
  return useMutation({ mutationFn: (request: Request) => callFunction(firebase, contract, request) });
}
