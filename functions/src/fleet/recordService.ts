import {
  advanceServicePlan,
  AppError,
  getIntervalStartReading,
  serviceRecordCollection,
  type ServicePlan,
  type ServiceRecord,
  type Vehicle,
} from '@rigwright/domain';
import { type Transaction } from 'firebase-admin/firestore';

import { getCollection } from '../common/documents';
import { type MemberContext } from '../common/memberContext';
import { requireMeter, validateNewReading, writeReadingLogEntry } from './readingRules';
import { writeVehicleState, type VehicleState } from './vehicleState';

export interface Service extends Pick<
  ServiceRecord,
  'id' | 'jobId' | 'planId' | 'date' | 'reading' | 'summary'
> {
  /** `false` for a past service whose reading the meter has since passed. */
  isLatestReading: boolean;
  isJumpConfirmed: boolean;
}

export interface RecordedService {
  record: ServiceRecord;
  vehicle: Vehicle;
  /** The advanced plan; `null` if there is none, it was deleted, or it already has a later service. */
  plan: ServicePlan | null;
}

function precedesLastService({ date, reading }: ServiceRecord, plan: ServicePlan): boolean {
  if (plan.lastServiceDate !== null) return date < plan.lastServiceDate;
  return reading !== null && reading < (getIntervalStartReading(plan) ?? 0);
}

function advancePlanFromRecord(plans: ServicePlan[], record: ServiceRecord): ServicePlan | null {
  const plan = plans.find(({ id }) => id === record.planId);
  if (plan === undefined) return null;
  if (record.jobId === null && precedesLastService(record, plan)) return null;
  if (plan.intervalReading !== null && record.reading === null) {
    throw new AppError('reading-required', `plan ${plan.id} has intervalReading, but reading is null`);
  }
  return { ...advanceServicePlan(plan, record.date, record.reading), lastRecordId: record.id };
}

/**
 * Writes the record, the vehicle's reading with its log entry, and the advanced plan. It reads nothing.
 * Throws `reading-required`, `reading-too-low` or `reading-implausible`. A vehicle without a meter
 * ignores `reading`.
 */
export function recordService(
  context: MemberContext,
  transaction: Transaction,
  state: VehicleState,
  { isLatestReading, isJumpConfirmed, ...fields }: Service,
): RecordedService {
  const now = context.getTime();
  let { vehicle } = state;
  const reading = vehicle.readingUnit === null ? null : fields.reading;
  const record: ServiceRecord = {
    ...fields,
    companyId: context.companyId,
    vehicleId: vehicle.id,
    reading,
    readingUnit: reading === null ? null : vehicle.readingUnit,
    createdBy: context.member.id,
    createdAt: now,
  };

  if (isLatestReading && vehicle.readingUnit !== null) {
    if (reading === null)
      throw new AppError('reading-required', `vehicle ${vehicle.id} has a meter, but reading is null`);
    requireMeter(vehicle);
    validateNewReading(vehicle, { reading, isJumpConfirmed }, now);
    writeReadingLogEntry(context, transaction, vehicle, {
      reason: 'service',
      previousReading: vehicle.lastReading,
      reading,
      recordIds: [record.id],
    });
    vehicle = { ...vehicle, lastReading: reading, lastReadingAt: now };
  }

  const advancedPlan = advancePlanFromRecord(state.plans, record);
  const plans = state.plans.map((plan) => (plan.id === advancedPlan?.id ? advancedPlan : plan));
  transaction.create(getCollection(context.firestore, serviceRecordCollection).doc(record.id), record);
  writeVehicleState(context, transaction, state, { vehicle, plans });
  return { record, vehicle, plan: advancedPlan };
}
