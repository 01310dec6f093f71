import { setTimeout as sleep } from 'node:timers/promises';

import {
  cancelInviteContract,
  chatCollection,
  companyCollection,
  createInviteLinkContract,
  DAY_MS,
  memberCollection,
  removeMemberContract,
  sendInviteContract,
  transferOwnershipContract,
  updateCompanyContract,
  updateSubscriptionContract,
} from '@rigwright/domain';
import { doc, getDoc, setDoc, updateDoc } from 'firebase/firestore';

import { formatFakePurchaseId } from '../../../dev/billing/fakePurchase';
import {
  backend,
  createTestCompany,
  createTestMember,
  getErrorCode,
  readDocument,
} from '../../support/backend';
import { askQuestion } from '../../support/chat/operations';
import { createClient } from '../../support/client';
import { buildInviteRequest, createTestTeam, readOwnerIds } from '../../support/team/operations';

describe('removeMember', () => {
  it('ends access in rules and callables, and keeps the member’s chats', async () => {
    const { owner, mechanic } = await createTestTeam();
    const { chatId } = await askQuestion(mechanic, 'SPN 3226 FMI 2');
    const { firebase } = await createClient(mechanic);

    await backend.call(owner, removeMemberContract, { memberId: mechanic.id });

    await expect(getDoc(doc(firebase.firestore, 'chat', chatId))).rejects.toMatchObject({
      code: 'permission-denied',
    });
    expect(await getErrorCode(askQuestion(mechanic, 'SPN 100 FMI 1'))).toBe('not-a-member');
    expect(await readDocument(chatCollection, chatId)).toBeDefined();
  });

  it('revokes the member’s tokens', async () => {
    const { owner, mechanic } = await createTestTeam();
    const { firebase } = await createClient(mechanic);
    const idToken = await firebase.auth.currentUser.getIdToken();
    // Revocation has a resolution of one second.
    await sleep(1_100);

    await backend.call(owner, removeMemberContract, { memberId: mechanic.id });

    await expect(backend.auth.verifyIdToken(idToken, true)).rejects.toMatchObject({
      code: 'auth/id-token-revoked',
    });
  });

  it('refuses to remove the owner', async () => {
    const { owner } = await createTestCompany();

    expect(await getErrorCode(backend.call(owner, removeMemberContract, { memberId: owner.id }))).toBe(
      'owner-not-removable',
    );
  });
});

describe('transferOwnership', () => {
  it('swaps the two roles', async () => {
    const { company, owner, mechanic } = await createTestTeam();

    await backend.call(owner, transferOwnershipContract, { memberId: mechanic.id });

    expect(await readOwnerIds(company.id)).toEqual([mechanic.id]);
  });

  it('keeps an owner who names themselves', async () => {
    const { company, owner } = await createTestCompany();

    await backend.call(owner, transferOwnershipContract, { memberId: owner.id });

    expect(await readOwnerIds(company.id)).toEqual([owner.id]);
  });

  it('refuses a removed member', async () => {
    const { company, owner } = await createTestCompany();
    const { id: memberId } = await createTestMember(company.id, { status: 'removed' });

    expect(await getErrorCode(backend.call(owner, transferOwnershipContract, { memberId }))).toBe(
      'not-found',
    );
  });
});

it.each([removeMemberContract, transferOwnershipContract])(
  '$name refuses another company’s member',
  async (contract) => {
    const { owner } = await createTestCompany();
    const { mechanic } = await createTestTeam();

    expect(await getErrorCode(backend.call(owner, contract, { memberId: mechanic.id }))).toBe('not-found');
    expect(await readDocument(memberCollection, mechanic.id)).toEqual(mechanic);
  },
);

describe('a mechanic', () => {
  it.each(
    [
      [sendInviteContract, () => buildInviteRequest()],
      [createInviteLinkContract, () => buildInviteRequest()],
      [cancelInviteContract, () => ({ inviteId: 'invite-1' })],
      [removeMemberContract, ({ owner }) => ({ memberId: owner.id })],
      [transferOwnershipContract, ({ mechanic }) => ({ memberId: mechanic.id })],
      [updateCompanyContract, () => ({ name: 'Mine', timeZone: 'UTC', language: 'en' })],
      [
        updateSubscriptionContract,
        ({ company }) => ({
          purchaseId: formatFakePurchaseId({ companyId: company.id, expiresAt: Date.now() + DAY_MS }),
        }),
      ],
    ].map(([contract, buildRequest]) => [contract.name, contract, buildRequest]),
  )('cannot call %s', async (_name, contract, buildRequest) => {
    const team = await createTestTeam();

    expect(await getErrorCode(backend.call(team.mechanic, contract, buildRequest(team)))).toBe(
      'owner-required',
    );
  });

  it.each([
    [
      'invite',
      (firestore, { company }) =>
        setDoc(doc(firestore, 'member/invite-1'), { companyId: company.id, status: 'invited' }),
    ],
    [
      'add a token',
      (firestore, { company }) => setDoc(doc(firestore, 'inviteToken/hash'), { companyId: company.id }),
    ],
    [
      'remove',
      (firestore, { owner }) => updateDoc(doc(firestore, 'member', owner.id), { status: 'removed' }),
    ],
    [
      'promote',
      (firestore, { mechanic }) => updateDoc(doc(firestore, 'member', mechanic.id), { role: 'owner' }),
    ],
    [
      'change the plan',
      (firestore, { company }) =>
        updateDoc(doc(firestore, companyCollection.name, company.id), { plan: 'pro' }),
    ],
  ])('cannot %s by a direct write', async (_name, write) => {
    const team = await createTestTeam();
    const { firebase } = await createClient(team.mechanic);

    await expect(write(firebase.firestore, team)).rejects.toMatchObject({ code: 'permission-denied' });
  });
});
