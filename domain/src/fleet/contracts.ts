import { boolean, object, string } from 'yup';

import { type CallableContract } from '../common/callable';
import { type IsoDate } from '../common/date';
import { flagSchema, idSchema, optionalIdSchema } from '../common/validation';
import { checklistTemplateSchema, type ChecklistTemplateItem } from './checklist';
import { CORRECTION_REASONS, type CorrectionReason } from './reading';
import { type Recall } from './recall';
import {
  isoDateSchema,
  readingSchema,
  recallDetailsSchema,
  reminderEmailSchema,
  servicePlanNameSchema,
  serviceScheduleSchema,
  serviceSummarySchema,
  vehicleDetailsSchema,
} from './schemas';
import { type ServiceSchedule } from './servicePlan';
import { VEHICLE_STATUSES, type VehicleDetails, type VehicleStatus } from './vehicle';

export interface SaveVehicleRequest extends VehicleDetails {
  vehicleId: string;
  /** `false` for an edit, which never recreates a deleted vehicle and keeps the reading of an unchanged meter. */
  isNew: boolean;
  /** Accepts a VIN or plate that another vehicle has. */
  isDuplicateConfirmed: boolean;
}

export const saveVehicleContract: CallableContract<SaveVehicleRequest> = {
  name: 'saveVehicle',
  timeoutSeconds: 60,
  requestSchema: vehicleDetailsSchema.shape({
    vehicleId: idSchema,
    isNew: boolean().required(),
    isDuplicateConfirmed: flagSchema,
  }),
};

export const setVehicleStatusContract: CallableContract<{ vehicleId: string; status: VehicleStatus }> = {
  name: 'setVehicleStatus',
  requestSchema: object({ vehicleId: idSchema, status: string().oneOf(VEHICLE_STATUSES).required() }),
};

export const deleteVehicleContract: CallableContract<{ vehicleId: string }> = {
  name: 'deleteVehicle',
  timeoutSeconds: 300,
  requestSchema: object({ vehicleId: idSchema }),
};

export interface UpdateReadingRequest {
  /** The id of the log entry that this request creates. */
  entryId: string;
  vehicleId: string;
  reading: number;
  isJumpConfirmed: boolean;
}

export const updateReadingContract: CallableContract<UpdateReadingRequest> = {
  name: 'updateReading',
  requestSchema: object({
    entryId: idSchema,
    vehicleId: idSchema,
    reading: readingSchema.required(),
    isJumpConfirmed: flagSchema,
  }),
};

export interface CorrectReadingRequest extends UpdateReadingRequest {
  reason: CorrectionReason;
  /** The record whose reading has a typing error, or `null` for the vehicle's `lastReading`. */
  recordId: string | null;
  /** The value that the user saw. The request fails with `reading-changed` if it is out of date. */
  previousReading: number;
}

export const correctReadingContract: CallableContract<CorrectReadingRequest> = {
  name: 'correctReading',
  timeoutSeconds: 120,
  requestSchema: object({
    entryId: idSchema,
    vehicleId: idSchema,
    reason: string().oneOf(CORRECTION_REASONS).required(),
    recordId: optionalIdSchema.test(
      'typo-only',
      (recordId, { parent }) => recordId === null || parent.reason === 'typo',
    ),
    previousReading: readingSchema.required(),
    reading: readingSchema.required(),
    isJumpConfirmed: flagSchema,
  }),
};

export interface SaveServicePlanRequest {
  planId: string;
  vehicleId: string;
  isNew: boolean;
  name: string;
  reminderEmail: string | null;
  checklistTemplate: ChecklistTemplateItem[];
  /** `null` keeps the stored schedule, so that an edit does not undo a service that finished meanwhile. */
  schedule: ServiceSchedule | null;
  /** The service from which a new plan's first due values were computed. */
  lastServiceDate: IsoDate | null;
}

export const saveServicePlanContract: CallableContract<SaveServicePlanRequest> = {
  name: 'saveServicePlan',
  requestSchema: object({
    planId: idSchema,
    vehicleId: idSchema,
    isNew: boolean().required(),
    name: servicePlanNameSchema,
    reminderEmail: reminderEmailSchema,
    checklistTemplate: checklistTemplateSchema,
    schedule: serviceScheduleSchema.nullable().default(null),
    lastServiceDate: isoDateSchema.nullable().default(null),
  }),
};

export const deleteServicePlanContract: CallableContract<{ planId: string }> = {
  name: 'deleteServicePlan',
  requestSchema: object({ planId: idSchema }),
};

export interface AddServiceRecordRequest {
  recordId: string;
  vehicleId: string;
  /** The plan that the service fulfilled. It advances unless it has a later service. */
  planId: string | null;
  date: IsoDate;
  reading: number | null;
  summary: string;
  isJumpConfirmed: boolean;
}

export const addServiceRecordContract: CallableContract<AddServiceRecordRequest> = {
  name: 'addServiceRecord',
  requestSchema: object({
    recordId: idSchema,
    vehicleId: idSchema,
    planId: optionalIdSchema,
    date: isoDateSchema.required(),
    reading: readingSchema.nullable().default(null),
    summary: serviceSummarySchema,
    isJumpConfirmed: flagSchema,
  }),
};

export const deleteServiceRecordContract: CallableContract<{ recordId: string }> = {
  name: 'deleteServiceRecord',
  requestSchema: object({ recordId: idSchema }),
};

export interface SaveRecallRequest extends Pick<Recall, 'vehicleId' | 'title' | 'reference' | 'description'> {
  recallId: string;
}

export const saveRecallContract: CallableContract<SaveRecallRequest> = {
  name: 'saveRecall',
  requestSchema: recallDetailsSchema.shape({ recallId: idSchema, vehicleId: idSchema }),
};

export const closeRecallContract: CallableContract<{ recallId: string }> = {
  name: 'closeRecall',
  requestSchema: object({ recallId: idSchema }),
};

export const closeDefectContract: CallableContract<{ defectId: string }> = {
  name: 'closeDefect',
  requestSchema: object({ defectId: idSchema }),
};
