import { randomUUID } from 'node:crypto';

import { assertFails, assertSucceeds, initializeTestEnvironment } from '@firebase/rules-unit-testing';
import { setLogLevel } from 'firebase/firestore';

import { DEMO_PROJECT_ID } from '../../dev/ports';
import { backend, createTestCompany, createTestMember } from '../support/backend';
import { listDeclaredCollections } from '../support/declaredCollections';

const READABLE_COLLECTIONS = [
  'member',
  'chat',
  'message',
  'outcome',
  'attachment',
  'vehicle',
  'servicePlan',
  'serviceRecord',
  'serviceJob',
  'readingLog',
  'recall',
  'defect',
];
const SERVER_ONLY_COLLECTIONS = [
  'companyDeletion',
  'deletedChat',
  'inviteToken',
  'jobEditReceipt',
  'mediaChunk',
  'mediaDeletion',
  'mediaIndexShard',
  'mediaPage',
  'mediaUpload',
  'mediaUsage',
  'pendingDeletion',
  'quotaUsage',
];
const MEMBER_ROLES = ['owner', 'mechanic', 'freeOwner', 'expiredOwner'];
const OUTSIDER_ROLES = ['otherCompany', 'removed', 'withoutCompany', 'signedOut'];

let environment;
/** By role: a client, its uid, and the company whose data it tries to reach. */
const users = {};

async function insertDocument(collectionName, fields) {
  const id = randomUUID();
  await backend.firestore.doc(`${collectionName}/${id}`).set({ id, ...fields });
  return `${collectionName}/${id}`;
}

function addUser(role, uid, companyId) {
  const context = uid === null ? environment.unauthenticatedContext() : environment.authenticatedContext(uid);
  users[role] = { firestore: context.firestore(), uid, companyId };
}

beforeAll(async () => {
  setLogLevel('silent');
  environment = await initializeTestEnvironment({ projectId: DEMO_PROJECT_ID });
  const [pro, free, expired, other] = await Promise.all(
    ['pro', 'free', 'expired', 'pro'].map((planState) => createTestCompany(planState)),
  );
  const companyId = pro.company.id;
  addUser('owner', pro.owner.id, companyId);
  addUser('mechanic', (await createTestMember(companyId)).id, companyId);
  addUser('freeOwner', free.owner.id, free.company.id);
  addUser('expiredOwner', expired.owner.id, expired.company.id);
  addUser('otherCompany', other.owner.id, companyId);
  addUser('removed', (await createTestMember(companyId, { status: 'removed' })).id, companyId);
  addUser('withoutCompany', randomUUID(), companyId);
  addUser('signedOut', null, companyId);
});

afterAll(() => environment.cleanup());

it('has a row for every collection that the source declares', () => {
  const collectionNames = ['company', ...READABLE_COLLECTIONS, ...SERVER_ONLY_COLLECTIONS];

  expect(listDeclaredCollections().sort()).toEqual(collectionNames.sort());
});

describe.each(READABLE_COLLECTIONS)('%s', (collectionName) => {
  const listDocuments = ({ firestore, companyId }) =>
    firestore.collection(collectionName).where('companyId', '==', companyId).get();

  it.each(MEMBER_ROLES)('lets %s read the company’s documents', async (role) => {
    const path = await insertDocument(collectionName, { companyId: users[role].companyId });

    await assertSucceeds(users[role].firestore.doc(path).get());
    await assertSucceeds(listDocuments(users[role]));
  });

  it.each(OUTSIDER_ROLES)('denies reads to %s', async (role) => {
    const path = await insertDocument(collectionName, { companyId: users[role].companyId });

    await assertFails(users[role].firestore.doc(path).get());
    await assertFails(listDocuments(users[role]));
  });

  it('denies a query without a companyId filter', async () => {
    await assertFails(users.owner.firestore.collection(collectionName).get());
  });

  it.each([...MEMBER_ROLES, ...OUTSIDER_ROLES])('denies writes to %s', async (role) => {
    const { firestore, companyId, uid } = users[role];
    const fields = { companyId, createdBy: uid, memberId: uid };
    const path = await insertDocument(collectionName, fields);

    await assertFails(firestore.collection(collectionName).add(fields));
    await assertFails(firestore.doc(path).update({ text: 'changed' }));
    await assertFails(firestore.doc(path).delete());
  });
});

