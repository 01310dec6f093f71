import {
  correctReadingContract,
  readingLogCollection,
  serviceRecordCollection,
  type CorrectReadingRequest,
} from '@rigwright/domain';
import { type Transaction } from 'firebase-admin/firestore';

import { defineCallable } from '../common/defineCallable';
import { findCompanyDocument, getCollection } from '../common/documents';
import { type MemberContext } from '../common/memberContext';
import { correctFinishedJobs, regenerateReports } from '../serviceJob/correctFinishedJobs';
import { REPORT_RUNTIME_OPTIONS } from '../serviceJob/storeReport';
import { computeReadingCorrection } from './readingCorrection';
import { requireMeter, writeReadingLogEntry } from './readingRules';
import { readVehicleState, writeVehicleState } from './vehicleState';

/** Returns the ids of the jobs whose reports are now out of date. */
async function applyCorrection(
  context: MemberContext,
  transaction: Transaction,
  request: CorrectReadingRequest,
): Promise<string[]> {
  const { entryId, vehicleId, reason, previousReading, reading } = request;
  const [state, storedEntry] = await Promise.all([
    readVehicleState(context, transaction, vehicleId),
    findCompanyDocument(context, readingLogCollection, entryId, transaction),
  ]);
  if (storedEntry !== null) return [];
  const { vehicle, plans, today } = state;
  requireMeter(vehicle);
  const correction = await computeReadingCorrection(context, transaction, { request, vehicle, plans });
  const { correctedRecords } = correction;

  for (const record of correctedRecords) {
    transaction.set(getCollection(context.firestore, serviceRecordCollection).doc(record.id), record);
  }
  const recordIds = correctedRecords.map(({ id }) => id);
  writeReadingLogEntry(context, transaction, vehicle, {
    id: entryId,
    reason,
    previousReading,
    reading,
    recordIds,
  });
  writeVehicleState(context, transaction, state, correction);
  return correctFinishedJobs(context, transaction, correctedRecords, today);
}

export const correctReading = defineCallable(
  correctReadingContract,
  { access: 'pro', ...REPORT_RUNTIME_OPTIONS },
  async (request, context) => {
    const jobIds = await context.firestore.runTransaction((transaction) =>
      applyCorrection(context, transaction, request),
    );
    await regenerateReports(context, jobIds);
  },
);
