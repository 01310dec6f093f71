import {
  chatCollection,
  deleteChatContract,
  getAnswerState,
  isFinalState,
  messageCollection,
  MINUTE_MS,
  retryAnswerContract,
} from '@rigwright/domain';
import { GrpcStatus } from 'firebase-admin/firestore';

import { backend, createTestCompany, getErrorCode, readCompanyDocuments } from '../support/backend';
import {
  createModelBackend,
  readAnswer,
  requestStop,
  startMessage,
  waitForAnswer,
} from '../support/chat/operations';
import {
  createScriptedModel,
  formatModelAnswer,
  MODEL_ANSWER,
  PARTIAL_OUTPUT,
} from '../support/chat/scriptedModel';

jest.mock('firebase-functions/logger');

const RETRY_CAUSE = 'The second attempt.';

function listPermutations(items) {
  return items.length < 2
    ? [items]
    : items.flatMap((item) =>
        listPermutations(items.filter((other) => other !== item)).map((rest) => [item, ...rest]),
      );
}

/** Returns a Firestore whose transactions fail after `kill`, so that a function can write no more. */
function createKillableFirestore() {
  let isKilled = false;
  const firestore = Object.create(backend.firestore);
  firestore.runTransaction = (update) =>
    isKilled
      ? Promise.reject(new Error('the function was killed'))
      : backend.firestore.runTransaction(update);
  return { firestore, kill: () => void (isKilled = true) };
}

/** Starts an answer that stalls after its first batch, and returns the events that can end it. */
async function startRace() {
  const { owner } = await createTestCompany();
  const model = createScriptedModel();
  const { firestore, kill } = createKillableFirestore();
  const { chatId, answerId, completion } = startMessage(owner, {}, createModelBackend(model, { firestore }));
  const settledCompletion = getErrorCode(completion);
  const call = await model.waitForCall();
  call.write(PARTIAL_OUTPUT);
  await waitForAnswer(answerId, ({ state }) => state === 'streaming');

  // The retry's clock is past the lease, so it also supersedes an attempt that is still running.
  const retryBackend = createModelBackend(createScriptedModel(formatModelAnswer({ cause: RETRY_CAUSE })), {
    getTime: () => Date.now() + 2 * MINUTE_MS,
  });
  const events = {
    kill,
    stop: () => requestStop(answerId).catch((error) => expect(error.code).toBe(GrpcStatus.NOT_FOUND)),
    retry: async () => {
      const errorCode = await getErrorCode(
        retryBackend.call(owner, retryAnswerContract, { answerId, attempt: 1 }),
      );
      expect([null, 'not-found', 'chat-deleted']).toContain(errorCode);
    },
    delete: () => backend.call(owner, deleteChatContract, { chatId }),
    complete: () => {
      call.end(formatModelAnswer().slice(PARTIAL_OUTPUT.length));
      return settledCompletion;
    },
  };
  return { events, answerId, companyId: owner.companyId };
}

async function expectFinalAnswer(answerId) {
  const answer = await readAnswer(answerId);
  const state = getAnswerState(answer, Date.now() + MINUTE_MS);

  expect(isFinalState(state)).toBe(true);
  if (answer.attempt === 1) expect(answer.cause).toBe(state === 'complete' ? MODEL_ANSWER.cause : 'A chafed');
  else expect(answer.cause).toBe(state === 'complete' ? RETRY_CAUSE : null);
}

async function expectEmptyCompany(companyId) {
  expect(await readCompanyDocuments(chatCollection, companyId)).toEqual([]);
  expect(await readCompanyDocuments(messageCollection, companyId)).toEqual([]);
}

function listOrders(eventNames) {
  return listPermutations(eventNames).map((order) => [order.join(', '), order]);
}

it.each([...listOrders(['stop', 'retry', 'complete', 'kill']), ...listOrders(['complete', 'kill'])])(
  'reaches a final state with its text after %s',
  async (_title, order) => {
    const { events, answerId } = await startRace();

    for (const eventName of order) await events[eventName]();

    await expectFinalAnswer(answerId);
  },
);

it.each([
  ...listOrders(['stop', 'retry', 'complete', 'delete']),
  ...listOrders(['kill', 'complete', 'delete']),
])('leaves nothing after %s', async (_title, order) => {
  const { events, companyId } = await startRace();

  for (const eventName of order) await events[eventName]();

  await expectEmptyCompany(companyId);
});

// Each of these waits for the emulator's lock timeout, so they run concurrently.
it.concurrent.each(listOrders(['stop', 'retry', 'complete']))(
  'reaches a final state after %s at once',
  async (_title, order) => {
    const { events, answerId } = await startRace();

    await Promise.all(order.map((eventName) => events[eventName]()));

    await expectFinalAnswer(answerId);
  },
);

it.concurrent.each(listOrders(['delete', 'retry', 'complete']))(
  'leaves nothing after %s at once',
  async (_title, order) => {
    const { events, companyId } = await startRace();

    await Promise.all(order.map((eventName) => events[eventName]()));

    await expectEmptyCompany(companyId);
  },
);
