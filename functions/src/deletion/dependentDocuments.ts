import {
  defectCollection,
  messageCollection,
  readingLogCollection,
  recallCollection,
  serviceJobCollection,
  servicePlanCollection,
  serviceRecordCollection,
  type Collection,
  type CompanyDocument,
} from '@rigwright/domain';

import { queryOutcomes } from '../chat/context/readOutcomes';
import {
  type CompanyScope,
  deleteDocuments,
  queryCompanyDocuments,
  queryVehicleDocuments,
} from '../common/documents';
import { deleteAttachments } from '../media/deleteAttachments';
import { editReceiptCollection } from '../serviceJob/editReceipts';

/** Chats and outcomes are not listed: they outlive the vehicle. */
const VEHICLE_COLLECTIONS: Collection<CompanyDocument & { vehicleId: string }>[] = [
  servicePlanCollection,
  serviceRecordCollection,
  serviceJobCollection,
  readingLogCollection,
  recallCollection,
  defectCollection,
  editReceiptCollection,
];

/** Keeps the chat's confirmed outcomes. */
async function deleteChatDocuments(scope: CompanyScope, chatId: string): Promise<void> {
  await Promise.all([
    deleteAttachments(scope, { chatId }),
    deleteDocuments(queryCompanyDocuments(scope, messageCollection).where('chatId', '==', chatId)),
    deleteDocuments(queryOutcomes(scope, false).where('chatId', '==', chatId)),
  ]);
}

async function deleteVehicleDocuments(scope: CompanyScope, vehicleId: string): Promise<void> {
  await Promise.all([
    deleteAttachments(scope, { vehicleId }),
    ...VEHICLE_COLLECTIONS.map((collection) =>
      deleteDocuments(queryVehicleDocuments(scope, collection, vehicleId)),
    ),
  ]);
}

async function deleteJobDocuments(scope: CompanyScope, jobId: string): Promise<void> {
  await Promise.all([
    deleteAttachments(scope, { jobId }),
    deleteDocuments(queryCompanyDocuments(scope, editReceiptCollection).where('jobId', '==', jobId)),
  ]);
}

/** By the name of a collection, deletes what belongs to one of its documents. Each is safe to repeat. */
export const DEPENDENT_DELETERS = {
  chat: deleteChatDocuments,
  vehicle: deleteVehicleDocuments,
  serviceJob: deleteJobDocuments,
};
