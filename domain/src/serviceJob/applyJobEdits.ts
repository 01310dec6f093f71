import { type ErrorCode } from '../errors/errorCodes';
import { type AttachmentSummary } from '../media/attachment';
import { isFieldChange, type JobEdit } from './jobEdit';
import {
  countJobPhotos,
  MAX_ITEM_PHOTO_COUNT,
  MAX_JOB_PHOTO_COUNT,
  type FieldChange,
  type JobItem,
  type ReplacedValue,
} from './jobItem';
import { type ServiceJob } from './serviceJob';

/** Leaves room in Firestore's 1 MiB for the job's other fields and for the signature. */
const MAX_ITEMS_BYTES = 950_000;
const SHORTENED_NOTE_LENGTH = 200;

function normalizeChange(change: FieldChange): FieldChange {
  return change.type === 'note' && change.value?.trim() === '' ? { type: 'note', value: null } : change;
}

function getReplacedValues(item: JobItem, { type, value }: FieldChange, memberId: string): ReplacedValue[] {
  const authorId = item.editedBy[type];
  if (authorId === undefined || authorId === memberId) {
    return item.replacedValues.filter((replaced) => replaced.type !== type || replaced.value !== value);
  }
  const replacedValue = { type, value: item[type], memberId: authorId } as ReplacedValue;
  return [...item.replacedValues.filter((replaced) => replaced.type !== type), replacedValue];
}

function applyFieldChange(item: JobItem, change: FieldChange, memberId: string): JobItem {
  if (item[change.type] === change.value) return item;
  return {
    ...item,
    [change.type]: change.value,
    editedBy: { ...item.editedBy, [change.type]: memberId },
    replacedValues: getReplacedValues(item, change, memberId),
  };
}

function applyItemEdit(item: JobItem, edit: JobEdit, memberId: string, photos: AttachmentSummary[]): JobItem {
  if (isFieldChange(edit)) return applyFieldChange(item, normalizeChange(edit), memberId);
  if (edit.type === 'offRoad') return item;
  const otherPhotos = item.photos.filter(({ id }) => id !== edit.value);
  const addedPhotos = edit.type === 'addPhoto' ? photos.filter(({ id }) => id === edit.value) : [];
  return { ...item, photos: [...otherPhotos, ...addedPhotos] };
}

/**
 * Returns `job` with the `edits` of `memberId` applied in order. `photos` resolves the ids of `addPhoto`
 * edits. Items that no edit changes keep their identity.
 */
export function applyJobEdits(
  job: ServiceJob,
  edits: JobEdit[],
  memberId: string,
  photos: AttachmentSummary[] = [],
): ServiceJob {
  const lastEdit = edits[edits.length - 1];
  if (lastEdit === undefined) return job;
  const itemsById = new Map(job.items.map((item) => [item.id, item]));
  for (const edit of edits) {
    const item = itemsById.get(edit.itemId);
    if (item !== undefined) itemsById.set(item.id, applyItemEdit(item, edit, memberId, photos));
  }
  return {
    ...job,
    state: job.state === 'draft' ? 'in_progress' : job.state,
    items: [...itemsById.values()],
    lastItemId: lastEdit.itemId,
    mechanicIds: [...new Set([...job.mechanicIds, memberId])],
  };
}

function getRefusalCode(job: ServiceJob, edit: JobEdit, acceptedEdits: JobEdit[]): ErrorCode | null {
  if (job.state === 'finished') return 'job-finished';
  const item = job.items.find(({ id }) => id === edit.itemId);
  if (item === undefined) return 'not-found';
  if (edit.type === 'ticked' && item.type !== 'tick') return 'invalid-request';
  if (edit.type === 'value' && item.type !== 'measure') return 'invalid-request';
  if (edit.type !== 'addPhoto') return null;

  const additions = acceptedEdits.filter(({ type }) => type === 'addPhoto');
  const itemPhotoCount = item.photos.length + additions.filter(({ itemId }) => itemId === item.id).length;
  const jobPhotoCount = countJobPhotos(job.items) + additions.length;
  return itemPhotoCount < MAX_ITEM_PHOTO_COUNT && jobPhotoCount < MAX_JOB_PHOTO_COUNT
    ? null
    : 'job-photo-limit';
}

export interface EditRefusal {
  editId: string;
  errorCode: ErrorCode;
}

/** Separates the `edits` that `job` accepts from those that it refuses. */
export function partitionJobEdits(
  job: ServiceJob,
  edits: JobEdit[],
): { acceptedEdits: JobEdit[]; refusals: EditRefusal[] } {
  const acceptedEdits: JobEdit[] = [];
  const refusals: EditRefusal[] = [];
  for (const edit of edits) {
    const errorCode = getRefusalCode(job, edit, acceptedEdits);
    if (errorCode === null) acceptedEdits.push(edit);
    else refusals.push({ editId: edit.editId, errorCode });
  }
  return { acceptedEdits, refusals };
}

function shortenReplacedNote(replaced: ReplacedValue): ReplacedValue {
  if (replaced.type !== 'note' || replaced.value === null) return replaced;
  const characters = [...replaced.value];
  if (characters.length <= SHORTENED_NOTE_LENGTH) return replaced;
  return { ...replaced, value: `${characters.slice(0, SHORTENED_NOTE_LENGTH - 1).join('')}…` };
}

/**
 * Shortens the replaced notes if `items` would not fit in a document. That takes full-length notes of
 * three-byte characters on nearly all of 150 items. Current values are never shortened.
 */
export function limitJobItemsSize(items: JobItem[]): JobItem[] {
  if (new TextEncoder().encode(JSON.stringify(items)).length <= MAX_ITEMS_BYTES) return items;
  return items.map((item) => ({ ...item, replacedValues: item.replacedValues.map(shortenReplacedNote) }));
}
