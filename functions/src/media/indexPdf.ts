import { type AttachmentSummary, type Collection } from '@rigwright/domain';

import { getCollection, type CompanyScope } from '../common/documents';
import { readAttachmentBytes } from './chunks';
import {
  getPartId,
  indexShardCollection,
  pageCollection,
  type AttachmentPart,
  type Upload,
} from './collections';
import { extractPdfText } from './extractPdfText';
import { findReportedCodes } from './findReportedCodes';
import { buildIndexShards } from './pageIndex';

export type PdfFields = Pick<AttachmentSummary, 'textStatus' | 'pageCount' | 'faultCodes'>;

const MAX_BATCH_LENGTH = 500_000;
const MAX_BATCH_WRITE_COUNT = 400;

async function writeParts<Part extends AttachmentPart>(
  { firestore }: CompanyScope,
  collection: Collection<Part>,
  parts: readonly Part[],
): Promise<void> {
  let batch = firestore.batch();
  let batchLength = 0;
  for (const [partIndex, part] of parts.entries()) {
    batch.set(getCollection(firestore, collection).doc(part.id), part);
    batchLength += JSON.stringify(part).length;
    const writeCount = partIndex + 1;
    const isFull = batchLength > MAX_BATCH_LENGTH || writeCount % MAX_BATCH_WRITE_COUNT === 0;
    if (isFull || writeCount === parts.length) {
      await batch.commit();
      batch = firestore.batch();
      batchLength = 0;
    }
  }
}

/** Extracts the text of `upload`, and stores the pages and their index. */
export async function indexPdf(scope: CompanyScope, upload: Upload): Promise<PdfFields> {
  const pendingBuffer = readAttachmentBytes(scope, upload).then(({ buffer }) => buffer);
  const { textStatus, pageCount, pageTexts } = await extractPdfText(pendingBuffer);

  function createPart(partNumber: number): AttachmentPart {
    return { id: getPartId(upload.id, partNumber), companyId: scope.companyId, attachmentId: upload.id };
  }

  const pages = pageTexts.map((text, pageIndex) => ({ ...createPart(pageIndex + 1), text }));
  const shards = buildIndexShards(pageTexts).map((postings, index) => ({ ...createPart(index), postings }));
  await Promise.all([
    writeParts(scope, pageCollection, pages),
    writeParts(scope, indexShardCollection, shards),
  ]);
  return { textStatus, pageCount, faultCodes: upload.kind === 'pdf' ? findReportedCodes(pageTexts) : [] };
}
