import { type Collection, type CompanyDocument } from '../common/collection';
import { type AttachmentSummary } from '../media/attachment';

/** A finding of a finished job. It stays open on the vehicle until a member closes it. */
export interface Defect extends CompanyDocument {
  vehicleId: string;
  jobId: string;
  label: string;
  note: string | null;
  /** The measured value, its unit and its limits; each is `null` where the item had none. */
  value: number | null;
  unit: string | null;
  min: number | null;
  max: number | null;
  photos: AttachmentSummary[];
  state: 'open' | 'closed';
  createdBy: string;
  createdAt: number;
  closedBy: string | null;
  closedAt: number | null;
}

export const defectCollection: Collection<Defect> = { name: 'defect' };
