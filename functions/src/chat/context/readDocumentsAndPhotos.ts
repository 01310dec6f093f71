import {
  attachmentCollection,
  type AttachmentSummary,
  type FaultCode,
  getAttachmentSummary,
  MEBIBYTE,
  type Message,
  parseFaultCodes,
  type Question,
} from '@rigwright/domain';

import { type DiagnosisRequest, type Photo } from '../../adapters/DiagnosticModel';
import { queryCompanyDocuments, readDocuments } from '../../common/documents';
import { type MemberContext } from '../../common/memberContext';
import { type VehicleContext } from '../../fleet/loadVehicleContext';
import { readAttachmentBytes } from '../../media/chunks';
import { findMatchingPages, type MatchingPage } from '../../media/findMatchingPages';
import { detectFollowUpIntent } from '../followUp';

const MAX_EARLIER_ATTACHMENT_COUNT = 10;
const MAX_PHOTO_COUNT = 5;
/** Earlier photos are added only while all photos together stay under this size. */
const MAX_TOTAL_PHOTO_BYTES = 8 * MEBIBYTE;

/** Returns the attachments of the chat that were uploaded before `question`, newest first. */
async function readEarlierAttachments(
  context: MemberContext,
  question: Question,
): Promise<AttachmentSummary[]> {
  const attachments = await readDocuments(
    queryCompanyDocuments(context, attachmentCollection)
      .where('chatId', '==', question.chatId)
      .where('createdAt', '<=', question.createdAt)
      .orderBy('createdAt', 'desc')
      .limit(MAX_EARLIER_ATTACHMENT_COUNT),
  );
  return attachments
    .filter(({ id }) => !question.attachments.some((own) => own.id === id))
    .map(getAttachmentSummary);
}

function readPhotos(
  context: MemberContext,
  question: Question,
  attachments: AttachmentSummary[],
): Promise<Photo[]> {
  let totalBytes = 0;
  const photos = attachments
    .filter(({ kind }) => kind === 'photo')
    .filter(
      (photo) =>
        (totalBytes += photo.sizeBytes) <= MAX_TOTAL_PHOTO_BYTES || question.attachments.includes(photo),
    )
    .slice(0, MAX_PHOTO_COUNT);
  return Promise.all(
    photos.map(async (attachment) => ({ attachment, bytes: await readAttachmentBytes(context, attachment) })),
  );
}

/** A follow-up is looked up by its own words first, because the page of an inherited code outranks them. */
async function readPages(
  context: MemberContext,
  { text, attachments }: Question,
  faultCodes: readonly FaultCode[],
  documents: readonly AttachmentSummary[],
): Promise<MatchingPage[]> {
  const hasOwnCodes =
    parseFaultCodes(text).length > 0 || attachments.some((own) => own.faultCodes.length > 0);
  if (faultCodes.length > 0 && !hasOwnCodes && detectFollowUpIntent(text) === null) {
    const pages = await findMatchingPages(context, documents, text, []);
    if (pages.some(({ isMatch }) => isMatch)) return pages;
  }
  return findMatchingPages(context, documents, text, faultCodes);
}

/** Returns the best pages of the chat's PDFs and the vehicle's manuals, and the chat's latest photos. */
export async function readDocumentsAndPhotos(
  context: MemberContext,
  question: Question,
  earlierMessages: readonly Message[],
  faultCodes: readonly FaultCode[],
  pendingVehicleContext: Promise<VehicleContext | null> | null,
): Promise<Pick<DiagnosisRequest, 'pages' | 'photos'>> {
  const [earlierAttachments, vehicleContext] = await Promise.all([
    earlierMessages.length === 0 ? [] : readEarlierAttachments(context, question),
    pendingVehicleContext,
  ]);
  const attachments = [...question.attachments, ...earlierAttachments];
  const [pages, photos] = await Promise.all([
    readPages(context, question, faultCodes, [...attachments, ...(vehicleContext?.manuals ?? [])]),
    // The catalog model cannot look at photos.
    context.getModel().source === 'catalog' ? [] : readPhotos(context, question, attachments),
  ]);
  return { pages, photos };
}
