import {
  AppError,
  attachmentCollection,
  completeUploadContract,
  getAttachmentSummary,
} from '@rigwright/domain';

import { defineCallable } from '../common/defineCallable';
import { findCompanyDocument } from '../common/documents';
import { requirePro } from '../common/memberContext';
import { uploadCollection } from './collections';
import { createAttachment } from './createAttachment';
import { getMissingChunkIndices, requireOwnUpload } from './openUpload';

export const completeUpload = defineCallable(
  completeUploadContract,
  { access: 'member', memory: '1GiB', concurrency: 1 },
  async ({ attachmentId }, context) => {
    // In this order, a concurrent completion cannot make both reads miss.
    const upload = await findCompanyDocument(context, uploadCollection, attachmentId);
    const attachment = await findCompanyDocument(context, attachmentCollection, attachmentId);
    if (attachment !== null) return getAttachmentSummary(attachment);
    requireOwnUpload(context, upload);
    if (upload.kind === 'manual') await requirePro(context);

    const missingChunkIndices = getMissingChunkIndices(upload);
    if (missingChunkIndices.length > 0) {
      throw new AppError('upload-incomplete', `upload ${attachmentId} lacks chunks ${missingChunkIndices}`);
    }
    return createAttachment(context, upload);
  },
);
