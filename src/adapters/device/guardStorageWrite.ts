import { AppError } from '@rigwright/domain';

/** Rejects with `device-storage-failed` if `write` fails. */
export async function guardStorageWrite<Result>(write: () => Promise<Result> | Result): Promise<Result> {
  try {
    return await write();
  } catch (error) {
    throw new AppError('device-storage-failed', String(error));
  }
}
