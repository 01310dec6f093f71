import { type Collection, type CompanyDocument } from '../common/collection';
import { type Severity } from '../common/severity';

/** One per member and answer. A confirmed outcome outlives its chat, so it copies what it needs. */
export interface Outcome extends CompanyDocument {
  chatId: string;
  chatTitle: string;
  messageId: string;
  memberId: string;
  vehicleId: string | null;
  worked: boolean;
  /** What was repaired. */
  note: string | null;
  /** The cause and the severity that the answer gave. */
  cause: string;
  severity: Severity;
  make: string | null;
  /** `getFaultCodeKey` of each of the answer's codes. */
  faultCodeKeys: string[];
  searchTokens: string[];
  createdAt: number;
}

export const outcomeCollection: Collection<Outcome> = { name: 'outcome' };
