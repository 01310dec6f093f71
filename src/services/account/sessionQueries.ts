import { companyCollection, memberCollection, type Company, type Member } from '@rigwright/domain';

import { type FirebaseClient } from '../../adapters/firebaseClient';
import { createAccountQuery, createListQuery, type CompanyScope, type LiveQuery } from '../common/liveQuery';

export function createMemberQuery(firebase: FirebaseClient, uid: string): LiveQuery<Member | null> {
  return createAccountQuery(firebase, memberCollection, uid);
}

export function createCompanyQuery({ firebase, companyId }: CompanyScope): LiveQuery<Company | null> {
  return createAccountQuery(firebase, companyCollection, companyId);
}

export function createMembersQuery(scope: CompanyScope): LiveQuery<Member[]> {
  return createListQuery(scope, memberCollection, { key: 'members', isPinned: true });
}
