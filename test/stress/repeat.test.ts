import { callRow, createRecordingBackend, prepareRow, readAllDocuments } from '../support/accessCallers';
import { ALLOWED, CALLABLE_ACCESS, getAllowedRole } from '../support/accessTable';

/** The first request has taken away the caller's right to send the second. */
const REPEAT_ERROR_CODES = { transferOwnership: 'owner-required' };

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

describe.each(Object.keys(CALLABLE_ACCESS))('%s', (rowName) => {
  const repeatResult = REPEAT_ERROR_CODES[rowName] ?? ALLOWED;

  async function prepareCall() {
    const server = createRecordingBackend();
    const row = await prepareRow(rowName, getAllowedRole(rowName));
    return {
      call: () => callRow(server, rowName, row.caller, row.request),
      readState: () => readState(server, row),
    };
  }

  it('changes nothing when it is repeated after a lost response', async () => {
    const { call, readState } = await prepareCall();
    expect(await call()).toBe(ALLOWED);
    const state = await readState();

    expect(await call()).toBe(repeatResult);

    expect(await readState()).toEqual(state);
  });

  // Concurrent, because the emulator takes seconds to resolve each lock conflict.
  it.concurrent('creates nothing twice when the repeat overlaps the first request', async () => {
    const [single, overlapping] = await Promise.all([prepareCall(), prepareCall()]);
    await single.call();

    const results = await Promise.all([overlapping.call(), overlapping.call()]);

    expect(results.sort()).toEqual([ALLOWED, repeatResult].sort());
    expect(summarizeState(await overlapping.readState())).toEqual(summarizeState(await single.readState()));
  });
});
