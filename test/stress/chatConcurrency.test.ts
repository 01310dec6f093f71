import {
  chatCollection,
  deleteChatContract,
  getAnswerId,
  messageCollection,
  outcomeCollection,
  sendMessageContract,
  withdrawOutcomeContract,
} from '@rigwright/domain';

import { backend, createTestCompany, createTestMember, readCompanyDocuments } from '../support/backend';
import {
  askQuestion,
  buildMessageRequest,
  createModelBackend,
  readAnswer,
  reportOutcome,
  startMessage,
} from '../support/chat/operations';
import { createScriptedModel, formatModelAnswer, PARTIAL_OUTPUT } from '../support/chat/scriptedModel';

/** Runs `call` twice at once and then once more, as a client does that loses its responses. */
async function repeatCall(call) {
  await Promise.all([call(), call()]);
  await call();
}

async function countDocuments(collection, { companyId }) {
  return (await readCompanyDocuments(collection, companyId)).length;
}

describe('a repeated request', () => {
  let owner;

  beforeEach(async () => {
    ({ owner } = await createTestCompany());
  });

  it('to sendMessage creates one chat and one turn, and calls the model once', async () => {
    const model = createScriptedModel(formatModelAnswer());
    const request = buildMessageRequest();

    await repeatCall(() => createModelBackend(model).call(owner, sendMessageContract, request));

    expect(await countDocuments(chatCollection, owner)).toBe(1);
    expect(await countDocuments(messageCollection, owner)).toBe(2);
    expect(model.calls).toHaveLength(1);
  });

  it('to saveOutcome or withdrawOutcome applies once', async () => {
    const answer = await askQuestion(owner, 'SPN 3226 FMI 2');

    await repeatCall(() => reportOutcome(owner, answer, true));
    expect(await countDocuments(outcomeCollection, owner)).toBe(1);

    await repeatCall(() => backend.call(owner, withdrawOutcomeContract, { answerId: answer.id }));
    expect(await countDocuments(outcomeCollection, owner)).toBe(0);
  });

  it('to deleteChat succeeds', async () => {
    const { chatId } = await askQuestion(owner, 'SPN 3226 FMI 2');

    await repeatCall(() => backend.call(owner, deleteChatContract, { chatId }));

    expect(await countDocuments(messageCollection, owner)).toBe(0);
  });
});

it('keeps both turns when two members write to one chat at once', async () => {
  const { owner } = await createTestCompany();
  const mechanic = await createTestMember(owner.companyId);
  const { chatId } = await askQuestion(owner, 'SPN 3226 FMI 2');

  await Promise.all([owner, mechanic].map((member) => askQuestion(member, 'SPN 100 FMI 1', { chatId })));

  const messages = await readCompanyDocuments(messageCollection, owner.companyId);
  const roles = messages.sort((first, second) => first.createdAt - second.createdAt).map(({ role }) => role);
  expect(roles).toEqual(Array(3).fill(['user', 'assistant']).flat());
});

it('streams 50 answers at once across 10 companies without mixing or losing one', async () => {
  const model = createScriptedModel();
  const modelBackend = createModelBackend(model);
  const companies = await Promise.all(Array.from({ length: 10 }, () => createTestCompany()));
  const messages = companies.flatMap(({ owner }) =>
    Array.from({ length: 5 }, () => ({
      ...startMessage(owner, {}, modelBackend),
      companyId: owner.companyId,
    })),
  );
  await model.waitForCall(49, 120_000);

  model.calls.forEach((call) => call.write(PARTIAL_OUTPUT));
  model.calls.forEach((call) =>
    call.end(` ${getAnswerId(call.request.question.id)}","checkFirst":["Look."]}`),
  );
  await Promise.all(messages.map(({ completion }) => completion));

  for (const { answerId, chatId, companyId } of messages) {
    expect(await readAnswer(answerId)).toMatchObject({
      state: 'complete',
      chatId,
      companyId,
      cause: `A chafed ${answerId}`,
    });
  }
});
