import { randomUUID } from 'node:crypto';

import {
  cancelInviteContract,
  companyCollection,
  createCompanyContract,
  createInviteLinkContract,
  DAY_MS,
  deleteAccountContract,
  MAX_DAILY_INVITE_COUNT,
  parseInviteToken,
  removeMemberContract,
  sendInviteContract,
  transferOwnershipContract,
  updateSubscriptionContract,
} from '@rigwright/domain';

import { formatFakePurchaseId } from '../../dev/billing/fakePurchase';
import { inviteTokenCollection } from '../../functions/src/team/inviteTokens';
import {
  backend,
  createTestCompany,
  createTestMember,
  getErrorCode,
  readCompanyDocuments,
  readDocument,
} from '../support/backend';
import { readEmails, waitForEmail } from '../support/mailCatcher';
import {
  acceptInvite,
  buildInviteRequest,
  createInviteToken,
  createShiftedBackend,
  createTestTeam,
  createTestUser,
  readMembers,
  readOwnerIds,
} from '../support/team/operations';

function buildCompanyRequest() {
  return {
    companyId: randomUUID(),
    companyName: 'Haulage',
    displayName: 'Mads',
    language: 'en',
    timeZone: 'UTC',
  };
}

function countSuccesses(errorCodes) {
  return errorCodes.filter((errorCode) => errorCode === null).length;
}

describe('concurrent requests', () => {
  it('admit one user for an invite that two users with its address accept', async () => {
    const { company, owner } = await createTestCompany();
    const user = await createTestUser();
    const otherUser = { ...(await createTestUser()), email: user.email };
    const tokens = [await createInviteToken(owner, user.email), await createInviteToken(owner, user.email)];

    const errorCodes = await Promise.all(
      [acceptInvite(user, tokens[0]), acceptInvite(otherUser, tokens[1])].map(getErrorCode),
    );

    expect(new Set(errorCodes)).toEqual(new Set([null, 'invite-used']));
    expect(await readMembers(company.id, 'active')).toHaveLength(2);
  });

  it('put a user in one company', async () => {
    const { owner } = await createTestCompany();
    const user = await createTestUser();
    const token = await createInviteToken(owner, user.email);

    const calls = [
      acceptInvite(user, token),
      backend.call(user, createCompanyContract, buildCompanyRequest()),
    ];

    expect(new Set(await Promise.all(calls.map(getErrorCode)))).toEqual(
      new Set([null, 'already-in-company']),
    );
  });

  it('leave one owner after two transfers', async () => {
    const { company, owner, mechanic } = await createTestTeam();
    const memberIds = [mechanic.id, (await createTestMember(company.id)).id];

    const errorCodes = await Promise.all(
      memberIds.map((memberId) => getErrorCode(backend.call(owner, transferOwnershipContract, { memberId }))),
    );

    expect(await readOwnerIds(company.id)).toEqual([memberIds[errorCodes.indexOf(null)]]);
  });

  it.each([
    [
      'removed',
      ({ owner, mechanic }) => backend.call(owner, removeMemberContract, { memberId: mechanic.id }),
    ],
    ['deleted', ({ mechanic }) => backend.call(mechanic, deleteAccountContract, { deletesCompany: false })],
  ])('leave one owner when the new owner is %s during a transfer', async (_name, endMembership) => {
    const team = await createTestTeam();
    const transfer = backend.call(team.owner, transferOwnershipContract, { memberId: team.mechanic.id });

    const errorCodes = await Promise.all([transfer, endMembership(team)].map(getErrorCode));

    expect(countSuccesses(errorCodes)).toBe(1);
    expect(await readOwnerIds(team.company.id)).toHaveLength(1);
  });

  it('keep the latest expiry of several purchases', async () => {
    const { company, owner } = await createTestCompany();
    const expiries = [3, 1, 2].map((dayCount) => Date.now() + dayCount * DAY_MS);

    await Promise.all(
      expiries.map((expiresAt) =>
        backend.call(owner, updateSubscriptionContract, {
          purchaseId: formatFakePurchaseId({ companyId: company.id, expiresAt }),
        }),
      ),
    );

    expect((await readDocument(companyCollection, company.id)).planExpiresAt).toBe(expiries[0]);
  });
});

describe('a repeated request', () => {
  it('creates one company', async () => {
    const user = await createTestUser();
    const request = buildCompanyRequest();

    await backend.call(user, createCompanyContract, request);
    await backend.call(user, createCompanyContract, request);

    expect(await readOwnerIds(request.companyId)).toEqual([user.id]);
  });

  it('sends one email', async () => {
    const { owner } = await createTestCompany();
    const request = buildInviteRequest();

    await backend.call(owner, sendInviteContract, request);
    await backend.call(owner, sendInviteContract, request);

    await waitForEmail(request.email);
    expect(await readEmails(request.email)).toHaveLength(1);
  });

  it('leaves one token, that of the last link', async () => {
    const { company, owner } = await createTestCompany();
    const user = await createTestUser();
    const request = buildInviteRequest(user.email);

    await backend.call(owner, createInviteLinkContract, request);
    const { link } = await backend.call(owner, createInviteLinkContract, request);

    expect(await readCompanyDocuments(inviteTokenCollection, company.id)).toHaveLength(1);
    expect(await getErrorCode(acceptInvite(user, parseInviteToken(link)))).toBeNull();
  });

  it('succeeds for an acceptance, a cancellation and a removal', async () => {
    const { company, owner } = await createTestCompany();
    const user = await createTestUser();
    await createInviteToken(owner);
    const [{ id: inviteId }] = await readMembers(company.id, 'invited');
    const token = await createInviteToken(owner, user.email);

    for (const call of [
      () => acceptInvite(user, token),
      () => backend.call(owner, cancelInviteContract, { inviteId }),
      () => backend.call(owner, removeMemberContract, { memberId: user.id }),
    ]) {
      expect([await getErrorCode(call()), await getErrorCode(call())]).toEqual([null, null]);
    }
  });
});

it('allows 30 invites a day, also at ten times as many requests', async () => {
  const { company, owner } = await createTestCompany();
  const errorCodes = [];

  for (let index = 0; index < 10 * MAX_DAILY_INVITE_COUNT; index++) {
    errorCodes.push(await getErrorCode(createInviteToken(owner)));
  }

  expect(new Set(errorCodes.slice(30))).toEqual(new Set(['daily-invite-limit']));
  expect(await readMembers(company.id, 'invited')).toHaveLength(30);
  expect(await getErrorCode(createInviteToken(owner, undefined, createShiftedBackend(DAY_MS)))).toBeNull();
});
