import { type FileSystem } from '../../src/adapters/device/FileSystem';

interface MemoryFile {
  bytes: Uint8Array<ArrayBuffer>;
  modifiedAt: number;
  uri?: string;
}

interface UriConverter {
  createUri(path: string, bytes: Uint8Array<ArrayBuffer>): string;
  readUri(uri: string): Promise<Uint8Array<ArrayBuffer>>;
}

/** A file system for the browser and for tests. */
export function createMemoryFileSystem({ createUri, readUri }: UriConverter): FileSystem {
  const files = new Map<string, MemoryFile>();
  let writeCount = 0;

  function writeFile(path: string, bytes: Uint8Array<ArrayBuffer>): void {
    writeCount += 1;
    files.set(path, { bytes, modifiedAt: writeCount });
  }

  function readFile(path: string): Uint8Array<ArrayBuffer> {
    const file = files.get(path);
    if (file === undefined) throw new Error(`there is no file at ${path}`);
    return file.bytes;
  }

  return {
    getUri(path) {
      const file = files.get(path);
      return file === undefined ? '' : (file.uri ??= createUri(path, file.bytes));
    },
    getSize: (path) => files.get(path)?.bytes.length ?? null,
    listFiles: (directoryPath) =>
      [...files]
        .filter(([path]) => path.slice(0, path.lastIndexOf('/')) === directoryPath)
        .map(([path, { bytes, modifiedAt }]) => ({ path, sizeBytes: bytes.length, modifiedAt })),
    readBytes: (path, offset, length) => readFile(path).slice(offset, offset + length),
    appendBytes(path, bytes) {
      const storedBytes = files.get(path)?.bytes ?? new Uint8Array();
      const allBytes = new Uint8Array(storedBytes.length + bytes.length);
      allBytes.set(storedBytes);
      allBytes.set(bytes, storedBytes.length);
      writeFile(path, allBytes);
    },
    importFile: async (uri, path) => writeFile(path, await readUri(uri)),
    copyFile: async (sourcePath, destinationPath) => writeFile(destinationPath, readFile(sourcePath)),
    async moveFile(sourcePath, destinationPath) {
      writeFile(destinationPath, readFile(sourcePath));
      files.delete(sourcePath);
    },
    deleteFile: (path) => void files.delete(path),
    deleteDirectory(directoryPath) {
      [...files.keys()]
        .filter((path) => path.startsWith(`${directoryPath}/`))
        .forEach((path) => files.delete(path));
    },
  };
}
