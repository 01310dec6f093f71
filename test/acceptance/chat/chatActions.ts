import { randomUUID } from 'node:crypto';

import { getAnswerId, sendMessageContract } from '@rigwright/domain';

import { createInProcessBackend } from '../../../dev/functions/inProcessBackend';
import { createTestCompany } from '../../support/backend';
import { createDevice } from '../../support/device';
import { pressButton, typeText } from '../../support/screenActions';

export const COMPOSER_LABEL = 'Code or symptom';

export async function launchNewChat(planState = 'free') {
  const { company, owner } = await createTestCompany(planState);
  const device = await createDevice();
  await device.launchAs(owner);
  await pressButton('New diagnosis');
  return { company, owner, device };
}

export async function sendText(text) {
  await typeText(COMPOSER_LABEL, text);
  await pressButton('Send');
}

/** Creates a chat with a complete answer, without a screen. */
export async function createAnsweredChat(member, text, chatId = randomUUID()) {
  const messageId = randomUUID();
  await createInProcessBackend().call(member, sendMessageContract, { chatId, messageId, text });
  return { chatId, answerId: getAnswerId(messageId) };
}
