import {
  AppError,
  getIntervalStartReading,
  isOnCurrentMeter,
  offsetDueReading,
  serviceRecordCollection,
  type CorrectReadingRequest,
  type ServicePlan,
  type ServiceRecord,
  type Vehicle,
} from '@rigwright/domain';
import { type Transaction } from 'firebase-admin/firestore';

import { getCompanyDocument, queryVehicleDocuments, readDocuments } from '../common/documents';
import { type MemberContext } from '../common/memberContext';
import { validateNewReading, type MeteredVehicle } from './readingRules';

/** The documents as they are after a correction. */
export interface ReadingCorrection {
  vehicle: Vehicle;
  plans: ServicePlan[];
  correctedRecords: ServiceRecord[];
}

interface CorrectionInput {
  request: CorrectReadingRequest;
  vehicle: MeteredVehicle;
  plans: ServicePlan[];
}

const MAX_CORRECTED_RECORD_COUNT = 50;

function requireUnchangedReading(
  storedReading: number | null,
  { previousReading }: CorrectReadingRequest,
): void {
  if (storedReading !== previousReading) {
    throw new AppError(
      'reading-changed',
      `previousReading ${previousReading} is not the stored ${storedReading}`,
    );
  }
}

/** Moves every due reading by the difference between the meters, so that the remaining distance is kept. */
function replaceMeter({ request, vehicle, plans }: CorrectionInput, now: number): ReadingCorrection {
  const { reading, previousReading } = request;
  return {
    vehicle: { ...vehicle, lastReading: reading, lastReadingAt: now, meterReplacedAt: now },
    plans: plans.map((plan) => offsetDueReading(plan, reading - previousReading)),
    correctedRecords: [],
  };
}

/** Corrects `lastReading`, and the records and plans that took their reading from it. */
async function correctLastReading(
  context: MemberContext,
  transaction: Transaction,
  { request, vehicle, plans }: CorrectionInput,
): Promise<ReadingCorrection> {
  const { reading, previousReading } = request;
  if (reading > previousReading) validateNewReading(vehicle, request, context.getTime());
  const { timeZone } = await context.getCompany();
  const recordsAtReading = await readDocuments(
    queryVehicleDocuments(context, serviceRecordCollection, vehicle.id)
      .where('reading', '==', previousReading)
      .limit(MAX_CORRECTED_RECORD_COUNT),
    transaction,
  );

  // A meter never goes down, so a value above the true reading is wrong wherever it stands.
  // A value below it was true at an earlier time, so only its latest use is wrong.
  function isMistyped({ createdAt }: { createdAt: number }): boolean {
    return reading < previousReading || createdAt >= vehicle.lastReadingAt;
  }
  const records = recordsAtReading.filter(
    (record) => isMistyped(record) && isOnCurrentMeter(record, vehicle, timeZone),
  );
  function countsFromMistypedReading(plan: ServicePlan): boolean {
    // A meter replacement has offset every plan that existed by the mistyped reading.
    if (vehicle.meterReplacedAt === vehicle.lastReadingAt && plan.createdAt < vehicle.lastReadingAt)
      return true;
    if (getIntervalStartReading(plan) !== previousReading) return false;
    return isMistyped(plan) || records.some(({ id }) => id === plan.lastRecordId);
  }

  return {
    vehicle: { ...vehicle, lastReading: reading },
    plans: plans.map((plan) =>
      countsFromMistypedReading(plan) ? offsetDueReading(plan, reading - previousReading) : plan,
    ),
    correctedRecords: records.map((record) => ({ ...record, reading })),
  };
}

/** Corrects one record and the plan that it advanced. */
async function correctRecordReading(
  context: MemberContext,
  transaction: Transaction,
  input: CorrectionInput,
  recordId: string,
): Promise<ReadingCorrection> {
  const { request, vehicle, plans } = input;
  const { reading, previousReading } = request;
  const record = await getCompanyDocument(context, serviceRecordCollection, recordId, transaction);
  if (record.vehicleId !== vehicle.id) {
    throw new AppError('not-found', `serviceRecord ${recordId} is not a record of vehicle ${vehicle.id}`);
  }
  requireUnchangedReading(record.reading, request);

  const isComparable = isOnCurrentMeter(record, vehicle, (await context.getCompany()).timeZone);
  const isLastReading = previousReading === vehicle.lastReading && record.createdAt >= vehicle.lastReadingAt;
  if (isComparable && isLastReading) return correctLastReading(context, transaction, input);

  const raisesLastReading = isComparable && reading > vehicle.lastReading;
  if (raisesLastReading) validateNewReading(vehicle, request, context.getTime());
  return {
    vehicle: raisesLastReading ? { ...vehicle, lastReading: reading } : vehicle,
    plans: plans.map((plan) =>
      plan.lastRecordId === recordId ? offsetDueReading(plan, reading - previousReading) : plan,
    ),
    correctedRecords: [{ ...record, reading }],
  };
}

/** Reads what `input.request` affects and returns it corrected. It writes nothing. */
export async function computeReadingCorrection(
  context: MemberContext,
  transaction: Transaction,
  input: CorrectionInput,
): Promise<ReadingCorrection> {
  const { request, vehicle } = input;
  if (request.recordId !== null) return correctRecordReading(context, transaction, input, request.recordId);
  requireUnchangedReading(vehicle.lastReading, request);
  return request.reason === 'typo'
    ? correctLastReading(context, transaction, input)
    : replaceMeter(input, context.getTime());
}
