import { randomUUID } from 'node:crypto';

import { companyCollection, memberCollection, type Company, type Member } from '@rigwright/domain';

import { getCollection } from '../../functions/src/common/documents';
import { type FunctionDependencies } from '../../functions/src/dependencies';

export type MemberFields = Partial<Member> & Pick<Member, 'companyId' | 'email'> & { password: string };

export async function insertCompany(
  { firestore, getTime }: FunctionDependencies,
  fields: Partial<Company>,
): Promise<Company> {
  const company: Company = {
    id: randomUUID(),
    name: 'Test Haulage',
    plan: 'free',
    planExpiresAt: null,
    timeZone: 'Europe/Copenhagen',
    language: 'en',
    createdAt: getTime(),
    ...fields,
  };
  await getCollection(firestore, companyCollection).doc(company.id).set(company);
  return company;
}

/** Creates an auth user and its member document. */
export async function insertMember(
  { auth, firestore, getTime }: FunctionDependencies,
  { password, ...fields }: MemberFields,
): Promise<Member> {
  const { uid } = await auth.createUser({ email: fields.email, password });
  const member: Member = {
    id: uid,
    authUid: uid,
    displayName: 'Test User',
    language: 'en',
    role: 'mechanic',
    status: 'active',
    createdAt: getTime(),
    ...fields,
  };
  await getCollection(firestore, memberCollection).doc(uid).set(member);
  return member;
}
