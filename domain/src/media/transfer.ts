/** A Firestore field holds at most 1,048,487 bytes. */
export const CHUNK_BYTES = 1_000_000;

/** The response header in which every downloaded chunk states the size of the whole file. */
export const FILE_SIZE_HEADER = 'X-File-Size';

/** Returns the URL under which the `media` function serves each chunk as `<url>/<chunkIndex>`. */
export function getAttachmentUrl(attachmentId: string): string {
  return `media/${attachmentId}`;
}

export function getChunkIndices(sizeBytes: number): number[] {
  return Array.from({ length: Math.ceil(sizeBytes / CHUNK_BYTES) }, (_, chunkIndex) => chunkIndex);
}

/** Returns 0 for a `chunkIndex` past the end of the file. */
export function getChunkLength(sizeBytes: number, chunkIndex: number): number {
  return Math.max(0, Math.min(CHUNK_BYTES, sizeBytes - chunkIndex * CHUNK_BYTES));
}
