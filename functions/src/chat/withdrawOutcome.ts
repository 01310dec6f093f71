import {
  chatCollection,
  messageCollection,
  outcomeCollection,
  withdrawOutcomeContract,
} from '@rigwright/domain';

import { defineCallable } from '../common/defineCallable';
import { findCompanyDocument, getCollection } from '../common/documents';
import { getOutcomeId, hasOtherConfirmedOutcome } from './chatOutcomes';

/** Deletes the caller's own outcome, also one that has outlived its chat. */
export const withdrawOutcome = defineCallable(
  withdrawOutcomeContract,
  { access: 'member' },
  ({ answerId }, context) =>
    context.firestore.runTransaction(async (transaction) => {
      const { firestore } = context;
      const [outcome] = await Promise.all([
        findCompanyDocument(context, outcomeCollection, getOutcomeId(context, answerId), transaction),
        // Refuses another company's answer.
        findCompanyDocument(context, messageCollection, answerId, transaction),
      ]);
      if (outcome === null) return;
      const [chat, isFixed] = await Promise.all([
        findCompanyDocument(context, chatCollection, outcome.chatId, transaction),
        hasOtherConfirmedOutcome(context, outcome.chatId, outcome.id, transaction),
      ]);

      transaction.delete(getCollection(firestore, outcomeCollection).doc(outcome.id));
      if (chat !== null)
        transaction.update(getCollection(firestore, chatCollection).doc(chat.id), { isFixed });
    }),
);
