import { AppError, FILE_SIZE_HEADER, isTransientErrorCode } from '@rigwright/domain';

import { convertToAppError, isErrorDetails } from '../../services/common/appError';
import { type FirebaseClient } from '../firebaseClient';

const CONCURRENT_CHUNK_COUNT = 3;
/** The concurrent chunks fit into this time at 200 kbit/s. */
const CHUNK_TIMEOUT_MS = 120_000;
const RETRY_DELAYS_MS = [300, 1_000, 2_500];

export function throwIfCancelled(signal: AbortSignal | undefined): void {
  if (signal?.aborted) throw new AppError('transfer-cancelled', 'signal was aborted');
}

/** Repeats `request` after a transient error, a few times. Rejects with an `AppError`. */
export async function retryRequest<Result>(
  request: () => Promise<Result>,
  signal: AbortSignal | undefined,
): Promise<Result> {
  for (let attemptIndex = 0; ; attemptIndex++) {
    throwIfCancelled(signal);
    try {
      return await request();
    } catch (error) {
      throwIfCancelled(signal);
      const appError = convertToAppError(error);
      const delayMs = RETRY_DELAYS_MS[attemptIndex];
      if (delayMs === undefined || !isTransientErrorCode(appError.errorCode)) throw appError;
      await new Promise((resolve) => setTimeout(resolve, delayMs));
    }
  }
}

export function getCurrentUser({ auth }: FirebaseClient): NonNullable<FirebaseClient['auth']['currentUser']> {
  if (auth.currentUser === null) throw new AppError('unauthenticated', 'no user is signed in');
  return auth.currentUser;
}

async function readError(response: Response): Promise<AppError> {
  const body: unknown = await response.json().catch(() => null);
  const message = `the media endpoint responded with status ${response.status}`;
  return isErrorDetails(body)
    ? new AppError(body.errorCode, message, body.values)
    : new AppError('server-error', message);
}

interface ChunkRequest {
  url: string;
  chunkIndex: number;
  /** With a body the chunk is uploaded, and without one it is downloaded. */
  body?: Uint8Array<ArrayBuffer>;
  signal: AbortSignal | undefined;
}

export interface ChunkResponse {
  bytes: Uint8Array;
  fileSizeBytes: number;
}

async function fetchChunk(
  firebase: FirebaseClient,
  { url, chunkIndex, body, signal }: ChunkRequest,
): Promise<ChunkResponse> {
  const authorization = { Authorization: `Bearer ${await getCurrentUser(firebase).getIdToken()}` };
  const timeoutController = new AbortController();
  const timeoutSignal = timeoutController.signal;
  const timeoutId = setTimeout(() => timeoutController.abort(), CHUNK_TIMEOUT_MS);
  try {
    const response = await fetch(`${firebase.functionsUrl}/${url}/${chunkIndex}`, {
      method: body ? 'PUT' : 'GET',
      headers: body ? { ...authorization, 'Content-Type': 'application/octet-stream' } : authorization,
      body,
      signal: signal ? AbortSignal.any([signal, timeoutSignal]) : timeoutSignal,
    });
    if (!response.ok) throw await readError(response);
    return {
      bytes: new Uint8Array(await response.arrayBuffer()),
      fileSizeBytes: Number(response.headers.get(FILE_SIZE_HEADER)),
    };
  } catch (error) {
    if (error instanceof AppError) throw error;
    throw new AppError(timeoutSignal.aborted ? 'timeout' : 'no-connection', String(error));
  } finally {
    clearTimeout(timeoutId);
  }
}

export function transferChunk(firebase: FirebaseClient, request: ChunkRequest): Promise<ChunkResponse> {
  return retryRequest(() => fetchChunk(firebase, request), request.signal);
}

/** Keeps a few transfers running, and calls `onTransferred` in the order of `chunkIndices` until one fails. */
export async function transferChunks(
  chunkIndices: readonly number[],
  startTransfer: (chunkIndex: number) => Promise<ChunkResponse>,
  onTransferred: (response: ChunkResponse) => Promise<void> | void,
): Promise<void> {
  const transfers: Promise<ChunkResponse>[] = [];

  async function finishTransfers(remainingCount: number): Promise<void> {
    for (const transfer of transfers.splice(0, transfers.length - remainingCount)) {
      await onTransferred(await transfer);
    }
  }

  for (const chunkIndex of chunkIndices) {
    const transfer = startTransfer(chunkIndex);
    // A transfer can fail before it is awaited, or after an earlier one has ended the loop.
    transfer.catch(() => undefined);
    transfers.push(transfer);
    await finishTransfers(CONCURRENT_CHUNK_COUNT - 1);
  }
  await finishTransfers(0);
}
