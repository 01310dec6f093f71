import {
  attachmentCollection,
  defectCollection,
  recallCollection,
  serviceRecordCollection,
  vehicleCollection,
  type Attachment,
  type Defect,
  type Recall,
  type ServiceRecord,
  type Vehicle,
} from '@rigwright/domain';

import {
  type CompanyScope,
  findCompanyDocument,
  queryVehicleDocuments,
  readDocuments,
} from '../common/documents';

/** What an answer knows about a linked vehicle. Each list is newest first. */
export interface VehicleContext {
  vehicle: Vehicle;
  serviceRecords: ServiceRecord[];
  openRecalls: Recall[];
  openDefects: Defect[];
  manuals: Attachment[];
}

const MAX_RECORD_COUNT = 10;
const MAX_FINDING_COUNT = 20;
const MAX_MANUAL_COUNT = 20;

/** Returns `null` for a deleted vehicle. Throws `not-found` for a vehicle of another company. */
export async function loadVehicleContext(
  scope: CompanyScope,
  vehicleId: string,
): Promise<VehicleContext | null> {
  const [vehicle, serviceRecords, openRecalls, openDefects, manuals] = await Promise.all([
    findCompanyDocument(scope, vehicleCollection, vehicleId),
    readDocuments(
      queryVehicleDocuments(scope, serviceRecordCollection, vehicleId)
        .orderBy('date', 'desc')
        .orderBy('createdAt', 'desc')
        .limit(MAX_RECORD_COUNT),
    ),
    readDocuments(
      queryVehicleDocuments(scope, recallCollection, vehicleId)
        .where('state', '==', 'open')
        .orderBy('createdAt', 'desc')
        .limit(MAX_FINDING_COUNT),
    ),
    readDocuments(
      queryVehicleDocuments(scope, defectCollection, vehicleId)
        .where('state', '==', 'open')
        .orderBy('createdAt', 'desc')
        .limit(MAX_FINDING_COUNT),
    ),
    readDocuments(
      queryVehicleDocuments(scope, attachmentCollection, vehicleId)
        .where('kind', '==', 'manual')
        .orderBy('createdAt', 'desc')
        .limit(MAX_MANUAL_COUNT),
    ),
  ]);
  return vehicle && { vehicle, serviceRecords, openRecalls, openDefects, manuals };
}
