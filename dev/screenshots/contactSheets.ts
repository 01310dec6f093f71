import { readFile } from 'node:fs/promises';
import path from 'node:path';

import { type VariantRun } from './captureScene';

const MAX_SHEET_WIDTH = 2100;
const GAP = 16;

async function renderFigure(imagePath: string, width: number): Promise<string> {
  const imageData = await readFile(imagePath, 'base64');
  return `<figure style="margin: 0; width: ${width}px">
    <figcaption style="height: 24px; overflow: hidden">${path.basename(imagePath, '.png')}</figcaption>
    <img width="${width}" style="display: block" src="data:image/png;base64,${imageData}">
  </figure>`;
}

/** Writes `imagePaths` side by side into `sheet-<area>-<number>.png`, one row a sheet. */
export async function writeContactSheets(run: VariantRun, area: string, imagePaths: string[]): Promise<void> {
  const { width } = run.variant.viewport;
  const columnCount = Math.floor(MAX_SHEET_WIDTH / (width + GAP));
  const page = await run.browser.newPage();
  for (let sheetIndex = 0; sheetIndex * columnCount < imagePaths.length; sheetIndex++) {
    const sheetImagePaths = imagePaths.slice(sheetIndex * columnCount, (sheetIndex + 1) * columnCount);
    const figures = await Promise.all(sheetImagePaths.map((imagePath) => renderFigure(imagePath, width)));
    await page.setContent(`<main style="display: inline-flex; gap: ${GAP}px; padding: ${GAP}px;
      background: dimgray; color: white; font: 16px sans-serif">${figures.join('')}</main>`);
    const sheetPath = path.join(run.outputDirectory, `sheet-${area}-${sheetIndex + 1}.png`);
    await page.locator('main').screenshot({ path: sheetPath });
    console.log(`  ${sheetPath}`);
  }
  await page.close();
}
