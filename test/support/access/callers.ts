import * as domain from '@rigwright/domain';

import { createInProcessBackend } from '../../../dev/functions/inProcessBackend';
import { catalogModel } from '../../../functions/src/adapters/catalogModel/catalogModel';
import { backend, createTestCompany, createTestMember, getErrorCode, setPlanState } from '../backend';
import { createTestUser } from '../team/operations';
import { REQUEST_BUILDERS } from './requests';
import { ALLOWED, getFunctionName } from './table';

const PLAN_STATE_BY_ROLE = { freeOwner: 'free', expiredOwner: 'expired' };

const CALLER_FACTORIES = {
  signedOut: () => null,
  withoutCompany: () => createTestUser(),
  removed: (owner) => createTestMember(owner.companyId, { status: 'removed' }),
  otherCompany: async () => (await createTestCompany('pro')).owner,
  colleague: (owner) => createTestMember(owner.companyId),
  mechanic: (owner) => createTestMember(owner.companyId),
  owner: (owner) => owner,
  freeOwner: (owner) => owner,
  expiredOwner: (owner) => owner,
};

export function createCaller(role, owner) {
  return CALLER_FACTORIES[role](owner);
}

export function getContract(rowName) {
  return domain[`${getFunctionName(rowName)}Contract`];
}

/** Returns a Pro company's owner, a caller with `role`, and a request that is valid for that caller. */
export async function prepareRequest(buildRequest, role) {
  const { owner } = await createTestCompany('pro');
  const caller = await createCaller(role, owner);
  const request = await buildRequest({
    owner,
    author: role === 'mechanic' ? caller : owner,
    inviteeEmail: caller?.status === 'active' ? undefined : caller?.email,
  });
  return { owner, caller, request };
}

export function prepareRow(rowName, role) {
  return prepareRequest(REQUEST_BUILDERS[rowName], role);
}

/** Gives the company the plan that `role` implies. */
export function setPlanForRole(companyId, role) {
  return setPlanState(companyId, PLAN_STATE_BY_ROLE[role] ?? 'pro');
}

/** Returns a backend whose `getTime` is constant, and which lists each email and model request in `effects`. */
export function createRecordingBackend() {
  const now = Date.now();
  const effects = [];
  const model = {
    source: catalogModel.source,
    streamAnswer(request, signal) {
      effects.push('model request');
      return catalogModel.streamAnswer(request, signal);
    },
  };
  const mailer = { send: async () => void effects.push('email') };
  return { ...createInProcessBackend({ mailer, getModel: () => model, getTime: () => now }), effects };
}

/** Resolves with `ALLOWED` or the `errorCode` of the refusal. */
export async function callRow(server, rowName, caller, request) {
  return (await getErrorCode(server.call(caller, getContract(rowName), request))) ?? ALLOWED;
}

/** Returns the data of every document of `companyIds`, in any collection, by path. */
export async function readAllDocuments(companyIds) {
  const { firestore } = backend;
  const snapshots = await Promise.all(
    (await firestore.listCollections()).map((collection) =>
      collection.where(collection.id === 'company' ? 'id' : 'companyId', 'in', companyIds).get(),
    ),
  );
  return Object.fromEntries(
    snapshots.flatMap(({ docs }) =>
      docs.map((document) => {
        // Jest compares a buffer byte by byte, which is slow.
        const { bytes, ...fields } = document.data();
        return [document.ref.path, { ...fields, bytes: bytes?.toString('base64') }];
      }),
    ),
  );
}
