import { type Collection } from '../common/collection';
import { type VehicleFinding } from './finding';

/** A recall notice that a member has recorded. */
export interface Recall extends VehicleFinding {
  title: string;
  /** The manufacturer's campaign number. */
  reference: string | null;
  description: string | null;
}

export const recallCollection: Collection<Recall> = { name: 'recall' };
