import {
  AppError,
  DEFAULT_TIMEOUT_SECONDS,
  FUNCTIONS_REGION,
  type CallableContract,
} from '@rigwright/domain';
import { onCall, type CallableFunction, type CallableRequest } from 'firebase-functions/https';
import { type GlobalOptions } from 'firebase-functions/options';
import { ValidationError, type Schema } from 'yup';

import { type FunctionDependencies } from '../dependencies';
import { convertToHttpsError } from './httpsError';
import { loadMemberContext, requireOwner, requirePro, type MemberContext } from './memberContext';

export const BASE_FUNCTION_OPTIONS = { region: FUNCTIONS_REGION, maxInstances: 20 };

export interface UserContext extends FunctionDependencies {
  user: { uid: string; email: string; authenticatedAt: number };
}

interface ContextByAccess {
  public: FunctionDependencies;
  user: UserContext;
  member: MemberContext;
  owner: MemberContext;
  pro: MemberContext;
}

type Access = keyof ContextByAccess;
type AuthData = CallableRequest['auth'];

interface CallableSettings<RequiredAccess extends Access> extends Pick<
  GlobalOptions,
  'memory' | 'concurrency'
> {
  access: RequiredAccess;
  secrets?: keyof FunctionDependencies['secrets'];
}

function getUser(auth: AuthData): UserContext['user'] {
  if (auth?.token.email === undefined) throw new AppError('unauthenticated', 'the request has no ID token');
  return {
    uid: auth.uid,
    email: auth.token.email.toLowerCase(),
    authenticatedAt: auth.token.auth_time * 1000,
  };
}

const CONTEXT_LOADERS: {
  [Key in Access]: (dependencies: FunctionDependencies, auth: AuthData) => Promise<ContextByAccess[Key]>;
} = {
  public: async (dependencies) => dependencies,
  user: async (dependencies, auth) => ({ ...dependencies, user: getUser(auth) }),
  member: async (dependencies, auth) => loadMemberContext(dependencies, getUser(auth).uid),
  async owner(dependencies, auth) {
    const context = await loadMemberContext(dependencies, getUser(auth).uid);
    requireOwner(context);
    return context;
  },
  async pro(dependencies, auth) {
    const context = await loadMemberContext(dependencies, getUser(auth).uid);
    await requirePro(context);
    return context;
  },
};

/** Returns `data` cast by `schema`, without unknown fields. Throws `invalid-request`. */
export function parseRequest<Request>(schema: Schema<Request>, data: unknown): Request {
  try {
    return schema.validateSync(data, { stripUnknown: true });
  } catch (error) {
    if (!ValidationError.isError(error)) throw error;
    throw new AppError('invalid-request', `request field "${error.path}" fails the rule "${error.type}"`);
  }
}

/** Returns a factory for a callable that checks `access`, parses the request and then runs `handler`. */
export function defineCallable<Request, Response, RequiredAccess extends Access>(
  contract: CallableContract<Request, Response>,
  { access, secrets, ...runtimeOptions }: CallableSettings<RequiredAccess>,
  handler: (request: Request, context: ContextByAccess[RequiredAccess]) => Promise<Response>,
): (dependencies: FunctionDependencies) => CallableFunction<unknown, Promise<Response>> {
  return (dependencies) =>
    onCall(
      {
        ...BASE_FUNCTION_OPTIONS,
        ...runtimeOptions,
        timeoutSeconds: contract.timeoutSeconds ?? DEFAULT_TIMEOUT_SECONDS,
        secrets: secrets === undefined ? [] : dependencies.secrets[secrets],
      },
      async ({ auth, data }) => {
        try {
          const context = await CONTEXT_LOADERS[access](dependencies, auth);
          return await handler(parseRequest(contract.requestSchema, data), context);
        } catch (error) {
          throw convertToHttpsError(error);
        }
      },
    );
}
