import {
  type Attachment,
  attachmentCollection,
  type Chat,
  chatCollection,
  type Collection,
  type CompanyDocument,
  type Outcome,
  outcomeCollection,
  readingLogCollection,
  type ReadingLogEntry,
  type ServicePlan,
  servicePlanCollection,
  type ServicePlanSummary,
  type ServiceRecord,
  serviceRecordCollection,
  type Vehicle,
  vehicleCollection,
  type VehicleFinding,
} from '@rigwright/domain';
import { limit, orderBy, where, type QueryConstraint } from 'firebase/firestore';

import { createItemQuery, createListQuery, type CompanyScope, type LiveQuery } from '../common/liveQuery';

const NEWEST_FIRST = orderBy('createdAt', 'desc');

export const RECORD_CONSTRAINTS = [orderBy('date', 'desc'), NEWEST_FIRST];
export const CONFIRMED_FIX_CONSTRAINTS = [where('worked', '==', true), NEWEST_FIRST];

export function createVehiclesQuery(scope: CompanyScope): LiveQuery<Vehicle[]> {
  return createListQuery(scope, vehicleCollection, { key: 'vehicles', isPinned: true });
}

/** Omits the checklists, because those of a whole fleet can exceed the size of a cache entry. */
export function createServicePlansQuery(scope: CompanyScope): LiveQuery<ServicePlanSummary[]> {
  const plansQuery = createListQuery(scope, servicePlanCollection, { key: 'servicePlans', isPinned: true });
  return {
    ...plansQuery,
    subscribe: (onData, onError) =>
      plansQuery.subscribe(
        (plans) => onData(plans.map(({ checklistTemplate, ...summary }) => summary)),
        onError,
      ),
  };
}

export function createServicePlanQuery(scope: CompanyScope, planId: string): LiveQuery<ServicePlan | null> {
  return createItemQuery(scope, servicePlanCollection, planId);
}

/** Creates the query for the first `itemLimit` items of one of a vehicle's lists. */
export type VehicleQueryFactory<Item> = (
  scope: CompanyScope,
  vehicleId: string,
  itemLimit: number,
) => LiveQuery<Item[]>;

function defineVehicleQuery<Item extends CompanyDocument>(
  name: string,
  collection: Collection<Item>,
  constraints: QueryConstraint[],
): VehicleQueryFactory<Item> {
  return (scope, vehicleId, itemLimit) =>
    createListQuery(scope, collection, {
      key: `vehicle/${vehicleId}/${name}`,
      constraints: [where('vehicleId', '==', vehicleId), ...constraints, limit(itemLimit)],
    });
}

export function defineFindingsQuery<Finding extends VehicleFinding>(
  collection: Collection<Finding>,
  state: Finding['state'],
): VehicleQueryFactory<Finding> {
  return defineVehicleQuery(`${collection.name}/${state}`, collection, [
    where('state', '==', state),
    NEWEST_FIRST,
  ]);
}

export const createRecordsQuery = defineVehicleQuery<ServiceRecord>(
  'records',
  serviceRecordCollection,
  RECORD_CONSTRAINTS,
);

export const createConfirmedFixesQuery = defineVehicleQuery<Outcome>(
  'fixes',
  outcomeCollection,
  CONFIRMED_FIX_CONSTRAINTS,
);

export const createReadingLogQuery = defineVehicleQuery<ReadingLogEntry>('readingLog', readingLogCollection, [
  NEWEST_FIRST,
]);

export const createVehicleChatsQuery = defineVehicleQuery<Chat>('chats', chatCollection, [
  orderBy('updatedAt', 'desc'),
]);

export const createManualsQuery = defineVehicleQuery<Attachment>('manuals', attachmentCollection, [
  where('kind', '==', 'manual'),
  NEWEST_FIRST,
]);
