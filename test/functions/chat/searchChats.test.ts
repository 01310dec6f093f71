import { randomUUID } from 'node:crypto';

import {
  chatCollection,
  createSearchTokens,
  deleteChatContract,
  renameChatContract,
  searchChatsContract,
} from '@rigwright/domain';
import { DocumentReference, Query } from 'firebase-admin/firestore';

import { backend, createTestCompany, readDocument } from '../../support/backend';
import { askQuestion, reportOutcome } from '../../support/chat/operations';

let owner;

beforeEach(async () => {
  ({ owner } = await createTestCompany());
});

afterEach(() => jest.restoreAllMocks());

function searchChats(query, member = owner) {
  return backend.call(member, searchChatsContract, { query });
}

async function findChatIds(query, member = owner) {
  return (await searchChats(query, member)).results.map(({ chat }) => chat.id);
}

/** Inserts `chatCount` copies of the chat `templateChatId` that are newer than it, each with one message. */
async function insertNewerChats(templateChatId, chatCount, text) {
  const template = await readDocument(chatCollection, templateChatId);
  const fields = { companyId: template.companyId, searchTokens: createSearchTokens([text]) };
  const batch = backend.firestore.batch();
  for (let index = 0; index < chatCount; index++) {
    const id = randomUUID();
    const createdAt = Date.now() + index;
    batch.set(backend.firestore.doc(`chat/${id}`), {
      ...template,
      ...fields,
      id,
      title: text,
      createdAt,
      updatedAt: createdAt,
    });
    batch.set(backend.firestore.doc(`message/${id}`), {
      ...fields,
      id,
      chatId: id,
      role: 'user',
      text,
      attachments: [],
      createdAt,
    });
  }
  await batch.commit();
}

async function countSearchReads(query) {
  const spies = [Query, DocumentReference].map(({ prototype }) => jest.spyOn(prototype, 'get'));
  await searchChats(query);
  const snapshots = await Promise.all(spies.flatMap(({ mock }) => mock.results.map(({ value }) => value)));
  jest.restoreAllMocks();
  return snapshots.reduce((readCount, snapshot) => readCount + (snapshot.size || 1), 0);
}

it.each(['SPN 3226 FMI 2', 'spn3226/fmi2', 'ecu 003226.02', 'spn 3226', '3226', '3226-2'])(
  'finds a code by the spelling "%s"',
  async (query) => {
    const { chatId } = await askQuestion(owner, 'FMI 02 SPN 3226');
    await askQuestion(owner, 'SPN 100 FMI 1');

    expect(await findChatIds(query)).toEqual([chatId]);
  },
);

it('finds the start of a word in a later message and returns its line', async () => {
  const { chatId } = await askQuestion(owner, 'SPN 3226 FMI 2');
  await askQuestion(owner, 'Hello\nIt happened near Skørping', { chatId });

  expect(await searchChats('SKØRP')).toMatchObject({
    results: [{ chat: { id: chatId }, matchingLine: 'It happened near Skørping' }],
    isTruncated: false,
  });
});

it('finds the words of an answer', async () => {
  const { chatId, cause } = await askQuestion(owner, 'SPN 3226 FMI 2');

  expect(await findChatIds(cause.slice(0, cause.indexOf(' ', 25)))).toEqual([chatId]);
});

it('finds an outcome note', async () => {
  await reportOutcome(owner, await askQuestion(owner, 'SPN 3226 FMI 2'), true, 'A marten had been at it');

  expect((await searchChats('marten')).results).toMatchObject([{ matchingLine: 'A marten had been at it' }]);
});

it('finds a title without a matching line', async () => {
  const { chatId } = await askQuestion(owner, 'SPN 3226 FMI 2');
  await backend.call(owner, renameChatContract, { chatId, title: 'Milk tanker' });

  expect((await searchChats('tanker')).results).toMatchObject([{ chat: { id: chatId }, matchingLine: null }]);
});

it('narrows by words that stand in a message, a later message and a note', async () => {
  const answer = await askQuestion(owner, 'Tipper with SPN 3226 FMI 2');
  await askQuestion(owner, 'It is at the quarry', { chatId: answer.chatId });
  await reportOutcome(owner, answer, true, 'A marten');
  await askQuestion(owner, 'Tipper at the quarry');

  expect(await findChatIds('tipper quarry')).toHaveLength(2);
  expect(await findChatIds('tipper quarry marten')).toEqual([answer.chatId]);
});

it('finds nothing of another company', async () => {
  await askQuestion(owner, 'Tipper with SPN 3226 FMI 2');

  expect(await findChatIds('tipper', (await createTestCompany()).owner)).toEqual([]);
});

it('does not find a deleted chat by the outcome that outlives it', async () => {
  const answer = await askQuestion(owner, 'SPN 3226 FMI 2');
  await reportOutcome(owner, answer, true, 'A marten');
  await backend.call(owner, deleteChatContract, { chatId: answer.chatId });

  expect(await findChatIds('marten')).toEqual([]);
});

it('finds nothing for a query without words', async () => {
  expect(await searchChats('?!')).toEqual({ results: [], isTruncated: false });
});

it('finds a word in the oldest of 1,000 chats with as many reads as in one chat', async () => {
  const { chatId } = await askQuestion(owner, 'The tipper is back');
  await askQuestion(owner, 'It is at the quarry', { chatId });
  const smallCompanyReadCount = await countSearchReads('quarry');

  await insertNewerChats(chatId, 999, 'The tipper is back');

  expect(await findChatIds('quarry')).toEqual([chatId]);
  expect(await findChatIds('tipper quarry')).toEqual([chatId]);
  expect(await countSearchReads('quarry')).toBe(smallCompanyReadCount);
});

it('reports a search that its read limit cut short', async () => {
  const { chatId } = await askQuestion(owner, 'The tipper is back');
  await insertNewerChats(chatId, 400, 'The tipper is back');

  const { results, isTruncated } = await searchChats('tipper');

  expect(results).toHaveLength(30);
  expect(isTruncated).toBe(true);
  expect(await countSearchReads('tipper')).toBeLessThan(250);
});
