import { getPlanState, type AppError } from '@rigwright/domain';
import { useEffect, useMemo } from 'react';
import { useTranslation } from 'react-i18next';

import { useAuth } from '../../context/AuthContext';
import { useDependencies } from '../../context/DependenciesContext';
import { type Session } from '../../context/SessionContext';
import { createCompanyQuery, createMemberQuery } from '../../services/account/sessionQueries';
import { restartNetwork } from '../../services/common/restartNetwork';
import { useHasPassed } from '../common/useHasPassed';
import { useLiveQuery } from '../common/useLiveQuery';
import { useMembershipEnd } from './useMembershipEnd';

export type SessionState =
  | { status: 'loading'; error: AppError | null; retry: () => void }
  | { status: 'signedOut' | 'withoutCompany' }
  | { status: 'active'; session: Session };

/** Follows the user's member and company, and signs out when an active membership ends. */
export function useSessionState(): SessionState {
  const { firebase, deviceLocale, crashReporter } = useDependencies();
  const { user } = useAuth();
  const { i18n } = useTranslation();

  const uid = user?.uid;
  const memberResult = useLiveQuery(
    useMemo(() => (uid ? createMemberQuery(firebase, uid) : null), [firebase, uid]),
  );
  const member = memberResult.data;
  const companyId = member?.status === 'active' ? member.companyId : null;
  const scope = useMemo(() => (companyId ? { firebase, companyId } : null), [companyId, firebase]);
  const companyResult = useLiveQuery(useMemo(() => scope && createCompanyQuery(scope), [scope]));
  const company = companyResult.data;

  const language = member?.language ?? deviceLocale.language;
  useEffect(() => void i18n.changeLanguage(language), [i18n, language]);

  // The snapshot of a deleted member can be held back when the same commit denies other listeners.
  const isCompanyDenied = companyResult.error?.errorCode === 'not-a-member';
  useEffect(() => {
    if (isCompanyDenied) restartNetwork(firebase).catch(crashReporter.reportError);
  }, [crashReporter, firebase, isCompanyDenied]);

  const isWithoutCompany = useMembershipEnd(member);

  const hasPlanExpired = useHasPassed(company?.planExpiresAt ?? null);
  const session = useMemo<Session | null>(() => {
    if (!member || !company || !scope) return null;
    const planState = getPlanState(company, hasPlanExpired ? Infinity : 0);
    return { member, company, scope, planState, isOwner: member.role === 'owner' };
  }, [company, hasPlanExpired, member, scope]);

  if (user === null) return { status: 'signedOut' };
  if (session !== null) return { status: 'active', session };
  if (isWithoutCompany) return { status: 'withoutCompany' };
  const { error, retry } = member === undefined ? memberResult : companyResult;
  const reconnect = (): void => void restartNetwork(firebase).catch(crashReporter.reportError);
  return { status: 'loading', error, retry: error === null ? reconnect : retry };
}
