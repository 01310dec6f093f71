import { companyCollection, DAY_MS, updateSubscriptionContract } from '@rigwright/domain';

import { formatFakePurchaseId } from '../../../dev/billing/fakePurchase';
import { backend, createTestCompany, getErrorCode, readDocument } from '../../support/backend';

const NEXT_MONTH = Date.now() + 30 * DAY_MS;

function submitPurchase(owner, expiresAt, companyId = owner.companyId) {
  return backend.call(owner, updateSubscriptionContract, {
    purchaseId: formatFakePurchaseId({ companyId, expiresAt }),
  });
}

it.each(['free', 'expired'])('grants a %s company Pro until the purchase expires', async (planState) => {
  const { company, owner } = await createTestCompany(planState);

  await submitPurchase(owner, NEXT_MONTH);

  expect(await readDocument(companyCollection, company.id)).toMatchObject({
    plan: 'pro',
    planExpiresAt: NEXT_MONTH,
  });
});

it.each([
  ['a later expiry', NEXT_MONTH + DAY_MS],
  ['the same expiry', NEXT_MONTH],
  ['no expiry', null],
])('leaves Pro with %s unchanged', async (_name, planExpiresAt) => {
  const { company, owner } = await createTestCompany('pro', { planExpiresAt });

  await submitPurchase(owner, NEXT_MONTH);

  expect(await readDocument(companyCollection, company.id)).toEqual(company);
});

it.each([
  ['purchase-for-other-company', (owner) => submitPurchase(owner, NEXT_MONTH, 'other-company')],
  ['purchase-expired', (owner) => submitPurchase(owner, Date.now() - 1)],
  [
    'purchase-not-verified',
    (owner) => backend.call(owner, updateSubscriptionContract, { purchaseId: 'receipt' }),
  ],
])('grants nothing with %s', async (errorCode, submit) => {
  const { company, owner } = await createTestCompany();

  expect(await getErrorCode(submit(owner))).toBe(errorCode);
  expect(await readDocument(companyCollection, company.id)).toEqual(company);
});

it('grants nothing for the fake’s purchase in the release functions', async () => {
  const { company, owner } = await createTestCompany();
  const purchaseId = formatFakePurchaseId({ companyId: company.id, expiresAt: NEXT_MONTH });
  let releaseFunctions;
  // The release entry initializes the default Admin app, which this module registry already has.
  jest.isolateModules(() => {
    releaseFunctions = jest.requireActual('../../../functions/src/index');
  });

  const call = releaseFunctions.updateSubscription.run({
    auth: { uid: owner.id, token: { email: owner.email } },
    data: { purchaseId },
  });

  expect(await getErrorCode(call)).toBe('store-not-configured');
  expect(await readDocument(companyCollection, company.id)).toEqual(company);
});
