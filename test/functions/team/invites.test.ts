import {
  cancelInviteContract,
  createInviteLinkContract,
  DAY_MS,
  getInviteContract,
  memberCollection,
  MINUTE_MS,
  parseInviteToken,
  sendInviteContract,
} from '@rigwright/domain';

import { createInProcessBackend } from '../../../dev/functions/inProcessBackend';
import { inviteTokenCollection } from '../../../functions/src/team/inviteTokens';
import {
  backend,
  createTestCompany,
  createTestMember,
  getErrorCode,
  readCompanyDocuments,
  readDocument,
} from '../../support/backend';
import { waitForEmail } from '../../support/mailCatcher';
import {
  acceptInvite,
  buildInviteRequest,
  createInviteToken,
  createShiftedBackend,
  createTestTeam,
  createTestUser,
  readMembers,
} from '../../support/team/operations';

async function createInvitedUser() {
  const { company, owner } = await createTestCompany();
  const user = await createTestUser();
  return { company, owner, user, token: await createInviteToken(owner, user.email) };
}

async function cancelInvite(owner) {
  const [{ id: inviteId }] = await readMembers(owner.companyId, 'invited');
  await backend.call(owner, cancelInviteContract, { inviteId });
}

describe('sendInvite', () => {
  it('emails a token that admits the address, whatever case and spaces the owner typed', async () => {
    const { company, owner } = await createTestCompany();
    const user = await createTestUser();

    await backend.call(owner, sendInviteContract, buildInviteRequest(` ${user.email.toUpperCase()} `));
    await acceptInvite(user, parseInviteToken((await waitForEmail(user.email)).text));

    expect(await readDocument(memberCollection, user.id)).toMatchObject({
      companyId: company.id,
      role: 'mechanic',
      status: 'active',
      displayName: 'Jonas',
      language: 'da',
    });
    expect(await readMembers(company.id, 'invited')).toEqual([]);
  });

  it('writes in the company’s language and keeps names as text', async () => {
    const { owner } = await createTestCompany('free', {
      name: '<b>Ø & Søn</b>\r\nBcc: x@example.com',
      language: 'da',
    });
    const request = buildInviteRequest();

    await backend.call(owner, sendInviteContract, request);

    const { subject, html, envelope } = await waitForEmail(request.email);
    expect(subject).toContain('Kom med i <b>Ø & Søn</b>');
    expect(html).not.toContain('<b>');
    expect(envelope.to).toHaveLength(1);
  });

  it('keeps the invite if SMTP refuses, and sends on a repeat', async () => {
    const { company, owner } = await createTestCompany();
    const refusingBackend = createInProcessBackend({
      mailer: { send: () => Promise.reject(new Error('550')) },
    });
    const request = buildInviteRequest();

    expect(await getErrorCode(refusingBackend.call(owner, sendInviteContract, request))).toBe(
      'invite-email-failed',
    );
    expect(await readMembers(company.id, 'invited')).toHaveLength(1);

    await backend.call(owner, sendInviteContract, request);
    expect((await waitForEmail(request.email)).subject).toBe('Join Test Haulage on Rigwright');
  });

  it('refuses the address of an active member', async () => {
    const { owner, mechanic } = await createTestTeam();

    expect(
      await getErrorCode(backend.call(owner, sendInviteContract, buildInviteRequest(mechanic.email))),
    ).toBe('already-a-member');
  });
});

describe('tokens', () => {
  it('are stored in no document', async () => {
    const { company, token } = await createInvitedUser();

    const documents = [
      await readCompanyDocuments(inviteTokenCollection, company.id),
      await readMembers(company.id, 'invited'),
    ];

    expect(documents.flat()).toHaveLength(2);
    expect(JSON.stringify(documents)).not.toContain(token);
  });

  it('stay valid when another one is added, and all end with the acceptance', async () => {
    const { owner, user, token } = await createInvitedUser();
    const secondToken = await createInviteToken(owner, user.email);

    await acceptInvite(user, token);

    expect(await getErrorCode(backend.call(null, getInviteContract, { token: secondToken }))).toBe(
      'invite-used',
    );
  });

  it('all end with a cancellation, and a new invite does not revive them', async () => {
    const { owner, user, token } = await createInvitedUser();
    const secondToken = await createInviteToken(owner, user.email);

    await cancelInvite(owner);
    await createInviteToken(owner, user.email);

    expect(await getErrorCode(acceptInvite(user, token))).toBe('invite-cancelled');
    expect(await getErrorCode(acceptInvite(user, secondToken))).toBe('invite-cancelled');
  });

  it('are valid for seven days', async () => {
    const { user, token } = await createInvitedUser();

    expect(await getErrorCode(acceptInvite(user, token, createShiftedBackend(7 * DAY_MS)))).toBe(
      'invite-expired',
    );
    expect(
      await getErrorCode(acceptInvite(user, token, createShiftedBackend(7 * DAY_MS - MINUTE_MS))),
    ).toBeNull();
  });
});

describe('getInvite', () => {
  it('describes the invite to a signed-out caller with the typed code', async () => {
    const { owner } = await createTestCompany();
    const request = buildInviteRequest();
    const { code } = await backend.call(owner, createInviteLinkContract, request);

    expect(await backend.call(null, getInviteContract, { token: code.toLowerCase() })).toEqual({
      companyName: 'Test Haulage',
      inviterName: 'Olivia Owner',
      email: request.email,
      hasUser: false,
    });
  });

  it('refuses an unknown token', async () => {
    expect(await getErrorCode(backend.call(null, getInviteContract, { token: '0'.repeat(16) }))).toBe(
      'invite-not-found',
    );
  });
});

describe('acceptInvite', () => {
  it('refuses another address and leaves the invite open', async () => {
    const { user, token } = await createInvitedUser();

    expect(await getErrorCode(acceptInvite(await createTestUser(), token))).toBe('invite-wrong-email');
    expect(await getErrorCode(acceptInvite(user, token))).toBeNull();
  });

  it('refuses an active member of another company', async () => {
    const { owner } = await createTestCompany();
    const { mechanic } = await createTestTeam();

    expect(await getErrorCode(acceptInvite(mechanic, await createInviteToken(owner, mechanic.email)))).toBe(
      'already-in-company',
    );
  });

  it('admits a removed member again', async () => {
    const { company, owner } = await createTestCompany();
    const removedMember = await createTestMember(company.id, { status: 'removed' });

    await acceptInvite(removedMember, await createInviteToken(owner, removedMember.email));

    expect((await readDocument(memberCollection, removedMember.id)).status).toBe('active');
  });

  it('refuses a removed member the token that they have used', async () => {
    const { user, token } = await createInvitedUser();
    await acceptInvite(user, token);
    await backend.firestore.doc(`member/${user.id}`).update({ status: 'removed' });

    expect(await getErrorCode(acceptInvite(user, token))).toBe('invite-used');
  });
});

describe('cancelInvite', () => {
  it('refuses the id of an active member', async () => {
    const { owner, mechanic } = await createTestTeam();

    expect(await getErrorCode(backend.call(owner, cancelInviteContract, { inviteId: mechanic.id }))).toBe(
      'not-found',
    );
  });

  it('refuses another company’s invite', async () => {
    const { company } = await createInvitedUser();
    const { owner: otherOwner } = await createTestCompany();
    const [{ id: inviteId }] = await readMembers(company.id, 'invited');

    expect(await getErrorCode(backend.call(otherOwner, cancelInviteContract, { inviteId }))).toBe(
      'not-found',
    );
  });
});
