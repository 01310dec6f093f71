import {
  formatDate,
  formatReading,
  getNextSchedule,
  getVehicleLabel,
  SIGNATURE_SIZE,
} from '@rigwright/domain';

import {
  COLORS,
  CONTENT_WIDTH,
  createBlocks,
  drawBlocks,
  drawRule,
  FULL_COLUMN,
  getGridColumn,
  LEFT,
  MARGINS,
  measureBlocks,
  reserveHeight,
  STYLES,
  type Column,
  type Report,
  type TextBlock,
} from './layout';

const SIGNATURE_HEIGHT = 64;
const PAGE_NUMBER_WIDTH = 90;

function describeNextService({ job, language, text }: Report): TextBlock[] {
  const { intervals, date, vehicle } = job.completion;
  if (intervals === null) return createBlocks(text.noNextService, STYLES.body);
  const { nextDueDate, nextDueReading } = getNextSchedule(intervals, date, job.reading);
  const dateText = nextDueDate === null ? null : formatDate(nextDueDate, language);
  if (nextDueReading === null || vehicle.readingUnit === null) return createBlocks(dateText, STYLES.strong);

  const readingText = formatReading(nextDueReading, vehicle.readingUnit, language);
  if (dateText === null) return createBlocks(text.nextReading(readingText), STYLES.strong);
  return [
    ...createBlocks(text.nextReadingOrDate(readingText, dateText), STYLES.strong),
    ...createBlocks(text.whicheverFirst, STYLES.caption),
  ];
}

function drawSignaturePath(pdf: PDFKit.PDFDocument, path: string, { x }: Column, top: number): void {
  pdf
    .save()
    .translate(x, top)
    .scale(SIGNATURE_HEIGHT / SIGNATURE_SIZE.height)
    .path(path)
    .lineWidth(4.5)
    .lineCap('round')
    .lineJoin('round')
    .stroke(COLORS.brand)
    .restore();
}

/** Draws the next service and the signature side by side. An unsigned report has a line to sign on paper. */
export function drawClosing(report: Report): void {
  const { pdf, job, text } = report;
  const { signature } = job.completion;
  const signatureColumn = getGridColumn(1, 2);
  const signatureHeading = createBlocks(text.signature, STYLES.heading);
  const signerName = createBlocks(signature?.signerName ?? null, STYLES.caption);

  pdf.y += 22;
  reserveHeight(
    pdf,
    measureBlocks(pdf, [...signatureHeading, ...signerName], signatureColumn) + SIGNATURE_HEIGHT + 4,
  );
  const top = pdf.y;
  drawBlocks(pdf, createBlocks(text.nextService, STYLES.heading), getGridColumn(0, 2), top);
  drawBlocks(pdf, describeNextService(report), getGridColumn(0, 2), pdf.y + 4);

  drawBlocks(pdf, signatureHeading, signatureColumn, top);
  const lineY = pdf.y + SIGNATURE_HEIGHT;
  if (signature !== null) drawSignaturePath(pdf, signature.path, signatureColumn, pdf.y);
  drawRule(pdf, signatureColumn, lineY);
  drawBlocks(pdf, signerName, signatureColumn, lineY + 4);
}

/** Draws the footer of every page. Call it last, when the page count is known. */
export function drawFooters({ pdf, job, language, text }: Report): void {
  const { workshopName, vehicle, date } = job.completion;
  const reference = [getVehicleLabel(vehicle), formatDate(date, language), workshopName].join(' · ');
  const referenceWidth = CONTENT_WIDTH - PAGE_NUMBER_WIDTH;
  const pageCount = pdf.bufferedPageRange().count;

  for (let pageIndex = 0; pageIndex < pageCount; pageIndex += 1) {
    pdf.switchToPage(pageIndex);
    // pdfkit starts a new page for text inside the bottom margin.
    pdf.page.margins.bottom = 0;
    const top = pdf.page.height - MARGINS.bottom + 22;
    drawRule(pdf, FULL_COLUMN, top - 6);
    drawBlocks(pdf, createBlocks(reference, STYLES.caption), { x: LEFT, width: referenceWidth }, top);
    drawBlocks(
      pdf,
      createBlocks(text.page(pageIndex + 1, pageCount), STYLES.caption),
      { x: LEFT + referenceWidth, width: PAGE_NUMBER_WIDTH, align: 'right' },
      top,
    );
  }
}
