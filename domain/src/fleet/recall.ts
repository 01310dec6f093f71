import { type Collection, type CompanyDocument } from '../common/collection';

/** A recall notice that a member has recorded. */
export interface Recall extends CompanyDocument {
  vehicleId: string;
  title: string;
  /** The manufacturer's campaign number. */
  reference: string | null;
  description: string | null;
  state: 'open' | 'closed';
  createdBy: string;
  createdAt: number;
  closedBy: string | null;
  closedAt: number | null;
}

export const recallCollection: Collection<Recall> = { name: 'recall' };
