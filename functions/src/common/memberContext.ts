import {
  AppError,
  companyCollection,
  getPlanState,
  memberCollection,
  type Company,
  type Member,
} from '@rigwright/domain';

import { type FunctionDependencies } from '../dependencies';
import { findDocument } from './documents';

export interface MemberContext extends FunctionDependencies {
  member: Member;
  companyId: string;
  /** Reads the member's company once per request. */
  getCompany: () => Promise<Company>;
}

/** Throws `not-a-member` unless `uid` is an active member. A revoked token alone does not end access. */
export async function loadMemberContext(
  dependencies: FunctionDependencies,
  uid: string,
): Promise<MemberContext> {
  const { firestore } = dependencies;
  const member = await findDocument(firestore, memberCollection, uid);
  if (member?.status !== 'active') throw new AppError('not-a-member', `uid ${uid} is not an active member`);
  const { companyId } = member;

  async function readCompany(): Promise<Company> {
    const company = await findDocument(firestore, companyCollection, companyId);
    if (company === null) throw new AppError('not-a-member', `company ${companyId} does not exist`);
    return company;
  }

  let companyPromise: Promise<Company> | undefined;
  return { ...dependencies, member, companyId, getCompany: () => (companyPromise ??= readCompany()) };
}

export function requireOwner({ member }: MemberContext): void {
  if (member.role !== 'owner') throw new AppError('owner-required', `member ${member.id} is not the owner`);
}

export async function requirePro(context: MemberContext): Promise<void> {
  const planState = getPlanState(await context.getCompany(), context.getTime());
  if (planState !== 'pro') {
    throw new AppError('pro-required', `company ${context.companyId} has planState ${planState}`);
  }
}
