import { type Company, type Member, type PlanState } from '@rigwright/domain';
import { createContext } from 'react';

import { type CompanyScope } from '../services/common/liveQuery';
import { useRequiredContext } from './useRequiredContext';

/** An active member and its company. */
export interface Session {
  member: Member;
  company: Company;
  isOwner: boolean;
  planState: PlanState;
  /** The first argument of the services. Its identity is stable while the company is the same. */
  scope: CompanyScope;
}

export const SessionContext = createContext<Session | null>(null);

export function useSession(): Session {
  return useRequiredContext(SessionContext, 'SessionContext');
}
