import fs from 'node:fs';
import os from 'node:os';
import path from 'node:path';
import { fileURLToPath, pathToFileURL } from 'node:url';

// The native half of expo-file-system on a temporary directory. The library's JavaScript classes extend
// these, so its own URI encoding is exercised. As on a device, no method creates a missing parent.

const rootPath = fs.mkdtempSync(path.join(os.tmpdir(), 'rigwright-files-'));
let containerPath;

class NativeEntry {
  constructor(uri) {
    this.uri = uri;
  }
  get path() {
    return fileURLToPath(this.uri);
  }
  get exists() {
    return fs.existsSync(this.path);
  }
  validatePath() {}
  delete() {
    fs.rmSync(this.path, { recursive: true });
  }
}

class FileSystemDirectory extends NativeEntry {
  create({ intermediates, idempotent } = {}) {
    if (!(idempotent && this.exists)) fs.mkdirSync(this.path, { recursive: intermediates });
  }
  listAsRecords() {
    return fs.readdirSync(this.path, { withFileTypes: true }).map((entry) => ({
      isDirectory: entry.isDirectory(),
      uri: pathToFileURL(path.join(this.path, entry.name)).href,
    }));
  }
}

class FileSystemFile extends NativeEntry {
  get size() {
    return this.exists ? fs.statSync(this.path).size : 0;
  }
  get lastModified() {
    return fs.statSync(this.path).mtimeMs;
  }
  create() {
    fs.writeFileSync(this.path, '', { flag: 'wx' });
  }
  write(bytes, { append } = {}) {
    fs.writeFileSync(this.path, bytes, { flag: append ? 'a' : 'w' });
  }
  open() {
    const bytes = fs.readFileSync(this.path);
    return {
      offset: 0,
      readBytes(length) {
        return new Uint8Array(bytes.subarray(this.offset, this.offset + length));
      },
      close() {},
    };
  }
  async copy(destination, { overwrite } = {}) {
    fs.copyFileSync(this.path, destination.path, overwrite ? 0 : fs.constants.COPYFILE_EXCL);
  }
  async move(destination, options) {
    await this.copy(destination, options);
    this.delete();
  }
}

/** @public A `jest.mock` factory loads it. */
export const nativeFileSystem = {
  FileSystemDirectory,
  FileSystemFile,
  get cacheDirectory() {
    return pathToFileURL(path.join(containerPath, 'Caches/')).href;
  },
  get documentDirectory() {
    return pathToFileURL(path.join(containerPath, 'Documents/')).href;
  },
};

export function createContainer() {
  containerPath = fs.mkdtempSync(path.join(rootPath, 'container-'));
  ['Caches', 'Documents'].forEach((name) => fs.mkdirSync(path.join(containerPath, name)));
}

/** Does what an iOS update does. */
export function moveContainer() {
  fs.renameSync(containerPath, `${containerPath}-moved`);
  containerPath = `${containerPath}-moved`;
}

export function deleteContainers() {
  fs.rmSync(rootPath, { recursive: true });
}

/** Writes a file as a native picker does, and returns its URI. */
export function writeNativeFile(name, content) {
  const filePath = path.join(containerPath, 'Caches', name);
  fs.writeFileSync(filePath, content);
  return pathToFileURL(filePath).href;
}

export function readNativeFile(uri) {
  return fs.readFileSync(fileURLToPath(uri), 'utf8');
}
