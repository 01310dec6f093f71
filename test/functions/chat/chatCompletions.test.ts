import { once } from 'node:events';
import { createServer } from 'node:http';
import { json } from 'node:stream/consumers';

import { selectModel } from '../../../functions/src/adapters/selectModel';
import { createTestCompany } from '../../support/backend';
import {
  askQuestion,
  createModelBackend,
  requestStop,
  startMessage,
  waitForAnswer,
} from '../../support/chat/operations';
import { formatModelAnswer, MODEL_ANSWER, PARTIAL_OUTPUT } from '../../support/chat/scriptedModel';

jest.mock('firebase-functions/logger');

let owner;
let server;
let requests;

beforeEach(async () => {
  ({ owner } = await createTestCompany());
  requests = [];
});

afterEach(() => {
  server?.close();
  server?.closeAllConnections();
});

/** Returns a backend whose model is a loopback server that answers with `respond`. */
async function startModelServer(respond, settings = {}) {
  server = createServer(async (request, response) => {
    requests.push({ url: request.url, headers: request.headers, body: await json(request), response });
    respond(response);
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');
  const baseUrl = `http://127.0.0.1:${server.address().port}/v1`;
  return createModelBackend(
    selectModel({ baseUrl, modelName: 'test-model', apiKey: 'test-key', ...settings }),
  );
}

function writeEvent(response, choices) {
  if (!response.headersSent) response.writeHead(200, { 'content-type': 'text/event-stream' });
  response.write(`data: ${JSON.stringify({ choices })}\n\n`);
}

function writeContent(response, content) {
  writeEvent(response, [{ delta: { content }, finish_reason: null }]);
}

function respondWith(output, finishReason = 'stop') {
  return (response) => {
    for (const content of output.match(/.{1,7}/gs) ?? []) writeContent(response, content);
    writeEvent(response, [{ delta: {}, finish_reason: finishReason }]);
    writeEvent(response, []);
    response.end('data: [DONE]\n\n');
  };
}

async function askServer(respond, settings = {}) {
  return askQuestion(owner, 'SPN 3226 FMI 2', {}, await startModelServer(respond, settings));
}

it('requests a stream with the key, the model name and a JSON schema', async () => {
  await askServer(respondWith(formatModelAnswer()));

  expect(requests).toMatchObject([
    {
      url: '/v1/chat/completions',
      headers: { authorization: 'Bearer test-key' },
      body: { model: 'test-model', stream: true, response_format: { type: 'json_schema' } },
    },
  ]);
});

it.each([
  ['JSON', formatModelAnswer()],
  ['JSON in a code fence', `\`\`\`json\n${formatModelAnswer()}\n\`\`\``],
])('stores the answer from %s', async (_name, output) => {
  expect(await askServer(respondWith(output))).toMatchObject({
    state: 'complete',
    source: 'model',
    cause: MODEL_ANSWER.cause,
    checkFirst: MODEL_ANSWER.checkFirst,
  });
});

it.each([
  [401, 'model-misconfigured'],
  [404, 'model-misconfigured'],
  [429, 'model-busy'],
  [500, 'model-unavailable'],
])('fails on status %i with %s after one request', async (status, errorCode) => {
  const answer = await askServer((response) =>
    response.writeHead(status).end('{"error":{"message":"refused"}}'),
  );

  expect(answer).toMatchObject({ state: 'failed', errorCode });
  expect(requests).toHaveLength(1);
});

it('fails when the server never responds', async () => {
  const answer = await askServer(() => {}, { idleTimeoutMs: 300 });

  expect(answer).toMatchObject({ state: 'failed', errorCode: 'model-unavailable' });
});

it('keeps the partial text when the stream stalls', async () => {
  const answer = await askServer((response) => writeContent(response, PARTIAL_OUTPUT), {
    idleTimeoutMs: 3_000,
  });

  expect(answer).toMatchObject({ state: 'failed', errorCode: 'answer-interrupted', cause: 'A chafed' });
});

it.each(['destroy', 'end'])('keeps the partial text when the stream is cut by %s', async (method) => {
  const modelBackend = await startModelServer((response) => writeContent(response, PARTIAL_OUTPUT));
  const { answerId } = startMessage(owner, {}, modelBackend);
  await waitForAnswer(answerId, ({ state }) => state === 'streaming');

  requests[0].response[method]();

  expect(await waitForAnswer(answerId, ({ state }) => state !== 'streaming')).toMatchObject({
    state: 'failed',
    errorCode: 'answer-interrupted',
    cause: 'A chafed',
  });
});

it('fails after two empty replies', async () => {
  expect(await askServer(respondWith(''))).toMatchObject({ state: 'failed', errorCode: 'model-unavailable' });
  expect(requests).toHaveLength(2);
});

it('stores output that is cut at the token limit twice as plain text without JSON', async () => {
  const answer = await askServer(respondWith(PARTIAL_OUTPUT, 'length'));

  expect(answer).toMatchObject({ state: 'complete', severity: 'info', cause: null, text: 'A chafed' });
  expect(requests).toHaveLength(2);
});

it('closes the connection on a stop request', async () => {
  const modelBackend = await startModelServer((response) => writeContent(response, PARTIAL_OUTPUT));
  const { answerId, completion } = startMessage(owner, {}, modelBackend);
  await waitForAnswer(answerId, ({ state }) => state === 'streaming');

  await Promise.all([once(requests[0].response, 'close'), requestStop(answerId), completion]);

  expect(requests[0].response.writableEnded).toBe(false);
});

it('sends no request without a model name', async () => {
  const answer = await askServer(respondWith(formatModelAnswer()), { modelName: '' });

  expect(answer).toMatchObject({ state: 'failed', errorCode: 'model-misconfigured' });
  expect(requests).toEqual([]);
});

it('selects the catalog model without a base URL', () => {
  expect(selectModel({ baseUrl: ' ', modelName: 'test-model', apiKey: 'test-key' }).source).toBe('catalog');
});
