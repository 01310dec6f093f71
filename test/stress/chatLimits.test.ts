import { randomUUID } from 'node:crypto';

import {
  DAY_MS,
  MAX_MESSAGE_LENGTH,
  messageCollection,
  MINUTE_MS,
  sendMessageContract,
} from '@rigwright/domain';

import {
  backend,
  createTestCompany,
  createTestMember,
  getErrorCode,
  readCompanyDocuments,
} from '../support/backend';
import { createModelBackend, startMessage } from '../support/chat/operations';
import { createScriptedModel, formatModelAnswer } from '../support/chat/scriptedModel';

let model;
let modelBackend;
let time;

beforeEach(() => {
  time = Date.now();
  model = createScriptedModel(formatModelAnswer());
  modelBackend = createModelBackend(model, { getTime: () => time });
});

function getSendErrorCode(member, fields = {}) {
  return getErrorCode(startMessage(member, fields, modelBackend).completion);
}

function setDailyMessageCount(companyId, count) {
  const id = `${companyId}-messages`;
  return backend.firestore.doc(`quotaUsage/${id}`).set({ id, companyId, windowStartedAt: time, count });
}

it('accepts a message of the maximum length', async () => {
  const { owner } = await createTestCompany();

  expect(await getSendErrorCode(owner, { text: 'æ'.repeat(MAX_MESSAGE_LENGTH) })).toBeNull();
});

it.each([
  ['8,001 characters', { text: 'a'.repeat(8_001) }, 'message-too-long'],
  ['80,000 characters', { text: 'a'.repeat(80_000) }, 'message-too-long'],
  ['6 attachments', { attachmentIds: Array.from({ length: 6 }, () => randomUUID()) }, 'too-many-attachments'],
  [
    '50 attachments',
    { attachmentIds: Array.from({ length: 50 }, () => randomUUID()) },
    'too-many-attachments',
  ],
])('refuses %s, stores nothing and does not call the model', async (_name, fields, errorCode) => {
  const { owner } = await createTestCompany();

  expect(await getSendErrorCode(owner, fields)).toBe(errorCode);
  expect(await readCompanyDocuments(messageCollection, owner.companyId)).toEqual([]);
  expect(model.calls).toEqual([]);
});

it('accepts 20 of a member’s 200 messages in a minute, and more from a colleague or a minute later', async () => {
  const { owner } = await createTestCompany();

  const errorCodes = [];
  for (let index = 0; index < 200; index++) errorCodes.push(await getSendErrorCode(owner));

  expect(errorCodes).toEqual([...Array(20).fill(null), ...Array(180).fill('message-rate-exceeded')]);
  expect(model.calls).toHaveLength(20);
  expect(await getSendErrorCode(await createTestMember(owner.companyId))).toBeNull();
  time += MINUTE_MS;
  expect(await getSendErrorCode(owner)).toBeNull();
});

it.each([
  ['free', 300],
  ['expired', 300],
  ['pro', 2_000],
])(
  'accepts a %s company’s message number %i of a day, and the next a day later',
  async (planState, limit) => {
    const { owner } = await createTestCompany(planState);
    await setDailyMessageCount(owner.companyId, limit - 1);

    expect([await getSendErrorCode(owner), await getSendErrorCode(owner)]).toEqual([
      null,
      'daily-message-limit',
    ]);
    time += DAY_MS;
    expect(await getSendErrorCode(owner)).toBeNull();
  },
);

it('gives the last message of the day to one of four concurrent requests', async () => {
  const { owner } = await createTestCompany();
  await setDailyMessageCount(owner.companyId, 299);

  const errorCodes = await Promise.all(Array.from({ length: 4 }, () => getSendErrorCode(owner)));

  expect(errorCodes.filter((errorCode) => errorCode === 'daily-message-limit')).toHaveLength(3);
  expect(model.calls).toHaveLength(1);
});

it('accepts a repeat of the message that used up the quota', async () => {
  const { owner } = await createTestCompany();
  await setDailyMessageCount(owner.companyId, 299);
  const { request, completion } = startMessage(owner, {}, modelBackend);
  await completion;

  expect(await getErrorCode(modelBackend.call(owner, sendMessageContract, request))).toBeNull();
});
