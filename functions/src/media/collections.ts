import { type AttachmentKind, type Collection, type CompanyDocument } from '@rigwright/domain';

/** A file from its first chunk until something claims its attachment. Its id is the attachment's. */
export interface Upload extends CompanyDocument {
  kind: AttachmentKind;
  name: string;
  sizeBytes: number;
  vehicleId: string | null;
  createdBy: string;
  receivedChunkIndices: number[];
  /** After this time the daily cleanup deletes the file. */
  expiresAt: number;
}

/** One of the numbered documents that hold an attachment's content. */
export interface AttachmentPart extends CompanyDocument {
  attachmentId: string;
}

export const uploadCollection: Collection<Upload> = { name: 'mediaUpload' };

/** Numbered from 0. A chunk is written once and never changed. */
export const chunkCollection: Collection<AttachmentPart & { bytes: Uint8Array }> = { name: 'mediaChunk' };

/** Numbered from 1. */
export const pageCollection: Collection<AttachmentPart & { text: string }> = { name: 'mediaPage' };

/** Numbered from 0. See `pageIndex.ts` for the format of `postings`. */
export const indexShardCollection: Collection<AttachmentPart & { postings: string }> = {
  name: 'mediaIndexShard',
};

/** Marks a deleted attachment, by its id, until all its parts are deleted too. */
export const deletionCollection: Collection<CompanyDocument> = { name: 'mediaDeletion' };

/** Its id is the company's. `usedBytes` includes unfinished uploads. */
export const storageUsageCollection: Collection<CompanyDocument & { usedBytes: number }> = {
  name: 'mediaUsage',
};

export function getPartId(attachmentId: string, partNumber: number): string {
  return `${attachmentId}-${partNumber}`;
}
