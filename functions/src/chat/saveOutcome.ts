import {
  AppError,
  chatCollection,
  createSearchTokens,
  getFaultCodeKey,
  outcomeCollection,
  saveOutcomeContract,
} from '@rigwright/domain';

import { defineCallable } from '../common/defineCallable';
import { findCompanyDocument, getCollection } from '../common/documents';
import { getAnswer, getChat } from './chatAccess';
import { getOutcomeId, hasOtherConfirmedOutcome } from './chatOutcomes';

export const saveOutcome = defineCallable(
  saveOutcomeContract,
  { access: 'member' },
  ({ answerId, worked, note }, context) =>
    context.firestore.runTransaction(async (transaction) => {
      const { firestore, companyId, member, getTime } = context;
      const { chatId, state, severity, cause, faultCodes } = await getAnswer(context, answerId, transaction);
      if (state !== 'complete' || cause === null || severity === null) {
        throw new AppError('invalid-request', `message ${answerId} is not a complete answer with a cause`);
      }
      const id = getOutcomeId(context, answerId);
      const [chat, previousOutcome, hasOtherFix] = await Promise.all([
        getChat(context, chatId, transaction),
        findCompanyDocument(context, outcomeCollection, id, transaction),
        hasOtherConfirmedOutcome(context, chatId, id, transaction),
      ]);

      transaction.set(getCollection(firestore, outcomeCollection).doc(id), {
        id,
        companyId,
        chatId,
        chatTitle: chat.title,
        messageId: answerId,
        memberId: member.id,
        vehicleId: chat.vehicleId,
        worked,
        note,
        cause,
        severity,
        make: chat.make,
        faultCodeKeys: faultCodes.map(getFaultCodeKey),
        searchTokens: createSearchTokens(note === null ? [] : [note]),
        createdAt: previousOutcome?.worked === worked ? previousOutcome.createdAt : getTime(),
      });
      transaction.update(getCollection(firestore, chatCollection).doc(chatId), {
        isFixed: worked || hasOtherFix,
      });
    }),
);
