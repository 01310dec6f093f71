import { type Collection, type CompanyDocument } from '../common/collection';
import { type Language } from '../common/language';

/** The `id` of an active or removed member is its auth uid. */
export interface Member extends CompanyDocument {
  authUid: string | null;
  email: string;
  displayName: string;
  language: Language;
  role: 'owner' | 'mechanic';
  status: 'invited' | 'active' | 'removed';
  createdAt: number;
}

export const memberCollection: Collection<Member> = { name: 'member' };
