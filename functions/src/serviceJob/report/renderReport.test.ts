import { readBrakePadPhoto } from '../../../../dev/media/samplePhotos';
import { buildFinishedJob, buildItem } from '../../../../test/support/serviceJob/builders';
import { extractPages } from '../../../../test/support/serviceJob/extractPages';
import { renderReport } from './renderReport';
import { getReportFileName } from './reportText';

const WORN_PAD = buildItem('Front pad', {
  type: 'measure',
  unit: 'mm',
  min: 4,
  value: 3.2,
  note: 'Worn unevenly',
});

async function renderText(fields, photos = new Map()) {
  return (await extractPages(await renderReport(buildFinishedJob(fields), photos))).join(' ');
}

it('names the workshop, customer, vehicle, date, reading, mechanics and next service', async () => {
  const text = await renderText({ completion: { mechanicNames: ['Mads Kjær', 'Freja Lund'] } });

  for (const expectedText of [
    'Test Haulage',
    'Customer Brix Logistics',
    'Scania R450 (2021)',
    'Date 11 Jan 2027',
    'Odometer 120,000 km',
    'Mads Kjær, Freja Lund',
    'At 150,000 km or on 10 Jul 2027',
  ]) {
    expect(text).toContain(expectedText);
  }
});

it('uses Danish words, dates and numbers', async () => {
  const text = await renderText({ reportLanguage: 'da', items: [WORN_PAD] });

  expect(text).toMatch(
    /Servicerapport.*Dato 11\. jan\.? 2027.*120\.000 km.*3,2 mm Under grænsen.*Side 1 af 1/,
  );
});

it('translates the items of a ready checklist and keeps the workshop’s own', async () => {
  const items = [buildItem('Check air filter', { section: 'Engine' }), buildItem('Wash the crane')];

  const text = await renderText({ reportLanguage: 'da', title: 'General service', items });

  expect(text).toMatch(/Almindeligt eftersyn.*MOTOR Kontrollér luftfilter.*Wash the crane/);
});

it('keeps Danish and Polish letters', async () => {
  const name = 'Łukasz Żółć-Gęślą Søæå';

  expect(await renderText({ completion: { signature: { path: 'M1 1L90 90', signerName: name } } })).toContain(
    name,
  );
});

it.each(['tick', 'measure', 'note'])('reports a blank %s item as not checked', async (type) => {
  const text = await renderText({ items: [buildItem('Blank item', { type, unit: 'mm' })] });

  expect(text).toMatch(/Checklist Blank item Not checked Next service/);
});

it('reports a measured 0 as a value', async () => {
  expect(
    await renderText({ items: [buildItem('Play', { type: 'measure', unit: 'mm', value: 0 })] }),
  ).toContain('Play 0 mm');
});

it('never reports a flagged item as OK', async () => {
  expect(await renderText({ items: [buildItem('Belt', { ticked: true, isFlagged: true })] })).not.toMatch(
    /\bOK\b/,
  );
});

it('lists the defects before the checklist', async () => {
  const text = await renderText({ items: [buildItem('Change oil', { ticked: true }), WORN_PAD] });

  expect(text).toMatch(
    /Defects Front pad At least 4 mm 3\.2 mm Below limit Worn unevenly Checklist Change oil OK/,
  );
});

it('has no reading and no next service for a job without a meter or a plan', async () => {
  const vehicle = { ...buildFinishedJob().completion.vehicle, readingUnit: null };

  const text = await renderText({ reading: null, completion: { vehicle, intervals: null } });

  expect(text).not.toContain('Odometer');
  expect(text).toContain('Next service Not scheduled');
});

it('embeds the photo of a defect', async () => {
  const job = buildFinishedJob({ items: [{ ...WORN_PAD, photos: [{ id: 'photo' }] }] });

  const bytes = await renderReport(job, new Map([['photo', readBrakePadPhoto()]]));

  expect(bytes.includes(readBrakePadPhoto())).toBe(true);
});

it('replaces a damaged photo with a notice', async () => {
  const photos = new Map([['photo', readBrakePadPhoto().subarray(0, 30)]]);

  const text = await renderText({ items: [{ ...WORN_PAD, photos: [{ id: 'photo' }] }] }, photos);

  expect(text).toContain('The photo could not be shown.');
});

it('keeps each of 150 long notes on the page of its label, and numbers the pages', async () => {
  const items = Array.from({ length: 150 }, (_, index) =>
    buildItem(`Item ${index}.`, { type: 'note', note: `${'word '.repeat(198)}end ${index}.` }),
  );

  const pages = await extractPages(await renderReport(buildFinishedJob({ items }), new Map()));

  items.forEach(({ label }, index) =>
    expect(pages.find((page) => page.includes(label))).toContain(`end ${index}.`),
  );
  pages.forEach((page, index) => expect(page).toContain(`Page ${index + 1} of ${pages.length}`));
});

it('continues a note that is taller than a page', async () => {
  const items = [buildItem('List', { type: 'note', note: 'x\n'.repeat(200) }), buildItem('Last item')];

  const text = await renderText({ items });

  expect(text.match(/\bx\b/g)).toHaveLength(200);
  expect(text).toContain('Last item');
});

it('names the file after the plate and the date, without path characters', () => {
  const vehicle = { ...buildFinishedJob().completion.vehicle, plate: 'AB/12' };

  expect(getReportFileName(buildFinishedJob({ completion: { vehicle } }))).toBe(
    'Service report AB 12 2027-01-11.pdf',
  );
});
