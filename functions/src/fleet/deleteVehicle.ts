import {
  AppError,
  deleteVehicleContract,
  OPEN_JOB_STATES,
  serviceJobCollection,
  vehicleCollection,
} from '@rigwright/domain';

import { defineCallable } from '../common/defineCallable';
import { findCompanyDocument, queryVehicleDocuments } from '../common/documents';
import { completeDeletion, startDeletion } from '../deletion/pendingDeletion';

export const deleteVehicle = defineCallable(
  deleteVehicleContract,
  { access: 'pro' },
  async ({ vehicleId }, context) => {
    await context.firestore.runTransaction(async (transaction) => {
      const [vehicle, openJobs] = await Promise.all([
        findCompanyDocument(context, vehicleCollection, vehicleId, transaction),
        transaction.get(
          queryVehicleDocuments(context, serviceJobCollection, vehicleId)
            .where('state', 'in', OPEN_JOB_STATES)
            .select()
            .limit(1),
        ),
      ]);
      if (vehicle === null) return;
      if (!openJobs.empty) {
        throw new AppError(
          'vehicle-has-open-job',
          `vehicle ${vehicleId} has the open job ${openJobs.docs[0]?.id}`,
        );
      }
      startDeletion(context, transaction, 'vehicle', vehicleId);
    });

    await completeDeletion(context, 'vehicle', vehicleId);
  },
);
