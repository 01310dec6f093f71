import { GIBIBYTE, MEBIBYTE } from '@rigwright/domain';

import { TEMPORARY_DIRECTORY, type FileSystem } from './FileSystem';

export interface MediaCacheLimits {
  maxBytes: number;
  maxPinnedBytes: number;
}

export interface CacheKey {
  uid: string;
  url: string;
  isPinned: boolean;
}

/** Downloaded files by account. When a directory is over its limit, its oldest files are deleted. */
export interface MediaCache {
  getPath(key: CacheKey): string;
  /** Deletes old files until `sizeBytes` fits beside the rest. The files of `key` itself are kept. */
  reserveSpace(key: CacheKey, sizeBytes: number): void;
  clear(uid: string): void;
}

const DEFAULT_LIMITS: MediaCacheLimits = { maxBytes: 200 * MEBIBYTE, maxPinnedBytes: GIBIBYTE };

function getDirectory(uid: string, isPinned: boolean): string {
  return `${isPinned ? 'document' : 'cache'}/media/${uid}`;
}

function getPath({ uid, url, isPinned }: CacheKey): string {
  return `${getDirectory(uid, isPinned)}/${url.replace(/[^\w-]/g, '-')}`;
}

export function createMediaCache(fileSystem: FileSystem, limits = DEFAULT_LIMITS): MediaCache {
  return {
    getPath,

    reserveSpace(key, sizeBytes) {
      const otherFiles = fileSystem
        .listFiles(getDirectory(key.uid, key.isPinned))
        .filter(({ path }) => !path.startsWith(getPath(key)))
        .sort((first, second) => second.modifiedAt - first.modifiedAt);
      let freeBytes = (key.isPinned ? limits.maxPinnedBytes : limits.maxBytes) - sizeBytes;
      for (const file of otherFiles) {
        freeBytes -= file.sizeBytes;
        if (freeBytes < 0) fileSystem.deleteFile(file.path);
      }
    },

    clear(uid) {
      fileSystem.deleteDirectory(getDirectory(uid, false));
      fileSystem.deleteDirectory(getDirectory(uid, true));
      fileSystem.deleteDirectory(TEMPORARY_DIRECTORY);
    },
  };
}
