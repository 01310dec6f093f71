import { randomUUID } from 'node:crypto';

import {
  acceptInviteContract,
  createInviteLinkContract,
  memberCollection,
  parseInviteToken,
} from '@rigwright/domain';

import { createInProcessBackend } from '../../../dev/functions/inProcessBackend';
import {
  backend,
  createTestCompany,
  createTestEmail,
  createTestMember,
  readCompanyDocuments,
  TEST_PASSWORD,
} from '../backend';

/** Creates an auth user without a member document. */
export async function createTestUser(email = createTestEmail()) {
  const { uid } = await backend.auth.createUser({ email, password: TEST_PASSWORD });
  return { id: uid, email };
}

export async function createTestTeam(planState = 'free') {
  const { company, owner } = await createTestCompany(planState);
  const mechanic = await createTestMember(company.id, { displayName: 'Max Mechanic' });
  return { company, owner, mechanic };
}

export function createShiftedBackend(offsetMs) {
  return createInProcessBackend({ getTime: () => Date.now() + offsetMs });
}

export function buildInviteRequest(email = createTestEmail()) {
  return { requestId: randomUUID(), email };
}

export async function createInviteToken(owner, email, targetBackend = backend) {
  const { link } = await targetBackend.call(owner, createInviteLinkContract, buildInviteRequest(email));
  return parseInviteToken(link);
}

export function acceptInvite(user, token, targetBackend = backend) {
  return targetBackend.call(user, acceptInviteContract, { token, displayName: 'Jonas', language: 'da' });
}

export async function readMembers(companyId, status) {
  return (await readCompanyDocuments(memberCollection, companyId)).filter(
    (member) => member.status === status,
  );
}

export async function readOwnerIds(companyId) {
  return (await readMembers(companyId, 'active')).filter(({ role }) => role === 'owner').map(({ id }) => id);
}

export async function hasAuthUser(uid) {
  return (await backend.auth.getUsers([{ uid }])).users.length === 1;
}
