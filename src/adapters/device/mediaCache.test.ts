import { createTestFileSystem } from '../../../test/support/media/localFiles';
import { createMediaCache } from './mediaCache';

function createCache() {
  const fileSystem = createTestFileSystem();
  const cache = createMediaCache(fileSystem, { maxBytes: 20, maxPinnedBytes: 20 });
  const createKey = (url, fields) => ({ uid: 'user-1', url, isPinned: false, ...fields });
  return {
    cache,
    addFile(url, fields) {
      cache.reserveSpace(createKey(url, fields), 10);
      fileSystem.appendBytes(cache.getPath(createKey(url, fields)), new Uint8Array(10));
    },
    hasFile: (url, fields) => fileSystem.getSize(cache.getPath(createKey(url, fields))) !== null,
  };
}

it('deletes the oldest file when a new one does not fit', () => {
  const { addFile, hasFile } = createCache();

  ['a', 'b', 'c'].forEach((url) => addFile(url));

  expect(['a', 'b', 'c'].map((url) => hasFile(url))).toEqual([false, true, true]);
});

it('keeps a pinned file however many other files are added', () => {
  const { addFile, hasFile } = createCache();
  addFile('manual', { isPinned: true });

  ['a', 'b', 'c'].forEach((url) => addFile(url));

  expect(hasFile('manual', { isPinned: true })).toBe(true);
});

it("clears one account's files, pinned ones included", () => {
  const { cache, addFile, hasFile } = createCache();
  const owners = [{}, { isPinned: true }, { uid: 'user-2' }];
  owners.forEach((fields) => addFile('a', fields));

  cache.clear('user-1');

  expect(owners.map((fields) => hasFile('a', fields))).toEqual([false, false, true]);
});
