import { type Schema } from 'yup';

export const FUNCTIONS_REGION = 'europe-west1';

/** The name and types of a callable function, shared by the app and the functions. */
export interface CallableContract<Request, Response = void> {
  name: string;
  requestSchema: Schema<Request>;
  /** The function's timeout and the client's. The default is `DEFAULT_TIMEOUT_SECONDS`. */
  timeoutSeconds?: number;
  /** Never set; it exists for type inference. */
  responseType?: Response;
}

export const DEFAULT_TIMEOUT_SECONDS = 30;
