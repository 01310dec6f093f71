import {
  chatCollection,
  deleteChatContract,
  getAnswerState,
  messageCollection,
  MINUTE_MS,
  retryAnswerContract,
} from '@rigwright/domain';

import { ModelError } from '../../../functions/src/adapters/DiagnosticModel';
import {
  backend,
  createTestCompany,
  createTestMember,
  readCompanyDocuments,
  readDocument,
} from '../../support/backend';
import {
  askQuestion,
  createModelBackend,
  readAnswer,
  requestStop,
  startMessage,
  waitForAnswer,
} from '../../support/chat/operations';
import {
  createScriptedModel,
  formatModelAnswer,
  MODEL_ANSWER,
  PARTIAL_OUTPUT,
} from '../../support/chat/scriptedModel';

jest.mock('firebase-functions/logger');

let owner;

beforeEach(async () => {
  ({ owner } = await createTestCompany());
});

/** Returns an answer whose model has written `PARTIAL_OUTPUT` and stalls. */
async function startStalledAnswer(overrides = {}) {
  const model = createScriptedModel();
  const message = startMessage(owner, {}, createModelBackend(model, overrides));
  const call = await model.waitForCall();
  call.write(PARTIAL_OUTPUT);
  await waitForAnswer(message.answerId, ({ state }) => state === 'streaming');
  return { ...message, call };
}

function askModel(model, text = 'SPN 3226 FMI 2') {
  return askQuestion(owner, text, {}, createModelBackend(model));
}

describe('streaming', () => {
  it('moves from pending through streaming to complete', async () => {
    const model = createScriptedModel();
    const { answerId, completion } = startMessage(owner, {}, createModelBackend(model));
    const call = await model.waitForCall();
    expect(await readAnswer(answerId)).toMatchObject({ state: 'pending', cause: null });

    call.write(PARTIAL_OUTPUT);
    expect(await waitForAnswer(answerId, ({ state }) => state === 'streaming')).toMatchObject({
      severity: 'medium',
      cause: 'A chafed',
      text: '',
    });

    call.end(formatModelAnswer().slice(PARTIAL_OUTPUT.length));
    await completion;
    expect(await readAnswer(answerId)).toMatchObject({
      state: 'complete',
      source: 'model',
      cause: MODEL_ANSWER.cause,
      checkFirst: MODEL_ANSWER.checkFirst,
      leaseExpiresAt: null,
    });
  });

  it('keeps the partial text and the error code when the model fails', async () => {
    const { answerId, call, completion } = await startStalledAnswer();

    call.fail(new ModelError('model-busy', 'status 429'));
    await completion;

    expect(await readAnswer(answerId)).toMatchObject({
      state: 'failed',
      errorCode: 'model-busy',
      cause: 'A chafed',
    });
  });

  it('renews the lease while the model stalls', async () => {
    let clockOffset = 0;
    const { answerId, call, completion } = await startStalledAnswer({
      getTime: () => Date.now() + clockOffset,
    });

    clockOffset = MINUTE_MS;
    const answer = await waitForAnswer(
      answerId,
      ({ leaseExpiresAt }) => leaseExpiresAt > Date.now() + MINUTE_MS,
    );

    expect(getAnswerState(answer, Date.now() + MINUTE_MS)).toBe('streaming');
    call.end(formatModelAnswer().slice(PARTIAL_OUTPUT.length));
    await completion;
  });
});

describe('stop', () => {
  it('aborts a stalled model and keeps the partial text', async () => {
    const { answerId, call, completion } = await startStalledAnswer();

    await requestStop(answerId);
    await completion;

    expect(call.signal.aborted).toBe(true);
    expect(await readAnswer(answerId)).toMatchObject({
      state: 'stopped',
      cause: 'A chafed',
      errorCode: null,
    });
  });

  it('stores no text that arrives after the stop request', async () => {
    const { answerId, call, completion } = await startStalledAnswer();

    await requestStop(answerId);
    call.end(formatModelAnswer().slice(PARTIAL_OUTPUT.length));
    await completion;

    expect(await readAnswer(answerId)).toMatchObject({ state: 'stopped', cause: 'A chafed', checkFirst: [] });
  });

  it('aborts the model and stores nothing when the chat is deleted', async () => {
    const { chatId, call, completion } = await startStalledAnswer();

    await backend.call(owner, deleteChatContract, { chatId });
    await completion;

    expect(call.signal.aborted).toBe(true);
    expect(await readDocument(chatCollection, chatId)).toBeUndefined();
    expect(await readCompanyDocuments(messageCollection, owner.companyId)).toEqual([]);
  });
});

