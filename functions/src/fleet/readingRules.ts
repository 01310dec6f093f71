import {
  AppError,
  assessReading,
  readingLogCollection,
  type ReadingLogEntry,
  type ReadingUnit,
  type Vehicle,
} from '@rigwright/domain';
import { type Transaction } from 'firebase-admin/firestore';

import { getCollection } from '../common/documents';
import { type MemberContext } from '../common/memberContext';

export type MeteredVehicle = Vehicle & { readingUnit: ReadingUnit; lastReading: number };

export function requireMeter(vehicle: Vehicle): asserts vehicle is MeteredVehicle {
  if (vehicle.readingUnit === null) throw new AppError('meter-missing', `vehicle ${vehicle.id} has no meter`);
}

/** Throws `reading-too-low`, or `reading-implausible` unless `isJumpConfirmed`. */
export function validateNewReading(
  vehicle: MeteredVehicle,
  { reading, isJumpConfirmed }: { reading: number; isJumpConfirmed: boolean },
  now: number,
): void {
  const { lastReading, readingUnit } = vehicle;
  const values = { lastReading, readingUnit, increase: reading - lastReading };
  const assessment = assessReading(vehicle, reading, now);
  if (assessment === 'tooLow') {
    throw new AppError(
      'reading-too-low',
      `reading ${reading} is less than lastReading ${lastReading}`,
      values,
    );
  }
  if (assessment === 'implausible' && !isJumpConfirmed) {
    throw new AppError(
      'reading-implausible',
      `reading ${reading} is far above lastReading ${lastReading}`,
      values,
    );
  }
}

export function writeReadingLogEntry(
  { firestore, companyId, member, getTime }: MemberContext,
  transaction: Transaction,
  vehicle: MeteredVehicle,
  entry: Pick<ReadingLogEntry, 'reason' | 'previousReading' | 'reading'> &
    Partial<Pick<ReadingLogEntry, 'id' | 'recordIds'>>,
): void {
  const entries = getCollection(firestore, readingLogCollection);
  const reference = entry.id === undefined ? entries.doc() : entries.doc(entry.id);
  transaction.create(reference, {
    recordIds: [],
    ...entry,
    id: reference.id,
    companyId,
    vehicleId: vehicle.id,
    readingUnit: vehicle.readingUnit,
    createdBy: member.id,
    createdAt: getTime(),
  });
}
