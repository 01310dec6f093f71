import { randomUUID } from 'node:crypto';

import { createMemoryFileSystem } from '../../../dev/device/memoryFileSystem';

export function createTestFileSystem() {
  return createMemoryFileSystem({
    createUri: (path) => `file:///${path}`,
    readUri: (uri) => Promise.reject(new Error(`no native module has written ${uri}`)),
  });
}

/** Writes `bytes` to a temporary file and returns its `LocalFile`. */
export function writeLocalFile(fileSystem, bytes, { name = 'Scan.pdf', mime = 'application/pdf' } = {}) {
  const path = `cache/temporary/${randomUUID()}`;
  fileSystem.appendBytes(path, bytes);
  return { path, name, mime, sizeBytes: bytes.length };
}

export function readLocalFile(fileSystem, { path }) {
  return Buffer.from(fileSystem.readBytes(path, 0, fileSystem.getSize(path)));
}
