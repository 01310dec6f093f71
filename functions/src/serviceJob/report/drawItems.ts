import {
  formatLimits,
  formatMeasurement,
  getDefectReason,
  groupChecklistItems,
  hasDefect,
  isItemChecked,
  splitIntoGroups,
  type AttachmentSummary,
  type JobItem,
} from '@rigwright/domain';

import {
  COLORS,
  CONTENT_WIDTH,
  createBlocks,
  drawBlocks,
  drawHeading,
  drawRule,
  FULL_COLUMN,
  getGridColumn,
  LEFT,
  measureBlocks,
  reserveHeight,
  STYLES,
  type Column,
  type Report,
  type TextBlock,
} from './layout';

const RESULT_WIDTH = 120;
const DESCRIPTION_COLUMN: Column = { x: LEFT, width: CONTENT_WIDTH - RESULT_WIDTH - 12 };
const RESULT_COLUMN: Column = { x: LEFT + CONTENT_WIDTH - RESULT_WIDTH, width: RESULT_WIDTH, align: 'right' };
const ROW_PADDING = 4.5;
const SECTION_GAP = 9;
const PHOTOS_PER_ROW = 3;
const PHOTO_HEIGHT = 119;

interface Row {
  description: TextBlock[];
  result: TextBlock[];
  note: TextBlock[];
  photos: AttachmentSummary[];
  /** Of the text and the first line of photos, which stay on one page. */
  height: number;
}

function getResult({ language, text }: Report, item: JobItem): TextBlock[] {
  const measurement = item.value === null ? null : formatMeasurement(item.value, item.unit, language);
  const defectReason = getDefectReason(item);
  if (defectReason !== null) {
    const style = { ...STYLES.strong, color: COLORS.danger };
    const reasonStyle = measurement === null ? style : { ...STYLES.label, color: COLORS.danger };
    return [
      ...createBlocks(measurement, style),
      ...createBlocks(text.defectReasons[defectReason], reasonStyle),
    ];
  }
  if (!isItemChecked(item)) return createBlocks(text.notChecked, { ...STYLES.body, color: COLORS.secondary });
  if (item.type === 'tick') return createBlocks(text.ok, { ...STYLES.strong, color: COLORS.success });
  return createBlocks(measurement, STYLES.strong);
}

function getCaption({ language, text }: Report, item: JobItem, section: string | null): string | null {
  const { previousValue, unit } = item;
  const previousText =
    previousValue === null ? null : text.previousValue(formatMeasurement(previousValue, unit, language));
  const parts = [section, formatLimits(item, language), previousText].filter((part) => part !== null);
  return parts.length === 0 ? null : parts.join('  ·  ');
}

/** A defect's note and photos are printed once, under Defects. */
function createRow(report: Report, item: JobItem, part: 'defects' | 'checklist'): Row {
  const isDefectRow = part === 'defects';
  const hasDetails = isDefectRow || !hasDefect(item);
  const note = createBlocks(hasDetails ? item.note : null, STYLES.body);
  const description = [
    ...createBlocks(item.label, isDefectRow || note.length > 0 ? STYLES.strong : STYLES.body),
    ...createBlocks(getCaption(report, item, isDefectRow ? item.section : null), STYLES.caption),
  ];
  const result = getResult(report, item);
  const photos = hasDetails ? item.photos : [];
  const textHeight = Math.max(
    measureBlocks(report.pdf, description, DESCRIPTION_COLUMN),
    measureBlocks(report.pdf, result, RESULT_COLUMN),
  );
  const photoHeight = photos.length > 0 ? PHOTO_HEIGHT + 2 * ROW_PADDING : 0;
  const height = textHeight + measureBlocks(report.pdf, note, FULL_COLUMN) + photoHeight + 2 * ROW_PADDING;
  return { description, result, note, photos, height };
}

/** A damaged photo is replaced by a notice, so that it cannot make the report fail for good. */
function drawPhoto({ pdf, photos, text }: Report, photoId: string, column: Column, top: number): void {
  try {
    pdf.image(photos.get(photoId) ?? Buffer.alloc(0), column.x, top, { fit: [column.width, PHOTO_HEIGHT] });
  } catch {
    drawBlocks(pdf, createBlocks(text.unreadablePhoto, STYLES.caption), column, top);
  }
}

function drawPhotos(report: Report, photos: AttachmentSummary[]): void {
  const { pdf } = report;
  for (const line of splitIntoGroups(photos, PHOTOS_PER_ROW)) {
    reserveHeight(pdf, PHOTO_HEIGHT + ROW_PADDING);
    const top = pdf.y + ROW_PADDING;
    line.forEach(({ id }, index) => drawPhoto(report, id, getGridColumn(index, PHOTOS_PER_ROW), top));
    pdf.y = top + PHOTO_HEIGHT + ROW_PADDING;
  }
}

function drawRow(report: Report, { description, result, note, photos, height }: Row): void {
  const { pdf } = report;
  reserveHeight(pdf, height);
  const top = pdf.y + ROW_PADDING + 1;
  drawBlocks(pdf, description, DESCRIPTION_COLUMN, top);
  const descriptionBottom = pdf.y;
  drawBlocks(pdf, result, RESULT_COLUMN, top);
  drawBlocks(pdf, note, FULL_COLUMN, Math.max(pdf.y, descriptionBottom));
  drawPhotos(report, photos);
  pdf.y += ROW_PADDING - 1;
  drawRule(pdf);
}

export function drawDefects(report: Report): void {
  const { pdf, job, text } = report;
  const rows = job.items.filter(hasDefect).map((item) => createRow(report, item, 'defects'));
  drawHeading(pdf, text.defects, rows[0]?.height ?? 0);
  if (rows.length === 0) drawBlocks(pdf, createBlocks(text.noDefects, STYLES.body), FULL_COLUMN);
  else drawRule(pdf);
  rows.forEach((row) => drawRow(report, row));
}

export function drawChecklist(report: Report): void {
  const { pdf, job, text } = report;
  const sections = groupChecklistItems(job.items).map(({ title, items }) => {
    const heading = createBlocks(title?.toUpperCase() ?? null, { ...STYLES.label, color: COLORS.accent });
    const rows = items.map((item) => createRow(report, item, 'checklist'));
    const leadingHeight = SECTION_GAP + measureBlocks(pdf, heading, FULL_COLUMN) + (rows[0]?.height ?? 0);
    return { heading, rows, leadingHeight };
  });

  drawHeading(pdf, text.checklist, sections[0]?.leadingHeight ?? 0);
  sections.forEach(({ heading, rows, leadingHeight }, index) => {
    reserveHeight(pdf, leadingHeight);
    if (index > 0 && heading.length > 0) pdf.y += SECTION_GAP;
    drawBlocks(pdf, heading, FULL_COLUMN);
    drawRule(pdf);
    rows.forEach((row) => drawRow(report, row));
  });
}
