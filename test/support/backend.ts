import { randomUUID } from 'node:crypto';

import { DAY_MS } from '@rigwright/domain';

import { createInProcessBackend } from '../../dev/functions/inProcessBackend';
import { insertCompany, insertMember } from '../../dev/seed/accounts';
import { getCollection, readDocuments } from '../../functions/src/common/documents';

export const TEST_PASSWORD = 'test-password';

/** The functions in this process with the dev dependencies. Use `createInProcessBackend` to replace one. */
export const backend = createInProcessBackend();

const PLAN_FIELDS = {
  free: { plan: 'free', planExpiresAt: null },
  pro: { plan: 'pro', planExpiresAt: null },
  expired: { plan: 'pro', planExpiresAt: Date.now() - DAY_MS },
};

export function createTestEmail() {
  return `${randomUUID()}@example.com`;
}

export function createTestMember(companyId, fields = {}) {
  return insertMember(backend, { companyId, email: createTestEmail(), password: TEST_PASSWORD, ...fields });
}

/** Creates a company with an owner. Tests share the emulators, so each test uses its own company. */
export async function createTestCompany(planState = 'free', fields = {}) {
  const company = await insertCompany(backend, { ...PLAN_FIELDS[planState], ...fields });
  const owner = await createTestMember(company.id, { role: 'owner', displayName: 'Olivia Owner' });
  return { company, owner };
}

export async function setPlanState(companyId, planState) {
  await backend.firestore.doc(`company/${companyId}`).update(PLAN_FIELDS[planState]);
}

export async function readDocument(collection, id) {
  return (await getCollection(backend.firestore, collection).doc(id).get()).data();
}

export function readCompanyDocuments(collection, companyId) {
  return readDocuments(getCollection(backend.firestore, collection).where('companyId', '==', companyId));
}

/** Returns the `errorCode` with which an in-process call or an app service rejects, or `null` if it resolves. */
export function getErrorCode(promise) {
  return promise.then(
    () => null,
    (error) => error.details?.errorCode ?? error.errorCode ?? Promise.reject(error),
  );
}
