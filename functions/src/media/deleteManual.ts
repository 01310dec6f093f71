import { AppError, attachmentCollection, deleteManualContract } from '@rigwright/domain';

import { defineCallable } from '../common/defineCallable';
import { findCompanyDocument } from '../common/documents';
import { deleteAttachment } from './deleteAttachments';

export const deleteManual = defineCallable(
  deleteManualContract,
  { access: 'pro' },
  async ({ attachmentId }, context) => {
    const attachment = await findCompanyDocument(context, attachmentCollection, attachmentId);
    if (attachment === null) return;
    if (attachment.kind !== 'manual') {
      throw new AppError('not-found', `attachment ${attachmentId} has kind ${attachment.kind}`);
    }
    await deleteAttachment(context, attachmentId);
  },
);
