import { randomUUID } from 'node:crypto';

import {
  chatCollection,
  deleteChatContract,
  describeFaultCode,
  messageCollection,
  outcomeCollection,
  renameChatContract,
  sendMessageContract,
} from '@rigwright/domain';

import {
  backend,
  createTestCompany,
  createTestMember,
  getErrorCode,
  readCompanyDocuments,
  readDocument,
} from '../../support/backend';
import { askQuestion, createModelBackend, reportOutcome, startMessage } from '../../support/chat/operations';
import { createScriptedModel, formatModelAnswer } from '../../support/chat/scriptedModel';

const FAULT_CODE = { kind: 'j1939', spn: 3226, fmi: 2 };

let owner;

beforeEach(async () => {
  ({ owner } = await createTestCompany());
});

describe('sendMessage', () => {
  it('answers a code from the catalog and summarises it in the chat', async () => {
    const { cause, checkFirst, severity } = describeFaultCode(FAULT_CODE, 'en');

    const answer = await askQuestion(owner, 'spn 3226/fmi 2');

    expect(answer).toMatchObject({ state: 'complete', source: 'catalog', cause, checkFirst, severity });
    expect(await readDocument(chatCollection, answer.chatId)).toMatchObject({
      severity,
      faultCodes: [FAULT_CODE],
      createdBy: owner.id,
      updatedAt: answer.createdAt,
    });
  });

  it('keeps the chat’s severity after an answer without a diagnosis', async () => {
    const { chatId } = await askQuestion(owner, 'SPN 100 FMI 1');

    await askQuestion(owner, 'Thanks', { chatId });

    expect((await readDocument(chatCollection, chatId)).severity).toBe('critical');
  });

  it('orders the messages even if getTime is constant', async () => {
    const frozenBackend = createModelBackend(createScriptedModel(formatModelAnswer()), {
      getTime: () => 1_000,
    });
    const { chatId } = await askQuestion(owner, 'First', {}, frozenBackend);

    await askQuestion(owner, 'Second', { chatId }, frozenBackend);

    const messages = await readCompanyDocuments(messageCollection, owner.companyId);
    expect(messages.map(({ createdAt }) => createdAt).sort()).toEqual([1_000, 1_001, 1_002, 1_003]);
  });

  it('gives the model the earlier turns and the machine that they named', async () => {
    const model = createScriptedModel(formatModelAnswer());
    const { chatId } = await askQuestion(owner, 'My JD will not start');

    await askQuestion(owner, 'What else?', { chatId }, createModelBackend(model));

    expect(model.calls[0].request).toMatchObject({
      make: 'John Deere',
      earlierMessages: [{ text: 'My JD will not start' }, { role: 'assistant' }],
    });
  });

  it('takes the language from the text, then from the chat, then from the member', async () => {
    const member = await createTestMember(owner.companyId, { language: 'da' });

    const firstAnswer = await askQuestion(member, 'SPN 3226 FMI 2');
    const { chatId } = firstAnswer;
    const secondAnswer = await askQuestion(member, 'The engine loses power on hills', { chatId });
    const thirdAnswer = await askQuestion(member, 'SPN 100 FMI 1', { chatId });

    expect([firstAnswer, secondAnswer, thirdAnswer].map(({ language }) => language)).toEqual([
      'da',
      'en',
      'en',
    ]);
  });

  it('refuses a blank message', async () => {
    expect(await getErrorCode(startMessage(owner, { text: ' \n ' }).completion)).toBe('message-empty');
  });

  it.each(['chatId', 'messageId'])(
    'refuses another company’s %s without calling the model',
    async (field) => {
      const { owner: outsider } = await createTestCompany();
      const model = createScriptedModel(formatModelAnswer());
      const { chatId, questionId: messageId } = await askQuestion(owner, 'SPN 3226 FMI 2');

      const { completion } = startMessage(
        outsider,
        { [field]: { chatId, messageId }[field] },
        createModelBackend(model),
      );

      expect(await getErrorCode(completion)).toBe('not-found');
      expect(model.calls).toEqual([]);
    },
  );

  it('refuses a messageId of another chat', async () => {
    const { questionId } = await askQuestion(owner, 'SPN 3226 FMI 2');

    expect(await getErrorCode(startMessage(owner, { messageId: questionId }).completion)).toBe(
      'invalid-request',
    );
  });

  it('refuses a follow-up to a chat that does not exist', async () => {
    expect(await getErrorCode(startMessage(owner, { isNewChat: false }).completion)).toBe('chat-deleted');
  });
});

describe.each([renameChatContract, deleteChatContract])('$name', (contract) => {
  it.each([
    ['author', null],
    ['owner', null],
    ['colleague', 'author-required'],
    ['outsider', 'not-found'],
  ])('gives the %s the error %s', async (callerName, errorCode) => {
    const author = await createTestMember(owner.companyId);
    const colleague = await createTestMember(owner.companyId);
    const { owner: outsider } = await createTestCompany();
    const { chatId } = await askQuestion(author, 'SPN 3226 FMI 2');

    const call = backend.call({ author, owner, colleague, outsider }[callerName], contract, {
      chatId,
      title: 'New',
    });

    expect(await getErrorCode(call)).toBe(errorCode);
  });

  it('refuses an unused chatId', async () => {
    expect(await getErrorCode(backend.call(owner, contract, { chatId: randomUUID(), title: 'New' }))).toBe(
      'not-found',
    );
  });
});

it('renames the chat and its outcomes', async () => {
  const answer = await askQuestion(owner, 'SPN 3226 FMI 2');
  await reportOutcome(owner, answer, true);

  await backend.call(owner, renameChatContract, { chatId: answer.chatId, title: ' NOx on the tipper ' });

  expect((await readDocument(chatCollection, answer.chatId)).title).toBe('NOx on the tipper');
  expect(await readCompanyDocuments(outcomeCollection, owner.companyId)).toMatchObject([
    { chatTitle: 'NOx on the tipper' },
  ]);
});

it('does not create a deleted chat again for its repeated first message', async () => {
  const { request, chatId, completion } = startMessage(owner);
  await completion;
  await backend.call(owner, deleteChatContract, { chatId });

  expect(await getErrorCode(backend.call(owner, sendMessageContract, request))).toBe('chat-deleted');
  expect(await readCompanyDocuments(chatCollection, owner.companyId)).toEqual([]);
  expect(await readCompanyDocuments(messageCollection, owner.companyId)).toEqual([]);
});
