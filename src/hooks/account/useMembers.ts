import { type Member } from '@rigwright/domain';
import { useCallback, useMemo } from 'react';
import { useTranslation } from 'react-i18next';

import { useSession } from '../../context/SessionContext';
import { createMembersQuery } from '../../services/account/sessionQueries';
import { useLiveQuery, type LiveQueryResult } from '../common/useLiveQuery';

/** Returns the company's active, invited and removed members. */
export function useMembers(): LiveQueryResult<Member[]> {
  const { scope } = useSession();
  return useLiveQuery(useMemo(() => createMembersQuery(scope), [scope]));
}

/** Returns a function that names an author. It returns an empty string while the members are loading. */
export function useMemberName(): (memberId: string) => string {
  const { t } = useTranslation();
  const { data: members } = useMembers();
  return useCallback(
    (memberId) => {
      if (members === undefined) return '';
      return members.find(({ id }) => id === memberId)?.displayName ?? t('common.formerMember');
    },
    [members, t],
  );
}
