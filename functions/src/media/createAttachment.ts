import {
  AppError,
  attachmentCollection,
  detectMime,
  getAttachmentSummary,
  getAttachmentUrl,
  vehicleCollection,
  type Attachment,
  type AttachmentSummary,
} from '@rigwright/domain';

import { findCompanyDocument, getCollection, getCompanyDocument } from '../common/documents';
import { type MemberContext } from '../common/memberContext';
import { readChunk } from './chunks';
import { uploadCollection, type Upload } from './collections';
import { deleteAttachment, deleteParts } from './deleteAttachments';
import { indexPdf, type PdfFields } from './indexPdf';

export type AttachmentLinks = Partial<Pick<Attachment, 'chatId' | 'messageId' | 'vehicleId' | 'jobId'>>;

async function inspectContent(
  context: MemberContext,
  upload: Upload,
  leadingBytes?: Uint8Array,
): Promise<PdfFields & { mime: string }> {
  const mime = detectMime(upload, leadingBytes ?? (await readChunk(context, upload.id, 0)));
  if (upload.kind === 'photo' || upload.kind === 'report') {
    return { mime, textStatus: null, pageCount: null, faultCodes: [] };
  }
  return { mime, ...(await indexPdf(context, upload)) };
}

function insertAttachment(context: MemberContext, attachment: Attachment): Promise<Attachment> {
  const { firestore } = context;
  const { id, chatId, vehicleId, jobId } = attachment;

  return firestore.runTransaction(async (transaction) => {
    const existingAttachment = await findCompanyDocument(context, attachmentCollection, id, transaction);
    if (existingAttachment !== null) return existingAttachment;
    // The upload or its vehicle can be deleted while the text is being extracted.
    await getCompanyDocument(context, uploadCollection, id, transaction);
    if (vehicleId !== null) await getCompanyDocument(context, vehicleCollection, vehicleId, transaction);

    transaction.create(getCollection(firestore, attachmentCollection).doc(id), attachment);
    const isClaimed = (chatId ?? vehicleId ?? jobId) !== null;
    if (isClaimed) transaction.delete(getCollection(firestore, uploadCollection).doc(id));
    return attachment;
  });
}

/** Checks and indexes the chunks of `upload` and creates its attachment. A refused file is deleted. */
export async function createAttachment(
  context: MemberContext,
  upload: Upload,
  { links, leadingBytes }: { links?: AttachmentLinks; leadingBytes?: Uint8Array } = {},
): Promise<AttachmentSummary> {
  const { id, companyId, kind, name, sizeBytes, vehicleId, createdBy } = upload;
  try {
    const attachment = await insertAttachment(context, {
      ...(await inspectContent(context, upload, leadingBytes)),
      id,
      companyId,
      kind,
      name,
      sizeBytes,
      url: getAttachmentUrl(id),
      vehicleId,
      chatId: links?.chatId ?? null,
      messageId: links?.messageId ?? null,
      jobId: links?.jobId ?? null,
      createdBy,
      createdAt: context.getTime(),
    });
    return getAttachmentSummary(attachment);
  } catch (error) {
    if (error instanceof AppError) {
      await deleteAttachment(context, id);
      // If the file was deleted during indexing, its pages were written after that deletion.
      await deleteParts(context, id);
    }
    throw error;
  }
}
