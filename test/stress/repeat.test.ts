import { callRow, createRecordingBackend, prepareRow, readAllDocuments } from '../support/access/callers';
import { ALLOWED, CALLABLE_ACCESS, getAllowedRole } from '../support/access/table';

/** The first request has taken away the caller's right to send the second. */
const REPEAT_ERROR_CODES = { transferOwnership: 'owner-required' };

/** These wait for a mail server, a model or a PDF, so a repeat can arrive while the first request runs. */
const SLOW_FUNCTIONS = [
  'sendInvite',
  'sendMessage',
  'retryAnswer',
  'completeUpload of a manual',
  'finishJob',
  'generateReport',
];

/** Only a token's hash is stored, so a repeat replaces the token whose response was lost. */
const TOKEN_PATH_PATTERN = /^inviteToken\//;

async function readState(server, { owner, request }) {
  const documents = await readAllDocuments([request.companyId ?? owner.companyId]);
  return {
    effects: [...server.effects],
    documents: Object.entries(documents).map(([path, fields]) =>
      TOKEN_PATH_PATTERN.test(path) ? ['inviteToken', { ...fields, id: null }] : [path, fields],
    ),
  };
}

function summarizeState({ effects, documents }) {
  return { effects, collectionNames: documents.map(([path]) => path.split('/')[0]).sort() };
}

async function prepareCall(rowName) {
  const server = createRecordingBackend();
  const row = await prepareRow(rowName, getAllowedRole(rowName));
  return {
    call: () => callRow(server, rowName, row.caller, row.request),
    readState: () => readState(server, row),
  };
}

it.each(Object.keys(CALLABLE_ACCESS))(
  '%s changes nothing when repeated after a lost response',
  async (rowName) => {
    const { call, readState } = await prepareCall(rowName);
    expect(await call()).toBe(ALLOWED);
    const state = await readState();

    expect(await call()).toBe(REPEAT_ERROR_CODES[rowName] ?? ALLOWED);

    expect(await readState()).toEqual(state);
  },
);

it.each(SLOW_FUNCTIONS)(
  '%s creates nothing twice when the repeat overlaps the first request',
  async (rowName) => {
    const single = await prepareCall(rowName);
    await single.call();
    const overlapping = await prepareCall(rowName);

    const results = await Promise.all([overlapping.call(), overlapping.call()]);

    expect(results).toEqual([ALLOWED, ALLOWED]);
    expect(summarizeState(await overlapping.readState())).toEqual(summarizeState(await single.readState()));
  },
);
