import { randomUUID } from 'node:crypto';

import {
  companyCollection,
  createCompanyContract,
  memberCollection,
  updateCompanyContract,
} from '@rigwright/domain';

import {
  backend,
  createTestCompany,
  createTestMember,
  getErrorCode,
  readDocument,
} from '../../support/backend';
import { createTestUser } from '../../support/team/operations';

function buildRequest(fields = {}) {
  return {
    companyId: randomUUID(),
    companyName: ' Test Haulage ',
    displayName: 'Mads',
    language: 'da',
    timeZone: 'America/Nuuk',
    ...fields,
  };
}

describe('createCompany', () => {
  it('creates a Free company with the caller as its owner', async () => {
    const user = await createTestUser();
    const request = buildRequest({ plan: 'pro' });

    await backend.call(user, createCompanyContract, request);

    expect(await readDocument(companyCollection, request.companyId)).toMatchObject({
      name: 'Test Haulage',
      plan: 'free',
      planExpiresAt: null,
      timeZone: 'America/Nuuk',
      language: 'da',
    });
    expect(await readDocument(memberCollection, user.id)).toMatchObject({
      companyId: request.companyId,
      role: 'owner',
      status: 'active',
      displayName: 'Mads',
      email: user.email,
    });
  });

  it('stores UTC for an unknown device time zone', async () => {
    const request = buildRequest({ timeZone: 'Etc/Unknown' });

    await backend.call(await createTestUser(), createCompanyContract, request);

    expect((await readDocument(companyCollection, request.companyId)).timeZone).toBe('UTC');
  });

  it('refuses an active member of another company', async () => {
    const { owner } = await createTestCompany();

    expect(await getErrorCode(backend.call(owner, createCompanyContract, buildRequest()))).toBe(
      'already-in-company',
    );
  });

  it('does not promote a mechanic who sends the id of their company', async () => {
    const { company } = await createTestCompany();
    const mechanic = await createTestMember(company.id);

    await backend.call(mechanic, createCompanyContract, buildRequest({ companyId: company.id }));

    expect(await readDocument(memberCollection, mechanic.id)).toEqual(mechanic);
  });

  it('refuses a removed member the id of their former company', async () => {
    const { company } = await createTestCompany();
    const removedMember = await createTestMember(company.id, { status: 'removed' });

    const call = backend.call(removedMember, createCompanyContract, buildRequest({ companyId: company.id }));

    expect(await getErrorCode(call)).toBe('invalid-request');
  });

  it('refuses the token of a deleted user', async () => {
    const user = await createTestUser();
    await backend.auth.deleteUser(user.id);

    expect(await getErrorCode(backend.call(user, createCompanyContract, buildRequest()))).toBe(
      'unauthenticated',
    );
  });
});

describe('updateCompany', () => {
  const settings = { name: 'New Name', timeZone: 'Europe/London', language: 'da' };

  it('changes the settings and no other field', async () => {
    const { company, owner } = await createTestCompany();

    await backend.call(owner, updateCompanyContract, { ...settings, plan: 'pro' });

    expect(await readDocument(companyCollection, company.id)).toEqual({ ...company, ...settings });
  });

  it.each([{ name: '  ' }, { name: 'x'.repeat(81) }, { timeZone: 'Mars/Olympus' }, { language: 'de' }])(
    'refuses %j',
    async (fields) => {
      const { owner } = await createTestCompany();

      expect(await getErrorCode(backend.call(owner, updateCompanyContract, { ...settings, ...fields }))).toBe(
        'invalid-request',
      );
    },
  );
});
