import { idSchema, jobEditSchema, type ErrorCode, type JobEdit } from '@rigwright/domain';
import { number, object, string } from 'yup';

import { type LocalFile } from '../../adapters/device/deviceFiles';
import { type KeyValueStorage } from '../../adapters/KeyValueStorage';
import { getUserStorageKey } from '../common/storage';

export interface NewEdit {
  jobId: string;
  edit: JobEdit;
  /** The file of an `addPhoto` edit. The queue deletes it with the edit. */
  photoFile: LocalFile | null;
  /** Describes a refused edit whose job no longer exists. */
  subject: { jobTitle: string; itemLabel: string; unit: string | null };
}

export type EditOutcome =
  | { status: 'pending' }
  /** The edit is kept until the device's copy of the job has reached `revision`. */
  | { status: 'synced'; revision: number }
  | { status: 'refused'; errorCode: ErrorCode };

export interface StoredEdit extends NewEdit {
  /** Orders the edits of one account on one device. */
  sequence: number;
  outcome: EditOutcome;
}

/** Each edit has its own key, so that a write is small and a corrupt entry affects no other. */
export interface EditStorage {
  /** Skips an entry that cannot be read, and deletes one that is corrupt. */
  readAll(): Promise<StoredEdit[]>;
  write(storedEdit: StoredEdit): Promise<void>;
  remove(editId: string): Promise<void>;
}

const storedEditSchema = object({
  jobId: idSchema,
  edit: jobEditSchema,
  photoFile: object({ path: string().required() }).nullable().defined(),
  subject: object({ jobTitle: string().required(), itemLabel: string().required() }).required(),
  sequence: number().required(),
  outcome: object({ status: string().oneOf(['pending', 'synced', 'refused']).required() }).required(),
}).required();

function parseStoredEdit(json: string): StoredEdit | null {
  try {
    const storedEdit: StoredEdit = JSON.parse(json);
    return storedEditSchema.isValidSync(storedEdit, { strict: true }) ? storedEdit : null;
  } catch {
    return null;
  }
}

export function createEditStorage(
  storage: KeyValueStorage,
  uid: string,
  reportError: (error: unknown) => void,
): EditStorage {
  const prefix = getUserStorageKey('jobEdit', uid);

  async function readEntry(key: string): Promise<StoredEdit | null> {
    const json = await storage.getItem(key);
    if (json === null) return null;
    const storedEdit = parseStoredEdit(json);
    if (storedEdit !== null) return storedEdit;
    await storage.removeItem(key);
    throw new Error(`deleted a corrupt job edit of length ${json.length}`);
  }

  return {
    async readAll() {
      const keys = (await storage.getAllKeys()).filter((key) => key.startsWith(prefix));
      const entries = await Promise.all(keys.map((key) => readEntry(key).catch(reportError)));
      return entries.flatMap((entry) => entry ?? []);
    },
    write: (storedEdit) => storage.setItem(prefix + storedEdit.edit.editId, JSON.stringify(storedEdit)),
    remove: (editId) => storage.removeItem(prefix + editId),
  };
}
