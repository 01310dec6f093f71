import {
  AppError,
  HOUR_MS,
  MAX_MESSAGE_ATTACHMENT_COUNT,
  PDF_MIME,
  type AttachmentSummary,
} from '@rigwright/domain';
import { randomUUID } from 'expo-crypto';
import { array, number, object, string } from 'yup';

import { type AppDependencies } from '../../adapters/AppDependencies';
import { type LocalFile } from '../../adapters/device/deviceFiles';
import { guardStorageWrite } from '../../adapters/device/guardStorageWrite';
import { getUserStorageKey, readStoredJson } from '../common/storage';

export type UploadState =
  | { status: 'waiting' }
  | { status: 'uploading'; progress: number }
  | { status: 'uploaded'; attachment: AttachmentSummary; uploadedAt: number }
  | { status: 'failed'; error: unknown };

export interface DraftAttachment {
  id: string;
  file: LocalFile;
  upload: UploadState;
}

/** The files of one unsent message. The list and its files outlast a restart. */
export interface DraftAttachmentStore {
  getAttachments: () => DraftAttachment[];
  subscribe: (listener: () => void) => () => void;
  /** Takes over `newFiles`. Rejects with `too-many-attachments` after adding those that fit. */
  addFiles: (newFiles: LocalFile[]) => Promise<void>;
  /** Cancels the uploads of `ids` and deletes their files. */
  removeAttachments: (ids: string[]) => Promise<void>;
  /** Uploads one file at a time, skipping those that are uploaded and resuming those that failed. */
  uploadAll: () => Promise<AttachmentSummary[]>;
}

/** Well within the time for which the server keeps an upload that no message has claimed. */
const UPLOAD_VALIDITY_MS = 12 * HOUR_MS;
const WAITING: UploadState = { status: 'waiting' };

const storedListSchema = array(
  object({
    id: string().required(),
    file: object({
      path: string().required(),
      name: string().required(),
      mime: string().required(),
      sizeBytes: number().required(),
    }),
  }),
).required();

export function createDraftAttachmentStore(
  { storage, files, mediaStore }: Pick<AppDependencies, 'storage' | 'files' | 'mediaStore'>,
  uid: string,
  draftKey: string,
): DraftAttachmentStore {
  const storageKey = getUserStorageKey('draftAttachments', uid, draftKey);
  const listeners = new Set<() => void>();
  const activeUploads = new Map<
    string,
    { controller: AbortController; result: Promise<AttachmentSummary> }
  >();
  let attachments: DraftAttachment[] = [];
  let lastUpload: Promise<unknown> = Promise.resolve();

  function setAttachments(newAttachments: DraftAttachment[]): void {
    attachments = newAttachments;
    listeners.forEach((listener) => listener());
  }

  function setUploadState(id: string, upload: UploadState): void {
    setAttachments(attachments.map((item) => (item.id === id ? { ...item, upload } : item)));
  }

  async function restoreList(): Promise<void> {
    const storedList = await storedListSchema.validate((await readStoredJson(storage, storageKey)) ?? []);
    setAttachments(storedList.map((item) => ({ ...item, upload: WAITING })));
  }

  // An unreadable list counts as empty, so that the composer stays usable.
  const restoration = restoreList().catch(() => undefined);

  function storeList(): Promise<void> {
    const storedList = attachments.map(({ id, file }) => ({ id, file }));
    return guardStorageWrite(() =>
      storedList.length === 0
        ? storage.removeItem(storageKey)
        : storage.setItem(storageKey, JSON.stringify(storedList)),
    );
  }

  async function transferFile(
    { id, file }: DraftAttachment,
    signal: AbortSignal,
  ): Promise<AttachmentSummary> {
    const onProgress = (progress: number): void => setUploadState(id, { status: 'uploading', progress });
    try {
      onProgress(0);
      const kind = file.mime === PDF_MIME ? 'pdf' : 'photo';
      const attachment = await mediaStore.put(file, { attachmentId: id, kind }, { signal, onProgress });
      setUploadState(id, { status: 'uploaded', attachment, uploadedAt: Date.now() });
      return attachment;
    } catch (error) {
      setUploadState(id, { status: 'failed', error });
      throw error;
    } finally {
      activeUploads.delete(id);
    }
  }

  async function uploadAttachment(item: DraftAttachment): Promise<AttachmentSummary> {
    const { id, upload } = item;
    if (upload.status === 'uploaded' && Date.now() - upload.uploadedAt < UPLOAD_VALIDITY_MS) {
      return upload.attachment;
    }
    const activeUpload = activeUploads.get(id);
    if (activeUpload) return activeUpload.result;

    const controller = new AbortController();
    const result = lastUpload.then(() => transferFile(item, controller.signal));
    lastUpload = result.catch(() => undefined);
    activeUploads.set(id, { controller, result });
    setUploadState(id, WAITING);
    return result;
  }

  return {
    getAttachments: () => attachments,

    subscribe(listener) {
      listeners.add(listener);
      return () => void listeners.delete(listener);
    },

    async addFiles(newFiles) {
      await restoration;
      const freeCount = MAX_MESSAGE_ATTACHMENT_COUNT - attachments.length;
      newFiles.slice(freeCount).forEach(files.deleteFile);
      for (const temporaryFile of newFiles.slice(0, freeCount)) {
        const file = await files.moveToDocuments(temporaryFile, uid);
        setAttachments([...attachments, { id: randomUUID(), file, upload: WAITING }]);
      }
      await storeList();
      if (newFiles.length > freeCount) throw createAttachmentLimitError();
    },

    async removeAttachments(ids) {
      const removedAttachments = attachments.filter(({ id }) => ids.includes(id));
      setAttachments(attachments.filter(({ id }) => !ids.includes(id)));
      ids.forEach((id) => activeUploads.get(id)?.controller.abort());
      await storeList();
      removedAttachments.forEach(({ file }) => files.deleteFile(file));
    },

    async uploadAll() {
      await restoration;
      return Promise.all(attachments.map(uploadAttachment));
    },
  };
}

export function createAttachmentLimitError(): AppError {
  const limit = MAX_MESSAGE_ATTACHMENT_COUNT;
  return new AppError('too-many-attachments', `a message takes at most ${limit} attachments`, { limit });
}
