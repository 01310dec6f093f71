/** Holds picked and exported files until they are moved or the user signs out. */
export const TEMPORARY_DIRECTORY = 'cache/temporary';

export interface FileEntry {
  path: string;
  sizeBytes: number;
  modifiedAt: number;
}

/**
 * A path starts with `document/`, which the system keeps, or `cache/`, which it may empty. Store paths and
 * never URIs, because iOS moves the app's container on an update. Writes create missing directories.
 */
export interface FileSystem {
  getUri(path: string): string;
  /** Returns `null` if there is no file at `path`. */
  getSize(path: string): number | null;
  /** Returns the files directly in `directoryPath`. */
  listFiles(directoryPath: string): FileEntry[];
  /** Returns fewer than `length` bytes at the end of the file. */
  readBytes(path: string, offset: number, length: number): Uint8Array<ArrayBuffer>;
  appendBytes(path: string, bytes: Uint8Array): void;
  /** Moves the temporary file that a native module has returned at `uri` to `path`. */
  importFile(uri: string, path: string): Promise<void>;
  copyFile(sourcePath: string, destinationPath: string): Promise<void>;
  moveFile(sourcePath: string, destinationPath: string): Promise<void>;
  /** Does nothing if the file is missing. */
  deleteFile(path: string): void;
  deleteDirectory(directoryPath: string): void;
}
