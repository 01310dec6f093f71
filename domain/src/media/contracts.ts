import { number, object, string } from 'yup';

import { type CallableContract } from '../common/callable';
import { createRequiredTextSchema, idSchema, optionalIdSchema } from '../common/validation';
import { type AttachmentSummary } from './attachment';

const UPLOAD_KINDS = ['photo', 'pdf', 'manual'] as const;

export type UploadKind = (typeof UPLOAD_KINDS)[number];

/** File systems limit a name to 255 units, so every picked file's name passes. */
export const attachmentNameSchema = createRequiredTextSchema(255);

export interface StartUploadRequest {
  attachmentId: string;
  kind: UploadKind;
  name: string;
  sizeBytes: number;
  /** Required for a manual, and `null` for every other kind. */
  vehicleId: string | null;
}

/** Reserves the storage. A repeat returns what an interrupted upload still lacks. */
export const startUploadContract: CallableContract<StartUploadRequest, { missingChunkIndices: number[] }> = {
  name: 'startUpload',
  requestSchema: object({
    attachmentId: idSchema,
    kind: string().oneOf(UPLOAD_KINDS).required(),
    name: attachmentNameSchema,
    sizeBytes: number().integer().min(0).required(),
    vehicleId: optionalIdSchema.test(
      'only-for-manual',
      (vehicleId, { parent }) => (vehicleId !== null) === (parent.kind === 'manual'),
    ),
  }),
};

/** Checks the content, indexes a PDF and creates the attachment. */
export const completeUploadContract: CallableContract<{ attachmentId: string }, AttachmentSummary> = {
  name: 'completeUpload',
  timeoutSeconds: 300,
  requestSchema: object({ attachmentId: idSchema }),
};

export const renameManualContract: CallableContract<{ attachmentId: string; name: string }> = {
  name: 'renameManual',
  requestSchema: object({ attachmentId: idSchema, name: attachmentNameSchema }),
};

export const deleteManualContract: CallableContract<{ attachmentId: string }> = {
  name: 'deleteManual',
  timeoutSeconds: 120,
  requestSchema: object({ attachmentId: idSchema }),
};
