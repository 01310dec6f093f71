import { randomUUID } from 'node:crypto';

import {
  chatCollection,
  companyCollection,
  createCompanyContract,
  deleteAccountContract,
  HOUR_MS,
  memberCollection,
  MINUTE_MS,
} from '@rigwright/domain';

import { createInProcessBackend } from '../../../dev/functions/inProcessBackend';
import { companyDeletionCollection } from '../../../functions/src/account/companyDeletion';
import { backend, createTestCompany, getErrorCode, readDocument } from '../../support/backend';
import { askQuestion } from '../../support/chat/operations';
import {
  acceptInvite,
  createInviteToken,
  createTestTeam,
  createTestUser,
  hasAuthUser,
  readMembers,
} from '../../support/team/operations';

function deleteAccount(caller, deletesCompany, targetBackend = backend) {
  return targetBackend.call(caller, deleteAccountContract, { deletesCompany });
}

/** Returns the names of the collections that have a document of `companyId`. */
async function listUsedCollections(companyId) {
  const collections = await backend.firestore.listCollections();
  const snapshots = await Promise.all(
    collections.map((collection) => collection.where('companyId', '==', companyId).limit(1).get()),
  );
  return collections.filter((_collection, index) => !snapshots[index].empty).map(({ id }) => id);
}

/** Dates the deletion two hours back and fails right after access has ended. */
async function interruptCompanyDeletion(owner) {
  const failingBackend = createInProcessBackend({
    getTime: () => Date.now() - 2 * HOUR_MS,
    auth: { deleteUser: () => Promise.reject(new Error('the function was interrupted')) },
  });
  expect(await getErrorCode(deleteAccount(owner, true, failingBackend))).toBe('server-error');
}

function resumeDeletions() {
  return backend.functions.resumeCompanyDeletions.run({});
}

it('deletes a mechanic’s user and member and keeps their chats', async () => {
  const { company, mechanic } = await createTestTeam();
  const { chatId } = await askQuestion(mechanic, 'SPN 3226 FMI 2');

  await deleteAccount(mechanic, true);

  expect(await hasAuthUser(mechanic.id)).toBe(false);
  expect(await readDocument(memberCollection, mechanic.id)).toBeUndefined();
  expect(await readDocument(chatCollection, chatId)).toBeDefined();
  expect(await readDocument(companyCollection, company.id)).toEqual(company);
});

it('deletes a user without a company, also when repeated', async () => {
  const user = await createTestUser();

  await deleteAccount(user, false);
  await deleteAccount(user, false);

  expect(await hasAuthUser(user.id)).toBe(false);
});

it('refuses a sign-in that is older than five minutes', async () => {
  const { mechanic } = await createTestTeam();
  const token = { email: mechanic.email, auth_time: (Date.now() - 6 * MINUTE_MS) / 1000 };

  const call = backend.functions.deleteAccount.run({
    auth: { uid: mechanic.id, token },
    data: { deletesCompany: false },
  });

  expect(await getErrorCode(call)).toBe('recent-sign-in-required');
  expect(await hasAuthUser(mechanic.id)).toBe(true);
});

it('refuses an owner who does not delete the company', async () => {
  const { owner } = await createTestTeam();

  expect(await getErrorCode(deleteAccount(owner, false))).toBe('ownership-transfer-required');
});

describe('company deletion', () => {
  it('deletes the company’s documents in every collection, and no others', async () => {
    const { company, owner, mechanic } = await createTestTeam();
    const { owner: otherOwner } = await createTestCompany();
    const otherAnswer = await askQuestion(otherOwner, 'SPN 100 FMI 1');
    await askQuestion(owner, 'SPN 3226 FMI 2');
    await createInviteToken(owner);
    const batch = backend.firestore.batch();
    for (let index = 0; index < 301; index++) {
      batch.set(backend.firestore.collection('laterFeature').doc(), { companyId: company.id });
    }
    await batch.commit();

    await deleteAccount(owner, true);

    expect(await listUsedCollections(company.id)).toEqual([]);
    expect(await readDocument(companyCollection, company.id)).toBeUndefined();
    expect([await hasAuthUser(owner.id), await hasAuthUser(mechanic.id)]).toEqual([false, true]);
    expect(await readDocument(chatCollection, otherAnswer.chatId)).toBeDefined();
  });

  it('has ended all access when it is interrupted', async () => {
    const { company, owner } = await createTestTeam();
    const invitedUser = await createTestUser();
    const token = await createInviteToken(owner, invitedUser.email);

    await interruptCompanyDeletion(owner);

    expect(await getErrorCode(acceptInvite(invitedUser, token))).toBe('invite-not-found');
    expect(await readMembers(company.id, 'active')).toEqual([]);
  });

  it('is completed by the scheduled function', async () => {
    const { company, owner } = await createTestTeam();
    await askQuestion(owner, 'SPN 3226 FMI 2');
    await interruptCompanyDeletion(owner);
    expect(await listUsedCollections(company.id)).toContain('message');

    await resumeDeletions();

    expect(await listUsedCollections(company.id)).toEqual([]);
    expect(await hasAuthUser(owner.id)).toBe(false);
    expect(await readDocument(companyDeletionCollection, company.id)).toBeUndefined();
  });

  it('keeps the user of an owner who has since created another company', async () => {
    const { owner } = await createTestTeam();
    await interruptCompanyDeletion(owner);
    await backend.call(owner, createCompanyContract, {
      companyId: randomUUID(),
      companyName: 'Second Haulage',
      displayName: 'Olivia',
      language: 'en',
      timeZone: 'UTC',
    });

    await resumeDeletions();

    expect(await hasAuthUser(owner.id)).toBe(true);
  });
});
