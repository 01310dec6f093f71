import { randomUUID } from 'node:crypto';

import { CHUNK_BYTES, type AttachmentKind, type AttachmentSummary } from '@rigwright/domain';

import { type MemberContext } from '../common/memberContext';
import { writeChunk } from './chunks';
import { createAttachment, type AttachmentLinks } from './createAttachment';
import { getMissingChunkIndices, openUpload } from './openUpload';

export interface ServerFile extends AttachmentLinks {
  kind: AttachmentKind;
  name: string;
  bytes: Uint8Array;
}

/**
 * Stores a file that was made on the server under a new id. Without a `chatId`, `vehicleId` or `jobId`
 * it is unclaimed, like a client's upload.
 */
export async function storeAttachment(
  context: MemberContext,
  { kind, name, bytes, ...links }: ServerFile,
): Promise<AttachmentSummary> {
  const id = randomUUID();
  const file = { id, kind, name, sizeBytes: bytes.length, vehicleId: links.vehicleId ?? null };
  const upload = await openUpload(context, file);
  if (upload === null) throw new Error(`generated id ${id} is already in use`);

  for (const chunkIndex of getMissingChunkIndices(upload)) {
    const offset = chunkIndex * CHUNK_BYTES;
    await writeChunk(context, upload, chunkIndex, bytes.subarray(offset, offset + CHUNK_BYTES));
  }
  return createAttachment(context, upload, { links, leadingBytes: bytes });
}
