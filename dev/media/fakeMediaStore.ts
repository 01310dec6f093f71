import {
  AppError,
  detectMime,
  getAttachmentUrl,
  validateFileSize,
  type AttachmentSummary,
} from '@rigwright/domain';

import { type FileSystem } from '../../src/adapters/device/FileSystem';
import { throwIfCancelled } from '../../src/adapters/device/mediaRequests';
import { type MediaStore } from '../../src/adapters/device/MediaStore';

const CACHE_DIRECTORY = 'cache/fakeMedia';

/** Keeps uploads in memory. It extracts no text, so the assistant cannot read them. */
export function createFakeMediaStore(fileSystem: FileSystem): MediaStore {
  const uploadsByUrl = new Map<string, { attachment: AttachmentSummary; bytes: Uint8Array }>();

  function cacheFile(url: string, bytes: Uint8Array): void {
    fileSystem.appendBytes(`${CACHE_DIRECTORY}/${url}`, bytes);
  }

  return {
    async put({ path, name, sizeBytes }, { attachmentId: id, kind }, { onProgress, signal } = {}) {
      validateFileSize({ kind, name, sizeBytes });
      throwIfCancelled(signal);
      const url = getAttachmentUrl(id);
      const existingUpload = uploadsByUrl.get(url);
      if (existingUpload) return existingUpload.attachment;
      if (fileSystem.getSize(path) === null) throw new AppError('file-missing', `${path} is missing`);

      const bytes = fileSystem.readBytes(path, 0, sizeBytes);
      const mime = detectMime({ kind, name, sizeBytes }, bytes);
      const attachment = {
        id,
        kind,
        name,
        url,
        mime,
        sizeBytes,
        textStatus: null,
        pageCount: null,
        faultCodes: [],
      };
      uploadsByUrl.set(url, { attachment, bytes });
      cacheFile(url, bytes);
      onProgress?.(1);
      return attachment;
    },

    async get(url, { onProgress, signal, isCacheOnly } = {}) {
      const path = `${CACHE_DIRECTORY}/${url}`;
      if (fileSystem.getSize(path) !== null) return { path };
      if (isCacheOnly) throw new AppError('no-connection', `${url} is not in the cache`);
      throwIfCancelled(signal);
      const upload = uploadsByUrl.get(url);
      if (upload === undefined) throw new AppError('not-found', `${url} does not exist`);
      cacheFile(url, upload.bytes);
      onProgress?.(1);
      return { path };
    },

    clearCache: () => fileSystem.deleteDirectory(CACHE_DIRECTORY),
  };
}
