import {
  formatDate,
  formatReading,
  getJobProgress,
  getVehicleName,
  splitIntoGroups,
} from '@rigwright/domain';

import {
  COLORS,
  createBlocks,
  drawBlocks,
  drawRule,
  FULL_COLUMN,
  getGridColumn,
  measureBlocks,
  STYLES,
  type Report,
} from './layout';

const COLUMN_COUNT = 3;
const TILE_HEIGHT = 48;

function drawTitle({ pdf, job, text }: Report): void {
  pdf.rect(0, 0, pdf.page.width, 10).fill(COLORS.accent);
  drawBlocks(
    pdf,
    [
      ...createBlocks(job.completion.workshopName, { ...STYLES.lead, font: 'bold', color: COLORS.accent }),
      ...createBlocks(text.title, STYLES.title),
      ...createBlocks(job.title, STYLES.lead),
    ],
    FULL_COLUMN,
  );
  pdf.y += 10;
  drawRule(pdf);
  pdf.y += 12;
}

function getDetails({ job, language, text }: Report): { label: string; value: string }[] {
  const { vehicle, date, mechanicNames } = job.completion;
  const { readingUnit, year } = vehicle;
  const { reading } = job;
  return [
    { label: text.vehicle, value: getVehicleName(vehicle) + (year === null ? '' : ` (${year})`) },
    { label: text.plate, value: vehicle.plate },
    { label: text.vin, value: vehicle.vin },
    { label: text.customer, value: vehicle.customerName },
    { label: text.date, value: formatDate(date, language) },
    {
      label: text.readingLabels[readingUnit ?? 'km'],
      value: readingUnit !== null && reading !== null ? formatReading(reading, readingUnit, language) : null,
    },
    { label: text.mechanics, value: mechanicNames.join(', ') },
  ].flatMap(({ label, value }) => (value === null ? [] : [{ label, value }]));
}

function drawDetails(report: Report): void {
  const { pdf } = report;
  for (const row of splitIntoGroups(getDetails(report), COLUMN_COUNT)) {
    const top = pdf.y;
    const heights = row.map(({ label, value }, index) => {
      const blocks = [...createBlocks(label, STYLES.caption), ...createBlocks(value, STYLES.strong)];
      const column = row.length === 1 ? FULL_COLUMN : getGridColumn(index, COLUMN_COUNT);
      drawBlocks(pdf, blocks, column, top);
      return measureBlocks(pdf, blocks, column);
    });
    pdf.y = top + Math.max(...heights) + 9;
  }
}

function drawCorrection({ pdf, job, language, text }: Report): void {
  if (job.correctionDate === null) return;
  const notice = text.correction(formatDate(job.correctionDate, language));
  drawBlocks(pdf, createBlocks(notice, { ...STYLES.body, color: COLORS.accent }), FULL_COLUMN);
  pdf.y += 9;
}

function drawTotals({ pdf, job, text }: Report): void {
  const { itemCount, checkedCount, defectCount } = getJobProgress(job.items);
  const top = pdf.y + 3;
  const tiles = [
    { label: text.checkedCount, value: `${checkedCount} / ${itemCount}`, color: COLORS.text },
    { label: text.defects, value: String(defectCount), color: defectCount > 0 ? COLORS.danger : COLORS.text },
    { label: text.notChecked, value: String(itemCount - checkedCount), color: COLORS.text },
  ];
  tiles.forEach(({ label, value, color }, index) => {
    const { x, width } = getGridColumn(index, tiles.length);
    pdf.roundedRect(x, top, width, TILE_HEIGHT, 7).fill(COLORS.panel);
    const blocks = [
      ...createBlocks(label, STYLES.caption),
      ...createBlocks(value, { ...STYLES.figure, color }),
    ];
    drawBlocks(pdf, blocks, { x: x + 12, width: width - 24 }, top + 8);
  });
  pdf.y = top + TILE_HEIGHT;
}

/** Draws the top of the first page: the workshop, the vehicle and the totals. */
export function drawOverview(report: Report): void {
  drawTitle(report);
  drawDetails(report);
  drawCorrection(report);
  drawTotals(report);
}
