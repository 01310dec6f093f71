import {
  closeDefectContract,
  closeRecallContract,
  type Collection,
  defectCollection,
  recallCollection,
  type VehicleFinding,
} from '@rigwright/domain';

import { defineCallable } from '../common/defineCallable';
import { getCollection, getCompanyDocument } from '../common/documents';
import { type MemberContext } from '../common/memberContext';

/** Closes a recall or a defect. One that is already closed keeps its `closedBy` and `closedAt`. */
function closeFinding(
  context: MemberContext,
  collection: Collection<VehicleFinding>,
  id: string,
): Promise<void> {
  return context.firestore.runTransaction(async (transaction) => {
    const finding = await getCompanyDocument(context, collection, id, transaction);
    if (finding.state === 'closed') return;
    transaction.update(getCollection(context.firestore, collection).doc(id), {
      state: 'closed',
      closedBy: context.member.id,
      closedAt: context.getTime(),
    });
  });
}

export const closeRecall = defineCallable(closeRecallContract, { access: 'pro' }, ({ recallId }, context) =>
  closeFinding(context, recallCollection, recallId),
);

export const closeDefect = defineCallable(closeDefectContract, { access: 'pro' }, ({ defectId }, context) =>
  closeFinding(context, defectCollection, defectId),
);
