import { array, object } from 'yup';

import { type CallableContract } from '../common/callable';
import { type Language } from '../common/language';
import { flagSchema, idSchema, languageSchema, optionalIdSchema } from '../common/validation';
import { readingSchema } from '../fleet/schemas';
import { type EditRefusal } from './applyJobEdits';
import { jobEditSchema, type JobEdit } from './jobEdit';
import { signatureSchema } from './signature';

export const MAX_EDITS_PER_REQUEST = 50;

const REPORT_TIMEOUT_SECONDS = 120;

export interface StartJobRequest {
  jobId: string;
  vehicleId: string;
  /** `null` uses the ready checklist for the vehicle's category. */
  planId: string | null;
  /** The language of the ready checklist. */
  language: Language;
}

/** If the vehicle already has an open job for `planId`, the response is that job's id. */
export const startJobContract: CallableContract<StartJobRequest, { jobId: string }> = {
  name: 'startJob',
  requestSchema: object({
    jobId: idSchema,
    vehicleId: idSchema,
    planId: optionalIdSchema,
    language: languageSchema,
  }),
};

export interface SaveJobItemsRequest {
  jobId: string;
  edits: JobEdit[];
}

export interface SaveJobItemsResponse {
  /** A revision of the job that contains every edit that is not in `refusals`. */
  revision: number;
  refusals: EditRefusal[];
}

export const saveJobItemsContract: CallableContract<SaveJobItemsRequest, SaveJobItemsResponse> = {
  name: 'saveJobItems',
  requestSchema: object({
    jobId: idSchema,
    edits: array(jobEditSchema)
      .required()
      .min(1)
      .max(MAX_EDITS_PER_REQUEST)
      .test('unique-ids', (edits) => new Set(edits?.map((edit) => edit?.editId)).size === edits?.length),
  }),
};

export const discardJobContract: CallableContract<{ jobId: string }> = {
  name: 'discardJob',
  timeoutSeconds: 120,
  requestSchema: object({ jobId: idSchema }),
};

export interface FinishJobRequest {
  jobId: string;
  /** `null` for a vehicle without a meter. */
  reading: number | null;
  isJumpConfirmed: boolean;
  reportLanguage: Language;
  signature: string | null;
}

export interface FinishJobResponse {
  /** `true` if an earlier request finished the job with another reading or as another member. */
  isSuperseded: boolean;
}

export const finishJobContract: CallableContract<FinishJobRequest, FinishJobResponse> = {
  name: 'finishJob',
  timeoutSeconds: REPORT_TIMEOUT_SECONDS,
  requestSchema: object({
    jobId: idSchema,
    reading: readingSchema.nullable().default(null),
    isJumpConfirmed: flagSchema,
    reportLanguage: languageSchema,
    signature: signatureSchema,
  }),
};

/** Generates the report of a finished job unless it has a current one. */
export const generateReportContract: CallableContract<{ jobId: string }> = {
  name: 'generateReport',
  timeoutSeconds: REPORT_TIMEOUT_SECONDS,
  requestSchema: object({ jobId: idSchema }),
};