describe.each([...SERVER_ONLY_COLLECTIONS, 'undeclaredCollection'])('%s', (collectionName) => {
  it.each([...MEMBER_ROLES, ...OUTSIDER_ROLES])('denies all access to %s', async (role) => {
    const { firestore, companyId, uid } = users[role];
    const fields = { companyId, createdBy: uid };
    const path = await insertDocument(collectionName, fields);

    await Promise.all([
      assertFails(firestore.doc(path).get()),
      assertFails(firestore.collection(collectionName).where('companyId', '==', companyId).get()),
      assertFails(firestore.collection(collectionName).add(fields)),
      assertFails(firestore.doc(path).update({ text: 'changed' })),
      assertFails(firestore.doc(path).delete()),
    ]);
  });
});

describe('company', () => {
  const getReference = ({ firestore, companyId }) => firestore.doc(`company/${companyId}`);

  it.each(MEMBER_ROLES)('lets %s read it', async (role) => {
    await assertSucceeds(getReference(users[role]).get());
  });

  it.each(OUTSIDER_ROLES)('denies reads to %s', async (role) => {
    await assertFails(getReference(users[role]).get());
  });

  it.each([...MEMBER_ROLES, ...OUTSIDER_ROLES])('denies a plan change to %s', async (role) => {
    await assertFails(getReference(users[role]).update({ plan: 'pro', planExpiresAt: 9e12 }));
  });

  it('denies creating one', async () => {
    await assertFails(users.withoutCompany.firestore.collection('company').add({ plan: 'pro' }));
  });

  it('denies the owner deleting it', async () => {
    await assertFails(getReference(users.owner).delete());
  });

  it('denies listing companies', async () => {
    await assertFails(users.owner.firestore.collection('company').get());
  });
});

describe('own member document', () => {
  const getReference = ({ firestore, uid }) => firestore.doc(`member/${uid}`);

  it.each(['mechanic', 'removed', 'withoutCompany'])('lets %s read it', async (role) => {
    await assertSucceeds(getReference(users[role]).get());
  });

  it('lets a member change displayName and language', async () => {
    await assertSucceeds(getReference(users.mechanic).update({ displayName: 'Åse', language: 'da' }));
  });

  it.each([
    { role: 'owner' },
    { companyId: 'other' },
    { email: 'other@example.com' },
    { displayName: ' ' },
    { displayName: 'x'.repeat(61) },
    { language: 'de' },
  ])('denies the update %j', async (fields) => {
    await assertFails(getReference(users.mechanic).update(fields));
  });

  it('denies a removed member reactivation', async () => {
    await assertFails(getReference(users.removed).update({ status: 'active' }));
  });

  it('denies a removed member a profile change', async () => {
    await assertFails(getReference(users.removed).update({ displayName: 'Other' }));
  });

  it('denies deleting it', async () => {
    await assertFails(getReference(users.owner).delete());
  });

  it('denies creating it', async () => {
    const { companyId } = users.withoutCompany;

    await assertFails(getReference(users.withoutCompany).set({ companyId, role: 'owner', status: 'active' }));
  });

  it('denies the owner another member’s displayName', async () => {
    await assertFails(
      users.owner.firestore.doc(`member/${users.mechanic.uid}`).update({ displayName: 'Other' }),
    );
  });
});

describe('stopRequested', () => {
  const insertAnswer = ({ companyId, uid }, fields = {}) =>
    insertDocument('message', {
      companyId,
      createdBy: uid,
      role: 'assistant',
      stopRequested: false,
      ...fields,
    });

  it('lets the member who asked set it', async () => {
    const path = await insertAnswer(users.mechanic);

    await assertSucceeds(users.mechanic.firestore.doc(path).update({ stopRequested: true }));
  });

  it('denies it to another member, the owner included', async () => {
    const path = await insertAnswer(users.mechanic);

    await assertFails(users.owner.firestore.doc(path).update({ stopRequested: true }));
  });

  it('denies it to a removed member', async () => {
    const path = await insertAnswer(users.removed);

    await assertFails(users.removed.firestore.doc(path).update({ stopRequested: true }));
  });

  it('denies it on a question', async () => {
    const path = await insertAnswer(users.mechanic, { role: 'user' });

    await assertFails(users.mechanic.firestore.doc(path).update({ stopRequested: true }));
  });

  it('denies clearing it', async () => {
    const path = await insertAnswer(users.mechanic, { stopRequested: true });

    await assertFails(users.mechanic.firestore.doc(path).update({ stopRequested: false }));
  });

  it('denies another field in the same write', async () => {
    const path = await insertAnswer(users.mechanic);

    await assertFails(users.mechanic.firestore.doc(path).update({ stopRequested: true, severity: 'low' }));
  });
});
