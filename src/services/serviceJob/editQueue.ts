import { haveSameTarget } from '@rigwright/domain';

import { type LocalFile } from '../../adapters/device/deviceFiles';
import { type EditOutcome, type EditStorage, type NewEdit, type StoredEdit } from './storedEdits';

export interface QueuedEdit extends StoredEdit {
  storageState: 'writing' | 'stored' | 'failed';
}

/** One account's edits, in memory and on the device. It does no networking. */
export interface EditQueue {
  /** Reads the stored edits once. It never rejects. */
  load(): Promise<void>;
  /** In the order in which they were made. The array is replaced on every change. */
  getEdits(): QueuedEdit[];
  add(newEdit: NewEdit): void;
  /** From now on the server may have these edits, so their values must not change. */
  markSent(editIds: string[]): void;
  setOutcomes(outcomesByEditId: Map<string, EditOutcome>): void;
  remove(shouldRemove: (queuedEdit: QueuedEdit) => boolean): void;
}

interface EditQueueOptions {
  editStorage: EditStorage;
  deleteFile: (file: LocalFile) => void;
  onChange: () => void;
  reportError: (error: unknown) => void;
}

function isSameTarget(first: NewEdit, second: NewEdit): boolean {
  return first.jobId === second.jobId && haveSameTarget(first.edit, second.edit);
}

export function createEditQueue({
  editStorage,
  deleteFile,
  onChange,
  reportError,
}: EditQueueOptions): EditQueue {
  let edits: QueuedEdit[] = [];
  let loadPromise: Promise<void> | undefined;
  let lastWrite = Promise.resolve();
  const dirtyIds = new Set<string>();
  // An edit that was loaded from storage may have been sent before the restart, so it is never in this set.
  const unsentIds = new Set<string>();

  function setEdits(nextEdits: QueuedEdit[]): void {
    edits = nextEdits;
    onChange();
  }

  async function writeEdit(editId: string): Promise<void> {
    dirtyIds.delete(editId);
    const queuedEdit = edits.find(({ edit }) => edit.editId === editId);
    if (queuedEdit === undefined) return editStorage.remove(editId);

    const { storageState: _storageState, ...storedEdit } = queuedEdit;
    const storageState = await editStorage.write(storedEdit).then(
      () => 'stored' as const,
      () => 'failed' as const,
    );
    // A value that changed during the write has not been stored yet.
    setEdits(edits.map((other) => (other.edit === storedEdit.edit ? { ...other, storageState } : other)));
  }

  /** Brings the stored entry of `editId` up to date. Writes run in order, and repeated requests merge. */
  function scheduleWrite(editId: string): void {
    if (dirtyIds.has(editId)) return;
    dirtyIds.add(editId);
    lastWrite = lastWrite.then(() => writeEdit(editId)).catch(reportError);
  }

  function remove(shouldRemove: (queuedEdit: QueuedEdit) => boolean): void {
    const removedEdits = edits.filter(shouldRemove);
    if (removedEdits.length === 0) return;
    setEdits(edits.filter((queuedEdit) => !removedEdits.includes(queuedEdit)));
    for (const { edit, photoFile } of removedEdits) {
      unsentIds.delete(edit.editId);
      scheduleWrite(edit.editId);
      if (photoFile !== null) lastWrite = lastWrite.then(() => deleteFile(photoFile)).catch(reportError);
    }
  }

  /** Retrying a refused edit must not overwrite a later edit of the same field. */
  function removeObsoleteRefusals(): void {
    remove(
      (queuedEdit) =>
        queuedEdit.outcome.status === 'refused' &&
        edits.some((other) => other.sequence > queuedEdit.sequence && isSameTarget(other, queuedEdit)),
    );
  }

  async function readStoredEdits(): Promise<void> {
    const storedEdits = await editStorage.readAll();
    const loadedEdits = storedEdits
      .filter((storedEdit) => !edits.some(({ edit }) => edit.editId === storedEdit.edit.editId))
      .map((storedEdit): QueuedEdit => ({ ...storedEdit, storageState: 'stored' }));
    setEdits([...loadedEdits, ...edits].sort((first, second) => first.sequence - second.sequence));
  }

  return {
    load: () =>
      (loadPromise ??= readStoredEdits().catch((error) => {
        loadPromise = undefined;
        reportError(error);
      })),

    getEdits: () => edits,

    add(newEdit) {
      // Typing replaces the unsent edit of the same field under its id, instead of adding one per keystroke.
      const replacedEdit = edits.find(
        (other) =>
          unsentIds.has(other.edit.editId) && other.photoFile === null && isSameTarget(other, newEdit),
      );
      const edit = { ...newEdit.edit, editId: (replacedEdit ?? newEdit).edit.editId };
      const sequence = Math.max(Date.now(), (edits[edits.length - 1]?.sequence ?? 0) + 1);
      unsentIds.add(edit.editId);
      setEdits([
        ...edits.filter((other) => other !== replacedEdit),
        { ...newEdit, edit, sequence, outcome: { status: 'pending' }, storageState: 'writing' },
      ]);
      scheduleWrite(edit.editId);
      edits
        .filter(({ storageState }) => storageState === 'failed')
        .forEach((other) => scheduleWrite(other.edit.editId));
      removeObsoleteRefusals();
    },

    markSent: (editIds) => editIds.forEach((editId) => unsentIds.delete(editId)),

    setOutcomes(outcomesByEditId) {
      setEdits(
        edits.map((queuedEdit) => {
          const outcome = outcomesByEditId.get(queuedEdit.edit.editId);
          return outcome === undefined ? queuedEdit : { ...queuedEdit, outcome };
        }),
      );
      outcomesByEditId.forEach((_outcome, editId) => scheduleWrite(editId));
      removeObsoleteRefusals();
    },

    remove,
  };
}
