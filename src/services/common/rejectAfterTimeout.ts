import { AppError } from '@rigwright/domain';

/** Settles like `promise`, or rejects with `timeout` after `timeoutMs`. `operationName` is for the log. */
export async function rejectAfterTimeout<Result>(
  promise: Promise<Result>,
  timeoutMs: number,
  operationName: string,
): Promise<Result> {
  let timeoutId: ReturnType<typeof setTimeout> | undefined;
  const timeout = new Promise<never>((_resolve, reject) => {
    const message = `${operationName} did not finish within ${timeoutMs} ms`;
    timeoutId = setTimeout(() => reject(new AppError('timeout', message)), timeoutMs);
  });
  try {
    return await Promise.race([promise, timeout]);
  } finally {
    clearTimeout(timeoutId);
  }
}
