import { correctReadingContract, readingLogCollection, serviceRecordCollection } from '@rigwright/domain';

import { defineCallable } from '../common/defineCallable';
import { findCompanyDocument, getCollection } from '../common/documents';
import { computeReadingCorrection } from './readingCorrection';
import { requireMeter, writeReadingLogEntry } from './readingRules';
import { readVehicleState, writeVehicleState } from './vehicleState';

export const correctReading = defineCallable(correctReadingContract, { access: 'pro' }, (request, context) =>
  context.firestore.runTransaction(async (transaction) => {
    const { entryId, vehicleId, reason, previousReading, reading } = request;
    const [state, storedEntry] = await Promise.all([
      readVehicleState(context, transaction, vehicleId),
      findCompanyDocument(context, readingLogCollection, entryId, transaction),
    ]);
    if (storedEntry !== null) return;
    const { vehicle, plans } = state;
    requireMeter(vehicle);
    const correction = await computeReadingCorrection(context, transaction, { request, vehicle, plans });

    for (const record of correction.correctedRecords) {
      transaction.set(getCollection(context.firestore, serviceRecordCollection).doc(record.id), record);
    }
    const recordIds = correction.correctedRecords.map(({ id }) => id);
    writeReadingLogEntry(context, transaction, vehicle, {
      id: entryId,
      reason,
      previousReading,
      reading,
      recordIds,
    });
    writeVehicleState(context, transaction, state, correction);
  }),
);
