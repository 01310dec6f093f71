import { type FinishedJob, type Language } from '@rigwright/domain';

import { type ReportText } from './reportText';

/** What every part of the report is drawn from. `pdf.y` is the top of the free space. */
export interface Report {
  pdf: PDFKit.PDFDocument;
  job: FinishedJob;
  language: Language;
  text: ReportText;
  /** JPEG bytes by attachment id. */
  photos: Map<string, Buffer>;
}

// All lengths are in points.
export const MARGINS = { top: 48, right: 48, bottom: 64, left: 48 };
export const LEFT = MARGINS.left;
export const CONTENT_WIDTH = 595.28 - MARGINS.left - MARGINS.right;

export const COLORS = {
  text: '#1F2937',
  secondary: '#5B6472',
  border: '#D9DEE5',
  panel: '#F1F5F9',
  brand: '#023E8A',
  accent: '#0077B6',
  success: '#047857',
  danger: '#B91C1C',
};

export interface TextStyle {
  font: 'regular' | 'bold';
  size: number;
  color: string;
}

export const STYLES = {
  title: { font: 'bold', size: 24, color: COLORS.brand },
  lead: { font: 'regular', size: 12.5, color: COLORS.text },
  heading: { font: 'bold', size: 13, color: COLORS.brand },
  figure: { font: 'bold', size: 18, color: COLORS.text },
  strong: { font: 'bold', size: 10, color: COLORS.text },
  body: { font: 'regular', size: 9.5, color: COLORS.text },
  caption: { font: 'regular', size: 8, color: COLORS.secondary },
  label: { font: 'bold', size: 8, color: COLORS.secondary },
} satisfies Record<string, TextStyle>;

export interface TextBlock {
  content: string;
  style: TextStyle;
}

export interface Column {
  x: number;
  width: number;
  align?: 'left' | 'right';
}

export const FULL_COLUMN: Column = { x: LEFT, width: CONTENT_WIDTH };

const LINE_GAP = 2;
/** Holds the headings and the label above a note that is taller than a page. */
const MIN_SPLIT_HEIGHT = 140;

function applyStyle(pdf: PDFKit.PDFDocument, { font, size, color }: TextStyle): void {
  pdf.font(font, size).fillColor(color);
}

/** pdfkit draws a tab or another control character as a missing glyph. */
function normalizeWhitespace(content: string): string {
  return content
    .replace(/\r\n?/g, '\n')
    .replace(/[^\P{Cc}\n]/gu, ' ')
    .replace(/\n\s*\n/g, '\n\n')
    .trim();
}

/** Returns a block, or none for `null`, to be spread into a list of blocks. */
export function createBlocks(content: string | null, style: TextStyle): TextBlock[] {
  return content === null ? [] : [{ content: normalizeWhitespace(content), style }];
}

export function measureBlocks(pdf: PDFKit.PDFDocument, blocks: TextBlock[], { width }: Column): number {
  return blocks.reduce(
    (height, { content, style }) =>
      height + pdf.font(style.font, style.size).heightOfString(content, { width, lineGap: LINE_GAP }),
    0,
  );
}

/** Draws `blocks` downwards from `top` and leaves `pdf.y` below them. Text continues on a new page. */
export function drawBlocks(
  pdf: PDFKit.PDFDocument,
  blocks: TextBlock[],
  { x, width, align }: Column,
  top = pdf.y,
): void {
  pdf.y = top;
  for (const { content, style } of blocks) {
    applyStyle(pdf, style);
    pdf.text(content, x, pdf.y, { width, align, lineGap: LINE_GAP });
  }
}

/** Starts a new page unless `height` fits on this one. Content taller than a page is split. */
export function reserveHeight(pdf: PDFKit.PDFDocument, height: number): void {
  const maxY = pdf.page.height - MARGINS.bottom;
  const requiredHeight = height > maxY - MARGINS.top ? MIN_SPLIT_HEIGHT : height;
  if (pdf.y + requiredHeight > maxY) pdf.addPage();
}

export function drawRule(pdf: PDFKit.PDFDocument, { x, width }: Column = FULL_COLUMN, y = pdf.y): void {
  pdf
    .moveTo(x, y)
    .lineTo(x + width, y)
    .lineWidth(0.5)
    .stroke(COLORS.border);
}

/** Draws a heading on the same page as the `nextHeight` that follows it. */
export function drawHeading(pdf: PDFKit.PDFDocument, title: string, nextHeight: number): void {
  const blocks = createBlocks(title, STYLES.heading);
  pdf.y += 20;
  reserveHeight(pdf, measureBlocks(pdf, blocks, FULL_COLUMN) + 4 + nextHeight);
  drawBlocks(pdf, blocks, FULL_COLUMN);
  pdf.y += 4;
}

/** Divides the content width into `count` equal columns and returns the one at `index`. */
export function getGridColumn(index: number, count: number, gap = 12): Column {
  const width = (CONTENT_WIDTH - gap * (count - 1)) / count;
  return { x: LEFT + index * (width + gap), width };
}
