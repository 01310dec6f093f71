import { JPEG_MIME, serviceJobCollection, type AttachmentSummary, type FinishedJob } from '@rigwright/domain';
import { error as logError } from 'firebase-functions/logger';

import { findCompanyDocument, getCollection } from '../common/documents';
import { type MemberContext } from '../common/memberContext';
import { readAttachmentBytes } from '../media/chunks';
import { deleteAttachments } from '../media/deleteAttachments';
import { storeAttachment } from '../media/storeAttachment';
import { renderReport } from './report/renderReport';
import { getReportFileName } from './report/reportText';

/** For every function that generates a report: the photos and the PDF are in memory together. */
export const REPORT_RUNTIME_OPTIONS = { memory: '1GiB', concurrency: 1 } as const;

/** The app uploads only JPEG, which pdfkit embeds without decoding it. */
async function readPhotos(context: MemberContext, job: FinishedJob): Promise<Map<string, Buffer>> {
  const photos = job.items.flatMap((item) => item.photos).filter(({ mime }) => mime === JPEG_MIME);
  return new Map(
    await Promise.all(
      photos.map(async (photo) => [photo.id, await readAttachmentBytes(context, photo)] as const),
    ),
  );
}

/** Makes `report` the job's report unless the job changed after `job` was read. Returns the unused file. */
function linkReport(
  context: MemberContext,
  job: FinishedJob,
  report: AttachmentSummary,
): Promise<AttachmentSummary | null> {
  return context.firestore.runTransaction(async (transaction) => {
    const storedJob = await findCompanyDocument(context, serviceJobCollection, job.id, transaction);
    if (storedJob?.revision !== job.revision) return report;
    transaction.update(getCollection(context.firestore, serviceJobCollection).doc(job.id), {
      reportUrl: report.url,
      reportAttachment: report,
      revision: job.revision + 1,
    });
    return storedJob.reportAttachment;
  });
}

/** Generates and stores the report of `job` unless it has a current one. */
export async function storeReport(context: MemberContext, job: FinishedJob): Promise<void> {
  if (job.reportUrl !== null) return;
  const report = await storeAttachment(context, {
    kind: 'report',
    name: getReportFileName(job),
    bytes: await renderReport(job, await readPhotos(context, job)),
    jobId: job.id,
    vehicleId: job.vehicleId,
  });
  const unusedReport = await linkReport(context, job, report);
  if (unusedReport !== null) await deleteAttachments(context, { attachmentIds: [unusedReport.id] });
}

/** Logs a failure instead of throwing it: the job stays finished, and the app offers `generateReport`. */
export async function tryToStoreReport(context: MemberContext, job: FinishedJob): Promise<void> {
  try {
    await storeReport(context, job);
  } catch (error) {
    logError(`the report of serviceJob ${job.id} failed`, error);
  }
}
