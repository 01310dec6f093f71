import { type Collection, type CompanyDocument } from '../common/collection';
import { type IsoDate } from '../common/date';
import { type Language } from '../common/language';
import { type ServiceSchedule } from '../fleet/servicePlan';
import { type VehicleDetails } from '../fleet/vehicle';
import { type AttachmentSummary } from '../media/attachment';
import { type JobItem } from './jobItem';

export const OPEN_JOB_STATES = ['draft', 'in_progress'] as const;

/** What the report states, as it was at Finish, so that a later edit of the vehicle does not change it. */
export interface JobCompletion {
  date: IsoDate;
  finishedBy: string;
  workshopName: string;
  vehicle: Pick<VehicleDetails, 'customerName' | 'make' | 'model' | 'year' | 'vin' | 'plate' | 'readingUnit'>;
  mechanicNames: string[];
  signature: { path: string; signerName: string } | null;
  /** `null` for a job without a plan. */
  intervals: Pick<ServiceSchedule, 'intervalDays' | 'intervalReading'> | null;
}

export interface ServiceJob extends CompanyDocument {
  vehicleId: string;
  planId: string | null;
  title: string;
  /** `draft` until the first edit. */
  state: (typeof OPEN_JOB_STATES)[number] | 'finished';
  items: JobItem[];
  /** The item that was edited last, where the job reopens. */
  lastItemId: string | null;
  /** Increases with every write. */
  revision: number;
  /** The member who started the job. */
  memberId: string;
  /** The members who edited or finished it. */
  mechanicIds: string[];
  createdAt: number;
  updatedAt: number;
  finishedAt: number | null;
  completion: JobCompletion | null;
  reading: number | null;
  /** The date on which `reading` was last corrected. */
  correctionDate: IsoDate | null;
  reportLanguage: Language | null;
  /** `null` until the report exists, and from a correction until the report has been generated again. */
  reportUrl: string | null;
  /** The last generated file. It is out of date while `reportUrl` is `null`. */
  reportAttachment: AttachmentSummary | null;
}

export interface FinishedJob extends ServiceJob {
  state: 'finished';
  completion: JobCompletion;
  reportLanguage: Language;
}

export const serviceJobCollection: Collection<ServiceJob> = { name: 'serviceJob' };

export function isJobFinished(job: ServiceJob): job is FinishedJob {
  return job.state === 'finished';
}

export function getCurrentReport({ reportUrl, reportAttachment }: ServiceJob): AttachmentSummary | null {
  return reportUrl === null ? null : reportAttachment;
}
