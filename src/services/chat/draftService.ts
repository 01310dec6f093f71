import { guardStorageWrite } from '../../adapters/device/guardStorageWrite';
import { type KeyValueStorage } from '../../adapters/KeyValueStorage';
import { getUserStorageKey } from '../common/storage';

/** The unsent text of one composer. Drafts are outside the device cache and are never evicted. */
export interface DraftStore {
  read(): Promise<string>;
  /** An empty `text` deletes the draft. Rejects with `device-storage-failed`. */
  write(text: string): Promise<void>;
}

export function createDraftStore(storage: KeyValueStorage, uid: string, draftKey: string): DraftStore {
  const storageKey = getUserStorageKey('draft', uid, draftKey);
  return {
    read: async () => (await storage.getItem(storageKey)) ?? '',
    write: (text) =>
      guardStorageWrite(() =>
        text === '' ? storage.removeItem(storageKey) : storage.setItem(storageKey, text),
      ),
  };
}
