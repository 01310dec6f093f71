import { type KeyValueStorage } from '../../adapters/KeyValueStorage';

/** Returns `<name>:v1:<uid>:<suffix>`. Without `suffix`, it is the prefix of all the user's keys of `name`. */
export function getUserStorageKey(name: string, uid: string, suffix = ''): string {
  return `${name}:v1:${uid}:${suffix}`;
}

/** Removes every entry of `uid`, drafts and queues included. */
export async function removeUserStorage(storage: KeyValueStorage, uid: string): Promise<void> {
  const keys = await storage.getAllKeys();
  await storage.multiRemove(keys.filter((key) => key.split(':')[2] === uid));
}

/** Returns `undefined` if the entry is missing, unreadable or not JSON. The shape of `Data` is not checked. */
export async function readStoredJson<Data>(storage: KeyValueStorage, key: string): Promise<Data | undefined> {
  try {
    const json = await storage.getItem(key);
    return json === null ? undefined : (JSON.parse(json) as Data);
  } catch {
    return undefined;
  }
}
