import {
  AppError,
  findDuplicateVehicle,
  getVehicleName,
  MAX_VEHICLE_COUNT,
  saveVehicleContract,
  vehicleCollection,
  type Vehicle,
  type VehicleDetails,
} from '@rigwright/domain';
import { type Transaction } from 'firebase-admin/firestore';

import { defineCallable } from '../common/defineCallable';
import {
  findCompanyDocument,
  getCollection,
  queryCompanyDocuments,
  readDocuments,
} from '../common/documents';
import { type MemberContext } from '../common/memberContext';
import { requireMeter, writeReadingLogEntry } from './readingRules';
import { readVehicleState, writeVehicleState } from './vehicleState';

function rejectDuplicates(details: VehicleDetails, storedVehicle: Vehicle | null, vehicles: Vehicle[]): void {
  const otherVehicles = vehicles.filter(({ id }) => id !== storedVehicle?.id);
  for (const field of ['vin', 'plate'] as const) {
    const duplicate = findDuplicateVehicle(otherVehicles, field, details[field]);
    if (duplicate !== undefined && details[field] !== storedVehicle?.[field]) {
      throw new AppError(`duplicate-${field}`, `vehicle ${duplicate.id} has the same ${field}`, {
        vehicleName: getVehicleName(duplicate),
      });
    }
  }
}

function logInitialReading(context: MemberContext, transaction: Transaction, vehicle: Vehicle): void {
  if (vehicle.readingUnit === null) return;
  requireMeter(vehicle);
  writeReadingLogEntry(context, transaction, vehicle, {
    reason: 'initial',
    previousReading: null,
    reading: vehicle.lastReading,
  });
}

function createVehicle(
  context: MemberContext,
  transaction: Transaction,
  id: string,
  details: VehicleDetails,
): void {
  const now = context.getTime();
  const vehicle: Vehicle = {
    ...details,
    id,
    companyId: context.companyId,
    status: 'active',
    lastReadingAt: now,
    meterReplacedAt: null,
    createdAt: now,
  };
  transaction.create(getCollection(context.firestore, vehicleCollection).doc(id), vehicle);
  logInitialReading(context, transaction, vehicle);
}

async function editVehicle(
  context: MemberContext,
  transaction: Transaction,
  id: string,
  { lastReading, ...details }: VehicleDetails,
  isNew: boolean,
): Promise<void> {
  const state = await readVehicleState(context, transaction, id);
  const vehicle: Vehicle = { ...state.vehicle, ...details };
  const isUnitChanged = details.readingUnit !== state.vehicle.readingUnit;
  // After a lost response, the user can change the first reading before sending the same form again.
  const isFirstReadingChanged =
    isNew && vehicle.lastReadingAt === vehicle.createdAt && lastReading !== vehicle.lastReading;

  if (isUnitChanged) {
    const readingPlan = state.plans.find(({ intervalReading }) => intervalReading !== null);
    if (readingPlan !== undefined) {
      throw new AppError('meter-in-use', `plan ${readingPlan.id} has an intervalReading`, {
        planName: readingPlan.name,
      });
    }
    vehicle.meterReplacedAt =
      state.vehicle.readingUnit === null ? vehicle.meterReplacedAt : context.getTime();
  }
  if (isUnitChanged || isFirstReadingChanged) {
    vehicle.lastReading = lastReading;
    vehicle.lastReadingAt = context.getTime();
    logInitialReading(context, transaction, vehicle);
  }
  writeVehicleState(context, transaction, state, { vehicle });
}

export const saveVehicle = defineCallable(
  saveVehicleContract,
  { access: 'pro' },
  ({ vehicleId, isNew, isDuplicateConfirmed, ...details }, context) =>
    context.firestore.runTransaction(async (transaction) => {
      const [storedVehicle, vehicles] = await Promise.all([
        findCompanyDocument(context, vehicleCollection, vehicleId, transaction),
        readDocuments(queryCompanyDocuments(context, vehicleCollection), transaction),
      ]);
      const isCreation = isNew && storedVehicle === null;
      if (isCreation && vehicles.length >= MAX_VEHICLE_COUNT) {
        throw new AppError('vehicle-limit', `company ${context.companyId} has ${vehicles.length} vehicles`, {
          limit: MAX_VEHICLE_COUNT,
        });
      }
      if (!isDuplicateConfirmed) rejectDuplicates(details, storedVehicle, vehicles);

      if (isCreation) createVehicle(context, transaction, vehicleId, details);
      else await editVehicle(context, transaction, vehicleId, details, isNew);
    }),
);
