import { createMemoryStorage } from '../../../test/support/memoryStorage';
import { createDeviceCache, MAX_CACHE_LENGTH, MAX_ENTRY_LENGTH } from './deviceCache';

const LARGE_TEXT = 'x'.repeat(MAX_CACHE_LENGTH / 3);

it('returns written data to a new instance', async () => {
  const storage = createMemoryStorage();
  await createDeviceCache(storage, 'user').write('chats', [{ id: 'a' }]);

  expect(await createDeviceCache(storage, 'user').read('chats')).toEqual([{ id: 'a' }]);
});

it('separates accounts', async () => {
  const storage = createMemoryStorage();
  await createDeviceCache(storage, 'first').write('chats', [1]);

  expect(await createDeviceCache(storage, 'second').read('chats')).toBeUndefined();
});

it('keeps the last of several concurrent writes', async () => {
  const cache = createDeviceCache(createMemoryStorage(), 'user');
  await Promise.all([1, 2, 3].map((value) => cache.write('key', value)));

  expect(await cache.read('key')).toBe(3);
});

it('evicts the oldest unpinned entry when it is full', async () => {
  const cache = createDeviceCache(createMemoryStorage(), 'user');
  await cache.write('pinned', LARGE_TEXT, true);
  await cache.write('oldest', LARGE_TEXT);
  await cache.write('newest', LARGE_TEXT);

  const entries = await Promise.all(['pinned', 'oldest', 'newest'].map((key) => cache.read(key)));

  expect(entries.map((entry) => entry !== undefined)).toEqual([true, false, true]);
});

it('keeps the previous entry when the new one exceeds MAX_ENTRY_LENGTH', async () => {
  const cache = createDeviceCache(createMemoryStorage(), 'user');
  await cache.write('key', 'small');
  await cache.write('key', 'x'.repeat(MAX_ENTRY_LENGTH));

  expect(await cache.read('key')).toBe('small');
});

it.each(['{"truncated', 'null', '7', '{"id":"a"}'])('reads the corrupt entry %s as a miss', async (json) => {
  const storage = createMemoryStorage();
  await storage.setItem('cache:v1:user:chats', json);

  expect(await createDeviceCache(storage, 'user').read('chats')).toBeUndefined();
});

it('stores nothing after clear', async () => {
  const storage = createMemoryStorage();
  const cache = createDeviceCache(storage, 'user');
  await cache.write('before', 1);
  await cache.clear();
  await cache.write('after', 2);

  expect(await storage.getAllKeys()).toEqual([]);
});
