import { Worker } from 'node:worker_threads';

import { AppError, MAX_PDF_PAGE_COUNT, MEBIBYTE, type TextStatus } from '@rigwright/domain';

export interface PdfText {
  textStatus: TextStatus;
  pageCount: number | null;
  /** One text for each page if `textStatus` is `extracted`, and otherwise empty. */
  pageTexts: string[];
}

export interface ExtractionLimits {
  timeoutMs: number;
  memoryBytes: number;
}

type WorkerResult = { pageCount: number; pageTexts: string[] } | { errorName: string };

const DEFAULT_LIMITS: ExtractionLimits = { timeoutMs: 120_000, memoryBytes: 512 * MEBIBYTE };
const MEMORY_CHECK_INTERVAL_MS = 20;
const MAX_PAGE_LENGTH = 12_000;
/** A scan can carry a page number or a stamp as text. */
const MIN_TEXT_PAGE_LENGTH = 10;

// pdf.js cannot be interrupted inside a page, so it runs in a thread that can be terminated. The source
// is a string because the functions are deployed as one bundled file.
const WORKER_SOURCE = String.raw`
const { once } = require('node:events');
const { parentPort, workerData } = require('node:worker_threads');
const { unpdfPath, maxPageCount, maxPageLength } = workerData;
const { getDocumentProxy, getResolvedPDFJS } = require(unpdfPath);

async function readPageText(pdf, pageNumber) {
  const page = await pdf.getPage(pageNumber);
  const { items } = await page.getTextContent();
  page.cleanup();
  const text = items.map((item) => item.str + (item.hasEOL ? '\n' : '')).join('');
  return text.trim().slice(0, maxPageLength).toWellFormed();
}

async function readPages() {
  const [[buffer]] = await Promise.all([once(parentPort, 'message'), getResolvedPDFJS()]);
  const pdf = await getDocumentProxy(new Uint8Array(buffer), { verbosity: 0 });
  const pageTexts = [];
  if (pdf.numPages <= maxPageCount) {
    for (let pageNumber = 1; pageNumber <= pdf.numPages; pageNumber++) {
      pageTexts.push(await readPageText(pdf, pageNumber).catch(() => ''));
    }
  }
  return { pageCount: pdf.numPages, pageTexts };
}

readPages()
  .catch((error) => ({ errorName: error.name }))
  .then((result) => parentPort.postMessage(result));
`;

async function runWorker(
  pendingBuffer: Promise<ArrayBuffer>,
  limits: ExtractionLimits,
): Promise<WorkerResult> {
  let deadline = Infinity;
  const maxResidentBytes = process.memoryUsage.rss() + limits.memoryBytes;
  const worker = new Worker(WORKER_SOURCE, {
    eval: true,
    execArgv: [],
    resourceLimits: { maxYoungGenerationSizeMb: 8 },
    workerData: {
      unpdfPath: require.resolve('unpdf'),
      maxPageCount: MAX_PDF_PAGE_COUNT,
      maxPageLength: MAX_PAGE_LENGTH,
    },
  });
  let intervalId: ReturnType<typeof setInterval> | undefined;
  try {
    return await new Promise<WorkerResult>((resolve, reject) => {
      worker.once('message', resolve).once('error', reject);
      pendingBuffer
        .then((buffer) => {
          deadline = Date.now() + limits.timeoutMs;
          worker.postMessage(buffer, [buffer]);
        })
        .catch(reject);
      // `resourceLimits` does not count decompressed streams, so the process's resident size is watched.
      intervalId = setInterval(() => {
        const isOverLimit = Date.now() > deadline || process.memoryUsage.rss() > maxResidentBytes;
        if (isOverLimit) resolve({ errorName: 'LimitExceeded' });
      }, MEMORY_CHECK_INTERVAL_MS);
    });
  } finally {
    clearInterval(intervalId);
    await worker.terminate();
  }
}

/**
 * Detaches `buffer`, and loads pdf.js while a promise of it is pending. A file that exceeds `limits` is
 * `damaged`. Throws `pdf-too-many-pages`.
 */
export async function extractPdfText(
  buffer: ArrayBuffer | Promise<ArrayBuffer>,
  limits = DEFAULT_LIMITS,
): Promise<PdfText> {
  const result = await runWorker(Promise.resolve(buffer), limits);
  if ('errorName' in result) {
    const textStatus = result.errorName === 'PasswordException' ? 'encrypted' : 'damaged';
    return { textStatus, pageCount: null, pageTexts: [] };
  }
  const { pageCount, pageTexts } = result;
  if (pageCount > MAX_PDF_PAGE_COUNT) {
    throw new AppError('pdf-too-many-pages', `pageCount ${pageCount} is greater than ${MAX_PDF_PAGE_COUNT}`);
  }
  return pageTexts.some((text) => text.length >= MIN_TEXT_PAGE_LENGTH)
    ? { textStatus: 'extracted', pageCount, pageTexts }
    : { textStatus: 'scanned', pageCount, pageTexts: [] };
}
