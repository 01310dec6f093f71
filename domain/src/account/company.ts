import { type Collection } from '../common/collection';
import { type Language } from '../common/language';

export interface Company {
  id: string;
  name: string;
  plan: 'free' | 'pro';
  /** `null` on Free, and on Pro without an end. */
  planExpiresAt: number | null;
  /** An IANA time zone. Due dates are calendar dates in it. */
  timeZone: string;
  /** The language of reminder emails. */
  language: Language;
  createdAt: number;
}

export const companyCollection: Collection<Company> = { name: 'company' };

export type PlanState = 'free' | 'pro' | 'expired';

export function getPlanState(company: Pick<Company, 'plan' | 'planExpiresAt'>, now: number): PlanState {
  if (company.plan === 'free') return 'free';
  return company.planExpiresAt === null || company.planExpiresAt > now ? 'pro' : 'expired';
}
