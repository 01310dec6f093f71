import {
  AppError,
  attachmentCollection,
  getAttachmentSummary,
  type Attachment,
  type AttachmentKind,
  type AttachmentSummary,
} from '@rigwright/domain';
import { type Transaction } from 'firebase-admin/firestore';

import { findCompanyDocument, getCollection } from '../common/documents';
import { requirePro, type MemberContext } from '../common/memberContext';
import { uploadCollection } from './collections';

export type ClaimTarget = { chatId: string; messageId: string } | { jobId: string; vehicleId: string };

function isClaimed({ chatId, jobId }: Attachment): boolean {
  return chatId !== null || jobId !== null;
}

function canClaim(attachment: Attachment, target: ClaimTarget): boolean {
  const allowedKinds: AttachmentKind[] = 'chatId' in target ? ['photo', 'pdf'] : ['photo'];
  const hasSameOwner =
    'chatId' in target ? attachment.chatId === target.chatId : attachment.jobId === target.jobId;
  return allowedKinds.includes(attachment.kind) && (hasSameOwner || !isClaimed(attachment));
}

/**
 * Links uploaded files to a message or a job, which exempts them from the daily cleanup. It reads and then
 * writes, so call it after the other reads of `transaction` and before its other writes. Safe to repeat.
 * Throws `attachment-unavailable` for an id that is unused, of the wrong kind, or claimed by something else.
 */
export async function claimAttachments(
  context: MemberContext,
  transaction: Transaction,
  attachmentIds: readonly string[],
  target: ClaimTarget,
): Promise<AttachmentSummary[]> {
  if ('jobId' in target && attachmentIds.length > 0) await requirePro(context);
  const attachments = await Promise.all(
    [...new Set(attachmentIds)].map(async (id) => {
      const attachment = await findCompanyDocument(context, attachmentCollection, id, transaction);
      if (attachment !== null && canClaim(attachment, target)) return attachment;
      const message = `attachment ${id} cannot be claimed for ${JSON.stringify(target)}`;
      throw new AppError('attachment-unavailable', message);
    }),
  );
  for (const { id } of attachments.filter((attachment) => !isClaimed(attachment))) {
    transaction.update(getCollection(context.firestore, attachmentCollection).doc(id), target);
    transaction.delete(getCollection(context.firestore, uploadCollection).doc(id));
  }
  return attachments.map(getAttachmentSummary);
}
