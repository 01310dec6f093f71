import { type Collection, type CompanyDocument } from '../common/collection';
import { type Language } from '../common/language';
import { type Severity } from '../common/severity';
import { type FaultCode } from '../faultCode/types';

export interface Chat extends CompanyDocument {
  title: string;
  vehicleId: string | null;
  /** The linked vehicle's make, or else the make that the messages name. */
  make: string | null;
  /** The severity of the last assessed answer. */
  severity: Severity | null;
  /** The first distinct codes of the chat. */
  faultCodes: FaultCode[];
  /** `getFaultCodeKey` of the chat's codes, by which a recurrence is found. */
  faultCodeKeys: string[];
  /** The tokens of `title`. */
  searchTokens: string[];
  /** Whether any answer has a confirmed fix. */
  isFixed: boolean;
  /** The language of the last answer. */
  language: Language;
  createdBy: string;
  createdAt: number;
  updatedAt: number;
}

export const chatCollection: Collection<Chat> = { name: 'chat' };
