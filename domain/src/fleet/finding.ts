import { type CompanyDocument } from '../common/collection';

/** What recalls and defects share. A finding stays open on its vehicle until a member closes it. */
export interface VehicleFinding extends CompanyDocument {
  vehicleId: string;
  state: 'open' | 'closed';
  createdBy: string;
  createdAt: number;
  closedBy: string | null;
  closedAt: number | null;
}
