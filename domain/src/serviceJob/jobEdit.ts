import { mixed, object, string, type Schema } from 'yup';

import { idSchema } from '../common/validation';
import { MAX_NUMBER } from '../number/splitNumberText';
import { MAX_JOB_NOTE_LENGTH, type FieldChange } from './jobItem';

/** `value` is an attachment id. */
export type PhotoChange = { type: 'addPhoto' | 'removePhoto'; value: string };

/** Sets the job's vehicle off road because of the item's defect. */
type OffRoadChange = { type: 'offRoad'; value: true };

export type JobChange = FieldChange | PhotoChange | OffRoadChange;

/** One change to one item. The server applies each `editId` once. */
export type JobEdit = JobChange & { editId: string; itemId: string };

const isBoolean = (value: unknown): boolean => typeof value === 'boolean';
const isId = (value: unknown): boolean => idSchema.isValidSync(value, { strict: true });

const VALUE_VALIDATORS: Record<JobChange['type'], (value: unknown) => boolean> = {
  ticked: isBoolean,
  isFlagged: isBoolean,
  value: (value) => value === null || (typeof value === 'number' && Math.abs(value) <= MAX_NUMBER),
  note: (value) => value === null || (typeof value === 'string' && value.length <= MAX_JOB_NOTE_LENGTH),
  addPhoto: isId,
  removePhoto: isId,
  offRoad: (value) => value === true,
};

// Yup cannot infer a discriminated union; the `value-type` test checks what the cast asserts.
export const jobEditSchema = object({
  editId: idSchema,
  itemId: idSchema,
  type: string().oneOf(Object.keys(VALUE_VALIDATORS)).required(),
  value: mixed()
    .nullable()
    .test('value-type', (value, { parent }) =>
      Object.entries(VALUE_VALIDATORS).some(([type, isValid]) => type === parent.type && isValid(value)),
    ),
}).required() as Schema as Schema<JobEdit>;

export function isPhotoChange<Change extends JobChange>(change: Change): change is Change & PhotoChange {
  return change.type === 'addPhoto' || change.type === 'removePhoto';
}

export function isFieldChange<Change extends JobChange>(change: Change): change is Change & FieldChange {
  return !isPhotoChange(change) && change.type !== 'offRoad';
}

/** Returns whether both edits set the same thing, so that the later one makes the earlier one obsolete. */
export function haveSameTarget(first: JobEdit, second: JobEdit): boolean {
  if (first.itemId !== second.itemId) return false;
  if (isPhotoChange(first) && isPhotoChange(second)) return first.value === second.value;
  return first.type === second.type;
}
