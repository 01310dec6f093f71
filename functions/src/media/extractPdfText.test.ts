import { MEBIBYTE } from '@rigwright/domain';
import PDFDocument from 'pdfkit';
import { buffer } from 'node:stream/consumers';

import { createManualPdf } from '../../../dev/media/samplePdfs';
import { extractPdfText } from './extractPdfText';

function copyToArrayBuffer(bytes) {
  return new Uint8Array(bytes).buffer;
}

it('keeps Danish letters and line breaks', async () => {
  const pdf = await createManualPdf(1, { 1: 'Kølervæske\nMål trykket' });

  const { pageTexts } = await extractPdfText(copyToArrayBuffer(pdf));

  expect(pageTexts[0]).toContain('Kølervæske\nMål trykket');
});

it('reports a PDF that exceeds the timeout as damaged', async () => {
  const pdf = copyToArrayBuffer(await createManualPdf(500));

  const { textStatus } = await extractPdfText(pdf, { timeoutMs: 0, memoryBytes: Infinity });

  expect(textStatus).toBe('damaged');
});

it('reports a PDF whose page decompresses past the memory limit as damaged', async () => {
  const document = new PDFDocument();
  document.text('Wiring diagrams').addContent(Buffer.alloc(128 * MEBIBYTE, ' '));
  document.end();
  const pdf = copyToArrayBuffer(await buffer(document));

  const { textStatus } = await extractPdfText(pdf, { timeoutMs: Infinity, memoryBytes: 32 * MEBIBYTE });

  expect(textStatus).toBe('damaged');
});
