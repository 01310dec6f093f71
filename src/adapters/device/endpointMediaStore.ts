import {
  AppError,
  CHUNK_BYTES,
  completeUploadContract,
  getAttachmentUrl,
  getChunkIndices,
  getChunkLength,
  startUploadContract,
  validateFileSize,
} from '@rigwright/domain';

import { callFunction } from '../../services/common/callFunction';
import { type FirebaseClient } from '../firebaseClient';
import { type LocalFile } from './deviceFiles';
import { type FileSystem } from './FileSystem';
import { guardStorageWrite } from './guardStorageWrite';
import { createMediaCache, type CacheKey } from './mediaCache';
import {
  getCurrentUser,
  retryRequest,
  throwIfCancelled,
  transferChunk,
  transferChunks,
  type ChunkResponse,
} from './mediaRequests';
import { type DownloadOptions, type MediaStore, type TransferOptions } from './MediaStore';

export function createEndpointMediaStore(
  firebase: FirebaseClient,
  fileSystem: FileSystem,
  cache = createMediaCache(fileSystem),
): MediaStore {
  const lastDownloadByPath = new Map<string, Promise<unknown>>();

  async function uploadChunks(
    file: LocalFile,
    url: string,
    chunkIndices: number[],
    { onProgress, signal }: TransferOptions,
  ): Promise<void> {
    if (chunkIndices.length > 0 && fileSystem.getSize(file.path) !== file.sizeBytes) {
      throw new AppError('file-missing', `${file.path} is missing or has changed`);
    }
    const chunkCount = getChunkIndices(file.sizeBytes).length;
    let sentCount = chunkCount - chunkIndices.length;
    onProgress?.(sentCount / chunkCount);

    await transferChunks(
      chunkIndices,
      (chunkIndex) => {
        const length = getChunkLength(file.sizeBytes, chunkIndex);
        const body = fileSystem.readBytes(file.path, chunkIndex * CHUNK_BYTES, length);
        return transferChunk(firebase, { url, chunkIndex, body, signal });
      },
      () => {
        sentCount += 1;
        onProgress?.(sentCount / chunkCount);
      },
    );
  }

  /** Appends to a partial file, which a later download continues, and moves it to its path when complete. */
  async function downloadFile(key: CacheKey, { onProgress, signal }: TransferOptions): Promise<void> {
    const path = cache.getPath(key);
    const partialPath = `${path}.partial`;
    // A length that is no multiple of the chunk size is the result of an interrupted write.
    if ((fileSystem.getSize(partialPath) ?? 0) % CHUNK_BYTES !== 0) fileSystem.deleteFile(partialPath);
    const storedCount = (fileSystem.getSize(partialPath) ?? 0) / CHUNK_BYTES;

    // Any chunk tells the file's size. The last stored one is known to exist.
    const firstIndex = Math.max(0, storedCount - 1);
    const firstChunk = await transferChunk(firebase, { url: key.url, chunkIndex: firstIndex, signal });
    const { fileSizeBytes } = firstChunk;

    async function appendChunk({ bytes }: ChunkResponse): Promise<void> {
      await guardStorageWrite(() => fileSystem.appendBytes(partialPath, bytes));
      onProgress?.((fileSystem.getSize(partialPath) ?? 0) / fileSizeBytes);
    }

    cache.reserveSpace(key, fileSizeBytes);
    if (storedCount === 0) await appendChunk(firstChunk);
    await transferChunks(
      getChunkIndices(fileSizeBytes).slice(firstIndex + 1),
      (chunkIndex) => transferChunk(firebase, { url: key.url, chunkIndex, signal }),
      appendChunk,
    );

    // A network's sign-in page also responds with status 200.
    if (fileSystem.getSize(partialPath) !== fileSizeBytes) {
      fileSystem.deleteFile(partialPath);
      throw new AppError('no-connection', `the download of ${key.url} does not have ${fileSizeBytes} bytes`);
    }
    await guardStorageWrite(() => fileSystem.moveFile(partialPath, path));
  }

  async function ensureCached(key: CacheKey, options: DownloadOptions): Promise<void> {
    if (fileSystem.getSize(cache.getPath(key)) !== null) return;
    if (options.isCacheOnly) throw new AppError('no-connection', `${key.url} is not in the cache`);
    await downloadFile(key, options);
  }

  async function cacheUpload(key: CacheKey, file: LocalFile): Promise<void> {
    const path = cache.getPath(key);
    if (fileSystem.getSize(path) !== null) return;
    cache.reserveSpace(key, file.sizeBytes);
    await fileSystem.copyFile(file.path, `${path}.copy`);
    await fileSystem.moveFile(`${path}.copy`, path);
  }

  return {
    async put(file, { attachmentId, kind, vehicleId = null }, options = {}) {
      const { uid } = getCurrentUser(firebase);
      const request = { attachmentId, kind, vehicleId, name: file.name, sizeBytes: file.sizeBytes };
      validateFileSize(request);
      const { missingChunkIndices } = await retryRequest(
        () => callFunction(firebase, startUploadContract, request),
        options.signal,
      );
      throwIfCancelled(options.signal);
      await uploadChunks(file, getAttachmentUrl(attachmentId), missingChunkIndices, options);
      const attachment = await retryRequest(
        () => callFunction(firebase, completeUploadContract, { attachmentId }),
        options.signal,
      );
      // Without the cached copy, the file is downloaded when it is first shown.
      await cacheUpload({ uid, url: attachment.url, isPinned: kind === 'manual' }, file).catch(
        () => undefined,
      );
      return attachment;
    },

    async get(url, options = {}) {
      const key = { uid: getCurrentUser(firebase).uid, url, isPinned: options.isPinned ?? false };
      const path = cache.getPath(key);
      // Downloads of one file share its partial file, so they run one after another.
      const startDownload = (): Promise<void> => ensureCached(key, options);
      const download = lastDownloadByPath.get(path)?.then(startDownload, startDownload) ?? startDownload();
      lastDownloadByPath.set(path, download);
      try {
        await download;
      } finally {
        if (lastDownloadByPath.get(path) === download) lastDownloadByPath.delete(path);
      }
      return { path };
    },

    clearCache: cache.clear,
  };
}
