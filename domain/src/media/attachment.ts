import { type Collection, type CompanyDocument } from '../common/collection';

export type AttachmentKind = 'photo' | 'pdf' | 'manual' | 'report';

/** The fields that a message or another document copies to show an attachment without reading it. */
export interface AttachmentSummary {
  id: string;
  kind: AttachmentKind;
  name: string;
  url: string;
  mime: string;
  sizeBytes: number;
  /** The result of text extraction; `null` for a photo or a report. */
  textStatus: 'extracted' | 'scanned' | 'encrypted' | 'damaged' | null;
  pageCount: number | null;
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
