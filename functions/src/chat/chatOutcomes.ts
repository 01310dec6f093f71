import { outcomeCollection, type Outcome } from '@rigwright/domain';
import { type Transaction } from 'firebase-admin/firestore';

import { queryCompanyDocuments, readDocuments } from '../common/documents';
import { type MemberContext } from '../common/memberContext';

/** The id makes an outcome unique for its answer, and out of reach for every other member. */
export function getOutcomeId({ member }: MemberContext, answerId: string): string {
  return `${answerId}-${member.id}`;
}

export function readChatOutcomes(
  context: MemberContext,
  chatId: string,
  transaction: Transaction,
): Promise<Outcome[]> {
  return readDocuments(
    queryCompanyDocuments(context, outcomeCollection).where('chatId', '==', chatId),
    transaction,
  );
}

/** Returns whether `chatId` has a confirmed outcome other than `outcomeId`. */
export async function hasOtherConfirmedOutcome(
  context: MemberContext,
  chatId: string,
  outcomeId: string,
  transaction: Transaction,
): Promise<boolean> {
  const outcomes = await readDocuments(
    queryCompanyDocuments(context, outcomeCollection)
      .where('chatId', '==', chatId)
      .where('worked', '==', true)
      .limit(2),
    transaction,
  );
  return outcomes.some(({ id }) => id !== outcomeId);
}
