import { buffer as readStream } from 'node:stream/consumers';

import { getVehicleLabel, translateStarterText, type FinishedJob } from '@rigwright/domain';

import { drawClosing, drawFooters } from './drawClosing';
import { drawChecklist, drawDefects } from './drawItems';
import { drawOverview } from './drawOverview';
import { MARGINS, type Report } from './layout';
import { REPORT_TEXTS } from './reportText';

/** A job has the language of the member who started it, which can differ from `reportLanguage`. */
function translateJob(job: FinishedJob): FinishedJob {
  const translateText = (text: string): string => translateStarterText(text, job.reportLanguage);
  return {
    ...job,
    title: translateText(job.title),
    items: job.items.map((item) => ({
      ...item,
      section: item.section && translateText(item.section),
      label: translateText(item.label),
    })),
  };
}

/** Returns the A4 report of `job`. `photos` holds JPEG bytes by attachment id. */
export async function renderReport(job: FinishedJob, photos: Report['photos']): Promise<Buffer> {
  const { default: PdfDocument } = await import('pdfkit');
  const { completion, reportLanguage: language } = job;
  const text = REPORT_TEXTS[language];
  // The font package is not bundled, so these resolve in the deployed function's node_modules.
  const regularFontPath = require.resolve('dejavu-fonts-ttf/ttf/DejaVuSansCondensed.ttf');
  const boldFontPath = require.resolve('dejavu-fonts-ttf/ttf/DejaVuSansCondensed-Bold.ttf');

  const pdf = new PdfDocument({
    size: 'A4',
    margins: MARGINS,
    bufferPages: true,
    // An empty name loads no default font.
    font: '',
    lang: language,
    displayTitle: true,
    info: { Title: `${text.title}: ${getVehicleLabel(completion.vehicle)}`, Author: completion.workshopName },
  });
  pdf.registerFont('regular', regularFontPath).registerFont('bold', boldFontPath);

  const report: Report = { pdf, job: translateJob(job), language, text, photos };
  drawOverview(report);
  drawDefects(report);
  drawChecklist(report);
  drawClosing(report);
  drawFooters(report);
  pdf.end();
  return readStream(pdf);
}
