import { startUploadContract, validateFileSize, vehicleCollection } from '@rigwright/domain';

import { defineCallable } from '../common/defineCallable';
import { getCompanyDocument } from '../common/documents';
import { requirePro } from '../common/memberContext';
import { getMissingChunkIndices, openUpload } from './openUpload';

export const startUpload = defineCallable(
  startUploadContract,
  { access: 'member' },
  async ({ attachmentId, ...file }, context) => {
    validateFileSize(file);
    if (file.vehicleId !== null) {
      await requirePro(context);
      await getCompanyDocument(context, vehicleCollection, file.vehicleId);
    }
    const upload = await openUpload(context, { id: attachmentId, ...file });
    return { missingChunkIndices: upload === null ? [] : getMissingChunkIndices(upload) };
  },
);
