import { DEFAULT_TIMEOUT_SECONDS, type CallableContract } from '@rigwright/domain';
import { httpsCallable } from 'firebase/functions';

import { type FirebaseClient } from '../../adapters/firebaseClient';
import { convertToAppError } from './appError';

/** Rejects with an `AppError`. */
export async function callFunction<Request, Response>(
  { functions }: FirebaseClient,
  contract: CallableContract<Request, Response>,
  request: Request,
): Promise<Response> {
  const timeout = (contract.timeoutSeconds ?? DEFAULT_TIMEOUT_SECONDS) * 1000;
  try {
    const { data } = await httpsCallable<Request, Response>(functions, contract.name, { timeout })(request);
    return data;
  } catch (error) {
    throw convertToAppError(error);
  }
}
