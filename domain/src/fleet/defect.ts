import { type Collection } from '../common/collection';
import { type AttachmentSummary } from '../media/attachment';
import { type VehicleFinding } from './finding';

/** A finding of a finished job. */
export interface Defect extends VehicleFinding {
  jobId: string;
  label: string;
  note: string | null;
  /** The measured value, its unit and its limits; each is `null` where the item had none. */
  value: number | null;
  unit: string | null;
  min: number | null;
  max: number | null;
  photos: AttachmentSummary[];
}

export const defectCollection: Collection<Defect> = { name: 'defect' };
