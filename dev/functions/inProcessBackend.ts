import { type AttachmentSummary, type CallableContract, type Member } from '@rigwright/domain';
import { type CallableFunction, type CallableRequest } from 'firebase-functions/https';

import { loadMemberContext } from '../../functions/src/common/memberContext';
import { createFunctions, type CloudFunctions } from '../../functions/src/createFunctions';
import { type FunctionDependencies } from '../../functions/src/dependencies';
import { type ServerFile, storeAttachment } from '../../functions/src/media/storeAttachment';
import { createDevFunctionDependencies } from './createDevFunctionDependencies';

export type Caller = Pick<Member, 'id' | 'email'>;

/** The functions in the current process, against the Firestore and Auth emulators. */
export interface InProcessBackend extends FunctionDependencies {
  functions: CloudFunctions;
  /** Runs a callable as `caller`, or signed out for `null`. Rejects with an `HttpsError`. */
  call<Request, Response>(
    caller: Caller | null,
    contract: CallableContract<Request, Response>,
    request: Request,
  ): Promise<Response>;
  /** Stores `file` as a finished upload of `caller`, without the HTTP endpoint. */
  storeFile(caller: Caller, file: ServerFile): Promise<AttachmentSummary>;
}

export function createInProcessBackend(overrides: Partial<FunctionDependencies> = {}): InProcessBackend {
  const dependencies = { ...createDevFunctionDependencies(), ...overrides };
  const functions = createFunctions(dependencies);

  return {
    ...dependencies,
    functions,
    call<Request, Response>(
      caller: Caller | null,
      contract: CallableContract<Request, Response>,
      request: Request,
    ) {
      const callable = Reflect.get(functions, contract.name) as CallableFunction<unknown, Promise<Response>>;
      const auth = caller
        ? { uid: caller.id, token: { email: caller.email, auth_time: dependencies.getTime() / 1000 } }
        : undefined;
      return callable.run({ auth, data: request } as CallableRequest);
    },
    storeFile: async (caller, file) =>
      storeAttachment(await loadMemberContext(dependencies, caller.id), file),
  };
}