describe('unparsed output', () => {
  it('uses the second output if the first does not parse', async () => {
    const answer = await askModel(createScriptedModel('Check the sensor.', formatModelAnswer()));

    expect(answer).toMatchObject({ state: 'complete', cause: MODEL_ANSWER.cause, text: '' });
  });

  it('stores plain text as info after exactly one retry', async () => {
    const model = createScriptedModel('Check the sensor.');

    const answer = await askModel(model, 'SPN 100 FMI 1');

    expect(model.calls).toHaveLength(2);
    expect(answer).toMatchObject({
      state: 'complete',
      severity: 'info',
      cause: null,
      text: 'Check the sensor.',
    });
    expect((await readDocument(chatCollection, answer.chatId)).severity).toBeNull();
  });
});

describe('severity', () => {
  it.each(['info', 'low'])('raises %s to the minimum severity of a stop-lamp code', async (severity) => {
    const answer = await askModel(createScriptedModel(formatModelAnswer({ severity })), 'SPN 100 FMI 1');

    expect(answer.severity).toBe('critical');
  });

  it('keeps the minimum severity in a follow-up without the code', async () => {
    const modelBackend = createModelBackend(createScriptedModel(formatModelAnswer({ severity: 'low' })));
    const { chatId } = await askQuestion(owner, 'SPN 100 FMI 1', {}, modelBackend);

    const answer = await askQuestion(owner, 'Can I drive it home?', { chatId }, modelBackend);

    expect(answer.severity).toBe('critical');
  });
});

describe('retryAnswer', () => {
  it('regenerates a failed answer for the member who retries', async () => {
    const { id: answerId } = await askModel(
      createScriptedModel(new ModelError('model-unavailable', 'status 500')),
    );
    const mechanic = await createTestMember(owner.companyId);

    await backend.call(mechanic, retryAnswerContract, { answerId, attempt: 1 });

    expect(await readAnswer(answerId)).toMatchObject({
      state: 'complete',
      attempt: 2,
      errorCode: null,
      createdBy: mechanic.id,
    });
  });

  it('starts no further attempt for a repeated request', async () => {
    const model = createScriptedModel(new ModelError('model-unavailable', 'status 500'));
    const { id: answerId } = await askModel(model);

    await createModelBackend(model).call(owner, retryAnswerContract, { answerId, attempt: 1 });
    await createModelBackend(model).call(owner, retryAnswerContract, { answerId, attempt: 1 });

    expect(model.calls).toHaveLength(2);
  });

  it('leaves a complete answer unchanged', async () => {
    const answer = await askModel(createScriptedModel(formatModelAnswer()));

    await backend.call(owner, retryAnswerContract, { answerId: answer.id, attempt: 1 });

    expect(await readAnswer(answer.id)).toEqual(answer);
  });

  it('supersedes an attempt whose lease has expired, which then writes nothing', async () => {
    const { answerId, call, completion } = await startStalledAnswer();
    const laterBackend = createModelBackend(
      createScriptedModel(formatModelAnswer({ cause: 'Second attempt.' })),
      {
        getTime: () => Date.now() + MINUTE_MS,
      },
    );

    await laterBackend.call(owner, retryAnswerContract, { answerId, attempt: 1 });
    call.end(formatModelAnswer().slice(PARTIAL_OUTPUT.length));
    await completion;

    expect(await readAnswer(answerId)).toMatchObject({
      state: 'complete',
      attempt: 2,
      cause: 'Second attempt.',
    });
  });
});
