import { JPEG_MIME, LEADING_BYTE_COUNT, PDF_MIME } from '@rigwright/domain';
import { randomUUID } from 'expo-crypto';

import { TEMPORARY_DIRECTORY, type FileSystem } from './FileSystem';
import { guardStorageWrite } from './guardStorageWrite';

/** A file on the device. It is plain data that stays valid in storage across restarts and app updates. */
export interface LocalFile {
  path: string;
  name: string;
  mime: string;
  sizeBytes: number;
}

/** A failed write rejects with `device-storage-failed`. */
export interface DeviceFiles {
  getUri(file: Pick<LocalFile, 'path'>): string;
  readLeadingBytes(file: LocalFile): Uint8Array;
  /** Takes over the temporary file that a picker has returned. */
  importFile(uri: string, description: Pick<LocalFile, 'name' | 'mime'>): Promise<LocalFile>;
  /** Moves `file` to the document directory of `uid`, where it stays until it is deleted. */
  moveToDocuments(file: LocalFile, uid: string): Promise<LocalFile>;
  /** Writes `text` as UTF-8 to a temporary file. */
  writeTextFile(description: Pick<LocalFile, 'name' | 'mime'>, text: string): Promise<LocalFile>;
  /** Returns the URI of a temporary copy whose file name is `file.name`, for another app to show. */
  exportFile(file: LocalFile): Promise<string>;
  deleteFile(file: LocalFile): void;
  /** Deletes every file that was moved to the document directory of `uid`. */
  deleteDocuments(uid: string): void;
}

const EXPORT_DIRECTORY = `${TEMPORARY_DIRECTORY}/export`;
/** At three UTF-8 bytes a character, this stays under the 255 bytes that Android allows. */
const MAX_BASE_NAME_LENGTH = 80;
const EXTENSION_BY_MIME: Partial<Record<string, string>> = {
  [PDF_MIME]: '.pdf',
  [JPEG_MIME]: '.jpg',
  'text/csv': '.csv',
};

/** iOS takes the type of a shared file from its extension, and a renamed manual may have none. */
function getExportName({ name, mime }: LocalFile): string {
  const extension = EXTENSION_BY_MIME[mime] ?? '';
  const baseName = name.toLowerCase().endsWith(extension)
    ? name.slice(0, name.length - extension.length)
    : name;
  const safeName = baseName.replace(/[\s\\/:*?"<>|%#[\]^{}]+/g, ' ').replace(/^[. ]+/, '');
  return ([...safeName].slice(0, MAX_BASE_NAME_LENGTH).join('').trim() || 'Rigwright') + extension;
}

function getDocumentDirectory(uid: string): string {
  return `document/pending/${uid}`;
}

export function createDeviceFiles(fileSystem: FileSystem): DeviceFiles {
  function createTemporaryFile(
    description: Pick<LocalFile, 'name' | 'mime'>,
    write: (path: string) => Promise<void> | void,
  ): Promise<LocalFile> {
    const path = `${TEMPORARY_DIRECTORY}/${randomUUID()}`;
    return guardStorageWrite(async () => {
      await write(path);
      return { ...description, path, sizeBytes: fileSystem.getSize(path) ?? 0 };
    });
  }

  return {
    getUri: ({ path }) => fileSystem.getUri(path),

    readLeadingBytes: ({ path }) => fileSystem.readBytes(path, 0, LEADING_BYTE_COUNT),

    importFile: (uri, description) =>
      createTemporaryFile(description, (path) => fileSystem.importFile(uri, path)),

    async moveToDocuments(file, uid) {
      const path = `${getDocumentDirectory(uid)}/${randomUUID()}`;
      await guardStorageWrite(() => fileSystem.moveFile(file.path, path));
      return { ...file, path };
    },

    writeTextFile: (description, text) =>
      createTemporaryFile(description, (path) =>
        fileSystem.appendBytes(path, new TextEncoder().encode(text)),
      ),

    exportFile: (file) =>
      guardStorageWrite(async () => {
        // The receiving app can read a copy after the share sheet has closed, so the next export deletes it.
        fileSystem.deleteDirectory(EXPORT_DIRECTORY);
        const path = `${EXPORT_DIRECTORY}/${getExportName(file)}`;
        await fileSystem.copyFile(file.path, path);
        return fileSystem.getUri(path);
      }),

    deleteFile: ({ path }) => fileSystem.deleteFile(path),

    deleteDocuments: (uid) => fileSystem.deleteDirectory(getDocumentDirectory(uid)),
  };
}
