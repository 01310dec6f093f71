import { readingLogCollection, updateReadingContract } from '@rigwright/domain';

import { defineCallable } from '../common/defineCallable';
import { findCompanyDocument } from '../common/documents';
import { requireMeter, validateNewReading, writeReadingLogEntry } from './readingRules';
import { readVehicleState, writeVehicleState } from './vehicleState';

export const updateReading = defineCallable(updateReadingContract, { access: 'pro' }, (request, context) =>
  context.firestore.runTransaction(async (transaction) => {
    const { entryId, vehicleId, reading } = request;
    const [state, storedEntry] = await Promise.all([
      readVehicleState(context, transaction, vehicleId),
      findCompanyDocument(context, readingLogCollection, entryId, transaction),
    ]);
    if (storedEntry !== null) return;
    const { vehicle } = state;
    const now = context.getTime();
    requireMeter(vehicle);
    validateNewReading(vehicle, request, now);

    writeReadingLogEntry(context, transaction, vehicle, {
      id: entryId,
      reason: 'update',
      previousReading: vehicle.lastReading,
      reading,
    });
    writeVehicleState(context, transaction, state, {
      vehicle: { ...vehicle, lastReading: reading, lastReadingAt: now },
    });
  }),
);
