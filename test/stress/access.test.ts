import { getInviteLink, startUploadContract } from '@rigwright/domain';

import {
  callRow,
  createCaller,
  createRecordingBackend,
  prepareRequest,
  readAllDocuments,
  setPlanForRole,
} from '../support/access/callers';
import { createPhoto } from '../support/access/documents';
import { getAuthorizationHeaders, serveEndpoints } from '../support/access/endpoints';
import { REQUEST_BUILDERS } from '../support/access/requests';
import {
  ALLOWED,
  CALLABLE_ACCESS,
  ENDPOINT_ACCESS,
  getFunctionName,
  SCHEDULED_FUNCTIONS,
} from '../support/access/table';
import { backend } from '../support/backend';
import { buildUploadRequest } from '../support/media/uploads';
import { createInviteToken } from '../support/team/operations';

const CHUNK = Buffer.from('%PDF-1.7');

let endpoints;

beforeAll(async () => {
  endpoints = await serveEndpoints(backend);
});

afterAll(() => endpoints.close());

const ENDPOINT_REQUEST_BUILDERS = {
  'media GET': async ({ author }) => ({ url: `${endpoints.url}/media/${await createPhoto(author)}/0` }),
  async 'media PUT'({ author }) {
    const upload = buildUploadRequest({ sizeBytes: CHUNK.length });
    await backend.call(author, startUploadContract, upload);
    return { url: `${endpoints.url}/media/${upload.attachmentId}/0`, method: 'PUT', body: CHUNK };
  },
  openInvite: async ({ owner }) => ({ url: getInviteLink(endpoints.url, await createInviteToken(owner)) }),
};

async function requestEndpoint(caller, { url, ...options }) {
  const headers = { 'Content-Type': 'application/octet-stream', ...(await getAuthorizationHeaders(caller)) };
  const response = await fetch(url, { ...options, headers });
  return response.ok ? ALLOWED : (await response.json()).errorCode;
}

function listFunctions(triggerName) {
  return Object.keys(backend.functions)
    .filter((name) => triggerName in backend.functions[name].__endpoint)
    .sort();
}

function listRowFunctions(table) {
  return [...new Set(Object.keys(table).map(getFunctionName))].sort();
}

it('has a row for every function, under the trigger with which it is deployed', () => {
  const callables = listRowFunctions(CALLABLE_ACCESS);
  const httpFunctions = listRowFunctions(ENDPOINT_ACCESS);

  expect(Object.keys(backend.functions).sort()).toEqual(
    [...callables, ...httpFunctions, ...SCHEDULED_FUNCTIONS].sort(),
  );
  expect(listFunctions('callableTrigger')).toEqual(callables);
  expect(listFunctions('httpsTrigger')).toEqual(httpFunctions);
  expect(listFunctions('scheduleTrigger')).toEqual([...SCHEDULED_FUNCTIONS].sort());
});

describe.each(Object.entries({ ...CALLABLE_ACCESS, ...ENDPOINT_ACCESS }))('%s', (rowName, resultsByRole) => {
  const buildRequest = REQUEST_BUILDERS[rowName] ?? ENDPOINT_REQUEST_BUILDERS[rowName];
  const roles = Object.keys(resultsByRole);
  const refusedRoles = roles.filter((role) => resultsByRole[role] !== ALLOWED);

  function sendRequest(server, caller, request) {
    return rowName in ENDPOINT_ACCESS
      ? requestEndpoint(caller, request)
      : callRow(server, rowName, caller, request);
  }

  it.each(roles.filter((role) => resultsByRole[role] === ALLOWED))('allows %s', async (role) => {
    const { owner, caller, request } = await prepareRequest(buildRequest, role);
    await setPlanForRole(owner.companyId, role);

    expect(await sendRequest(createRecordingBackend(), caller, request)).toBe(ALLOWED);
  });

  if (resultsByRole.otherCompany === ALLOWED) {
    it('changes nothing in the company for otherCompany', async () => {
      const { owner, caller, request } = await prepareRequest(buildRequest, 'otherCompany');
      const documents = await readAllDocuments([owner.companyId]);

      await sendRequest(createRecordingBackend(), caller, request);

      expect(await readAllDocuments([owner.companyId])).toEqual(documents);
    });
  }

  if (refusedRoles.length > 0) {
    it(`refuses ${refusedRoles.join(', ')} without any effect`, async () => {
      const server = createRecordingBackend();
      const { owner, request } = await prepareRequest(buildRequest, 'owner');
      const callers = await Promise.all(refusedRoles.map((role) => createCaller(role, owner)));
      const companyIds = [owner, request, ...callers].flatMap((source) => source?.companyId ?? []);
      const documents = await readAllDocuments([...new Set(companyIds)]);

      const actualResults = {};
      for (const [index, role] of refusedRoles.entries()) {
        await setPlanForRole(owner.companyId, role);
        actualResults[role] = await sendRequest(server, callers[index], request);
      }
      await setPlanForRole(owner.companyId, 'owner');

      expect({ ...resultsByRole, ...actualResults }).toEqual(resultsByRole);
      expect(await readAllDocuments([...new Set(companyIds)])).toEqual(documents);
      expect(server.effects).toEqual([]);
    });
  }
});
