import { type Collection, type CompanyDocument } from '../common/collection';
import { getIsoDate, type IsoDate } from '../common/date';
import { type ReadingUnit, type Vehicle } from './vehicle';

export interface ServiceRecord extends CompanyDocument {
  vehicleId: string;
  /** `null` for a service that was entered by hand. */
  jobId: string | null;
  planId: string | null;
  date: IsoDate;
  reading: number | null;
  readingUnit: ReadingUnit | null;
  summary: string;
  createdBy: string;
  createdAt: number;
}

export const serviceRecordCollection: Collection<ServiceRecord> = { name: 'serviceRecord' };

/** Returns whether the reading of `record` can be compared with the vehicle's `lastReading`. */
export function isOnCurrentMeter(
  record: Pick<ServiceRecord, 'date' | 'createdAt'>,
  { meterReplacedAt }: Vehicle,
  timeZone: string,
): boolean {
  if (meterReplacedAt === null) return true;
  return record.createdAt >= meterReplacedAt && record.date >= getIsoDate(meterReplacedAt, timeZone);
}

/** Returns whether `record` has a higher reading than its vehicle, so that one of the two is wrong. */
export function exceedsLastReading(record: ServiceRecord, vehicle: Vehicle, timeZone: string): boolean {
  if (record.reading === null || vehicle.lastReading === null) return false;
  return record.reading > vehicle.lastReading && isOnCurrentMeter(record, vehicle, timeZone);
}
