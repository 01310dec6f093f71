import { type AttachmentSummary, type UploadKind } from '@rigwright/domain';

import { type LocalFile } from './deviceFiles';

export interface TransferOptions {
  /** Receives the transferred fraction, from 0 to 1. */
  onProgress?: (progress: number) => void;
  /** Aborting rejects the transfer with `transfer-cancelled`. */
  signal?: AbortSignal;
}

export interface UploadMeta {
  /** Created by the caller. Another `put` with the same id resumes the upload or returns its result. */
  attachmentId: string;
  kind: UploadKind;
  /** Required for a manual. */
  vehicleId?: string;
}

export interface DownloadOptions extends TransferOptions {
  /** Keeps the file where the system does not delete it and photos do not displace it. */
  isPinned?: boolean;
  /** Rejects with `no-connection` at once if the file is not on the device. */
  isCacheOnly?: boolean;
}

/** The signed-in user's files on the server. Both transfers resume and reject with an `AppError`. */
export interface MediaStore {
  /** Uploads `file` and caches a copy. The caller still owns `file`. */
  put(file: LocalFile, meta: UploadMeta, options?: TransferOptions): Promise<AttachmentSummary>;
  /** Returns the cached copy of `url`, after downloading it if necessary. */
  get(url: string, options?: DownloadOptions): Promise<Pick<LocalFile, 'path'>>;
  /** Deletes the cached copies of `uid` and all temporary files. */
  clearCache(uid: string): void;
}
