import {
  getAttachmentSummary,
  type AttachmentSummary,
  type Collection,
  type FaultCode,
} from '@rigwright/domain';

import { getCollection, type CompanyScope } from '../common/documents';
import { getPartId, indexShardCollection, pageCollection, type AttachmentPart } from './collections';
import { findPageNumbers, getShardIndex } from './pageIndex';
import { createPageQuery, scorePages, type PageQuery } from './scorePages';

export interface MatchingPage {
  attachment: AttachmentSummary;
  pageNumber: number;
  text: string;
  /** `false` for a page of a short attached PDF that shares no term with the question. */
  isMatch: boolean;
}

type IndexedAttachment = AttachmentSummary & { pageCount: number };

interface ScoredPage {
  attachment: IndexedAttachment;
  pageNumber: number;
  score: number;
}

const MAX_PAGE_COUNT = 5;
const MAX_ATTACHMENT_COUNT = 12;
/** The question is about a PDF this short, even if it only asks "what does this say?". */
const SHORT_PDF_PAGE_COUNT = 3;

function isIndexed(attachment: AttachmentSummary): attachment is IndexedAttachment {
  return attachment.textStatus === 'extracted' && attachment.pageCount !== null;
}

async function readParts<Part extends AttachmentPart>(
  { firestore, companyId }: CompanyScope,
  collection: Collection<Part>,
  ids: readonly string[],
): Promise<Map<string, Part>> {
  if (ids.length === 0) return new Map();
  const references = [...new Set(ids)].map((id) => getCollection(firestore, collection).doc(id));
  const parts = (await firestore.getAll(...references)).map(
    (snapshot) => snapshot.data() as Part | undefined,
  );
  return new Map(parts.flatMap((part) => (part?.companyId === companyId ? [[part.id, part]] : [])));
}

function getShardId({ id, pageCount }: IndexedAttachment, term: string): string {
  return getPartId(id, getShardIndex(term, pageCount));
}

function rankPages(
  attachment: IndexedAttachment,
  query: PageQuery,
  shards: Map<string, { postings: string }>,
): ScoredPage[] {
  const { kind, pageCount } = attachment;
  const scores = scorePages(query, pageCount, (term) =>
    findPageNumbers(shards.get(getShardId(attachment, term))?.postings ?? '', term),
  );
  const isShortPdf = kind === 'pdf' && pageCount <= SHORT_PDF_PAGE_COUNT;
  const pageNumbers = isShortPdf
    ? Array.from({ length: pageCount }, (_, pageIndex) => pageIndex + 1)
    : [...scores.keys()];
  return pageNumbers.map((pageNumber) => ({ attachment, pageNumber, score: scores.get(pageNumber) ?? 0 }));
}

/**
 * Returns at most five pages of `attachments`, best first, in two round trips. It searches the first 12
 * attachments that have text, so pass the most important first.
 */
export async function findMatchingPages(
  scope: CompanyScope,
  attachments: readonly AttachmentSummary[],
  question: string,
  faultCodes: readonly FaultCode[],
): Promise<MatchingPage[]> {
  const attachmentsById = new Map(attachments.filter(isIndexed).map((pdf) => [pdf.id, pdf]));
  const pdfs = [...attachmentsById.values()].slice(0, MAX_ATTACHMENT_COUNT);
  if (pdfs.length === 0) return [];

  const query = createPageQuery(question, faultCodes);
  const terms = [...query.termsByCode.flat(), ...query.wordTerms];
  const shardIds = pdfs.flatMap((pdf) => terms.map((term) => getShardId(pdf, term)));
  const shards = await readParts(scope, indexShardCollection, shardIds);
  const bestPages = pdfs
    .flatMap((pdf) => rankPages(pdf, query, shards))
    .sort((first, second) => second.score - first.score)
    .slice(0, MAX_PAGE_COUNT);

  const pageIds = bestPages.map(({ attachment, pageNumber }) => getPartId(attachment.id, pageNumber));
  const pages = await readParts(scope, pageCollection, pageIds);
  return bestPages.flatMap(({ attachment, pageNumber, score }) => {
    const text = pages.get(getPartId(attachment.id, pageNumber))?.text;
    return text
      ? [{ attachment: getAttachmentSummary(attachment), pageNumber, text, isMatch: score > 0 }]
      : [];
  });
}
