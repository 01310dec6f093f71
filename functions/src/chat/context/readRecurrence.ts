import {
  chatCollection,
  getFaultCodeKey,
  type Chat,
  type FaultCode,
  type Recurrence,
} from '@rigwright/domain';

import { queryCompanyDocuments, readDocuments, type CompanyScope } from '../../common/documents';
import { queryOutcomes, summarizeFix } from './readOutcomes';

const MAX_CHAT_COUNT = 20;

/** Returns the first of `faultCodes` that an earlier chat about the vehicle of `chat` also had. */
export async function readRecurrence(
  scope: CompanyScope,
  { vehicleId, createdAt }: Chat,
  faultCodes: readonly FaultCode[],
): Promise<Recurrence | null> {
  if (vehicleId === null || faultCodes.length === 0) return null;
  const faultCodeKeys = faultCodes.map(getFaultCodeKey);
  const [earlierChats, fixes] = await Promise.all([
    readDocuments(
      queryCompanyDocuments(scope, chatCollection)
        .where('vehicleId', '==', vehicleId)
        .where('faultCodeKeys', 'array-contains-any', faultCodeKeys)
        .where('createdAt', '<', createdAt)
        .orderBy('createdAt', 'desc')
        .limit(MAX_CHAT_COUNT),
    ),
    readDocuments(
      queryOutcomes(scope, true)
        .where('vehicleId', '==', vehicleId)
        .where('faultCodeKeys', 'array-contains-any', faultCodeKeys)
        .orderBy('createdAt', 'desc')
        .limit(MAX_CHAT_COUNT),
    ),
  ]);

  for (const faultCode of faultCodes) {
    const key = getFaultCodeKey(faultCode);
    const chats = earlierChats.filter((chat) => chat.faultCodeKeys.includes(key));
    if (chats[0] === undefined) continue;
    const lastFix = fixes.find((outcome) => outcome.faultCodeKeys.includes(key));
    return {
      faultCode,
      earlierChatCount: chats.length,
      lastSeenAt: chats[0].createdAt,
      lastFixSummary: lastFix === undefined ? null : summarizeFix(lastFix),
    };
  }
  return null;
}
