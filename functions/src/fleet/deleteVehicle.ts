import {
  AppError,
  defectCollection,
  deleteVehicleContract,
  readingLogCollection,
  recallCollection,
  OPEN_JOB_STATES,
  serviceJobCollection,
  servicePlanCollection,
  serviceRecordCollection,
  vehicleCollection,
  type Collection,
  type CompanyDocument,
} from '@rigwright/domain';

import { defineCallable } from '../common/defineCallable';
import { deleteDocuments, findCompanyDocument, getCollection } from '../common/documents';
import { deleteAttachments } from '../media/deleteAttachments';
import { editReceiptCollection } from '../serviceJob/editReceipts';
import { queryVehicleDocuments } from './vehicleState';

type VehicleDocumentCollection = Collection<CompanyDocument & { vehicleId: string }>;

/** Chats and outcomes are not listed: they outlive the vehicle. */
const DEPENDENT_COLLECTIONS: VehicleDocumentCollection[] = [
  servicePlanCollection,
  serviceRecordCollection,
  serviceJobCollection,
  readingLogCollection,
  recallCollection,
  defectCollection,
  editReceiptCollection,
];

/** The vehicle goes first, so that nothing new can refer to it. A repeated request deletes what is left. */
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
      transaction.delete(getCollection(context.firestore, vehicleCollection).doc(vehicleId));
    });

    await Promise.all([
      deleteAttachments(context, { vehicleId }),
      ...DEPENDENT_COLLECTIONS.map((collection) =>
        deleteDocuments(queryVehicleDocuments(context, collection, vehicleId)),
      ),
    ]);
  },
);
