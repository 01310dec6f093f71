import {
  getAnswerId,
  messageCollection,
  MINUTE_MS,
  saveOutcomeContract,
  sendMessageContract,
  type Answer,
} from '@rigwright/domain';

import { getCollection } from '../../functions/src/common/documents';
import { createManualPdf } from '../media/samplePdfs';
import { DEMO_CHATS, type DemoChat } from './chatData';
import { DEMO_VEHICLE_IDS } from './fleetData';
import { type SeedContext } from './SeedContext';

const TURN_INTERVAL_MS = 20 * MINUTE_MS;

const MANUAL_PAGES = {
  32: [
    'SPN 3226 FMI 2: outlet NOx sensor',
    'The signal of the sensor behind the SCR catalyst is erratic.',
    'Open the connector behind the silencer and look for moisture or corroded pins.',
    'With the engine warm, compare the inlet and outlet values before you replace the sensor.',
  ].join('\n'),
};

const INTERRUPTED_FIELDS: Record<'stopped' | 'failed', Partial<Answer>> = {
  stopped: { state: 'stopped', stopRequested: true, checkFirst: [], text: '' },
  failed: { state: 'failed', errorCode: 'answer-interrupted', checkFirst: [], text: '' },
};

async function seedTurns({ members, getBackend }: SeedContext, chat: DemoChat): Promise<void> {
  const member = members[chat.author];
  for (const [turnIndex, { text, file, outcome, interruption }] of chat.turns.entries()) {
    const backend = getBackend(chat.ageMs - turnIndex * TURN_INTERVAL_MS);
    const messageId = `${chat.id}-${turnIndex}`;
    const answerId = getAnswerId(messageId);
    const attachmentIds = file
      ? [
          (
            await backend.storeFile(member, {
              kind: file.kind,
              name: file.name,
              bytes: await file.getBytes(),
            })
          ).id,
        ]
      : [];

    await backend.call(member, sendMessageContract, {
      chatId: chat.id,
      isNewChat: turnIndex === 0,
      messageId,
      text,
      attachmentIds,
      vehicleId: chat.vehicleId ?? null,
    });
    if (outcome) await backend.call(member, saveOutcomeContract, { answerId, ...outcome });
    if (interruption) {
      await getCollection(backend.firestore, messageCollection)
        .doc(answerId)
        .update(INTERRUPTED_FIELDS[interruption]);
    }
  }
}

export async function seedChat(context: SeedContext): Promise<void> {
  await context.getBackend(DEMO_CHATS[0]?.ageMs).storeFile(context.members.owner, {
    kind: 'manual',
    name: 'R450 workshop manual.pdf',
    bytes: await createManualPdf(40, MANUAL_PAGES),
    vehicleId: DEMO_VEHICLE_IDS.scania,
  });
  for (const chat of DEMO_CHATS) await seedTurns(context, chat);
}
