import { type Collection, type CompanyDocument } from '../common/collection';
import { type IsoDate } from '../common/date';
import { type ReadingUnit } from './vehicle';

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
