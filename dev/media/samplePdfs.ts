import { buffer } from 'node:stream/consumers';

import type PdfKit from 'pdfkit';

// Node's own loader, because Jest's iOS and Android presets resolve pdfkit's browser build and replace `TextDecoder`.
const PDFDocument: typeof PdfKit = process.getBuiltinModule('node:module').createRequire(__filename)(
  'pdfkit',
);

const PAGE_MARGIN = 56;
const SCAN_REPORT_COLUMN_OFFSETS = [0, 150, 250];

const MANUAL_TOPICS = [
  ['Cab trim', 'Release the clips along the lower edge and lift the panel clear of its guides.'],
  ['Seats', 'Slide the seat fully forward, undo the four bolts and unplug the harness beneath it.'],
  ['Mirrors', 'Fold the arm inwards, prise off the cover and support the housing by hand.'],
  ['Paintwork', 'Wash with lukewarm water, dry with a soft cloth and touch up stone chips.'],
  ['Roof hatch', 'Clean the drain channels and rub the rubber seal with silicone.'],
] as const;

function renderPdf(
  draw: (document: PDFKit.PDFDocument) => void,
  options: PDFKit.PDFDocumentOptions = {},
): Promise<Buffer> {
  const document = new PDFDocument({ size: 'A4', margin: PAGE_MARGIN, autoFirstPage: false, ...options });
  draw(document);
  document.end();
  return buffer(document);
}

/** Returns a diagnostic tool's one-page report that lists `faultCodes` as active. */
export function createScanReportPdf(
  faultCodes: readonly string[] = ['SPN 3226 FMI 2', 'SPN 110 FMI 16'],
): Promise<Buffer> {
  return renderPdf((document) => {
    document.addPage().font('Helvetica-Bold').fontSize(22).text('Diagnostic scan report');
    document.font('Helvetica').fontSize(12).moveDown(0.5).text('Control unit: engine').moveDown(1.5);
    const rows = [
      ['Fault', 'Status', 'Occurrences'],
      ...faultCodes.map((code, index) => [code, 'Active', `${index + 2} times`]),
    ];
    rows.forEach((cells, rowIndex) => {
      const top = document.y;
      document.font(rowIndex === 0 ? 'Helvetica-Bold' : 'Helvetica');
      SCAN_REPORT_COLUMN_OFFSETS.forEach((offset, columnIndex) =>
        document.text(cells[columnIndex] ?? '', PAGE_MARGIN + offset, top),
      );
      document.moveDown(0.6);
    });
  });
}

/**
 * Returns a manual of `pageCount` pages. `textsByPageNumber` gives the text of some pages, with the first
 * line as a heading; the others describe bodywork and name no fault.
 */
export function createManualPdf(
  pageCount: number,
  textsByPageNumber: Record<number, string> = {},
): Promise<Buffer> {
  return renderPdf((document) => {
    for (let pageNumber = 1; pageNumber <= pageCount; pageNumber++) {
      const defaultLines = MANUAL_TOPICS[pageNumber % MANUAL_TOPICS.length] ?? [];
      const [heading = '', ...paragraphs] = textsByPageNumber[pageNumber]?.split('\n') ?? defaultLines;
      document.addPage().font('Helvetica').fontSize(10).fillColor('#5B6472');
      document.text(`Workshop manual, page ${pageNumber}`).moveDown(2);
      document.font('Helvetica-Bold').fontSize(20).fillColor('#1F2937').text(heading).moveDown(0.6);
      document.font('Helvetica').fontSize(14).text(paragraphs.join('\n'), { paragraphGap: 8, lineGap: 3 });
    }
  });
}

/** Returns a PDF without text, like a scan. Its first page has graphics and the others are blank. */
export function createScannedPdf(pageCount = 1): Promise<Buffer> {
  return renderPdf((document) => {
    document.addPage();
    for (let lineIndex = 0; lineIndex < 24; lineIndex++) {
      document.rect(PAGE_MARGIN, 80 + lineIndex * 26, 480 - (lineIndex % 4) * 45, 9).fill('#9CA3AF');
    }
    for (let pageNumber = 2; pageNumber <= pageCount; pageNumber++) document.addPage();
  });
}

export function createEncryptedPdf(): Promise<Buffer> {
  return renderPdf((document) => document.addPage().text('SPN 100 FMI 1'), { userPassword: 'sample' });
}

/** Returns a PDF that ends before its first object does. */
export async function createDamagedPdf(): Promise<Buffer> {
  return (await createScanReportPdf()).subarray(0, 40);
}

/** Returns a readable one-page PDF of exactly `sizeBytes`. An unused stream of seeded noise is the bulk. */
export async function createPdfOfSize(sizeBytes: number): Promise<Buffer> {
  const reservedBytes = 4096;
  const noise = Buffer.alloc(sizeBytes - reservedBytes);
  for (let offset = 0, state = 1; offset < noise.length; offset++) {
    state = (Math.imul(state, 1664525) + 1013904223) >>> 0;
    noise[offset] = state >>> 24;
  }
  const pdf = await renderPdf(
    (document) => {
      document.addPage().text('Wiring diagrams');
      document.ref({}).end(noise);
    },
    { compress: false },
  );
  const trailerOffset = pdf.lastIndexOf('startxref');
  const padding = Buffer.alloc(sizeBytes - pdf.length, '\n');
  return Buffer.concat([pdf.subarray(0, trailerOffset), padding, pdf.subarray(trailerOffset)]);
}
