import { Directory, File, FileMode, Paths } from 'expo-file-system';

import { type FileSystem } from './FileSystem';

function resolvePath(path: string): [Directory, ...string[]] {
  const [rootName, ...segments] = path.split('/');
  return [rootName === 'document' ? Paths.document : Paths.cache, ...segments];
}

function getFile(path: string): File {
  return new File(...resolvePath(path));
}

function prepareDestination(path: string): File {
  const file = getFile(path);
  file.parentDirectory.create({ intermediates: true, idempotent: true });
  return file;
}

export const expoFileSystem: FileSystem = {
  getUri: (path) => getFile(path).uri,

  getSize(path) {
    const file = getFile(path);
    return file.exists ? file.size : null;
  },

  listFiles(directoryPath) {
    const directory = new Directory(...resolvePath(directoryPath));
    return (directory.exists ? directory.list() : [])
      .filter((entry) => entry instanceof File)
      .map((file) => ({
        path: `${directoryPath}/${file.name}`,
        sizeBytes: file.size,
        modifiedAt: file.lastModified ?? 0,
      }));
  },

  readBytes(path, offset, length) {
    const handle = getFile(path).open(FileMode.ReadOnly);
    try {
      handle.offset = offset;
      return handle.readBytes(length);
    } finally {
      handle.close();
    }
  },

  appendBytes(path, bytes) {
    const file = prepareDestination(path);
    if (!file.exists) file.create();
    file.write(bytes, { append: true });
  },

  importFile: (uri, path) => new File(uri).move(prepareDestination(path), { overwrite: true }),

  copyFile: (sourcePath, destinationPath) =>
    getFile(sourcePath).copy(prepareDestination(destinationPath), { overwrite: true }),

  moveFile: (sourcePath, destinationPath) =>
    getFile(sourcePath).move(prepareDestination(destinationPath), { overwrite: true }),

  deleteFile(path) {
    const file = getFile(path);
    if (file.exists) file.delete();
  },

  deleteDirectory(directoryPath) {
    const directory = new Directory(...resolvePath(directoryPath));
    if (directory.exists) directory.delete();
  },
};
