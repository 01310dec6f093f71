import { randomUUID } from 'node:crypto';

import { getAnswerId, messageCollection, saveOutcomeContract, sendMessageContract } from '@rigwright/domain';

import { createInProcessBackend } from '../../../dev/functions/inProcessBackend';
import { backend, readDocument } from '../backend';
import { waitUntil } from '../waitUntil';
import { createScriptedModel, formatModelAnswer } from './scriptedModel';

export function createModelBackend(model, overrides = {}) {
  return createInProcessBackend({ getModel: () => model, ...overrides });
}

export function buildMessageRequest(fields = {}) {
  return {
    chatId: randomUUID(),
    isNewChat: true,
    messageId: randomUUID(),
    text: 'SPN 3226 FMI 2',
    attachmentIds: [],
    vehicleId: null,
    ...fields,
  };
}

export function readAnswer(answerId) {
  return readDocument(messageCollection, answerId);
}

/** Calls `sendMessage` without waiting for the answer. `completion` is the call's promise. */
export function startMessage(member, fields = {}, targetBackend = backend) {
  const request = buildMessageRequest(fields);
  const completion = targetBackend.call(member, sendMessageContract, request);
  return { request, chatId: request.chatId, answerId: getAnswerId(request.messageId), completion };
}

/** Sends `text` and returns the finished answer. `fields.chatId` continues a chat. */
export async function askQuestion(member, text, fields = {}, targetBackend = backend) {
  const { answerId, completion } = startMessage(member, { text, ...fields }, targetBackend);
  await completion;
  return readAnswer(answerId);
}

export function waitForAnswer(answerId, predicate) {
  return waitUntil(async () => {
    const answer = await readAnswer(answerId);
    return answer !== undefined && predicate(answer) && answer;
  });
}

export function requestStop(answerId) {
  return backend.firestore.doc(`message/${answerId}`).update({ stopRequested: true });
}

export function reportOutcome(member, answer, worked, note = null) {
  return backend.call(member, saveOutcomeContract, { answerId: answer.id, worked, note });
}

/** Sends `text` and returns the `DiagnosisRequest` that a configured model receives. */
export async function captureModelRequest(member, text, fields = {}) {
  const model = createScriptedModel(formatModelAnswer());
  await askQuestion(member, text, fields, createModelBackend(model));
  return model.calls[0].request;
}

/** Stores a file as a finished upload of `member`, and returns its attachment id. */
export async function storeFile(member, file) {
  return (await backend.storeFile(member, file)).id;
}
