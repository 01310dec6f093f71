import { type Collection, type CompanyDocument } from '../common/collection';
import { type FaultCode } from '../faultCode/types';

export type AttachmentKind = 'photo' | 'pdf' | 'manual' | 'report';

export type TextStatus = 'extracted' | 'scanned' | 'encrypted' | 'damaged';

/** The fields that a message or another document copies to show an attachment without reading it. */
export interface AttachmentSummary {
  id: string;
  kind: AttachmentKind;
  name: string;
  /** Relative to the base URL of the HTTP functions. */
  url: string;
  mime: string;
  sizeBytes: number;
  /** The result of text extraction; `null` for a photo or a report. */
  textStatus: TextStatus | null;
  pageCount: number | null;
  /** The faults that a diagnostic tool's report lists. Empty for any other file, a manual included. */
  faultCodes: FaultCode[];
}

/** Exists only once its upload is complete. */
export interface Attachment extends CompanyDocument, AttachmentSummary {
  chatId: string | null;
  messageId: string | null;
  vehicleId: string | null;
  jobId: string | null;
  createdBy: string;
  createdAt: number;
}

export const attachmentCollection: Collection<Attachment> = { name: 'attachment' };

export function getAttachmentSummary(attachment: AttachmentSummary): AttachmentSummary {
  const { id, kind, name, url, mime, sizeBytes, textStatus, pageCount, faultCodes } = attachment;
  return { id, kind, name, url, mime, sizeBytes, textStatus, pageCount, faultCodes };
}

/** Returns whether `attachment` is a PDF whose text could not be extracted. */
export function hasUnreadableText<Summary extends AttachmentSummary>(
  attachment: Summary,
): attachment is Summary & { textStatus: Exclude<TextStatus, 'extracted'> } {
  return attachment.textStatus !== null && attachment.textStatus !== 'extracted';
}
