import { AppError } from '@rigwright/domain';

import { type KeyValueStorage } from '../../adapters/KeyValueStorage';

/** The unsent text of one composer. Drafts are outside the device cache and are never evicted. */
export interface DraftStore {
  read(): Promise<string>;
  /** An empty `text` deletes the draft. Rejects with `device-storage-failed`. */
  write(text: string): Promise<void>;
}

export function createDraftStore(storage: KeyValueStorage, uid: string, draftKey: string): DraftStore {
  const storageKey = `draft:v1:${uid}:${draftKey}`;
  return {
    read: async () => (await storage.getItem(storageKey)) ?? '',
    async write(text) {
      try {
        await (text === '' ? storage.removeItem(storageKey) : storage.setItem(storageKey, text));
      } catch (error) {
        throw new AppError('device-storage-failed', `draft ${draftKey} was not stored: ${String(error)}`);
      }
    },
  };
}
