import {
  getIsoDate,
  scheduleReminder,
  servicePlanCollection,
  vehicleCollection,
  type IsoDate,
  type ServicePlan,
  type Vehicle,
} from '@rigwright/domain';
import { type Transaction } from 'firebase-admin/firestore';
import { isDeepStrictEqual } from 'node:util';

import {
  type CompanyScope,
  getCollection,
  getCompanyDocument,
  queryVehicleDocuments,
  readDocuments,
} from '../common/documents';
import { type MemberContext } from '../common/memberContext';

/** A vehicle and its plans change together, because a plan's reminder depends on the vehicle. */
export interface VehicleState {
  vehicle: Vehicle;
  plans: ServicePlan[];
  /** The date in the company's time zone. */
  today: IsoDate;
}

/** Throws `not-found` unless `vehicleId` is a vehicle of the company. */
export async function readVehicleState(
  context: MemberContext,
  transaction: Transaction,
  vehicleId: string,
): Promise<VehicleState> {
  const [vehicle, plans, { timeZone }] = await Promise.all([
    getCompanyDocument(context, vehicleCollection, vehicleId, transaction),
    readDocuments(queryVehicleDocuments(context, servicePlanCollection, vehicleId), transaction),
    context.getCompany(),
  ]);
  return { vehicle, plans, today: getIsoDate(context.getTime(), timeZone) };
}

/** Writes the documents that differ from `state`, with the reminder of every plan rescheduled. */
export function writeVehicleState(
  { firestore }: CompanyScope,
  transaction: Transaction,
  state: VehicleState,
  { vehicle = state.vehicle, plans = state.plans }: Partial<Pick<VehicleState, 'vehicle' | 'plans'>>,
): void {
  if (!isDeepStrictEqual(vehicle, state.vehicle)) {
    transaction.set(getCollection(firestore, vehicleCollection).doc(vehicle.id), vehicle);
  }
  for (const plan of plans) {
    const scheduledPlan = scheduleReminder(plan, vehicle, state.today);
    const storedPlan = state.plans.find(({ id }) => id === plan.id);
    if (!isDeepStrictEqual(scheduledPlan, storedPlan)) {
      transaction.set(getCollection(firestore, servicePlanCollection).doc(plan.id), scheduledPlan);
    }
  }
}
